{% extends "panel.html" %}

{% block title %}Sign-in link not valid{% endblock %}

{% block content %}
  <h1>Sign-in link not valid</h1>
  <p class="muted">Close this page and sign in again from the Tagtrail app. If it happens again, tell your administrator.</p>
{% endblock %}
