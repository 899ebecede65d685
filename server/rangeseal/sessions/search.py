"""Filters and pages the record list."""

import re
from datetime import date
from typing import TypedDict

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import undefer

from rangeseal.api.paging import Page, PageQuery, paginate
from rangeseal.database import db
from rangeseal.records.format import SessionResult
from rangeseal.sessions.models import SealedSession, SessionStatus
from rangeseal.text import build_search_condition
from rangeseal.users.models import User

# A shorter prefix would match some hash by chance whenever an employee number is searched for.
_SEAL_HASH_PREFIX = re.compile("[0-9a-f]{6,64}")
_EQUALITY_FILTERS = ("guard_id", "instructor_id", "course_id", "result", "status", "is_modified")
_NEWEST_FIRST = (SealedSession.sealed_at.desc(), SealedSession.id.desc())


class SessionFilters(TypedDict, total=False):
    ids: list[str]
    guard_id: str
    instructor_id: str
    course_id: str
    result: SessionResult
    status: SessionStatus
    is_corrected: bool
    is_modified: bool
    from_date: date
    to_date: date
    search: str


class SessionQuery(SessionFilters, PageQuery):
    pass


def select_session_ids(user: User, filters: SessionFilters) -> Select[str]:
    """Select the ids of the records that `user` may see and `filters` match, newest first."""
    statement = select(SealedSession.id).where(SealedSession.company_id == user.company_id)
    statement = statement.filter_by(
        **{name: value for name, value in filters.items() if name in _EQUALITY_FILTERS}
    )
    if user.role != "admin":
        statement = statement.filter_by(instructor_id=user.id)
    if "ids" in filters:
        statement = statement.where(SealedSession.id.in_(filters["ids"]))
    if "is_corrected" in filters:
        is_corrected = SealedSession.corrected_by_session_id.is_not(None)
        statement = statement.where(is_corrected if filters["is_corrected"] else ~is_corrected)
    if "from_date" in filters:
        statement = statement.where(SealedSession.qualified_on >= filters["from_date"])
    if "to_date" in filters:
        statement = statement.where(SealedSession.qualified_on <= filters["to_date"])
    if "search" in filters:
        statement = statement.where(_match_text_or_hash(user.company_id, filters["search"]))
    return statement.order_by(*_NEWEST_FIRST)


def load_summaries(session_ids: list[str]) -> list[SealedSession]:
    statement = select(SealedSession).where(SealedSession.id.in_(session_ids))
    statement = statement.options(undefer(SealedSession.attempt_number))
    return list(db.session.scalars(statement.order_by(*_NEWEST_FIRST)))


def search_sessions(user: User, query: SessionQuery) -> Page[SealedSession]:
    """Page over ids first, which an index covers, and read whole rows only for one page."""
    id_page = paginate(select_session_ids(user, query), query)
    return Page(load_summaries(list(id_page.items)), id_page.total_count)


def _match_text_or_hash(company_id: str, search: str) -> ColumnElement[bool]:
    matches_text = build_search_condition(SealedSession.search_text, search)
    prefix = "".join(search.lower().split())
    if not _SEAL_HASH_PREFIX.fullmatch(prefix):
        return matches_text
    hash_match_ids = db.session.scalars(
        select(SealedSession.id).where(
            SealedSession.company_id == company_id,
            SealedSession.seal_hash.between(prefix.ljust(64, "0"), prefix.ljust(64, "f")),
        )
    )
    return or_(matches_text, SealedSession.id.in_(hash_match_ids.all()))
