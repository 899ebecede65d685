"""The SQLAlchemy extension, the declarative base and the column types that models share."""

import sqlite3
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from datetime import UTC, datetime
from threading import Lock
from typing import Annotated
from uuid import uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, DateTime, Dialect, ForeignKey, MetaData, String, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, mapped_column

from rangeseal.clock import get_now

SQLITE_BUSY_TIMEOUT_MS = 30_000
SQLITE_MMAP_SIZE_BYTES = 2**31


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as naive UTC because SQLite keeps no offset."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {datetime: UtcDateTime}  # noqa: RUF012


def generate_id() -> str:
    return str(uuid4())


PrimaryId = Annotated[str, mapped_column(String(36), primary_key=True, default=generate_id)]
CompanyId = Annotated[str, mapped_column(ForeignKey("companies.id"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})

_sqlite_write_lock = Lock()


def serialize_writes() -> AbstractContextManager[object]:
    """Return a context that queues this process's frequent write transactions.

    SQLite admits one writer, and the others poll with sleeps of up to 100 ms, in no order.
    """
    db.session.connection()  # A holder of the lock must not wait for the connection pool.
    return _sqlite_write_lock if db.engine.dialect.name == "sqlite" else nullcontext()


@contextmanager
def begin_unsynced_write() -> Iterator[Connection]:
    """Yield a serialized transaction whose commit does not wait for SQLite's fsync.

    It survives a crash of the process at once, and a power cut from the next ordinary commit on.
    """
    with db.engine.connect() as connection:
        if connection.dialect.name != "sqlite":
            yield connection
            connection.commit()
            return
        connection.exec_driver_sql("PRAGMA synchronous = NORMAL")
        try:
            with _sqlite_write_lock:
                yield connection
                connection.commit()
        finally:
            connection.rollback()
            connection.exec_driver_sql("PRAGMA synchronous = FULL")


def configure_sqlite_connection(connection: sqlite3.Connection, _pool_entry: object) -> None:
    connection.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_MS}")
    connection.execute("PRAGMA journal_mode = WAL")
    # A commit must survive a power cut, because the phone stops retrying once it has the reply.
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")
    # Connections then read from the shared page cache of the OS, without a copy each.
    connection.execute(f"PRAGMA mmap_size = {SQLITE_MMAP_SIZE_BYTES}")
