{% extends "console/partials/dialog_form.html" %}
{% load console %}

{% block title %}{{ action }} {{ record|record_tag }} · {{ record|record_name }}{% endblock %}
{% block submit_label %}{{ action }} patient{% endblock %}

{% block fields %}
  {% for field in form %}{% include "console/partials/field.html" %}{% endfor %}
{% endblock %}
