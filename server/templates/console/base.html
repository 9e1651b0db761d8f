{% extends "base.html" %}
{% load console static %}

{% block layout_head %}
  {# The history cache would write pages with patient data to web storage. The CSP forbids eval and inline styles. #}
  <meta name="htmx-config" content='{
    "historyCacheSize": 0,
    "refreshOnHistoryMiss": true,
    "allowEval": false,
    "allowScriptTags": false,
    "includeIndicatorStyles": false,
    "attributesToSettle": [],
    "timeout": 20000,
    "responseHandling": [
      {"code": "204", "swap": false},
      {"code": "2..", "swap": true},
      {"code": "...", "swap": false, "error": true}
    ]
  }'>
  <link rel="stylesheet" href="{% static 'css/console/layout.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/header.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/controls.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/table.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/status.css' %}">
  <link rel="stylesheet" href="{% static 'css/console/actions.css' %}">
  <script src="{% static 'django_htmx/htmx-2.min.js' %}" defer></script>
  <script src="{% static 'vendor/idiomorph/idiomorph-ext-0.8.0.min.js' %}" defer></script>
  <script src="{% static 'js/console/main.js' %}" type="module"></script>
{% endblock %}

{% block body_attributes %}
  hx-ext="morph"
  hx-headers='{"X-CSRFToken": "{{ csrf_token }}"}'
  data-live-url="{% block live_url %}{% endblock %}"
  data-session-url="{% url 'console:session' %}"
  data-user-id="{{ request.user.id }}"
  data-idle-timeout-seconds="{% idle_timeout_seconds %}"
  {% if request.is_idle %}data-idle{% endif %}
{% endblock %}

{% block body %}
  <a class="skip-link" href="#main">Skip to content</a>
  {% console_header request %}
  <main id="main" class="page">
    <div class="notice notice-warning idle-notice" role="status">
      {% icon "lock" %}
      <p><strong>Locked after inactivity.</strong> Names and actions are hidden until you sign in again.</p>
      <a class="button button-compact" href="{% url 'account_login' %}?next={{ request.get_full_path|urlencode }}">Sign in again</a>
    </div>
    {% include "console/partials/messages.html" %}
    {% block content %}{% endblock %}
    <div id="request-error" class="notice notice-error request-error" role="alert" popover>
      {% icon "alert-circle" %}
      <p></p>
      <button class="button button-outlined button-compact" type="button" popovertarget="request-error">Dismiss</button>
    </div>
  </main>
{% endblock %}
