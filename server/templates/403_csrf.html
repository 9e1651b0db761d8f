{% extends "panel.html" %}

{% block title %}This page has expired{% endblock %}

{% block content %}
  <h1>This page has expired</h1>
  <p class="muted">Nothing was submitted. Check that your browser allows cookies, then try again.</p>
  <a class="button" href="">Try again</a>
{% endblock %}
