<form id="selection-{{ section }}" class="inbox-selection" method="post" hx-sync="this:drop"
      hx-post="{% if section == 'arrived' %}{% url 'console:inbox-receive-selected' %}{% else %}{% url 'console:inbox-confirm-selected' %}{% endif %}">
  <label><input id="select-all" type="checkbox">Select all{% if page.has_other_pages %} on this page{% endif %}</label>
  <button class="button button-tonal button-compact">{% if section == "arrived" %}Receive{% else %}Confirm{% endif %} selected</button>
</form>
