{% extends "console/base.html" %}
{% load console humanize static %}

{% block title %}HICS 254 · {{ incident.name }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'css/console/hics.css' %}">
  <script src="{% static 'js/console/hics.js' %}" type="module"></script>
{% endblock %}

{% block content %}
  <div class="page-header">
    <div>
      <h1>HICS 254</h1>
      <p class="muted">
        {% if is_supervisor %}<a href="{% url 'console:incident-board' incident.id %}">{{ incident.name }}</a>{% else %}{{ incident.name }}{% endif %}
        · {{ row_count|intcomma }} {{ row_count|pluralize:"person,people" }}
      </p>
    </div>
    {% if is_supervisor %}
      <form class="toolbar" autocomplete="off">
        <select name="facility" aria-label="Area">
          <option value="" {% if not facility %}selected{% endif %}>Whole incident</option>
          {% for option in facility_options %}
            <option value="{{ option.id }}" {% if option == facility %}selected{% endif %}>{{ option.name }}</option>
          {% endfor %}
        </select>
        <button class="button button-outlined">Show</button>
      </form>
    {% endif %}
    <button id="print-button" class="button" type="button">{% icon "printer" %}Print</button>
  </div>
  <div class="card hics-sheet">
    <div class="table-scroll" role="region" aria-labelledby="hics-title" tabindex="0">{% include "console/exports/hics_table.html" %}</div>
  </div>
{% endblock %}
