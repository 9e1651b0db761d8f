from typing import Any

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string


def send_templated_email(*, recipient: str, subject: str, template_name: str, context: dict[str, Any]) -> None:
    """Send `email/<template_name>` as text and HTML. `subject` and `context` must hold no patient data."""
    context = {**context, "subject": subject, "public_url": settings.PUBLIC_URL}
    send_mail(
        subject=subject,
        message=render_to_string(f"email/{template_name}.txt", context),
        html_message=render_to_string(f"email/{template_name}.html", context),
        from_email=None,
        recipient_list=[recipient],
    )
