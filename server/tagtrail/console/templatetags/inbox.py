from django import template

from tagtrail.console.formatting import render_badge
from tagtrail.console.templatetags.console import RESULT_TONES
from tagtrail.records.assessment_rules import get_assessment_result
from tagtrail.records.models import Assessment

register = template.Library()


@register.simple_tag(name="assessment_badge")
def render_assessment_badge(assessment: Assessment) -> str:
    result = get_assessment_result(assessment)
    label = f"{assessment.get_type_display()} {result.label.lower()}"
    return render_badge(RESULT_TONES[result], label)
