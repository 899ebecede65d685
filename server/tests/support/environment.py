"""The environment variables of a server under test."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import create_engine, make_url, text


@contextmanager
def create_environment(data_directory):
    """Yield settings for a new, empty database: a scratch one if DATABASE_URL names a server."""
    variables = {
        "SECRET_KEY": uuid4().hex,
        "PUBLIC_URL": "https://rangeseal.example",
        "RANGESEAL_DATA_DIR": str(data_directory),
    }
    if "DATABASE_URL" not in os.environ:
        yield variables
        return
    server_url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    database_url = server_url.set(database=f"rangeseal_test_{uuid4().hex}")
    with create_engine(server_url, isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_url.database}"))
        try:
            yield {**variables, "DATABASE_URL": database_url.render_as_string(hide_password=False)}
        finally:
            connection.execute(text(f"DROP DATABASE {database_url.database} WITH (FORCE)"))
