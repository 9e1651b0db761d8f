{% load static %}
{# Include this outside the live regions, so that no refresh touches a form. #}
<div id="action-outcome" class="action-outcome" role="status" data-hide-when-idle></div>
<dialog id="action-dialog" aria-labelledby="action-dialog-title"><div id="action-dialog-content"></div></dialog>
<script src="{% static 'js/console/actions.js' %}" type="module"></script>
