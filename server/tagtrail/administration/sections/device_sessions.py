from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.loader import render_to_string
from django.urls import URLPattern, path
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from tagtrail.accounts.models import DeviceSession
from tagtrail.accounts.selectors import is_sign_in_valid
from tagtrail.administration.sections.base import SectionAdmin, get_administrator
from tagtrail.administration.sections.formatting import format_timestamp
from tagtrail.administration.services import revoke_device_sessions
from tagtrail.console.formatting import render_badge


class DeviceSessionAdmin(SectionAdmin[DeviceSession]):
    title = "Devices"
    description = (
        "Each recent sign-in to the app. Sign out a lost phone to cut it off from the server at once. "
        "It erases its synced records when it next connects."
    )
    empty_message = "A device appears here when someone signs in to the app."
    organisation_lookup = "user__organisation"

    list_display = ["get_name", "get_username", "get_sign_in_time", "get_status", "get_revoke_button"]
    list_display_links = None
    list_select_related = ["user__organisation"]
    ordering = ["-created_at"]
    search_fields = ["user__display_name", "user__username"]

    def get_urls(self) -> list[URLPattern]:
        return [
            path("", self.admin_site.admin_view(self.changelist_view), name="accounts_devicesession_changelist"),
            self.build_action_path("revoke-session", self.revoke_session),
        ]

    def revoke_session(self, request: HttpRequest, object_id: str) -> HttpResponse:
        device_session = self.get_object(request, object_id)
        revoke_device_sessions(
            administrator=get_administrator(request), device_sessions=DeviceSession.objects.filter(id=device_session.id)
        )
        messages.success(request, f"The device of {device_session.user.display_name} is signed out.")
        return redirect("admin:accounts_devicesession_changelist")

    @admin.display(description="Name")
    def get_name(self, device_session: DeviceSession) -> str:
        return device_session.user.display_name

    @admin.display(description="Username")
    def get_username(self, device_session: DeviceSession) -> str:
        return device_session.user.username

    @admin.display(description="Signed in")
    def get_sign_in_time(self, device_session: DeviceSession) -> str:
        return format_timestamp(device_session.created_at)

    @admin.display(description="Status")
    def get_status(self, device_session: DeviceSession) -> str:
        if _is_session_active(device_session):
            return render_badge("success", "Signed in")
        return render_badge("neutral", "Signed out" if device_session.revoked_at else "Expired")

    @admin.display(description="Action")
    def get_revoke_button(self, device_session: DeviceSession) -> str:
        # The device of an expired session still holds its data.
        if device_session.revoked_at is not None:
            return ""
        return render_to_string("administration/revoke_button.html", {"device_session": device_session})


def _is_session_active(device_session: DeviceSession) -> bool:
    return (
        device_session.revoked_at is None
        and timezone.now() < device_session.created_at + RefreshToken.lifetime + AccessToken.lifetime
        and is_sign_in_valid(user=device_session.user, auth_hash=device_session.auth_hash)
    )
