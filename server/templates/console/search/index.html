{% extends "console/base.html" %}
{% load static %}

{% block title %}Find a person{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'css/console/search.css' %}">{% endblock %}

{% block content %}
  <div>
    <h1>Find a person</h1>
    <p class="muted">All incidents of {{ request.user.organisation.name }}. Each search is logged.</p>
  </div>
  {% include "console/search/content.html" %}
{% endblock %}
