{% extends "console/partials/dialog_form.html" %}
{% load console %}

{% block title %}{{ action }} {{ record|record_tag }} · {{ record|record_name }}{% endblock %}
{% block submit_label %}{{ action }} patient{% endblock %}

{% block fields %}
  <fieldset class="inbox-choices">
    <legend class="muted">{{ form.choice.label }}</legend>
    {% for option in form.choice %}{{ option }}{% endfor %}
    {{ form.choice.errors }}
  </fieldset>
  {% include "console/partials/field.html" with field=form.text %}
{% endblock %}
