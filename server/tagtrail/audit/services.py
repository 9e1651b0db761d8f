from collections.abc import Iterable
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import UUIDField, Value
from django.db.models.functions import Cast

from tagtrail.audit.models import AuditAction, AuditEvent


def create_audit_event(
    *,
    user_id: UUID | None,
    organisation_id: UUID | None,
    action: AuditAction,
    incident_id: UUID | None = None,
    record_ids: Iterable[UUID | str] = (),
    detail: str = "",
) -> None:
    AuditEvent.objects.create(
        user_id=user_id,
        organisation_id=organisation_id,
        action=action,
        incident_id=incident_id,
        # Django and psycopg would each convert a list of up to 10,000 ids one element at a time.
        record_ids=Cast(Value("{" + ",".join(map(str, record_ids)) + "}"), ArrayField(UUIDField())),
        detail=detail,
    )
