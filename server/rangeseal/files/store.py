"""The file store: `files/<company id>/<first two hash digits>/<hash>` in the data directory."""

import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from rangeseal.config import get_data_directory

_STORE_NAME = "files"


def get_store_directory() -> Path:
    return get_data_directory() / _STORE_NAME


def get_staging_directory() -> Path:
    return get_data_directory() / "staging"


def get_file_path(company_id: str, sha256: str) -> Path:
    """Both arguments are validated as an id and a hash, so neither can leave the store."""
    return get_data_directory().joinpath(_STORE_NAME, company_id, sha256[:2], sha256)


def hash_file(path: Path) -> str | None:
    """Return the SHA-256 of the file's bytes, or None when it does not exist."""
    try:
        with path.open("rb") as file:
            return hashlib.file_digest(file, "sha256").hexdigest()
    except FileNotFoundError:
        return None


@contextmanager
def reserve_staging_path() -> Iterator[Path]:
    """Yield a path on the store's file system that is never served, and remove it afterwards."""
    get_staging_directory().mkdir(exist_ok=True)
    path = get_staging_directory() / uuid4().hex
    try:
        yield path
    finally:
        path.unlink(missing_ok=True)


def move_into_place(staging_path: Path, path: Path) -> None:
    """Rename atomically, and make the new directory entry durable."""
    _create_directory(path.parent)
    staging_path.replace(path)
    _sync_directory(path.parent)


def _create_directory(directory: Path) -> None:
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
