{% extends "console/base.html" %}
{% load console static %}

{% block title %}{{ incident.name }}{% endblock %}
{% block live_url %}/console/live/incidents/{{ incident.id }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'css/console/board.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/board-sidebar.css' %}">
  <script src="{% static 'js/console/board.js' %}" type="module"></script>
{% endblock %}

{% block content %}
  <div class="page-header">
    <div id="board-title">
      <div class="toolbar">
        <h1>{{ incident.name }}</h1>
        {% if incident.status == "closed" %}
          <span class="badge badge-neutral">{% icon "lock" %}Closed {{ incident.closed_at|clock_time }}</span>
        {% endif %}
      </div>
      <p class="muted">
        {{ incident.get_type_display }}{% if incident.location_text %} · {{ incident.location_text }}{% endif %}
        · started {{ incident.started_at|clock_time }}
      </p>
    </div>
    {% include "console/partials/live_status.html" %}
    <div data-hide-when-idle>
      <button class="button button-outlined export-button" type="button" popovertarget="export-menu">{% icon "download" %}Export</button>
      <div id="export-menu" class="user-menu export-menu" popover>
        <a href="{% url 'console:export-csv' incident.id %}">{% icon "file-delimited-outline" %}Spreadsheet (CSV)</a>
        <a href="{% url 'console:export-hics' incident.id %}">{% icon "printer" %}HICS 254 form</a>
      </div>
    </div>
  </div>

  {% include "console/incidents/tiles.html" %}

  <div class="board-columns">
    <section class="card" aria-labelledby="records-heading">
      {# A response replaces only the listed regions, so this form and the export menu keep their state. #}
      <form
        id="record-filters"
        class="toolbar record-filters"
        method="post"
        autocomplete="off"
        data-page-number="{{ page.number }}"
        hx-post="{{ request.path }}"
        hx-trigger="submit, input delay:200ms, refresh from:body"
        hx-sync="this:queue last"
        hx-swap="none"
        hx-select-oob="#board-title:morph,#board-tiles:morph,#board-records:morph,#board-sidebar:morph"
      >
        <h2 id="records-heading">Records</h2>
        {% csrf_token %}
        <div class="record-search" data-hide-when-idle>{% icon "magnify" %}{{ form.search }}</div>
        <div class="toolbar" data-hide-when-idle>
          {{ form.status }}{{ form.triage }}{{ form.kind }}{{ form.destination }}{{ form.attention }}
        </div>
      </form>
      {% include "console/incidents/records.html" %}
    </section>
    <div id="board-sidebar" class="board-sidebar">
      {% include "console/incidents/attention.html" %}
      {% include "console/incidents/facilities.html" %}
      {% include "console/incidents/totals.html" %}
    </div>
  </div>
  {% include "console/partials/actions.html" %}
{% endblock %}
