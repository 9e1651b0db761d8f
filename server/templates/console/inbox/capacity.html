<section id="inbox-capacity" class="card" aria-labelledby="capacity-title">
  <h2 id="capacity-title">Capacity</h2>
  {% for incident, capacity in incident_capacities %}
    <div id="capacity-{{ incident.id }}" role="group" aria-label="{{ incident.name }}">
      <div class="toolbar">
        <h3>{{ incident.name }}</h3>
        {% if not request.is_idle %}
          <button class="button button-tonal button-compact" hx-get="{% url 'console:inbox-capacity' incident.id %}">{{ capacity|yesno:"Update,Set" }}<span class="visually-hidden"> capacity</span></button>
        {% endif %}
      </div>
      {% if capacity %}{% include "console/partials/capacity.html" %}{% else %}<p class="muted">Not stated yet</p>{% endif %}
    </div>
  {% endfor %}
</section>
