"""The filters that every report has."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import ColumnCollection, ColumnElement

from rangeseal.states import get_state_name


@dataclass(frozen=True, kw_only=True)
class Scope(ABC):
    company_id: str
    today: date
    state: str | None = None
    firearm_type: str | None = None

    def build_conditions(self, columns: ColumnCollection[str, Any]) -> list[ColumnElement[bool]]:
        """`columns` must have `state` and `firearm_type`."""
        values = {"state": self.state, "firearm_type": self.firearm_type}
        return [columns[name] == value for name, value in values.items() if value]

    @abstractmethod
    def describe_period(self) -> str: ...

    def get_report_date(self) -> date:
        """Return the date in the exported file's name."""
        return self.today

    def describe_scope(self) -> str:
        state = get_state_name(self.state) if self.state else "All states"
        firearm_type = (self.firearm_type or "all firearm types").capitalize()
        return f"{self.describe_period()} · {state} · {firearm_type}"
