<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Brushbook</title>
    <style>
      :root { color-scheme: light dark; }
      body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
      h1 { margin-top: 0.25rem; line-height: 1.2; }
      h2 { margin: 2rem 0 0.25rem; font-size: 1.1875rem; }
      li { margin-bottom: 0.5rem; }
    </style>
  </head>
  <body>
    <header><strong>Brushbook</strong></header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
      <h2>Contact</h2>
      <p>Write to <a href="mailto:{{ config.SUPPORT_EMAIL }}">{{ config.SUPPORT_EMAIL }}</a>.</p>
    </main>
  </body>
</html>
