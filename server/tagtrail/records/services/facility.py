from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.core.change_events import publish_handover_change
from tagtrail.organisations.models import Facility
from tagtrail.records.permissions import is_facility_receiver


@transaction.atomic
def set_facility_diversion(*, user: User, facility_id: UUID, diversion: bool) -> None:
    """Set the flag that warns senders. Open notifications stay open, and repeating a value changes nothing."""
    if not is_facility_receiver(user, facility_id):
        raise PermissionDenied(f"Changing the diversion of facility {facility_id} requires one of its receivers.")
    if Facility.objects.filter(id=facility_id).exclude(diversion=diversion).update(diversion=diversion):
        create_audit_event(
            user_id=user.id,
            organisation_id=user.organisation_id,
            action=AuditAction.DIVERSION_CHANGED,
            detail=f"{user.facility}: {'on diversion' if diversion else 'open'}",
        )
        publish_handover_change([facility_id])
