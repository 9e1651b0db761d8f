{% extends "panel.html" %}

{% block title %}No access{% endblock %}

{% block content %}
  <h1>No access</h1>
  <p class="muted">Your account cannot open this page. If you need it, ask your administrator.</p>
  <a class="button" href="{% url 'console:home' %}">Go to the home page</a>
{% endblock %}
