{% load console humanize %}
<div id="board-records">
  {% for field in form %}
    {% for error in field.errors %}
      <p id="{{ field.auto_id }}_error" class="notice notice-error">{{ field.label }}: {{ error }}</p>
    {% endfor %}
  {% endfor %}
  {% if form.has_changed %}
    <p id="filter-summary" class="toolbar filter-summary">
      <span>{{ page.paginator.count|intcomma }} record{{ page.paginator.count|pluralize:" matches,s match" }} the filters</span>
      <button class="link-button" type="button" data-filter data-hide-when-idle>Clear filters</button>
    </p>
  {% endif %}
  {% if rows %}
    <div id="record-table" class="table-scroll" role="group" aria-label="Record table" tabindex="0">
      <table class="table record-table">
        <thead>
          <tr>
            <th>Triage</th><th class="identifier-column">Tag</th>{% if not request.is_idle %}<th>Name</th>{% endif %}
            <th>Status</th><th class="identifier-column">Unit</th><th>Destination</th><th>Reply</th><th>Due</th>
          </tr>
        </thead>
        <tbody>
          {% for row in rows %}
            {% with record=row.record %}
              <tr id="record-{{ record.id }}">
                <td>{% triage_badge record.triage %}</td>
                {% if request.is_idle %}
                  <th scope="row">{{ record|record_tag }}</th>
                {% else %}
                  <th scope="row"><a href="{% url 'console:record' record.id %}">{{ record|record_tag }}</a></th>
                  <td>
                    {{ record|record_name }}
                    {% if record.kind == "pet" or record.kind == "property" %}<span class="muted">· {{ record.get_kind_display }}</span>{% endif %}
                    {% if record.duplicate_tag_number %}<small class="duplicate-label">Possible duplicate</small>{% endif %}
                  </td>
                {% endif %}
                <td>{{ record.get_status_display }}</td>
                <td>{{ record.unit|default:"–" }}</td>
                <td>{% if record.destination_facility %}{{ record.destination_facility }}{% elif record.status == "discharged" %}On site{% else %}–{% endif %}</td>
                <td>{% reply_badge row.notification %}</td>
                <td>{{ row.due_at|clock_time|default:"–" }}</td>
              </tr>
            {% endwith %}
          {% endfor %}
        </tbody>
      </table>
    </div>
    <fieldset id="record-pagination" {% if request.is_idle %}disabled{% endif %}>{% pagination page "record-filters" %}</fieldset>
  {% elif form.has_changed %}
    <div class="empty-state">
      {% icon "magnify" %}
      <strong>No matching records</strong>
      <p>Check the spelling, or clear the filters.</p>
    </div>
  {% else %}
    <div class="empty-state">
      {% icon "clipboard-text-outline" %}
      {% if incident.status == "closed" %}
        <strong>No records</strong>
        <p>Nobody was recorded in this incident.</p>
      {% else %}
        <strong>No records yet</strong>
        <p>Each record appears here as soon as a responder saves it.</p>
      {% endif %}
    </div>
  {% endif %}
</div>
