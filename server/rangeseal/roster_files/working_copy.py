"""A company's roster in memory. Plain values and bulk statements take half the ORM's time."""

from dataclasses import dataclass, fields
from datetime import date
from typing import Any, ClassVar, TypeVar

from sqlalchemy import Select, insert, select, update

from rangeseal.certifications.models import Certification
from rangeseal.compliance.requirements import select_latest_passes
from rangeseal.database import Model, db
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License, LicenseTerm
from rangeseal.records.format import FirearmType


@dataclass
class Values:
    """Each field is a column of `model`."""

    model: ClassVar[type[Model]]
    id: str


@dataclass
class GuardValues(Values):
    model = Guard
    full_name: str
    employee_no: str
    search_text: str
    hired_on: date | None
    deactivated_on: date | None


@dataclass
class LicenseValues(Values):
    model = License
    guard_id: str
    state: str
    license_number: str | None
    expires_on: date | None
    firearm_types: list[FirearmType]
    is_primary: bool


@dataclass
class PassValues(Values):
    model = Certification
    guard_id: str
    state: str
    firearm_type: FirearmType
    qualified_on: date
    requal_due: date
    original_requal_due: date | None = None
    session_id: str | None = None


Loaded = TypeVar("Loaded", bound=Values)


class WorkingCopy:
    """Collects changes, and writes nothing before `write_changes`."""

    def __init__(self, company_id: str) -> None:
        self.company_id = company_id
        self.guards = _load_values(GuardValues, select(Guard).filter_by(company_id=company_id))
        self.licenses = {
            (values.guard_id, values.state): values
            for values in _load_values(
                LicenseValues, select(License).filter_by(company_id=company_id)
            )
        }
        self.latest_passes = {
            (values.guard_id, values.state, values.firearm_type): values
            for values in _load_values(PassValues, select_latest_passes(company_id, 1))
        }
        self._additions: list[Values] = []
        self._updates: dict[type[Model], dict[str, dict[str, object]]] = {}
        self._retired_terms: list[dict[str, object]] = []

    def add_values(self, values: Values) -> None:
        self._additions.append(values)

    def update_value(self, values: Values, name: str, value: object) -> None:
        setattr(values, name, value)
        updates = self._updates.setdefault(values.model, {})
        updates.setdefault(values.id, {"id": values.id})[name] = value

    def retire_term(self, license_: LicenseValues, replaced_on: date) -> None:
        self._retired_terms.append(
            {
                "license_id": license_.id,
                "license_number": license_.license_number,
                "expires_on": license_.expires_on,
                "firearm_types": license_.firearm_types,
                "replaced_on": replaced_on,
            }
        )

    def write_changes(self) -> None:
        connection = db.session.connection()
        for model in (Guard, License, Certification):
            additions = [values for values in self._additions if values.model is model]
            if additions:
                statement = insert(model).values(company_id=self.company_id)
                connection.execute(statement, [vars(values) for values in additions])
        if self._retired_terms:
            connection.execute(insert(LicenseTerm), self._retired_terms)
        for updated_model, updates in self._updates.items():
            # Consecutive rows with the same columns share one statement.
            db.session.execute(update(updated_model), sorted(updates.values(), key=list))


def _load_values(values_class: type[Loaded], statement: Select[Any]) -> list[Loaded]:
    columns = [getattr(values_class.model, field.name) for field in fields(values_class)]
    rows = db.session.connection().execute(statement.with_only_columns(*columns))
    return [values_class(*row) for row in rows.all()]
