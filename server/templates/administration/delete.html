{% extends "administration/base.html" %}
{% load admin_urls %}

{% block title %}Delete {{ object }}{% endblock %}

{% block section %}
  <form class="card stack section-form" method="post">
    {% csrf_token %}
    {% if protected %}
      <h2>{{ object }} cannot be deleted</h2>
      <p>This {{ opts.verbose_name }} is assigned to a user, or is part of a record’s history. You can still rename it.</p>
    {% else %}
      <h2>Delete {{ object }}?</h2>
      <p>It disappears from the app, and unsent entries that name it will be refused. This cannot be undone.</p>
    {% endif %}
    <div class="toolbar">
      {% if not protected %}<button class="button">Delete {{ opts.verbose_name }}</button>{% endif %}
      <a class="button button-outlined" href="{% url opts|admin_urlname:'change' object.pk %}">Go back</a>
    </div>
  </form>
{% endblock %}
