"""Answers record upserts for both `PUT /records/{id}` and `POST /records/batch`."""

from collections.abc import Callable, Sequence
from typing import Any

from django.db import transaction
from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError

from tagtrail.accounts.models import User
from tagtrail.core.idempotency import Write, WriteResult, build_error_result, run_idempotent_writes
from tagtrail.records.api.record_serializers import record_serializer, record_with_id_serializer
from tagtrail.records.exceptions import RecordConflict
from tagtrail.records.permissions import EDITABLE_FIELDS
from tagtrail.records.selectors import get_visible_records
from tagtrail.records.services.upsert import RecordUpsert, UpsertOutcome, upsert_records


def build_upsert_write(*, key: str | None, record: dict[str, Any]) -> Write:
    """Both routes share one operation name, so a key is interchangeable between them."""
    return Write(key, "upsert record", record)


def run_upsert_writes(
    user: User, writes: Sequence[Write], *, on_commit: Callable[[list[dict[str, Any]]], None] | None = None
) -> list[WriteResult]:
    """Return one result per write. `on_commit` receives the representations of the saved records, without replays."""

    def apply_and_report_writes(new_writes: list[Write]) -> list[WriteResult]:
        results = _apply_writes(user, new_writes)
        if on_commit:
            representations = [result.body for result in results if result.body and status.is_success(result.status)]
            transaction.on_commit(lambda: on_commit(representations))
        return results

    return run_idempotent_writes(
        user_id=user.id, writes=writes, apply_writes=apply_and_report_writes, visible_entities=get_visible_records(user)
    )


def _apply_writes(user: User, writes: list[Write]) -> list[WriteResult]:
    results: dict[Write, WriteResult] = {}
    valid_payloads: dict[Write, dict[str, Any]] = {}
    for write in writes:
        try:
            valid_payloads[write] = record_with_id_serializer.run_validation(write.payload)
        except ValidationError as error:
            results[write] = build_error_result(error)
    if valid_payloads:
        results.update(zip(valid_payloads, _upsert_payloads(user, list(valid_payloads.values())), strict=True))
    return [results[write] for write in writes]


def _upsert_payloads(user: User, payloads: list[dict[str, Any]]) -> list[WriteResult]:
    incident_id = payloads[0]["incident_id"]
    if any(payload["incident_id"] != incident_id for payload in payloads):
        raise ValidationError("Every record of a batch must have the same incidentId.")
    if len({payload["id"] for payload in payloads}) < len(payloads):
        raise ValidationError("Every record of a batch must have a distinct id.")

    outcomes = upsert_records(
        user=user, incident_id=incident_id, upserts=[_build_upsert(payload) for payload in payloads]
    )
    return [_build_result(outcome) for outcome in outcomes]


def _build_upsert(payload: dict[str, Any]) -> RecordUpsert:
    return RecordUpsert(
        record_id=payload["id"],
        version=payload["version"],
        values={name: value for name, value in payload.items() if name in EDITABLE_FIELDS},
        location=payload.get("location"),
        updated_at=payload.get("updated_at"),
    )


def _build_result(outcome: UpsertOutcome) -> WriteResult:
    if isinstance(outcome, RecordConflict):
        return build_error_result(outcome, record=record_serializer.to_representation(outcome.record))
    if isinstance(outcome, APIException):
        return build_error_result(outcome)
    status_code = status.HTTP_201_CREATED if outcome.version == 1 else status.HTTP_200_OK
    return WriteResult(status_code, record_serializer.to_representation(outcome))
