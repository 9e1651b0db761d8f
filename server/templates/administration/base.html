{% extends "console/base.html" %}
{% load admin_urls static %}

{% block head %}<link rel="stylesheet" href="{% static 'css/console/administration.css' %}">{% endblock %}

{% block content %}
  <div class="page-header">
    <div>
      <h1>Administration</h1>
      <p class="muted">{{ request.user.organisation }}</p>
    </div>
  </div>
  <div class="administration">
    <nav class="card section-navigation" aria-label="Administration">
      {% for section in sections %}
        <a href="{% url section.opts|admin_urlname:'changelist' %}"{% if section.opts == opts %} aria-current="page"{% endif %}>{{ section.title }}</a>
      {% endfor %}
    </nav>
    <div class="stack">{% block section %}{% endblock %}</div>
  </div>
{% endblock %}
