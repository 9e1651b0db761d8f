import logging
from typing import Any

from django.contrib import admin, messages
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import User
from tagtrail.administration.invitation import is_invitation_pending, send_invitation
from tagtrail.administration.sections.base import SectionAdmin, get_administrator
from tagtrail.administration.sections.user_filters import AccessFilter, StatusFilter
from tagtrail.administration.sections.user_forms import ROLE_CHOICES, UserForm
from tagtrail.administration.services import reset_totp, revoke_device_sessions
from tagtrail.console.formatting import render_badge

logger = logging.getLogger(__name__)


class UserAdmin(SectionAdmin[User]):
    title = "Users"
    description = "Who can sign in, and what they can do. New users get an invitation by email."

    form = UserForm
    change_form_template = "administration/user_form.html"
    fieldsets = [
        ("Account", {"fields": ["display_name", ("username", "email"), "is_active"]}),
        ("Access", {"fields": ["roles", ("facility", "unit"), "groups"]}),
    ]
    list_display = ["get_name", "username", "email", "get_access", "get_assignment", "get_status"]
    list_filter = [AccessFilter, StatusFilter]
    list_select_related = ["organisation", "facility", "unit"]
    ordering = ["-is_active", "display_name"]
    search_fields = ["display_name", "username", "email"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).prefetch_related("groups")

    def get_urls(self) -> list[URLPattern]:
        return [
            self.build_action_path("resend-invitation", self.resend_invitation),
            self.build_action_path("reset-totp", self.reset_user_totp),
            *super().get_urls(),
        ]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return True

    def change_view(
        self, request: HttpRequest, object_id: str, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        is_pending = is_invitation_pending(self.get_object(request, object_id))
        return super().change_view(request, object_id, form_url, {"is_invitation_pending": is_pending})

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        if not change:
            obj.set_unusable_password()
        obj.save()
        if not obj.is_active:
            # Without revocation, reactivating the user would make a lost phone's tokens valid again.
            revoke_device_sessions(administrator=get_administrator(request), device_sessions=obj.device_sessions.all())
        elif not change:
            transaction.on_commit(lambda: self._invite_user(request, obj))

    def resend_invitation(self, request: HttpRequest, object_id: str) -> HttpResponse:
        user = self.get_object(request, object_id)
        if is_invitation_pending(user):
            self._invite_user(request, user)
        else:
            messages.error(request, f"No invitation was sent: {user.display_name} has joined or is deactivated.")
        return redirect("admin:accounts_user_change", user.id)

    @transaction.atomic
    def reset_user_totp(self, request: HttpRequest, object_id: str) -> HttpResponse:
        user = self.get_object(request, object_id)
        reset_totp(administrator=get_administrator(request), user=user)
        self.log_change(request, user, "Authenticator app reset")
        messages.success(request, f"{user.display_name} is signed out of the app and can set up a new authenticator.")
        return redirect("admin:accounts_user_change", user.id)

    def _invite_user(self, request: HttpRequest, user: User) -> None:
        try:
            send_invitation(user)
        except OSError:
            logger.exception("Sending the invitation of user %s failed.", user.id)
            messages.error(
                request,
                f"The account is saved, but the invitation to {user.email} could not be sent. "
                "Check the address, then open the user and choose “Resend invitation”.",
            )
        else:
            self.log_change(request, user, f"Invitation sent to {user.email}")
            messages.success(request, f"An invitation was sent to {user.email}.")

    @admin.display(description="Name")
    def get_name(self, user: User) -> str:
        return user.display_name

    @admin.display(description="Access")
    def get_access(self, user: User) -> str:
        granted = {*user.roles, *(group.name for group in user.groups.all())}
        labels = [str(label) for value, label in [*ROLE_CHOICES, *ConsoleGroup.choices] if value in granted]
        return ", ".join(labels) or "No access assigned"

    @admin.display(description="Facility or unit")
    def get_assignment(self, user: User) -> str:
        return ", ".join(str(resource) for resource in (user.facility, user.unit) if resource)

    @admin.display(description="Status")
    def get_status(self, user: User) -> str:
        if not user.is_active:
            return render_badge("neutral", "Deactivated")
        return render_badge("warning", "Invited") if is_invitation_pending(user) else render_badge("success", "Active")
