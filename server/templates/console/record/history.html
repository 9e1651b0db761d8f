{% load console %}
<section class="card stack" aria-labelledby="history-heading">
  <h2 id="history-heading">History</h2>
  <ol class="record-history">
    {% for entry in history %}
      {% with event=entry.status_event notification=entry.notification %}
        <li>
          {% if entry.type == "created" %}
            <span class="history-marker badge-neutral">{% icon "plus" %}</span>
            <strong>Registered</strong>
          {% elif entry.type == "transition" %}
            <span class="history-marker badge-neutral">{% icon "arrow-right" %}</span>
            {% if event == voidable_event %}
              <button id="void-{{ event.id }}" class="button button-outlined button-compact history-action" hx-get="{% url 'console:status-event-void' event.id %}" hx-target="#action-dialog-content">Void</button>
            {% endif %}
            <strong{% if event.is_voided %} class="history-voided"{% endif %}>{{ event.get_to_status_display }}{% if event.disposition %}: {{ event.disposition|disposition }}{% endif %}</strong>
            {% if event.facility or event.unit %}
              <p>{{ event.facility|default:"" }}{% if event.facility and event.unit %} · {% endif %}{{ event.unit|default:"" }}</p>
            {% endif %}
          {% elif entry.type == "sent" %}
            <span class="history-marker badge-info">{% icon "send" %}</span>
            <p class="toolbar">
              <strong>Notified {{ notification.facility }}</strong>
              {% if notification.status == "pending" %}{% reply_badge notification %}{% endif %}
            </p>
            <p>{{ notification.triage|triage_label }} · ETA {{ notification.eta_minutes }} min{% if notification.unit %} · {{ notification.unit }}{% endif %}</p>
            {% if notification.assessment_ids %}
              <p>{{ notification.assessment_ids|length }} assessment{{ notification.assessment_ids|pluralize }} attached</p>
            {% endif %}
          {% elif entry.type == "confirmed" %}
            <span class="history-marker badge-success">{% icon "check" %}</span>
            <strong>Confirmed by {{ notification.facility }}</strong>
            {% if notification.reply %}<p>{{ notification.reply }}</p>{% endif %}
          {% elif entry.type == "diverted" %}
            <span class="history-marker badge-error">{% icon "call-split" %}</span>
            <strong>Diverted by {{ notification.facility }}</strong>
            <p>{{ notification.reply }}</p>
          {% else %}
            <span class="history-marker badge-neutral">{% icon "cancel" %}</span>
            <strong>Notification to {{ notification.facility }} cancelled</strong>
            <p>{{ entry.cancellation_label }}</p>
          {% endif %}
          <p class="muted">{{ entry.occurred_at|clock_time }}{% if entry.author %} · {{ entry.author.display_name }}{% endif %}</p>
          {% if event.is_voided %}
            <p><span class="badge badge-warning">Voided</span> {{ event.correction.reason }}</p>
            <p class="muted">{{ event.correction.created_at|clock_time }} · {{ event.correction.created_by.display_name }}</p>
          {% endif %}
        </li>
      {% endwith %}
    {% endfor %}
  </ol>
</section>
