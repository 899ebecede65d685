"""Copies the database to and from one file, with each engine's own tool."""

import os
import sqlite3
import subprocess
from contextlib import closing
from pathlib import Path

from rangeseal.database import db


def get_snapshot_path(directory: Path) -> Path:
    return directory / ("database.sqlite3" if _is_sqlite() else "database.pgdump")


def write_snapshot(path: Path) -> None:
    """Write a consistent copy while the server keeps running."""
    if _is_sqlite():
        _copy_sqlite_database(Path(str(db.engine.url.database)), path)
    else:
        _run_postgresql_tool("pg_dump", "--format=custom", f"--file={path}")


def load_snapshot(path: Path) -> None:
    if _is_sqlite():
        _copy_sqlite_database(path, Path(str(db.engine.url.database)))
    else:
        _run_postgresql_tool("pg_restore", "--no-owner", "--single-transaction", str(path))


def _is_sqlite() -> bool:
    return db.engine.dialect.name == "sqlite"


def _copy_sqlite_database(source_path: Path, target_path: Path) -> None:
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(target_path)) as target,
    ):
        source.backup(target)


def _run_postgresql_tool(name: str, *arguments: str) -> None:
    """Pass the password in the environment, where other users' process lists do not show it."""
    url = db.engine.url
    address = url.create(
        "postgresql", url.username, None, url.host, url.port, url.database, url.query
    )
    password = {"PGPASSWORD": url.password} if url.password else {}
    subprocess.run([name, f"--dbname={address}", *arguments], env=os.environ | password, check=True)
