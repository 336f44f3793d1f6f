{% extends "base.html" %}
{% from "partials/components.html" import link_preview, rep_identity %}

{% block head %}
{% set description %}{% block description %}{% endblock %}{% endset %}
{{ link_preview(rep, self.title(), description) }}
<link rel="stylesheet" href="{{ static_path }}/form.css">
<script defer src="{{ static_path }}/form.js"></script>
{% endblock %}

{% block hero %}{{ rep_identity(rep) }}{% endblock %}

{% block main %}
<main class="column">
  {# With no action the form posts to its own URL, which keeps the token out of the markup. #}
  <form class="stack" method="post">
    {% if errors %}
    <p class="alert tint-red" role="alert">
      {{ icon("alert") }}
      <span>
        Not sent yet.
        <a href="#{{ errors|first }}">Check the {{ "answer" if errors|length == 1 else "answers" }} marked below.</a>
      </span>
    </p>
    {% endif %}
    {% block fields %}{% endblock %}
  </form>
</main>
{% endblock %}
