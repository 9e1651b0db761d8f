{% extends "panel.html" %}

{% block title %}Open the Tagtrail app{% endblock %}

{% block content %}
  <h1>Open the Tagtrail app</h1>
  <p class="muted">To record and track patients, open Tagtrail on your phone and sign in there.</p>
{% endblock %}
