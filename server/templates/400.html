{% extends "panel.html" %}

{% block title %}Request not understood{% endblock %}

{% block content %}
  <h1>Request not understood</h1>
  <p class="muted">Check the address, then try again.</p>
  <a class="button" href="{% url 'console:home' %}">Go to the home page</a>
{% endblock %}
