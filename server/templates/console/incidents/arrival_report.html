{% load console %}
<div id="arrival-report-{{ report.id }}" class="notice notice-warning arrival-report" role="group" aria-label="Walk-in {{ report.tag_number }}" hx-sync="this:drop">
  {% icon "map-marker" %}
  <div>
    <p>
      <strong>{{ report.tag_number }} walked in at {{ report.facility }}</strong><br>
      {{ report.reported_by.display_name }} · {{ report.reported_at|elapsed }}
    </p>
    {% if matches|length > 1 %}<p>Several records have this tag. Confirm the right one.</p>{% endif %}
    {% for match in matches %}
      {% with record=match.record %}
        <p>
          {% triage_badge record.triage %}
          {% if not request.is_idle %}<a href="{% url 'console:record' record.id %}">{{ record|record_name }}</a>{% endif %}<br>
          {{ record.get_status_display }}{% if record.destination_facility %} · {{ record.destination_facility }}{% endif %}
        </p>
        {% if not match.can_confirm %}
          <p>To confirm, first void the wrong status on the record.</p>
        {% elif can_resolve_reports %}
          <button id="confirm-{{ report.id }}-{{ record.id }}" class="button button-compact" hx-post="{% url 'console:arrival-report-confirm' report.id record.id %}">Confirm arrival</button>
        {% endif %}
      {% endwith %}
    {% empty %}
      <p>Unmatched: no record has this tag yet.</p>
    {% endfor %}
    {% if can_resolve_reports %}
      <button id="dismiss-{{ report.id }}" class="button button-outlined button-compact" hx-post="{% url 'console:arrival-report-dismiss' report.id %}">Dismiss</button>
    {% endif %}
  </div>
</div>
