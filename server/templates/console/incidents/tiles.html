{% load console humanize %}
<div id="board-tiles" class="triage-tiles" role="group" aria-label="People by category">
  {% for tile in tiles %}
    <button
      class="triage-tile triage-{{ tile.triage }}"
      type="button"
      data-filter="triage"
      value="{{ tile.triage }}"
      aria-pressed="{% if form.triage.value == tile.triage %}true{% else %}false{% endif %}"
      {% if request.is_idle %}disabled{% endif %}
    >
      <span class="triage-tile-label">{{ tile.triage|triage_label }}{% icon tile.icon_name %}</span>
      <span class="triage-tile-count">{{ tile.people_count|intcomma }}</span>
      <span>{{ tile.on_scene_count|intcomma }} on scene</span>
    </button>
  {% endfor %}
</div>
