<button class="button button-outlined button-compact" formaction="{% url 'admin:revoke-session' device_session.pk %}">
  Sign out<span class="visually-hidden"> the device of {{ device_session.user.display_name }}</span>
</button>
