{% extends "panel.html" %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
  <h1>Something went wrong</h1>
  <p class="muted">The server could not finish your request. Unsent changes on your phone are safe.</p>
  <a class="button" href="">Try again</a>
  <a class="button button-outlined" href="{% url 'console:home' %}">Go to the home page</a>
{% endblock %}
