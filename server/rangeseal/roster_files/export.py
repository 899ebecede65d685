"""Writes the roster in the columns that the import reads."""

from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy import ColumnElement, select

from rangeseal.compliance.requirements import select_requirements
from rangeseal.csv_export import build_csv
from rangeseal.database import db
from rangeseal.formatting import format_firearm_types
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.licenses.service import sort_firearm_types
from rangeseal.roster_files.columns import TEMPLATE_COLUMNS, Column


def build_roster_csv(guard_conditions: Iterable[ColumnElement[bool]]) -> bytes:
    """Write one row for each license, or several where its firearm types have different passes."""
    requirements = select_requirements().add_columns(License.is_primary).subquery()
    results = db.session.execute(
        select(
            requirements.c.firearm_type,
            Guard.deactivated_on,
            Guard.full_name,
            Guard.employee_no,
            requirements.c.state,
            requirements.c.license_number,
            requirements.c.expires_on,
            Guard.hired_on,
            requirements.c.qualified_on,
            requirements.c.requal_due,
        )
        .join_from(Guard, requirements, requirements.c.guard_id == Guard.id)
        .where(*guard_conditions)
        .order_by(Guard.search_text, Guard.id, requirements.c.is_primary.desc())
        .order_by(requirements.c.state, requirements.c.firearm_type)
    )
    firearm_types_by_cells = defaultdict(list)
    for firearm_type, deactivated_on, *template_cells in results:
        firearm_types_by_cells[(*template_cells, deactivated_on)].append(firearm_type)
    return build_csv(
        [*TEMPLATE_COLUMNS, Column.DEACTIVATED_ON, Column.FIREARM_TYPES],
        (
            [*cells, format_firearm_types(sort_firearm_types(firearm_types))]
            for cells, firearm_types in firearm_types_by_cells.items()
        ),
    )
