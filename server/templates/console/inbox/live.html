{% load console humanize %}
<div id="inbox-live" class="inbox" hx-target="#action-dialog-content">
  <div class="inbox-columns">
    <section class="card inbox-patients" aria-label="Patients">
      <div class="inbox-tabs">
        {% for item, count in section_counts %}
          <button form="inbox-filter" name="section" value="{{ item }}" aria-pressed="{% if item == section %}true{% else %}false{% endif %}"{% if request.is_idle %} disabled{% endif %}>{{ item.label }} ({{ count|intcomma }})</button>
        {% endfor %}
      </div>
      {% if can_select %}{% include "console/inbox/selection.html" %}{% endif %}
      {% for entry in entries %}
        {% include "console/inbox/entry.html" with record=entry.record notification=entry.notification %}
      {% empty %}
        <div class="empty-state">
          {% icon query|yesno:"magnify,ambulance" %}
          {% if query %}
            <h2>No matching patients</h2>
            <p>Check the other tabs, or clear the filter.</p>
          {% elif section == "incoming" %}
            <h2>No incoming patients</h2>
            <p>Keep this page open. It sounds an alert when a patient from any incident is sent to you.</p>
          {% elif section == "arrived" %}
            <h2>No arrivals waiting</h2>
            <p>A patient moves here when the crew marks their arrival.</p>
          {% else %}
            <h2>No received patients</h2>
            <p>A received patient stays here until they are discharged.</p>
          {% endif %}
        </div>
      {% endfor %}
      {% if not request.is_idle %}{% pagination page form_id="inbox-filter" %}{% endif %}
    </section>
    {% include "console/inbox/sidebar.html" %}
  </div>
  <div id="inbox-alert" class="inbox-alert" role="alert" data-latest-at="{{ alert.latest_at.isoformat }}">
    {% if alert %}
      <div class="notice">
        {% icon "bell-ring" %}
        <p id="inbox-alert-text">
          {% if alert.new_count %}{{ alert.new_count|intcomma }} new patient{{ alert.new_count|pluralize }}{% if alert.immediate_count %} ({{ alert.immediate_count|intcomma }} immediate){% endif %}{% endif %}
          {% if alert.new_count and alert.cancelled_count %}·{% endif %}
          {% if alert.cancelled_count %}<a href="#former-title">{{ alert.cancelled_count|intcomma }} patient{{ alert.cancelled_count|pluralize }} no longer coming</a>{% endif %}
        </p>
        {% if not request.is_idle %}<button class="button" form="inbox-filter" name="alerts_since" value="{{ alert.latest_at.isoformat }}">Dismiss alert</button>{% endif %}
      </div>
    {% endif %}
  </div>
</div>
