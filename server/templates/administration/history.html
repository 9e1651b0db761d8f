{% extends "administration/base.html" %}
{% load admin_urls console %}

{% block title %}History of {{ object }}{% endblock %}

{% block section %}
  <section class="card stack">
    <div class="toolbar">
      <h2>History of {{ object }}</h2>
      <a class="button button-outlined button-compact" href="{% url opts|admin_urlname:'change' object.pk %}">Go back</a>
    </div>
    {% if action_list %}
      <table class="table">
        <thead>
          <tr><th scope="col">Time</th><th scope="col">Administrator</th><th scope="col">Change</th></tr>
        </thead>
        <tbody>
          {% for entry in action_list.paginator.object_list reversed %}
            <tr>
              <td>{{ entry.action_time|date:"M j, Y, H:i" }}</td>
              <td>{{ entry.user.display_name }}</td>
              <td>{{ entry.change_message }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      <div class="empty-state">
        {% icon "history" %}
        <h3>No changes yet</h3>
        <p>Changes that administrators make to this {{ opts.verbose_name }} appear here.</p>
      </div>
    {% endif %}
  </section>
{% endblock %}
