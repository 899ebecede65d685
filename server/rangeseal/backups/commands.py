"""`flask backup`, `flask restore` and `flask verify`."""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import flask_migrate
from flask.cli import with_appcontext
from sqlalchemy import inspect

from rangeseal.backups.snapshots import get_snapshot_path, load_snapshot, write_snapshot
from rangeseal.database import db
from rangeseal.files.store import get_store_directory
from rangeseal.sessions.verification import check_all_companies


@click.command("backup")
@click.argument("directory", type=click.Path(path_type=Path))
@with_appcontext
def backup_command(directory: Path) -> None:
    """Copy the database and the files to the new DIRECTORY. The server can keep running."""
    if directory.exists():
        raise click.ClickException(f"{directory} already exists. Name a new directory.")
    directory.parent.mkdir(parents=True, exist_ok=True)
    # The backup gets its name only when it is complete.
    with TemporaryDirectory(prefix=".partial-backup-", dir=directory.parent) as partial_name:
        partial_directory = Path(partial_name)
        # A file is stored before any row names it, so copying the files last misses none.
        write_snapshot(get_snapshot_path(partial_directory))
        _copy_files(get_store_directory(), partial_directory / "files")
        os.sync()
        partial_directory.rename(directory)
    click.echo(f"Wrote the backup to {directory}.")


@click.command("restore")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@with_appcontext
def restore_command(directory: Path) -> None:
    """Restore the backup in DIRECTORY into an empty database, then verify every record."""
    snapshot_path = get_snapshot_path(directory)
    if not snapshot_path.is_file():
        raise click.ClickException(f"{snapshot_path} does not exist.")
    if inspect(db.engine).get_table_names():
        raise click.ClickException(
            "The database is not empty. Set RANGESEAL_DATA_DIR, and DATABASE_URL if it is used, "
            "to a new location."
        )
    _copy_files(directory / "files", get_store_directory())
    load_snapshot(snapshot_path)
    flask_migrate.upgrade()
    _report_integrity()


@click.command("verify")
@with_appcontext
def verify_command() -> None:
    """Verify every seal and file now, and fail if one is modified."""
    _report_integrity()


def _report_integrity() -> None:
    checks = check_all_companies()
    record_count = sum(check.record_count for check in checks)
    if modified_count := sum(check.modified_count for check in checks):
        raise click.ClickException(
            f"{modified_count} of {record_count} records are modified. "
            "The console lists them under Records, with the status Modified."
        )
    click.echo(f"All {record_count} records are intact.")


def _copy_files(source_directory: Path, target_directory: Path) -> None:
    for path in source_directory.glob("*/*/*"):
        target_path = target_directory / path.relative_to(source_directory)
        target_path.parent.mkdir(parents=True, exist_ok=True)
        # An erasure can delete a file while the backup runs.
        with suppress(FileNotFoundError):
            shutil.copyfile(path, target_path)
