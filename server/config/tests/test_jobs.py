import uuid
from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.utils import timezone

from config.celery import SCHEDULES_BY_TASK, app
from tagtrail.accounts.models import AuthorizationCode, DeviceSession
from tagtrail.accounts.services import create_device_session
from tagtrail.accounts.tasks import purge_expired_credentials
from tagtrail.core.models import IdempotencyResult
from tagtrail.core.tasks import purge_idempotency_results


def test_every_task_is_registered_and_scheduled(db):
    app.loader.import_default_modules()

    assert {name for name in app.tasks if name.startswith("tagtrail.")} == set(SCHEDULES_BY_TASK)


@pytest.mark.parametrize(("remaining_seconds", "expected_count"), [(60, 1), (-1, 0)])
def test_purges_expired_codes_and_browser_sessions(responder, remaining_seconds, expected_count):
    expires_at = timezone.now() + timedelta(seconds=remaining_seconds)
    AuthorizationCode.objects.create(code_hash="a", user=responder, expires_at=expires_at)
    Session.objects.create(session_key="a", expire_date=expires_at)

    purge_expired_credentials()

    assert AuthorizationCode.objects.count() == Session.objects.count() == expected_count


@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(days=89), 1), (timedelta(days=91), 0)])
def test_purges_device_session_after_retention_period(responder, age, expected_count):
    create_device_session(user=responder)
    DeviceSession.objects.update(created_at=timezone.now() - age)

    purge_expired_credentials()

    assert DeviceSession.objects.count() == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
def test_purges_idempotency_result_after_retention_period(db, age_days, expected_count):
    IdempotencyResult.objects.create(user_id=uuid.uuid4(), key="a")
    IdempotencyResult.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    purge_idempotency_results()

    assert IdempotencyResult.objects.count() == expected_count
