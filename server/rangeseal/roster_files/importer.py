"""Applies a file's rows to the roster. A blank cell or a missing row erases nothing."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

from rangeseal.clock import add_months
from rangeseal.courses.service import select_latest_versions
from rangeseal.database import db, generate_id
from rangeseal.formatting import format_changes, format_date, format_firearm_types
from rangeseal.licenses.service import sort_firearm_types
from rangeseal.records.format import FirearmType
from rangeseal.roster_files.columns import Column
from rangeseal.roster_files.rows import RosterRow, normalize_cell
from rangeseal.roster_files.working_copy import (
    GuardValues,
    LicenseValues,
    PassValues,
    Values,
    WorkingCopy,
)
from rangeseal.states import get_state_name
from rangeseal.text import normalize_search_text

DEFAULT_REQUAL_MONTHS = 12

ImportAction = Literal["create", "update", "unchanged", "error"]
Changes = dict[str, str]


@dataclass(slots=True)
class RowOutcome:
    row: RosterRow
    action: ImportAction
    guard: GuardValues | None
    changes: Changes


class RosterImporter:
    """Changes only `roster`, so a preview is an import whose changes are never written."""

    def __init__(self, roster: WorkingCopy, today: date) -> None:
        self.roster = roster
        self.today = today
        self.guards_by_number = {
            normalize_cell(guard.employee_no): guard for guard in roster.guards
        }
        self.guards_by_loose_key = {_get_loose_key(guard): guard for guard in roster.guards}
        self.requal_months = {
            (snapshot["state"], snapshot["firearmType"]): snapshot["requalMonths"]
            for snapshot, is_archived in db.session.execute(
                select_latest_versions(roster.company_id)
            )
            if not is_archived
        }

    def apply_row(self, row: RosterRow) -> RowOutcome:
        guard = self.guards_by_number.get(row.employee_no) or self.guards_by_loose_key.get(
            _get_loose_key(row)
        )
        license_ = self.roster.licenses.get((guard.id, row.license_state)) if guard else None
        firearm_types = row.firearm_types or _get_default_firearm_types(license_)
        if license_ and not row.errors:
            self._check_passes(row, license_, firearm_types)
        if row.errors:
            return RowOutcome(row, "error", guard, {})

        is_new_guard = guard is None
        guard = guard or self._create_guard(row)
        changes = {} if is_new_guard else self._update_guard(guard, row)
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

    def _check_passes(
        self, row: RosterRow, license_: LicenseValues, firearm_types: list[FirearmType]
    ) -> None:
        if row.qualified_on and not firearm_types:
            covered_types = format_firearm_types(license_.firearm_types).lower()
            row.errors.append(f"The license covers {covered_types}. Add a Firearm types column.")
        for firearm_type in firearm_types:
            latest = self.roster.latest_passes.get(
                (license_.guard_id, license_.state, firearm_type)
            )
            if latest is None or not _has_other_due_date(row, latest):
                continue
            if latest.session_id or latest.original_requal_due:
                row.errors.append(
                    f"This {firearm_type} pass is due {format_date(latest.requal_due)}. "
                    "Adjust that on the guard’s page, with a reason."
                )

    def _update_field(self, values: Values, name: str, cell: object, column: Column) -> Changes:
        """Store `cell` unless it is blank, or differs from the stored text only in spacing."""
        stored = getattr(values, name)
        if cell in (None, stored) or (isinstance(stored, str) and cell == normalize_cell(stored)):
            return {}
        self.roster.update_value(values, name, cell)
        return format_changes({column.value: stored}, {column.value: cell})

    def _create_guard(self, row: RosterRow) -> GuardValues:
        guard = GuardValues(
            id=generate_id(),
            full_name=row.full_name,
            employee_no=row.employee_no,
            search_text=normalize_search_text(row.full_name, row.employee_no),
            hired_on=row.hired_on,
            deactivated_on=row.deactivated_on,
        )
        self.guards_by_number[row.employee_no] = guard
        self.roster.add_values(guard)
        return guard

    def _update_guard(self, guard: GuardValues, row: RosterRow) -> Changes:
        changes = self._update_field(guard, "full_name", row.full_name, Column.FULL_NAME)
        if changes:
            search_text = normalize_search_text(guard.full_name, guard.employee_no)
            self.roster.update_value(guard, "search_text", search_text)
        changes |= self._update_field(guard, "hired_on", row.hired_on, Column.HIRED_ON)
        return changes | self._update_field(
            guard, "deactivated_on", row.deactivated_on, Column.DEACTIVATED_ON
        )

    def _create_license(
        self,
        guard: GuardValues,
        row: RosterRow,
        firearm_types: list[FirearmType],
        *,
        is_primary: bool,
    ) -> None:
        license_ = LicenseValues(
            id=generate_id(),
            guard_id=guard.id,
            state=row.license_state,
            license_number=row.license_no,
            expires_on=row.license_expiry,
            firearm_types=firearm_types,
            is_primary=is_primary,
        )
        self.roster.licenses[guard.id, row.license_state] = license_
        self.roster.add_values(license_)

    def _update_license(self, license_: LicenseValues, row: RosterRow) -> Changes:
        if row.license_expiry and license_.expires_on and row.license_expiry > license_.expires_on:
            self.roster.retire_term(license_, self.today)
        changes = self._update_field(license_, "license_number", row.license_no, Column.LICENSE_NO)
        changes |= self._update_field(
            license_, "expires_on", row.license_expiry, Column.LICENSE_EXPIRY
        )
        if added_types := [
            name for name in row.firearm_types if name not in license_.firearm_types
        ]:
            firearm_types = sort_firearm_types(license_.firearm_types + added_types)
            self.roster.update_value(license_, "firearm_types", firearm_types)
            changes["New firearm types"] = format_firearm_types(added_types)
        return changes

    def _apply_pass(self, guard: GuardValues, row: RosterRow, firearm_type: FirearmType) -> Changes:
        key = (guard.id, row.license_state, firearm_type)
        latest = self.roster.latest_passes.get(key)
        if latest and _has_other_due_date(row, latest):
            return self._update_field(latest, "requal_due", row.requal_due, Column.REQUAL_DUE)
        if not row.qualified_on or (latest and latest.qualified_on >= row.qualified_on):
            return {}
        month_count = self.requal_months.get(
            (row.license_state, firearm_type), DEFAULT_REQUAL_MONTHS
        )
        requal_due = row.requal_due or add_months(row.qualified_on, month_count)
        new_pass = PassValues(generate_id(), *key, row.qualified_on, requal_due)
        self.roster.latest_passes[key] = new_pass
        self.roster.add_values(new_pass)
        dates = f"{format_date(row.qualified_on)}, due {format_date(requal_due)}"
        return {f"{firearm_type.capitalize()} qualified": dates}


def _get_loose_key(person: GuardValues | RosterRow) -> tuple[str, str]:
    """Recognizes a guard whose number lost its leading zeros, or its case, in a spreadsheet."""
    return person.employee_no.lstrip("0").casefold(), person.full_name.casefold()


def _get_default_firearm_types(license_: LicenseValues | None) -> list[FirearmType]:
    """Return the type that a row without firearm types is about, or none if that is ambiguous."""
    if license_ is None or "handgun" in license_.firearm_types:
        return ["handgun"]
    return license_.firearm_types if len(license_.firearm_types) == 1 else []


def _has_other_due_date(row: RosterRow, latest: PassValues) -> bool:
    known_due_dates = (None, latest.requal_due, latest.original_requal_due)
    return row.qualified_on == latest.qualified_on and row.requal_due not in known_due_dates
