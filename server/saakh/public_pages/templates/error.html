{% extends "base.html" %}
{% from "partials/components.html" import outcome %}
{# 422 is a query string that does not parse, as in a link that was cut short. #}
{% set is_broken_link = status_code in (404, 422) %}
{% set titles = {413: "That's too long", 429: "That's all for today"} %}

{% block title %}{{ "Page not found" if is_broken_link else titles.get(status_code, "Something went wrong") }}{% endblock %}

{% block hero %}
<div class="column identity">
  <span class="logo">{{ icon("award") }}</span>
  <p class="identity-name">Saakh</p>
</div>
{% endblock %}

{% block main %}
<main class="column">
  {% if is_broken_link %}
  {% call outcome("search", "teal", self.title()) %}
  Check that you opened the whole link, or ask the person who sent it for a new one.
  {% endcall %}
  {% else %}
  {% call outcome("alert", "amber", self.title()) %}{{ message }}{% endcall %}
  {% endif %}
</main>
{% endblock %}
