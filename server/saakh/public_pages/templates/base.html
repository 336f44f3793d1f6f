<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#0A3D62">
    {% if not is_indexable %}
    <meta name="robots" content="noindex">
    {% endif %}
    <title>{% block title %}{% endblock %} · Saakh</title>
    <link rel="icon" href="{{ static_path }}/favicon.svg">
    <link rel="stylesheet" href="{{ static_path }}/base.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="hero">{% block hero %}{% endblock %}</header>
    {% block main %}{% endblock %}
    <footer>{{ icon("award") }} <strong>Saakh</strong> · Your good name, working for you</footer>
  </body>
</html>
