"""Role rules for the records of an incident in which the user's organisation participates."""

from collections.abc import Callable
from uuid import UUID

from django.db.models import Q

from tagtrail.accounts.models import Role, User
from tagtrail.records.models import PRE_ARRIVAL_STATUSES, RecordStatus, TrackingRecord

TRANSPORT_EDITABLE_FIELDS = frozenset({"vitals", "notes"})
EDITABLE_FIELDS = TRANSPORT_EDITABLE_FIELDS | {
    "kind",
    "tag_number",
    "duplicate_tag_number",
    "first_name",
    "last_name",
    "dob",
    "estimated_age",
    "owner_id",
    "sex",
    "address",
    "chief_complaint",
    "triage",
}


def has_field_role(user: User) -> bool:
    return Role.RESPONDER in user.roles or Role.SUPERVISOR in user.roles


def get_assignment_ids(user: User) -> list[UUID]:
    """Return the ids of the unit and the facility whose records the user's roles expose."""
    ids_by_role = {Role.TRANSPORT: user.unit_id, Role.RECEIVER: user.facility_id}
    return [assignment_id for role, assignment_id in ids_by_role.items() if assignment_id and role in user.roles]


def can_view_record(user: User, record: TrackingRecord) -> bool:
    if has_field_role(user):
        return True
    assignment_ids = get_assignment_ids(user)
    return record.unit_id in assignment_ids or record.destination_facility_id in assignment_ids


def build_visibility_filter(user: User) -> Q:
    """Match the undeleted records for which `can_view_record` is true."""
    if has_field_role(user):
        return Q(deleted_at=None)
    assignment_ids = get_assignment_ids(user)
    return Q(deleted_at=None) & (Q(unit__in=assignment_ids) | Q(destination_facility__in=assignment_ids))


def can_create_record(user: User) -> bool:
    return has_field_role(user)


def get_editable_fields(user: User, record: TrackingRecord) -> frozenset[str]:
    if has_field_role(user):
        return EDITABLE_FIELDS
    if record.unit_id in get_assignment_ids(user):
        return TRANSPORT_EDITABLE_FIELDS
    return frozenset()


def can_delete_record(user: User, record: TrackingRecord) -> bool:
    is_own_record = Role.RESPONDER in user.roles and record.created_by_id == user.id
    # A correction can return a record to registered, but its voided events remain.
    has_left_registered = record.status != RecordStatus.REGISTERED or bool(record.preloaded_status_events)
    return not has_left_registered and (is_own_record or Role.SUPERVISOR in user.roles)


def can_void_status_event(user: User) -> bool:
    return Role.SUPERVISOR in user.roles


def can_assign_unit(user: User) -> bool:
    return has_field_role(user)


def can_transport(user: User, record: TrackingRecord) -> bool:
    return has_field_role(user) or record.unit_id in get_assignment_ids(user)


def can_assess(user: User, record: TrackingRecord) -> bool:
    return can_transport(user, record)


def can_take_photo(user: User) -> bool:
    return has_field_role(user)


def can_notify(user: User, record: TrackingRecord) -> bool:
    if record.status == RecordStatus.REGISTERED:
        return has_field_role(user)
    return record.status in PRE_ARRIVAL_STATUSES and can_transport(user, record)


def is_facility_receiver(user: User, facility_id: UUID | None) -> bool:
    return Role.RECEIVER in user.roles and facility_id is not None and facility_id == user.facility_id


def can_receive(user: User, record: TrackingRecord) -> bool:
    return is_facility_receiver(user, record.destination_facility_id)


def can_list_facility_notifications(user: User, facility_id: UUID) -> bool:
    return has_field_role(user) or is_facility_receiver(user, facility_id)


# Every valid (from, to) pair, with the predicate of the users who may apply it.
PREDICATES_BY_TRANSITION: dict[tuple[str, str], Callable[[User, TrackingRecord], bool]] = {
    (RecordStatus.REGISTERED, RecordStatus.AWAITING_TRANSPORT): lambda user, _: has_field_role(user),
    (RecordStatus.REGISTERED, RecordStatus.DISCHARGED): lambda user, _: has_field_role(user),
    (RecordStatus.AWAITING_TRANSPORT, RecordStatus.IN_TRANSPORT): can_transport,
    (RecordStatus.IN_TRANSPORT, RecordStatus.ARRIVED): can_transport,
    (RecordStatus.ARRIVED, RecordStatus.RECEIVED): can_receive,
    (RecordStatus.RECEIVED, RecordStatus.DISCHARGED): can_receive,
}
