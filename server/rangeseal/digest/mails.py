"""The weekly digest of guards who are due and licenses that are expiring."""

from sqlalchemy import ColumnElement, select

from rangeseal.clock import get_today
from rangeseal.compliance.status import (
    DUE_SOON_PERIOD,
    LICENSE_EXPIRING_PERIOD,
    build_compliance_conditions,
    build_license_conditions,
)
from rangeseal.database import db
from rangeseal.formatting import format_date
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.mail.content import MailAction, MailContent, MailSection, build_console_url
from rangeseal.users.models import User

MAX_SECTION_ROWS = 15


def build_digest_mail(user_id: str) -> MailContent | None:
    """Return None when the user no longer wants the digest, or nothing needs attention."""
    user = db.session.get(User, user_id)
    if user is None or not user.is_digest_recipient:
        return None
    company = user.company
    today = get_today(company.time_zone)
    is_on_roster = (Guard.company_id == company.id) & Guard.deactivated_on.is_(None)
    guards = build_compliance_conditions(Guard.requal_due, Guard.earliest_license_expiry, today)
    licenses = build_license_conditions(License.expires_on, today)

    sections = [
        _build_guard_section("Overdue", is_on_roster & guards["overdue"]),
        _build_guard_section(
            f"Due within {DUE_SOON_PERIOD.days} days", is_on_roster & guards["due_soon"]
        ),
        _build_license_section("Expired licenses", is_on_roster & licenses["expired"]),
        _build_license_section(
            f"Licenses expiring within {LICENSE_EXPIRING_PERIOD.days} days",
            is_on_roster & licenses["expiring"],
        ),
    ]
    if not any(section.rows for section in sections):
        return None
    return MailContent(
        subject=f"Weekly digest for {company.name}",
        paragraphs=[f"These guards and licenses need attention as of {format_date(today)}."],
        sections=[section for section in sections if section.rows],
        action=MailAction("Open the console", build_console_url("")),
        footnote=f"Turn this digest off at {build_console_url('team/settings')}",
    )


def _build_guard_section(title: str, condition: ColumnElement[bool]) -> MailSection:
    statement = select(Guard.full_name, Guard.requal_due).where(condition)
    rows = db.session.execute(statement.order_by(Guard.requal_due.nulls_last(), Guard.search_text))
    return _build_section(
        title, [(name, format_date(due) if due else "Never qualified") for name, due in rows]
    )


def _build_license_section(title: str, condition: ColumnElement[bool]) -> MailSection:
    statement = select(Guard.full_name, License.state, License.expires_on).join(Guard.licenses)
    rows = db.session.execute(
        statement.where(condition).order_by(License.expires_on, Guard.search_text)
    )
    return _build_section(
        title, [(name, f"{state}, {format_date(expiry)}") for name, state, expiry in rows if expiry]
    )


def _build_section(title: str, rows: list[tuple[str, str]]) -> MailSection:
    omitted_count = len(rows) - MAX_SECTION_ROWS
    last_rows = [(f"and {omitted_count:,} more", "")] if omitted_count > 0 else []
    return MailSection(f"{title} ({len(rows):,})", rows[:MAX_SECTION_ROWS] + last_rows)
