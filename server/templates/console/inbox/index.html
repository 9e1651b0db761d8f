{% extends "console/base.html" %}
{% load console static %}

{% block title %}Facility desk{% endblock %}
{% block live_url %}/console/live/inbox{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'css/console/record.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/inbox.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/inbox-selection.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/inbox-overlays.css' %}">
  <script src="{% static 'js/console/inbox.js' %}" type="module"></script>
  <script src="{% static 'js/console/inbox-selection.js' %}" type="module"></script>
  <script src="{% static 'js/console/inbox-alert.js' %}" type="module"></script>
{% endblock %}

{% block content %}
  <div class="page-header">
    <div>
      <h1>{{ facility.name }}</h1>
      <p class="muted">Facility desk · all incidents</p>
    </div>
    {% include "console/partials/live_status.html" %}
    <button id="enable-sound" class="button button-compact notice-warning" type="button" hidden>{% icon "volume-off" %}Sound is off. Turn it on</button>
    <button id="test-sound" class="button button-outlined button-compact" type="button" hidden>{% icon "volume-high" %}Sound is on. Test it</button>
    <form id="inbox-filter" role="search" method="post" autocomplete="off" data-hide-when-idle
          hx-post="{% url 'console:inbox' %}" hx-trigger="submit, input delay:250ms, refresh from:body"
          hx-target="#inbox-live" hx-swap="morph" hx-sync="this:queue last">
      <input type="search" name="query" maxlength="64" placeholder="Filter by tag or name" aria-label="Filter by tag or name" spellcheck="false">
      <input type="hidden" name="section" value="{{ section }}">
      <input type="hidden" name="page" value="1">
      <input type="hidden" name="alerts_since" value="{{ alerts_since.isoformat }}">
    </form>
  </div>
  {% include "console/inbox/live.html" %}
  {% include "console/partials/actions.html" %}
{% endblock %}
