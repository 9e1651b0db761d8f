from collections.abc import Iterable
from uuid import UUID

from tagtrail.audit.models import AuditAction, AuditEvent


def create_audit_event(
    *,
    user_id: UUID | None,
    organisation_id: UUID | None,
    action: AuditAction,
    incident_id: UUID | None = None,
    record_ids: Iterable[UUID] = (),
    detail: str = "",
) -> AuditEvent:
    return AuditEvent.objects.create(
        user_id=user_id,
        organisation_id=organisation_id,
        action=action,
        incident_id=incident_id,
        record_ids=list(record_ids),
        detail=detail,
    )
