{% extends "console/base.html" %}
{% load console %}

{% block title %}Open the Tagtrail app{% endblock %}

{% block content %}
  <div class="card empty-state">
    {% icon "cellphone" %}
    {% if request.user.roles %}
      <h1>Open the Tagtrail app</h1>
      <p>Your account has no console pages. To record and track patients, open Tagtrail on your phone and sign in there.</p>
    {% else %}
      <h1>No access assigned</h1>
      <p>Your account has no role yet. Ask your administrator to assign one.</p>
    {% endif %}
  </div>
{% endblock %}
