{% load console humanize %}
<section class="card stack" aria-labelledby="facilities-heading">
  <h2 id="facilities-heading">Facilities</h2>
  {% for load in facility_loads %}
    <div id="facility-{{ load.facility.id }}" class="facility-load">
      <div class="toolbar">
        <h3>{{ load.facility }}</h3>
        {% if load.facility.diversion %}
          <span class="badge badge-warning">On diversion</span>
        {% else %}
          <span class="badge badge-success">Open</span>
        {% endif %}
      </div>
      {% if load.segments %}
        <svg class="facility-bar" aria-hidden="true">
          {% for segment in load.segments %}
            <rect class="triage-{{ segment.triage }}" x="{{ segment.offset_percent|floatformat:'2u' }}%" width="{{ segment.width_percent|floatformat:'2u' }}%" height="100%" rx="3"/>
          {% endfor %}
        </svg>
      {% endif %}
      {% if load.capacity %}{% include "console/partials/capacity.html" with capacity=load.capacity %}{% endif %}
      {% if load.segments %}
        <p>
          {% for segment in load.segments_without_limit %}
            <span>{{ segment.triage|triage_label }} {{ segment.people_count|intcomma }}{% if not forloop.last %} ·{% endif %}</span>
          {% endfor %}
        </p>
        <p class="muted">{{ load.incoming_count|intcomma }} incoming · {{ load.present_count|intcomma }} there now · {{ load.discharged_count|intcomma }} discharged</p>
      {% else %}
        <p class="muted">Nobody sent here</p>
      {% endif %}
    </div>
  {% empty %}
    <p class="muted">No facility takes part in this incident. An administrator can add one.</p>
  {% endfor %}
</section>
