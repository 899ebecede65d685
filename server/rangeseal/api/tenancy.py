"""Lookups that keep a request inside its own company."""

from typing import TypeVar

from sqlalchemy import inspect
from werkzeug.exceptions import NotFound

from rangeseal.auth.access import get_current_user
from rangeseal.database import Model, db

Row = TypeVar("Row", bound=Model)


def get_company_row(model: type[Row], primary_key: str | tuple[object, ...]) -> Row:
    """Return the row, or raise 404 when it is absent or belongs to another company."""
    row = db.session.get(model, primary_key)
    if row is None or inspect(row).attrs.company_id.value != get_current_user().company_id:
        raise NotFound
    return row
