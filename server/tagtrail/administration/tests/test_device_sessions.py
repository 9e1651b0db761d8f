from datetime import timedelta

from django.utils import timezone

from tagtrail.administration.tests.support import build_url, get_audit_details, post_user_form
from tagtrail.audit.models import AuditAction


def test_revocation_ends_only_that_session(administrator_client, responder, create_api_client):
    revoked_client = create_api_client(responder)
    revocation_url = build_url(responder.device_sessions.get(), "revoke-session")
    other_client = create_api_client(responder)
    assert revocation_url in administrator_client.get("/admin/devicesession/").text

    response = administrator_client.post(revocation_url, follow=True)

    assert revocation_url not in response.text
    assert revoked_client.get("/me").status_code == 401
    assert other_client.get("/me").status_code == 200
    assert get_audit_details(AuditAction.SESSION_REVOKED) == [f"Signed out a device of user “{responder}”"]


def test_revokes_device_whose_session_has_expired(administrator_client, responder, create_api_client):
    create_api_client(responder)
    responder.device_sessions.update(created_at=timezone.now() - timedelta(days=30))
    revocation_url = build_url(responder.device_sessions.get(), "revoke-session")
    assert revocation_url in administrator_client.get("/admin/devicesession/").text

    administrator_client.post(revocation_url)

    assert responder.device_sessions.get().requires_erasure


def test_reactivation_does_not_restore_sessions(administrator_client, responder, create_api_client):
    api_client = create_api_client(responder)

    post_user_form(administrator_client, responder, is_active=False)
    post_user_form(administrator_client, responder, is_active=True)

    assert api_client.get("/me").status_code == 401
    assert responder.device_sessions.get().requires_erasure
    assert create_api_client(responder).get("/me").status_code == 200


def test_totp_reset_ends_only_that_users_sessions(administrator_client, responder, supervisor, create_api_client):
    responder_client = create_api_client(responder)
    supervisor_client = create_api_client(supervisor)

    administrator_client.post(build_url(responder, "reset-totp"))

    assert responder_client.get("/me").status_code == 401
    assert responder.device_sessions.get().requires_erasure
    assert supervisor_client.get("/me").status_code == 200
