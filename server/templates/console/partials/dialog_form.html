<form class="stack" method="post" autocomplete="off" novalidate hx-post="{{ request.path }}" hx-target="#action-dialog-content" hx-sync="this:drop">
  <h2 id="action-dialog-title">{% block title %}{% endblock %}</h2>
  {% block fields %}{% endblock %}
  <div class="dialog-actions">
    <button class="button button-outlined" type="button" data-close-dialog>Cancel</button>
    <button class="button">{% block submit_label %}{% endblock %}</button>
  </div>
</form>
