{% extends "console/partials/dialog_form.html" %}

{% block title %}Capacity for {{ incident.name }}{% endblock %}
{% block submit_label %}Save capacity{% endblock %}

{% block fields %}
  <p class="muted">How many patients can you take in all, including those already sent to you? Crews see a warning above these numbers, but can still choose you.</p>
  <div class="capacity-fields">
    {% for field in form %}{% include "console/partials/field.html" %}{% endfor %}
  </div>
{% endblock %}
