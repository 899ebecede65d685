"""The Privacy page's list."""

from sqlalchemy import case, select
from sqlalchemy.orm import selectinload

from rangeseal.api.paging import Page, paginate
from rangeseal.deletion_requests.models import DeletionRequest
from rangeseal.deletion_requests.queries import compute_retention
from rangeseal.deletion_requests.schemas import DeletionRequestQuery

_OPEN_FIRST = case({"pending": 0, "scheduled": 1}, value=DeletionRequest.status, else_=2)
_RELATIONSHIPS = (
    DeletionRequest.guard,
    DeletionRequest.user,
    DeletionRequest.requester,
    DeletionRequest.decider,
)


def list_company_requests(company_id: str, query: DeletionRequestQuery) -> Page[dict[str, object]]:
    statement = (
        select(DeletionRequest)
        .where(DeletionRequest.company_id == company_id)
        .order_by(_OPEN_FIRST, DeletionRequest.created_at.desc(), DeletionRequest.id)
        .options(*map(selectinload, _RELATIONSHIPS))
    )
    if "status" in query:
        statement = statement.where(DeletionRequest.status == query["status"])
    if "subject_type" in query:
        statement = statement.where(DeletionRequest.subject_type == query["subject_type"])
    page = paginate(statement, query)
    return Page([describe_request(request) for request in page.items], page.total_count)


def describe_request(request: DeletionRequest) -> dict[str, object]:
    """Return the values of `DeletionRequestSchema`."""
    retention = compute_retention(request)
    return {
        "id": request.id,
        "status": request.status,
        "subject_type": request.subject_type,
        "subject_name": request.subject_name,
        "guard_id": request.guard_id,
        "employee_no": request.guard and request.guard.employee_no,
        "email": request.user and request.user.email,
        "last_synced_at": request.user and request.user.last_synced_at,
        "record_count": retention.record_count,
        "retention_ends_at": retention.ends_at,
        "note": request.note,
        "requester_name": request.requester and request.requester.display_name,
        "created_at": request.created_at,
        "decider_name": request.decider and request.decider.display_name,
        "decided_at": request.decided_at,
        "decline_reason": request.decline_reason,
        "erased_at": request.erased_at,
    }
