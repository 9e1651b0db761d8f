{% extends "account/base.html" %}

{% block title %}Set up your authenticator{% endblock %}

{% block content %}
  <h1>Set up your authenticator</h1>
  <p class="muted">Your organisation asks for a code at each sign-in. Use an authenticator app on a phone that only you use.</p>
  <section class="account-section stack">
    <h2>1. Add Tagtrail to the app</h2>
    <div class="totp-qr-code" role="img" aria-label="QR code to scan with your authenticator app">{{ totp_svg|safe }}</div>
    <a class="button button-outlined" href="{{ totp_url }}">Add on this device</a>
    <div>
      <p class="account-hint">Or type this setup key:</p>
      <code class="totp-secret" data-testid="totp-secret">{{ grouped_secret }}</code>
    </div>
  </section>
  <form class="account-section stack" id="verify" method="post" action="#verify">
    <h2>2. Enter the code it shows</h2>
    {% include "account/partials/fields.html" %}
    <button class="button" type="submit">Verify</button>
  </form>
{% endblock %}
