{% extends "panel.html" %}

{% block title %}Too many attempts{% endblock %}

{% block content %}
  <h1>Too many attempts</h1>
  <p class="muted">Wait a minute, then try again.</p>
  <a class="button" href="">Try again</a>
{% endblock %}
