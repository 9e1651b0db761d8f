{% extends "administration/base.html" %}
{% load admin_list admin_urls console %}

{% block title %}{{ cl.model_admin.title }}{% endblock %}

{% block section %}
  <section class="card stack">
    <div class="page-header">
      <div>
        <h2>{{ cl.model_admin.title }}</h2>
        <p class="muted">{{ cl.model_admin.description }}</p>
      </div>
      {% if has_add_permission %}
        <a class="button" href="{% url opts|admin_urlname:'add' %}">{% icon "plus" %}Add {{ opts.verbose_name }}</a>
      {% endif %}
    </div>

    {% if cl.full_result_count %}
      <form class="toolbar" role="search">
        <input type="search" name="q" value="{{ cl.query }}" placeholder="Search by name" aria-label="Search by name">
        {% for filter in cl.filter_specs %}
          <select name="{{ filter.parameter_name }}" aria-label="{{ filter.title }}">
            <option value="">Any {{ filter.title|lower }}</option>
            {% for value, label in filter.lookup_choices %}
              <option value="{{ value }}"{% if value == filter.value %} selected{% endif %}>{{ label }}</option>
            {% endfor %}
          </select>
        {% endfor %}
        <button class="button button-tonal">{% icon "magnify" %}Search</button>
      </form>
    {% endif %}

    {% if cl.result_count %}
      <form method="post">
        {% csrf_token %}
        {% result_list cl %}
        {% pagination cl.page %}
      </form>
    {% elif cl.full_result_count %}
      <div class="empty-state">
        {% icon "magnify" %}
        <h3>No matches</h3>
        <a href="{{ request.path }}">Clear the search</a>
      </div>
    {% else %}
      <div class="empty-state">
        {% icon "playlist-plus" %}
        <h3>No {{ opts.verbose_name_plural }} yet</h3>
        <p>{{ cl.model_admin.empty_message }}</p>
      </div>
    {% endif %}
  </section>
{% endblock %}
