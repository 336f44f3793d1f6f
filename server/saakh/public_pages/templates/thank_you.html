{% extends "base_outcome.html" %}
{% from "partials/components.html" import outcome %}

{% block title %}Thank you, {{ submission.author_name|short_name }}{% endblock %}

{% block content %}
{% call outcome("check", "green", self.title()) %}
Your endorsement is now on {{ rep.name|short_name }}'s page.
{% endcall %}
{% include "partials/company_reviews.html" %}
{% endblock %}
