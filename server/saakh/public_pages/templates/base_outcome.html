{% extends "base.html" %}
{% from "partials/components.html" import rep_identity %}

{% block hero %}{{ rep_identity(rep) }}{% endblock %}

{% block main %}
<main class="column stack">
  {% block content %}{% endblock %}
  {% if rep.profile_url %}
  <a class="button outlined" href="{{ rep.profile_url }}">See {{ rep.name|short_name }}'s page</a>
  {% endif %}
</main>
{% endblock %}
