{% load console %}
<div class="card assessment-card">
  <p class="toolbar"><strong>{{ assessment.get_type_display }} assessment</strong>{{ result_badge }}</p>
  {% for line in summary_lines %}<p>{{ line }}</p>{% endfor %}
  <p class="muted">{{ assessment.created_at|clock_time }} · {{ assessment.created_by.display_name }}</p>
</div>
