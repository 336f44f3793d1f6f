{% extends "base_outcome.html" %}
{% from "partials/components.html" import outcome %}

{% block title %}This link has expired{% endblock %}

{% block content %}
{% call outcome("clock", "amber", self.title()) %}
Ask {{ rep.name|short_name }} to send you a new one.
{% endcall %}
{% endblock %}
