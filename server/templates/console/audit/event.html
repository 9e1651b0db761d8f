{% extends "console/base.html" %}
{% load console humanize static %}

{% block title %}Audit event{% endblock %}

{% block head %}<link rel="stylesheet" href="{% static 'css/console/audit.css' %}">{% endblock %}

{% block content %}
  <div class="page-header">
    <h1>Audit event</h1>
    <a class="button button-outlined" href="{% url 'console:audit' %}">{% icon "chevron-left" %}All activity</a>
  </div>
  <form class="stack" method="post" action="{% url 'console:audit' %}">
    {% csrf_token %}
    <div class="card">{% include "console/audit/table.html" with hides_records=True %}</div>
    <section class="card stack" aria-labelledby="records-heading">
      <h2 id="records-heading">{{ page.paginator.count|intcomma }} record{{ page.paginator.count|pluralize }}</h2>
      <div class="audit-records audit-record-grid">{% include "console/audit/record_buttons.html" %}</div>
      {% pagination page %}
    </section>
  </form>
{% endblock %}
