"""Every action of the audit log. The console has a sentence for each."""

from typing import Literal, get_args

AuditAction = Literal[
    "certification.adjusted",
    "certification.entered",
    "certification.removed",
    "company.updated",
    "course.archived",
    "course.published",
    "course.restored",
    "deletion.approved",
    "deletion.declined",
    "deletion.requested",
    "guard.created",
    "guard.deactivated",
    "guard.erased",
    "guard.reactivated",
    "guard.updated",
    "invitation.resent",
    "invitation.withdrawn",
    "license.created",
    "license.removed",
    "license.renewed",
    "license.updated",
    "password.reset",
    "report.exported",
    "roster.exported",
    "roster.imported",
    "session.exported",
    "session.voided",
    "sessions.exported",
    "user.deactivated",
    "user.erased",
    "user.invited",
    "user.joined",
    "user.reactivated",
    "user.updated",
]
AuditKind = Literal["changed", "voided", "exported", "erased"]

_KINDS_BY_VERB: dict[str, AuditKind] = {
    "voided": "voided",
    "exported": "exported",
    "erased": "erased",
}


def get_action_kind(action: AuditAction) -> AuditKind:
    return _KINDS_BY_VERB.get(action.partition(".")[2], "changed")


def list_actions(kind: AuditKind) -> list[AuditAction]:
    return [action for action in get_args(AuditAction) if get_action_kind(action) == kind]
