{% load console humanize %}
<p class="capacity-figures">
  {% for figure in capacity.figures %}
    <span>{{ figure.people_count|intcomma }} of {{ figure.limit|intcomma }} {{ figure.triage|triage_label|lower }}{% if not forloop.last %} ·{% endif %}</span>
  {% endfor %}
</p>
<p class="muted">Capacity stated {{ capacity.stated_at|elapsed }}</p>
{% if capacity.exceeded_triages %}
  <p><span class="badge badge-error capacity-warning">{% icon "alert-circle" %}Over capacity: {{ capacity.exceeded_triages|join:", " }}</span></p>
{% endif %}
