"""The only source of the current time, and calendar arithmetic."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo, available_timezones

from dateutil.relativedelta import relativedelta

TIME_ZONE_NAMES = frozenset(available_timezones())


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return get_local_date(get_now(), time_zone)


def add_months(start: date, month_count: int) -> date:
    """Clamp to the month's last day: August 31 plus 6 months is the last day of February."""
    return start + relativedelta(months=month_count)


def format_timestamp(instant: datetime) -> str:
    """Return the record format's form of an instant, such as `2027-01-31T14:05:00.000Z`."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
