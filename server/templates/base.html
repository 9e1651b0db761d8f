{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <title>{% block title %}{% endblock %} · Tagtrail</title>
    <link rel="icon" href="{% static 'icons/tag-heart.svg' %}" type="image/svg+xml">
    <link rel="stylesheet" href="{% static 'css/tokens.css' %}">
    <link rel="stylesheet" href="{% static 'css/components.css' %}">
    <script src="{% static 'js/time-zone.js' %}" type="module"></script>
    {% block layout_head %}{% endblock %}
    {% block head %}{% endblock %}
  </head>
  <body{% block body_attributes %}{% endblock %}>
    {% block body %}{% endblock %}
  </body>
</html>
