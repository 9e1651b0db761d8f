{% extends "console/base.html" %}
{% load console static %}

{# The browser's history stores the title, so it names no patient. #}
{% block title %}Record · {{ record.incident.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'css/console/record.css' %}">{% endblock %}
{% block live_url %}/console/live/{% if can_open_board %}incidents/{{ record.incident_id }}{% else %}inbox{% endif %}{% endblock %}

{% block content %}
  <div class="page-header">
    {% if can_open_board %}
      <a class="back-link" href="{% url 'console:incident-board' record.incident_id %}">{% icon "chevron-left" %}{{ record.incident.name }}</a>
    {% else %}
      <a class="back-link" href="{% url 'console:inbox' %}">{% icon "chevron-left" %}Facility desk</a>
    {% endif %}
    {% include "console/partials/live_status.html" %}
  </div>

  <div id="record" class="stack" hx-get="{{ request.path }}" hx-trigger="refresh from:body" hx-select="#record" hx-swap="morph" hx-disinherit="*">
    <div>
      <div class="toolbar">
        <h1>{{ record|record_name }}</h1>
        {% triage_badge record.triage %}
        <span class="badge badge-info">{{ record.get_status_display }}</span>
        {% if record.incident.status == "closed" %}<span class="badge badge-neutral">{% icon "lock" %}Incident closed</span>{% endif %}
      </div>
      <p class="muted">
        <strong>{{ record|record_tag }}</strong> · {{ record.get_kind_display }} · {{ record.incident.name }}
        · updated {{ record.updated_at|clock_time }} by {{ record.updated_by.display_name }}
      </p>
    </div>

    {% for other_record in records_sharing_tag %}
      <div class="notice notice-warning">
        {% icon "content-duplicate" %}
        <p>
          <strong>Another record has this tag:</strong>
          <a href="{% url 'console:record' other_record.id %}">{{ other_record|record_name }}</a>
          ({{ other_record.get_status_display|lower }}).
          {% if record.status != "discharged" and other_record.status != "discharged" %}A responder can compare the two in the app.{% endif %}
        </p>
      </div>
    {% endfor %}

    {% for report in arrival_reports %}
      <div class="notice notice-{% if report.status == 'open' %}warning{% else %}neutral{% endif %}">
        {% icon "map-marker" %}
        <p>
          <strong>Reported as a walk-in at {{ report.facility }}</strong>
          · {{ report.reported_at|clock_time }} · {{ report.reported_by.display_name }}
          {% include "console/partials/arrival_report_status.html" %}
        </p>
        {% if report.status == "open" and can_open_board %}
          <a class="button button-outlined button-compact" href="{% url 'console:incident-board' record.incident_id %}#arrival-report-{{ report.id }}">Review</a>
        {% endif %}
      </div>
    {% endfor %}

    <div class="record-columns">
      <div class="stack">
        {% include "console/record/details.html" %}
        {% if record.owner_id or linked_records %}{% include "console/record/ownership.html" %}{% endif %}
        {% include "console/record/attachments.html" %}
      </div>
      {% include "console/record/history.html" %}
    </div>
  </div>
  {% include "console/partials/actions.html" %}
{% endblock %}
