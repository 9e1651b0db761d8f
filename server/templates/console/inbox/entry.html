{% load console inbox %}
<article id="entry-{{ record.id }}" class="inbox-entry" aria-labelledby="entry-title-{{ record.id }}">
  {% if can_select and entry.selection_id %}
    <label class="inbox-checkbox">
      <input id="select-{{ entry.selection_id }}" type="checkbox" form="selection-{{ section }}" name="selected" value="{{ entry.selection_id }}" aria-label="Select {{ record|record_tag }}">
    </label>
  {% endif %}
  {% triage_badge record.triage %}
  <div class="inbox-summary">
    <h2 id="entry-title-{{ record.id }}">
      {{ record|record_tag }}{% if not request.is_idle %} · {{ record|record_name }}{% endif %}
    </h2>
    {% if not request.is_idle and record.chief_complaint %}<p>{{ record.chief_complaint }}</p>{% endif %}
    <p class="muted">
      {% if record.kind != "patient" %}{{ record.get_kind_display }} ·{% endif %}
      {% if not request.is_idle %}
        {% if record.sex != "unknown" %}{{ record.get_sex_display }} ·{% endif %}
        {% if record|age %}{{ record|age }} ·{% endif %}
      {% endif %}
      {% if section == "incoming" %}{{ record.get_status_display }} ·{% endif %}
      {% if record.unit %}{{ record.unit.name }} ·{% endif %}
      {{ record.incident.name }}
    </p>
    <p class="inbox-badges">
      {% if notification.delivered_at > alerts_since %}<span class="badge inbox-new">New</span>{% endif %}
      {% if section == "incoming" %}
        {% if notification %}{% reply_badge notification %}{% else %}<span class="badge badge-neutral">No notification</span>{% endif %}
      {% endif %}
      {% if notification and notification.triage != record.triage %}<span class="badge badge-warning">Notified as {{ notification.triage|triage_label }}</span>{% endif %}
      {% if not request.is_idle %}
        {% for assessment in entry.assessments %}{% assessment_badge assessment %}{% endfor %}
        {% with photo_count=record.photos.count %}
          {% if photo_count %}<span class="badge badge-neutral">{% icon "camera" %}{{ photo_count }} photo{{ photo_count|pluralize }}</span>{% endif %}
        {% endwith %}
      {% endif %}
      {% if record.incident.status == "closed" %}<span class="badge badge-neutral">Incident closed · read-only</span>{% endif %}
    </p>
  </div>
  {% if entry.due_at %}
    <p class="inbox-due{% if entry.minutes_until_due < 0 %} inbox-overdue{% endif %}">
      {% if entry.minutes_until_due > 0 %}<strong>{{ entry.minutes_until_due }} min</strong>
      {% elif entry.minutes_until_due == 0 %}<strong>Now</strong>
      {% else %}<strong>Overdue</strong>{% endif %}
      due {{ entry.due_at|clock_time }}
    </p>
  {% endif %}
  {% if not request.is_idle %}
    {# The ids stop a refresh from morphing a focused button into a different action. #}
    <div class="inbox-actions">
      <button id="details-{{ record.id }}" class="button button-tonal button-compact" hx-get="{% url 'console:inbox-details' record.id %}">Details</button>
      {% if record.incident.status == "active" %}
        {% if section == "arrived" %}
          <button id="receive-{{ record.id }}" class="button button-compact" hx-post="{% url 'console:inbox-receive' record.id %}" hx-sync="this:drop">Receive</button>
        {% elif section == "received" %}
          <button id="discharge-{{ record.id }}" class="button button-compact" hx-get="{% url 'console:inbox-discharge' record.id %}">Discharge</button>
        {% elif notification %}
          <button id="divert-{{ notification.id }}" class="button button-outlined button-compact" hx-get="{% url 'console:inbox-divert' notification.id %}">Divert</button>
          {% if notification.status == "pending" %}
            <button id="confirm-{{ notification.id }}" class="button button-compact" hx-post="{% url 'console:inbox-confirm' notification.id %}" hx-sync="this:drop">Confirm</button>
          {% endif %}
        {% endif %}
      {% endif %}
    </div>
  {% endif %}
</article>
