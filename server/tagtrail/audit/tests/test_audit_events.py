from uuid import uuid4

import pgtrigger
import pytest
from django.db import DatabaseError, connection

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.audit.services import create_audit_event


@pytest.mark.django_db
@pytest.mark.parametrize("modify_event", [AuditEvent.save, AuditEvent.delete])
def test_database_refuses_modification(modify_event):
    create_audit_event(user_id=uuid4(), organisation_id=uuid4(), action=AuditAction.RECORD_READ)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        modify_event(AuditEvent.objects.get())


@pytest.mark.django_db
def test_database_refuses_truncation():
    # django_db_setup disables the trigger, and this test's rollback disables it again.
    pgtrigger.enable("audit.AuditEvent:no_truncate")

    with pytest.raises(DatabaseError, match="Cannot truncate"), connection.cursor() as cursor:
        cursor.execute("TRUNCATE audit_auditevent")
