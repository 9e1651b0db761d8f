{% load humanize %}
<div class="table-scroll" role="region" aria-label="Events" tabindex="0">
  <table class="table">
    <thead>
      <tr>
        <th scope="col">Time</th>
        <th scope="col">User</th>
        <th scope="col">Action</th>
        <th scope="col">Incident</th>
        {% if not hides_records %}<th scope="col">Records</th>{% endif %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
        <tr>
          <td class="audit-time">
            <strong>{{ row.event.created_at|date:"H:i:s" }}</strong>
            <div class="muted">{{ row.event.created_at|date:"M j, Y" }}</div>
          </td>
          <td class="audit-user">
            {% if row.user %}
              <strong>{{ row.user.display_name }}</strong>
              <div class="muted">{{ row.user.username }} <span class="audit-separator">·</span> {{ row.user.organisation.name }}</div>
            {% elif row.event.user_id %}
              <strong>Removed user</strong>
              <div class="muted">{{ row.event.user_id }}</div>
            {% elif row.event.action == "sign_in_failed" %}
              <strong>Unknown user</strong>
            {% else %}
              <strong>System</strong>
            {% endif %}
          </td>
          <td class="audit-action">
            <span class="badge badge-{{ row.tone }}">{{ row.event.get_action_display|lower|capfirst }}</span>
            {% if row.event.detail %}<div class="muted">{{ row.event.detail }}</div>{% endif %}
          </td>
          <td>{{ row.incident.name|default:"–" }}</td>
          {% if not hides_records %}
            <td>
              <div class="audit-records">
                {% include "console/audit/record_buttons.html" with tag_numbers=row.tag_numbers %}
                {% if row.unlisted_record_count %}
                  <a href="{% url 'console:audit-event' row.event.id %}">and {{ row.unlisted_record_count|intcomma }} more</a>
                {% endif %}
              </div>
            </td>
          {% endif %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
