{% extends "console/partials/dialog_form.html" %}

{% block title %}Patient is here{% endblock %}
{% block submit_label %}Report walk-in{% endblock %}

{% block fields %}
  <p class="muted">The patient appears under Arrived once a supervisor confirms your report.</p>
  {% for field in form %}{% include "console/partials/field.html" %}{% endfor %}
{% endblock %}
