{% extends "administration/base.html" %}
{% load admin_urls console %}

{% block title %}{{ original|default:title }}{% endblock %}

{% block section %}
  <form class="card stack section-form" method="post" novalidate>
    {% csrf_token %}
    <div class="toolbar">
      <h2>{% block heading %}{{ original|default:title }}{% endblock %}</h2>
      {% if original %}
        <a class="button button-outlined button-compact" href="{% url opts|admin_urlname:'history' original.pk %}">{% icon "history" %}History</a>
        {% if has_delete_permission %}
          <a class="button button-outlined button-compact" href="{% url opts|admin_urlname:'delete' original.pk %}">Delete</a>
        {% endif %}
      {% endif %}
    </div>

    {% if errors %}
      <p class="notice notice-error" role="alert">
        {% icon "alert-circle" %}Nothing was saved. {{ adminform.form.non_field_errors|join:" "|default:"Correct the marked fields." }}
      </p>
    {% endif %}

    {% for fieldset in adminform %}
      {% if fieldset.name %}<h3>{{ fieldset.name }}</h3>{% endif %}
      {% for line in fieldset %}
        <div class="field-row">
          {% for admin_field in line %}{% include "console/partials/field.html" with field=admin_field.field %}{% endfor %}
        </div>
      {% endfor %}
    {% endfor %}

    <div class="toolbar">
      <button class="button">{% block submit_label %}Save{% endblock %}</button>
      <a class="button button-outlined" href="{% url opts|admin_urlname:'changelist' %}">Cancel</a>
    </div>
  </form>
{% endblock %}
