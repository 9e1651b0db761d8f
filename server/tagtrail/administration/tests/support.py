import re

from django.contrib.auth.models import Group

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent

NEW_PASSWORD = "harbour lantern 4 tide"
NEW_USER = {"display_name": "Dana Ortiz", "username": "dortiz", "email": "dana@example.org", "is_active": True}
PROVIDER = {
    "sign_in_method": "oidc",
    "oidc_server_url": "https://id.example.org",
    "oidc_client_id": "tagtrail",
    "oidc_client_secret": "provider-secret",
}


def create_administrator(organisation):
    user = UserFactory(organisation=organisation)
    user.groups.add(Group.objects.get(name=ConsoleGroup.ADMINISTRATOR))
    return user


def build_url(instance, action="change"):
    return f"/admin/{instance._meta.model_name}/{instance.pk}/{action}/"


def post_user_form(client, user, **changes):
    fields = {
        "display_name": user.display_name,
        "username": user.username,
        "email": user.email,
        "is_active": user.is_active,
        "roles": user.roles,
        "groups": [group.name for group in user.groups.all()],
    }
    return client.post(build_url(user), fields | changes)


def get_invalid_fields(response):
    return set(response.context["adminform"].form.errors)


def get_audit_details(action=AuditAction.ADMINISTRATION_CHANGED):
    return list(AuditEvent.objects.filter(action=action).order_by("id").values_list("detail", flat=True))


def choose_password(client, text):
    form_url = client.get(re.search(r"https?://\S+", text).group()).url
    client.post(form_url, {"password1": NEW_PASSWORD, "password2": NEW_PASSWORD})
