{% extends "console/base.html" %}
{% load console static %}

{% block title %}Incidents{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'css/console/incident-list.css' %}">{% endblock %}

{% block content %}
  <h1>Incidents</h1>

  <section class="stack" aria-labelledby="active-heading">
    <h2 id="active-heading">Active</h2>
    {% if active_incidents %}
      <div class="incident-cards">
        {% for incident in active_incidents %}
          <a class="card incident-card" href="{% url 'console:incident-board' incident.id %}">
            <div>
              <h3>{{ incident.name }}</h3>
              <p>{{ incident.get_type_display }}{% if incident.location_text %} · {{ incident.location_text }}{% endif %}</p>
              <p class="muted">Started {{ incident.started_at|clock_time }} · {{ incident.organisation.name }}</p>
            </div>
            {% icon "chevron-right" %}
          </a>
        {% endfor %}
      </div>
    {% else %}
      <div class="card empty-state">
        {% icon "clipboard-text-outline" %}
        <strong>No active incidents</strong>
        <p>To start one, choose “New incident” in the Tagtrail app.</p>
      </div>
    {% endif %}
  </section>

  {% if page %}
    <section class="stack" aria-labelledby="closed-heading">
      <h2 id="closed-heading">Closed</h2>
      <div class="card">
        <div class="table-scroll">
          <table class="table">
            <thead>
              <tr><th>Incident</th><th>Type</th><th>Location</th><th>Led by</th><th>Started</th><th>Closed</th></tr>
            </thead>
            <tbody>
              {% for incident in page %}
                <tr>
                  <th scope="row"><a href="{% url 'console:incident-board' incident.id %}">{{ incident.name }}</a></th>
                  <td>{{ incident.get_type_display }}</td>
                  <td>{{ incident.location_text|default:"–" }}</td>
                  <td>{{ incident.organisation.name }}</td>
                  <td>{{ incident.started_at|date:"M j, Y, H:i" }}</td>
                  <td>{{ incident.closed_at|date:"M j, Y, H:i" }}</td>
                </tr>
              {% endfor %}
            </tbody>
          </table>
        </div>
        {% pagination page %}
      </div>
    </section>
  {% endif %}
{% endblock %}
