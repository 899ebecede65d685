"""The date in the signed-in user's company."""

from datetime import date

from rangeseal.api.errors import FieldError
from rangeseal.auth.access import get_current_user
from rangeseal.clock import get_today


def get_company_today() -> date:
    return get_today(get_current_user().company.time_zone)


def check_not_in_future(field_path: str, value: date | None) -> None:
    if value and value > get_company_today():
        raise FieldError(field_path, "Use today or an earlier date.")
