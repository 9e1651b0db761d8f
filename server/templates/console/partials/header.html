{% load console %}
<header class="site-header">
  <a class="site-name" href="{% url 'console:home' %}">{% icon "tag-heart" %}Tagtrail</a>
  <nav class="site-navigation" aria-label="Main">
    {% for section in sections %}
      <a href="{{ section.url }}"{% if section == current_section %} aria-current="page"{% endif %}>{{ section.label }}</a>
    {% endfor %}
  </nav>
  <button class="user-menu-button" type="button" popovertarget="user-menu">
    {% icon "account-circle" %}<span>{{ user.display_name }}</span>{% icon "menu-down" %}
  </button>
  <div id="user-menu" class="user-menu" popover>
    <p><strong>{{ user.display_name }}</strong><br><span class="muted">{{ user.organisation.name }}</span></p>
    <a href="{% url 'account_security' %}">{% icon "shield-lock" %}Security settings</a>
    <form method="post" action="{% url 'account_logout' %}">
      {% csrf_token %}
      <button>{% icon "logout" %}Sign out</button>
    </form>
  </div>
</header>
