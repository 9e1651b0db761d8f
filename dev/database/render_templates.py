"""Prints a JSON object with the HTML of the emails, and of the error pages that no ordinary request shows."""

import json
import sys
from datetime import timedelta

import django
from django.conf import settings
from django.template.loader import render_to_string
from django.utils import timezone

if __name__ == "__main__":
    # Models can be imported only after django.setup().
    django.setup()

    from tagtrail.accounts.invitations import build_password_setup_url
    from tagtrail.accounts.models import User

    user = User.objects.get(username="no_role")
    action = {"action_url": build_password_setup_url(user), "action_label": "Choose your password"}
    contexts: dict[str, dict[str, object]] = {
        "400": {},
        "403_csrf": {},
        "429": {},
        "500": {},
        "email/invitation": {
            "subject": "Your Tagtrail account is ready",
            "invitee": user,
            "validity_days": 3,
            **action,
        },
        "email/password_reset": {"subject": "Reset your Tagtrail password", "username": user.username, **action},
        "email/reply_reminder": {
            "subject": "An incoming patient needs your reply",
            "facility_name": "Mercy General",
            "action_label": "Open the facility desk",
            "sent_at": timezone.now() - timedelta(minutes=10),
        },
    }
    html_by_name = {
        name: render_to_string(f"{name}.html", {**context, "public_url": settings.PUBLIC_URL})
        for name, context in contexts.items()
    }
    json.dump(html_by_name, sys.stdout)
