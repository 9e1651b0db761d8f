{% extends "panel.html" %}
{% load static %}

{% block head %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'css/account.css' %}">
  <script type="module" src="{% static 'js/password-toggle.js' %}"></script>
{% endblock %}

{% block panel_class %}panel-compact{% endblock %}
