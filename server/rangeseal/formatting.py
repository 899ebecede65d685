"""Values as admins read them in reports, messages and the audit log."""

from collections.abc import Iterable, Mapping
from datetime import date
from functools import lru_cache


@lru_cache(maxsize=4096)
def format_date(value: date) -> str:
    """Return the form "Jan 5, 2027"."""
    return f"{value:%b} {value.day}, {value.year}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_firearm_types(firearm_types: Iterable[str]) -> str:
    return ", ".join(firearm_types).capitalize()


def format_value(value: object) -> str:
    if value is None:
        return "None"
    return format_date(value) if isinstance(value, date) else str(value)


def format_values(values: Mapping[str, object]) -> dict[str, str]:
    """Format each value that is not None."""
    return {label: format_value(value) for label, value in values.items() if value is not None}


def format_changes(before: Mapping[str, object], after: Mapping[str, object]) -> dict[str, str]:
    """Return "old → new" for each label whose value differs."""
    return {
        label: f"{format_value(before[label])} → {format_value(value)}"
        for label, value in after.items()
        if before[label] != value
    }
