import logging
from typing import Any, cast

from allauth.account import views as allauth_views
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse

from tagtrail.accounts.selectors import can_change_password

logger = logging.getLogger(__name__)


class PasswordResetView(allauth_views.PasswordResetView):
    def form_valid(self, form: Any) -> HttpResponse:
        try:
            return super().form_valid(form)
        except OSError:
            logger.exception("Cannot send the password reset email")
            form.add_error(None, "The email could not be sent. Try again, or tell your administrator.")
            return cast(HttpResponse, self.form_invalid(form))

    def get_success_url(self) -> str:
        # allauth would redirect to `next`, which skips the confirmation.
        return reverse("account_reset_password_done", query=self.request.GET)


class PasswordChangeView(allauth_views.PasswordChangeView):
    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        if request.user.is_authenticated and not can_change_password(request.user):
            return redirect("account_security")
        return super().dispatch(request, *args, **kwargs)

    def form_valid(self, form: Any) -> HttpResponse:
        messages.success(self.request, "Password changed. Sign in again on each phone.")
        return super().form_valid(form)

    def get_default_success_url(self) -> str:
        return reverse("account_security")
