"""Tells the requester what became of their request."""

from datetime import datetime

from rangeseal.clock import get_local_date
from rangeseal.database import db
from rangeseal.deletion_requests.models import DeletionRequest
from rangeseal.deletion_requests.queries import compute_retention
from rangeseal.formatting import format_date
from rangeseal.mail.content import MailAction, MailContent, build_console_url
from rangeseal.mail.models import QueuedMail


def queue_decision_mail(request: DeletionRequest) -> None:
    if request.requester:
        recipient = request.requester.email
        db.session.add(
            QueuedMail(kind="deletion_decision", reference_id=request.id, recipient=recipient)
        )


def build_decision_mail(request_id: str) -> MailContent:
    """The mail does not name a guard, because it would outlive their erasure in an inbox."""
    request = db.session.get_one(DeletionRequest, request_id)
    company = request.company
    is_for_guard = request.subject_type == "guard"

    def format_day(instant: datetime) -> str:
        return format_date(get_local_date(instant, company.time_zone))

    if request.status == "declined":
        decision, outcome = "declined", f"Reason: {request.decline_reason}"
    elif not is_for_guard:
        decision = "approved"
        outcome = (
            "Your account is erased. Qualification records that you signed stay with "
            f"{company.name}, as the employer’s evidence."
        )
    elif request.status == "erased":
        decision, outcome = "approved", "The guard’s details, records and photos are now erased."
    else:
        erasure_day = format_day(compute_retention(request).ends_at or request.created_at)
        decision = "approved"
        outcome = f"The erasure is scheduled for {erasure_day}, when the retention period ends."

    data_description = "a guard’s data" if is_for_guard else "your data"
    return MailContent(
        subject=f"Your deletion request was {decision}",
        paragraphs=[
            f"{company.name} {decision} your request of {format_day(request.created_at)} "
            f"to delete {data_description}.",
            outcome,
        ],
        action=MailAction("See the request", build_console_url("privacy"))
        if is_for_guard
        else None,
    )
