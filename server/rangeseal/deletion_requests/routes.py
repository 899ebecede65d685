from sqlalchemy.exc import IntegrityError

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import FieldError
from rangeseal.api.paging import Page
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.database import db
from rangeseal.deletion_requests.listing import describe_request, list_company_requests
from rangeseal.deletion_requests.models import DeletionRequest
from rangeseal.deletion_requests.queries import find_open_request
from rangeseal.deletion_requests.schemas import (
    DeclineSchema,
    DeletionReceiptSchema,
    DeletionRequestListSchema,
    DeletionRequestQuery,
    DeletionRequestQuerySchema,
    DeletionRequestSchema,
    NewDeletionRequestSchema,
)
from rangeseal.deletion_requests.service import approve_request, decline_request, file_request
from rangeseal.deletion_requests.tasks import run_scheduled_erasures
from rangeseal.guards.models import Guard
from rangeseal.jobs import start_task
from rangeseal.live_updates import disconnect_user
from rangeseal.mail.tasks import send_queued_mail

blueprint = Blueprint("deletion_requests", __name__)


@blueprint.post("/me/deletion-request")
@require_user
@blueprint.response(200, DeletionReceiptSchema)
def request_own_deletion() -> DeletionRequest | None:
    """Ask for the signed-in user's erasure. While a request is open, this returns that one."""
    user = get_current_user()
    try:
        request = file_request(user, user)
    except IntegrityError:
        db.session.rollback()
        return find_open_request(user)
    db.session.commit()
    return request


@blueprint.get("/deletion-requests")
@require_admin
@blueprint.arguments(DeletionRequestQuerySchema, location="query")
@blueprint.response(200, DeletionRequestListSchema)
def list_deletion_requests(query: DeletionRequestQuery) -> Page[dict[str, object]]:
    """List the requests: pending first, then scheduled, then the rest, each newest first."""
    return list_company_requests(get_current_user().company_id, query)


@blueprint.post("/deletion-requests")
@require_admin
@blueprint.arguments(NewDeletionRequestSchema)
@blueprint.response(201, DeletionRequestSchema)
def request_guard_deletion(body: dict[str, str]) -> dict[str, object]:
    """File a request for a guard."""
    guard = get_company_row(Guard, body["guard_id"])
    try:
        request = file_request(get_current_user(), guard, body["note"])
    except IntegrityError as error:
        raise FieldError("guardId", "This guard already has an open request.") from error
    db.session.commit()
    return describe_request(request)


@blueprint.post("/deletion-requests/<id:request_id>/approve")
@require_admin
@blueprint.response(204)
def approve_deletion_request(request_id: str) -> None:
    """Schedule the erasure: a guard's for the end of retention, a user's at once."""
    request = get_company_row(DeletionRequest, request_id)
    approve_request(get_current_user(), request)
    db.session.commit()
    if request.user_id:
        disconnect_user(request.user_id)
    start_task(run_scheduled_erasures)


@blueprint.post("/deletion-requests/<id:request_id>/decline")
@require_admin
@blueprint.arguments(DeclineSchema)
@blueprint.response(204)
def decline_deletion_request(body: dict[str, str], request_id: str) -> None:
    """Decline a pending or scheduled request, and mail the reason to the requester."""
    request = get_company_row(DeletionRequest, request_id)
    decline_request(get_current_user(), request, body["reason"])
    db.session.commit()
    start_task(send_queued_mail)
