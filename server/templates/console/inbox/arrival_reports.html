{% load console %}
<section id="inbox-arrival-reports" class="card" aria-labelledby="arrival-reports-title">
  <div class="toolbar">
    <h2 id="arrival-reports-title">Walk-ins</h2>
    {% if not request.is_idle %}
      <button class="button button-tonal button-compact" hx-get="{% url 'console:inbox-report-arrival' %}">Patient is here</button>
    {% endif %}
  </div>
  {% for report in arrival_reports %}
    <p class="toolbar">
      <strong>{{ report.tag_number }}</strong>
      {% include "console/partials/arrival_report_status.html" %}
      <span class="muted">{{ report.reported_at|elapsed }}</span>
    </p>
  {% empty %}
    <p class="muted">Report the tag of a patient who turned up unannounced.</p>
  {% endfor %}
  {% if arrival_reports|length == arrival_report_limit %}<p class="muted">Only the latest {{ arrival_report_limit }} are shown.</p>{% endif %}
</section>
