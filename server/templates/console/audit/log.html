{% extends "console/base.html" %}
{% load console static tz %}

{% block title %}Audit log{% endblock %}

{% block head %}<link rel="stylesheet" href="{% static 'css/console/audit.css' %}">{% endblock %}

{% block content %}
  {% url "console:audit" as audit_url %}
  {% get_current_timezone as time_zone %}
  <div class="page-header">
    <div>
      <h1>Audit log</h1>
      <p class="muted">Activity of {{ request.user.organisation.name }} staff, and anyone’s access to its incidents · times in {{ time_zone }}</p>
    </div>
  </div>
  <div id="audit-log" class="stack" hx-target="this" hx-select="#audit-log" hx-swap="outerHTML show:window:top" hx-sync="this:replace">
    <form class="card audit-filters" method="post" hx-post="{{ audit_url }}" autocomplete="off" aria-label="Filters">
      {% csrf_token %}
      {% for field in form.visible_fields %}{% include "console/partials/field.html" %}{% endfor %}
      <div class="toolbar">
        <button id="apply-filters" class="button">Apply</button>
        <a class="button button-outlined" href="{{ audit_url }}">Clear</a>
      </div>
    </form>
    <div class="card">
      {% if rows %}
        <form method="post" hx-post="{{ audit_url }}">
          {% csrf_token %}
          {% include "console/audit/table.html" %}
        </form>
        {# Repeats the applied filters, so that paging ignores unapplied edits. #}
        <form class="toolbar pagination" method="post" hx-post="{{ audit_url }}" aria-label="Pages">
          {% csrf_token %}
          {% for field in form.visible_fields %}
            <input type="hidden" name="{{ field.name }}" value="{{ field.value|default:'' }}">
          {% endfor %}
          <p class="muted">{{ rows|length }} event{{ rows|pluralize }} on this page, newest first</p>
          <button id="newer-events" class="button button-outlined button-compact" name="after" value="{{ page.event_ids|first }}" {% if not page.has_newer %}disabled{% endif %}>Newer</button>
          <button id="older-events" class="button button-outlined button-compact" name="before" value="{{ page.event_ids|last }}" {% if not page.has_older %}disabled{% endif %}>Older</button>
        </form>
      {% else %}
        <div class="empty-state" role="status">
          {% icon "clipboard-text-search-outline" %}
          {% if form.errors %}
            <h2>Check the filters</h2>
            <p>Correct them, then choose Apply.</p>
          {% else %}
            <h2>No matching activity</h2>
            <p>Check the name, enter the whole tag, or widen the time range.</p>
          {% endif %}
        </div>
      {% endif %}
    </div>
  </div>
{% endblock %}
