{% extends "console/partials/dialog_form.html" %}
{% load console %}

{% block title %}Void “{{ event.get_to_status_display }}” for {{ event.record|record_tag }}{% endblock %}
{% block submit_label %}Void status{% endblock %}

{% block fields %}
  <p class="muted">The record returns to its previous status. The step stays in the history with your name and reason.</p>
  {% include "console/partials/field.html" with field=form.reason %}
{% endblock %}
