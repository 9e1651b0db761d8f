import re
from functools import cache
from typing import Any

from django import template
from django.conf import settings
from django.core.paginator import Page
from django.utils import timezone
from django.utils.html import format_html

from tagtrail.accounts.idle import IDLE_TIMEOUT
from tagtrail.console import formatting
from tagtrail.console.access import ConsoleRequest
from tagtrail.console.assessment_summary import format_assessment_summary
from tagtrail.console.navigation import get_allowed_sections, get_current_section
from tagtrail.records.assessment_rules import AssessmentResult, get_assessment_result
from tagtrail.records.models import Assessment, Notification, NotificationStatus
from tagtrail.records.services.reminder import REPLY_TIMEOUT

REPLY_TONES = {
    NotificationStatus.PENDING: "info",
    NotificationStatus.CONFIRMED: "success",
    NotificationStatus.DIVERTED: "error",
    NotificationStatus.CANCELLED: "neutral",
}
RESULT_TONES = {
    AssessmentResult.POSITIVE: "error",
    AssessmentResult.NEGATIVE: "success",
    AssessmentResult.INCOMPLETE: "neutral",
    AssessmentResult.ONSET_UNKNOWN: "warning",
    AssessmentResult.ONSET_OVER_24_HOURS: "warning",
}

register = template.Library()
register.filter("age", formatting.format_record_age)
register.filter("clock_time", formatting.format_clock_time)
register.filter("disposition", formatting.format_disposition)
register.filter("elapsed", formatting.format_elapsed_time)
register.filter("record_name", formatting.format_record_name)
register.filter("record_tag", formatting.format_record_tag)
register.filter("triage_label", formatting.format_triage)


@register.simple_tag(name="icon")
@cache
def render_icon(name: str) -> str:
    """Inline the single path of static/icons/`name`.svg, so that it takes the text colour."""
    [path_data] = re.findall(r' d="([^"]+)"', (settings.BASE_DIR / f"static/icons/{name}.svg").read_text())
    return format_html('<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{}"/></svg>', path_data)


@register.simple_tag(name="triage_badge")
def render_triage_badge(triage: str) -> str:
    return format_html('<span class="badge badge-triage triage-{}">{}</span>', triage, formatting.format_triage(triage))


@register.simple_tag(name="reply_badge")
def render_reply_badge(notification: Notification | None) -> str:
    if not notification:
        return ""
    status = NotificationStatus(notification.status)
    if status == NotificationStatus.PENDING and timezone.now() - notification.delivered_at >= REPLY_TIMEOUT:
        return formatting.render_badge("warning", "No response")
    return formatting.render_badge(REPLY_TONES[status], status.label)


@register.inclusion_tag("console/partials/assessment_card.html", name="assessment_card")
def build_assessment_card_context(assessment: Assessment) -> dict[str, Any]:
    result = get_assessment_result(assessment)
    return {
        "assessment": assessment,
        "result_badge": formatting.render_badge(RESULT_TONES[result], result.label),
        "summary_lines": format_assessment_summary(assessment),
    }


@register.inclusion_tag("console/partials/pagination.html", name="pagination")
def build_pagination_context(page: "Page[Any]", form_id: str = "") -> dict[str, Any]:
    """Link to the adjacent pages. With `form_id`, submit that form instead, which keeps its values out of the URL."""
    return {"page": page, "form_id": form_id}


@register.inclusion_tag("console/partials/header.html", name="console_header")
def build_header_context(request: ConsoleRequest) -> dict[str, Any]:
    sections = get_allowed_sections(request.user)
    return {"user": request.user, "sections": sections, "current_section": get_current_section(sections, request.path)}


@register.simple_tag(name="idle_timeout_seconds")
def get_idle_timeout_seconds() -> int:
    return int(IDLE_TIMEOUT.total_seconds())
