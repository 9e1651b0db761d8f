"""Applies each write at most once per `(user, idempotency key)` and replays its response."""

import hashlib
import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from typing import Any, NamedTuple, cast
from uuid import UUID

from django.db import transaction
from django.db.models import F, Func, IntegerField, JSONField, QuerySet, Value
from django.db.models.functions import Cast
from django.utils import timezone
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.status import is_success

from tagtrail.core.exception_handler import build_error_body
from tagtrail.core.exceptions import IdempotencyKeyReused, ResultNotVisible
from tagtrail.core.limits import MAX_IDEMPOTENCY_KEY_LENGTH
from tagtrail.core.models import IdempotencyResult
from tagtrail.core.renderers import encode_json

IDEMPOTENCY_HEADER = "Idempotency-Key"
# A phone that missed a response can stay switched off between deployments for months before it retries.
RESULT_RETENTION_PERIOD = timedelta(days=180)


@dataclass(frozen=True, eq=False)
class Write:
    key: str | None
    operation: str
    payload: Any

    @cached_property
    def fingerprint(self) -> str:
        canonical_json = json.dumps([self.operation, self.payload], sort_keys=True)
        return hashlib.sha256(canonical_json.encode()).hexdigest()


class WriteResult(NamedTuple):
    status: int
    body: dict[str, Any] | None = None


def build_error_result(error: APIException, **extra_fields: Any) -> WriteResult:
    return WriteResult(error.status_code, build_error_body(error) | extra_fields)


def get_idempotency_key(request: Request) -> str | None:
    key = request.headers.get(IDEMPOTENCY_HEADER)
    if key is not None and not 0 < len(key) <= MAX_IDEMPOTENCY_KEY_LENGTH:
        message = f"Must have 1 to {MAX_IDEMPOTENCY_KEY_LENGTH} characters."
        raise ValidationError({IDEMPOTENCY_HEADER: message})
    return key


def run_idempotent_request(
    request: Request, *, apply_write: Callable[[], WriteResult], visible_entities: QuerySet[Any], payload: Any = None
) -> Response:
    """Answer a request that holds one write. See `run_idempotent_writes`.

    A request whose body is not JSON passes a JSON `payload` that identifies its content.
    """
    write = Write(get_idempotency_key(request), f"{request.method} {request.path}", payload or request.data)
    [result] = run_idempotent_writes(
        user_id=cast(UUID, request.user.pk),
        writes=[write],
        apply_writes=lambda _writes: [apply_write()],
        visible_entities=visible_entities,
    )
    return Response(result.body, status=result.status)


@transaction.atomic
def run_idempotent_writes(
    *,
    user_id: UUID,
    writes: Sequence[Write],
    apply_writes: Callable[[list[Write]], list[WriteResult]],
    visible_entities: QuerySet[Any],
) -> list[WriteResult]:
    """Return one result per write, calling `apply_writes` with those that have no stored result.

    Keys must be distinct. Only successes are stored, so a refused write can be retried. A stored
    body is replayed only while `visible_entities` contains its `id`.
    """
    stored_results = _reserve_keys(user_id, writes)
    results = _replay_results(stored_results, visible_entities)
    new_writes = [write for write in writes if write not in results]
    if new_writes:
        new_results = dict(zip(new_writes, apply_writes(new_writes), strict=True))
        _store_results(user_id, new_results)
        results |= new_results
    return [results[write] for write in writes]


def delete_expired_results() -> None:
    IdempotencyResult.objects.filter(created_at__lt=timezone.now() - RESULT_RETENTION_PERIOD).delete()


def _reserve_keys(user_id: UUID, writes: Sequence[Write]) -> dict[Write, IdempotencyResult]:
    """Reserve the unused keys and return the stored results of the others."""
    writes_by_key = {write.key: write for write in writes if write.key}
    # The unique index blocks this insert until a concurrent duplicate commits or rolls back.
    # Sorting prevents a deadlock between overlapping batches.
    IdempotencyResult.objects.bulk_create(
        [
            IdempotencyResult(user_id=user_id, key=key, fingerprint=writes_by_key[key].fingerprint)
            for key in sorted(writes_by_key)
        ],
        ignore_conflicts=True,
    )
    stored_results = IdempotencyResult.objects.filter(user_id=user_id, key__in=writes_by_key, status__isnull=False)
    return {writes_by_key[stored.key]: stored for stored in stored_results}


def _replay_results(
    stored_results: dict[Write, IdempotencyResult], visible_entities: QuerySet[Any]
) -> dict[Write, WriteResult]:
    if not stored_results:
        return {}
    entity_ids = [stored.body["id"] for stored in stored_results.values() if stored.body]
    visible_ids = set(visible_entities.filter(pk__in=entity_ids).values_list("pk", flat=True))

    results = {}
    for write, stored in stored_results.items():
        if stored.fingerprint != write.fingerprint:
            results[write] = build_error_result(IdempotencyKeyReused())
        elif stored.body and UUID(stored.body["id"]) not in visible_ids:
            message = f"The write was applied, but {stored.body['id']} is no longer visible."
            results[write] = build_error_result(ResultNotVisible(message))
        else:
            results[write] = WriteResult(cast(int, stored.status), stored.body)
    return results


def _store_results(user_id: UUID, results: dict[Write, WriteResult]) -> None:
    """Complete the reservations of the successful writes and release the others."""
    results_by_key = {write.key: result for write, result in results.items() if write.key}
    statuses_by_key = {key: result.status for key, result in results_by_key.items() if is_success(result.status)}
    bodies_by_key = {key: results_by_key[key].body for key in statuses_by_key}

    reservations = IdempotencyResult.objects.filter(user_id=user_id)
    if statuses_by_key:
        reservations.filter(key__in=statuses_by_key).update(
            status=Cast(_select_by_key(statuses_by_key), IntegerField()), body=_select_by_key(bodies_by_key)
        )
    if failed_keys := results_by_key.keys() - statuses_by_key.keys():
        reservations.filter(key__in=failed_keys).delete()


def _select_by_key(values_by_key: dict[str, Any]) -> Func:
    """Return an expression for the value of `values_by_key` under a row's own key.

    One JSON parameter costs far less than the parameter per row of `bulk_update`.
    """
    document = Cast(Value(encode_json(values_by_key).decode()), JSONField())
    return Func(document, F("key"), function="jsonb_extract_path", output_field=JSONField())
