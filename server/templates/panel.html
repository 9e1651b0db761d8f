{% extends "base.html" %}
{% load static %}

{% block head %}
  <link rel="stylesheet" href="{% static 'css/panel.css' %}">
{% endblock %}

{% block body %}
  <div class="panel {% block panel_class %}{% endblock %}">
    <header class="panel-header">
      <span class="panel-logo"><span class="icon icon-logo"></span></span>
      <p class="panel-product-name">Tagtrail</p>
      <p class="panel-tagline">Every patient, from scene to discharge</p>
    </header>
    <main class="panel-content stack">
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
