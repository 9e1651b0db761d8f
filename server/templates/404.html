{% extends "panel.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
  <h1>Page not found</h1>
  <p class="muted">The address may be mistyped, or your account may not have access to this page.</p>
  <a class="button" href="{% url 'console:home' %}">Go to the home page</a>
{% endblock %}
