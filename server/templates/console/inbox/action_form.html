{% load console %}
<form class="stack" method="post" autocomplete="off" hx-post="{{ request.path }}" hx-target="#inbox-dialog-content" hx-sync="this:drop">
  <h2 id="inbox-dialog-title">{{ action }} {{ record|record_tag }} · {{ record|record_name }}</h2>
  <fieldset class="inbox-choices">
    <legend class="muted">{{ form.choice.label }}</legend>
    {% for option in form.choice %}{{ option }}{% endfor %}
    {{ form.choice.errors }}
  </fieldset>
  <div class="field">
    <label for="{{ form.text.id_for_label }}">{{ form.text.label }}</label>
    {{ form.text }}
    {{ form.text.errors }}
  </div>
  <div class="inbox-dialog-actions">
    <button class="button button-outlined" type="button" data-close-dialog>Cancel</button>
    <button class="button">{{ action }} patient</button>
  </div>
</form>
