"""Applies a file's rows to the roster. A blank cell or a missing row erases nothing."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

from sqlalchemy import select

from rangeseal.certifications.models import Certification
from rangeseal.certifications.service import describe_certification
from rangeseal.clock import add_months
from rangeseal.compliance.requirements import select_latest_passes
from rangeseal.courses.service import select_latest_versions
from rangeseal.database import db, generate_id
from rangeseal.formatting import format_changes, format_date, format_firearm_types
from rangeseal.guards.models import Guard
from rangeseal.guards.service import describe_guard
from rangeseal.licenses.models import License
from rangeseal.licenses.service import describe_license, retire_current_term, sort_firearm_types
from rangeseal.records.format import FirearmType
from rangeseal.roster_files.rows import RosterRow, normalize_cell
from rangeseal.states import get_state_name

DEFAULT_REQUAL_MONTHS = 12

ImportAction = Literal["create", "update", "unchanged", "error"]
Changes = dict[str, str]


@dataclass(slots=True)
class RowOutcome:
    row: RosterRow
    action: ImportAction
    guard: Guard | None
    changes: Changes


class RosterImporter:
    """Changes rows in the database session only. A preview is an import that is rolled back."""

    def __init__(self, company_id: str, today: date) -> None:
        self.company_id = company_id
        self.today = today
        guards = db.session.scalars(select(Guard).filter_by(company_id=company_id)).all()
        self.guards = {normalize_cell(guard.employee_no): guard for guard in guards}
        self.guards_by_loose_key = {_get_loose_key(guard): guard for guard in guards}
        self.licenses = {
            (license_.guard_id, license_.state): license_
            for license_ in db.session.scalars(select(License).filter_by(company_id=company_id))
        }
        self.latest_passes = {
            (latest.guard_id, latest.state, latest.firearm_type): latest
            for latest in db.session.scalars(select_latest_passes(company_id, 1))
        }
        self.requal_months = {
            (snapshot["state"], snapshot["firearmType"]): snapshot["requalMonths"]
            for snapshot, is_archived in db.session.execute(select_latest_versions(company_id))
            if not is_archived
        }
        self.new_guards: list[Guard] = []
        self.new_children: list[License | Certification] = []

    def apply_row(self, row: RosterRow) -> RowOutcome:
        guard = self.guards.get(row.employee_no) or self.guards_by_loose_key.get(
            _get_loose_key(row)
        )
        license_ = self.licenses.get((guard.id, row.license_state)) if guard else None
        firearm_types = row.firearm_types or _get_default_firearm_types(license_)
        if license_ and not row.errors:
            self._check_passes(row, license_, firearm_types)
        if row.errors:
            return RowOutcome(row, "error", guard, {})

        is_new_guard = guard is None
        guard = guard or self._create_guard(row)
        changes = {} if is_new_guard else _update_guard(guard, row)
        if license_:
            changes |= self._update_license(license_, row)
        else:
            self._create_license(guard, row, firearm_types, is_primary=is_new_guard)
            changes["New license"] = get_state_name(row.license_state)
        for firearm_type in firearm_types:
            changes |= self._apply_pass(guard, row, firearm_type)

        if is_new_guard:
            return RowOutcome(row, "create", guard, {})
        return RowOutcome(row, "update" if changes else "unchanged", guard, changes)

    def flush_new_rows(self) -> None:
        for new_rows in (self.new_guards, self.new_children):
            db.session.add_all(new_rows)
            db.session.flush()

    def _check_passes(
        self, row: RosterRow, license_: License, firearm_types: list[FirearmType]
    ) -> None:
        if row.qualified_on and not firearm_types:
            covered_types = format_firearm_types(license_.firearm_types).lower()
            row.errors.append(f"The license covers {covered_types}. Add a Firearm types column.")
        for firearm_type in firearm_types:
            latest = self.latest_passes.get((license_.guard_id, license_.state, firearm_type))
            if (
                latest
                and _has_other_due_date(row, latest)
                and (latest.session_id or latest.original_requal_due)
            ):
                row.errors.append(
                    f"This {firearm_type} pass is due {format_date(latest.requal_due)}. "
                    "Adjust that on the guard’s page, with a reason."
                )

    def _create_guard(self, row: RosterRow) -> Guard:
        guard = Guard(
            id=generate_id(),
            company_id=self.company_id,
            hired_on=row.hired_on,
            deactivated_on=row.deactivated_on,
        )
        guard.set_identity(row.full_name, row.employee_no)
        self.guards[row.employee_no] = guard
        self.new_guards.append(guard)
        return guard

    def _create_license(
        self, guard: Guard, row: RosterRow, firearm_types: list[FirearmType], *, is_primary: bool
    ) -> None:
        license_ = License(
            id=generate_id(),
            company_id=self.company_id,
            guard_id=guard.id,
            state=row.license_state,
            license_number=row.license_no,
            expires_on=row.license_expiry,
            firearm_types=firearm_types,
            is_primary=is_primary,
        )
        self.licenses[guard.id, row.license_state] = license_
        self.new_children.append(license_)

    def _update_license(self, license_: License, row: RosterRow) -> Changes:
        before = describe_license(license_)
        if row.license_expiry and license_.expires_on and row.license_expiry > license_.expires_on:
            retire_current_term(license_, self.today)
        if row.license_no and row.license_no != normalize_cell(license_.license_number or ""):
            license_.license_number = row.license_no
        if row.license_expiry and row.license_expiry != license_.expires_on:
            license_.expires_on = row.license_expiry
        if not set(row.firearm_types).issubset(license_.firearm_types):
            license_.firearm_types = sort_firearm_types(license_.firearm_types + row.firearm_types)
        return format_changes(before, describe_license(license_))

    def _apply_pass(self, guard: Guard, row: RosterRow, firearm_type: FirearmType) -> Changes:
        key = (guard.id, row.license_state, firearm_type)
        latest = self.latest_passes.get(key)
        if latest and row.requal_due and _has_other_due_date(row, latest):
            before = describe_certification(latest)
            latest.requal_due = row.requal_due
            return format_changes(before, describe_certification(latest))
        if not row.qualified_on or (latest and latest.qualified_on >= row.qualified_on):
            return {}
        month_count = self.requal_months.get(key[1:], DEFAULT_REQUAL_MONTHS)
        certification = Certification(
            id=generate_id(),
            company_id=self.company_id,
            guard_id=guard.id,
            state=row.license_state,
            firearm_type=firearm_type,
            qualified_on=row.qualified_on,
            requal_due=row.requal_due or add_months(row.qualified_on, month_count),
        )
        self.latest_passes[key] = certification
        self.new_children.append(certification)
        dates = f"{format_date(row.qualified_on)}, due {format_date(certification.requal_due)}"
        return {f"{firearm_type.capitalize()} qualified": dates}


def _get_loose_key(person: Guard | RosterRow) -> tuple[str, str]:
    """Recognizes a guard whose number lost its leading zeros, or its case, in a spreadsheet."""
    return person.employee_no.lstrip("0").casefold(), person.full_name.casefold()


def _get_default_firearm_types(license_: License | None) -> list[FirearmType]:
    """Return the type that a row without firearm types is about, or none if that is ambiguous."""
    if license_ is None or "handgun" in license_.firearm_types:
        return ["handgun"]
    return license_.firearm_types if len(license_.firearm_types) == 1 else []


def _has_other_due_date(row: RosterRow, latest: Certification) -> bool:
    known_due_dates = (None, latest.requal_due, latest.original_requal_due)
    return row.qualified_on == latest.qualified_on and row.requal_due not in known_due_dates


def _update_guard(guard: Guard, row: RosterRow) -> Changes:
    before = describe_guard(guard)
    if row.full_name != normalize_cell(guard.full_name):
        guard.set_identity(row.full_name, guard.employee_no)
    if row.hired_on and row.hired_on != guard.hired_on:
        guard.hired_on = row.hired_on
    if row.deactivated_on and row.deactivated_on != guard.deactivated_on:
        guard.deactivated_on = row.deactivated_on
    return format_changes(before, describe_guard(guard))
