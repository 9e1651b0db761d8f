{# Mail clients drop style sheets and block remote images, so the values of tokens.css are inline. #}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f0f4f8">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; color: #17324f; font: 16px/1.5 'Open Sans', 'Segoe UI', Helvetica, Arial, sans-serif">
      <tr>
        <td style="padding: 16px 24px; border-radius: 14px 14px 0 0; background: #1864ab; color: #ffffff; font-size: 20px; font-weight: 700">Tagtrail</td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #d5dde6; border-top: 0; border-radius: 0 0 14px 14px; background: #ffffff">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 1.25">{{ subject }}</h1>
          {% block content %}{% endblock %}
          <a href="{{ action_url|default:public_url }}"
            style="display: block; margin-top: 24px; padding: 16px; border-radius: 16px; background: #1864ab; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ action_label|default:"Open Tagtrail" }}</a>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #4c6580; font-size: 14px">
          {% block reason %}{% endblock %} Tagtrail never puts patient details in an email.
        </td>
      </tr>
    </table>
  </body>
</html>
