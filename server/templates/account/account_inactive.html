{% extends "panel.html" %}

{% block title %}Account deactivated{% endblock %}

{% block content %}
  <h1>Account deactivated</h1>
  <p class="muted">Ask your administrator to reactivate it. To use another account, close this page and sign in again.</p>
{% endblock %}
