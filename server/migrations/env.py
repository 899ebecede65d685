"""Runs migrations on the Flask application's database."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from rangeseal.database import Model, UtcDateTime, db


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Keep application types out of generated migrations."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


with db.engine.connect() as connection:
    context.configure(
        connection, target_metadata=Model.metadata, render_as_batch=True, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
