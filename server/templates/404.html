{% extends "panel.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
  <h1>Page not found</h1>
  <p class="muted">The address may be mistyped, or the page may have moved.</p>
  <a class="button" href="{% url 'home' %}">Go to the home page</a>
{% endblock %}
