{% extends "base_form.html" %}
{% from "partials/fields.html" import text_field with context %}
{% set rep_name = rep.name|short_name %}
{% set has_reward = offer.referral_reward or offer.sale_reward %}

{% block title %}Refer someone to {{ rep.name }}{% endblock %}
{% block description %}Know someone {{ rep_name }} could help? It takes a minute to say who.{% endblock %}

{% block hero %}
{{ super() }}
<div class="column offer">
  <h1>Refer someone to {{ rep_name }}</h1>
  {% if has_reward %}
  <ul class="rewards" aria-label="Your reward">
    {% if offer.referral_reward %}
    <li><strong>{{ offer.referral_reward|rupees }}</strong> when you refer</li>
    {% endif %}
    {% if offer.sale_reward %}
    <li><strong>{{ offer.sale_reward|rupees }}</strong> {{ "more " if offer.referral_reward }}if they buy</li>
    {% endif %}
  </ul>
  {% endif %}
</div>
{% endblock %}

{% block fields %}
<section class="card stack">
  <h2>Who should {{ rep_name }} talk to?</h2>
  {{ text_field("lead_name", "Their name", autocomplete="off", autocapitalize="words") }}
  {{ text_field("lead_phone", "Their mobile number", type="tel", autocomplete="off") }}
  {{ text_field("note", "Note", hint="What they need, or a good time to call.", is_optional=true, rows=2) }}
</section>
<section class="card stack">
  <h2>{{ "Where should " ~ rep_name ~ " pay you?" if has_reward else "Who should " ~ rep_name ~ " thank?" }}</h2>
  {% if has_reward %}
  {{ text_field(
    "referrer_upi", "Your UPI ID", is_optional=true,
    hint="Like name@okaxis. Without it, " ~ rep_name ~ " has to ask how to pay you.",
    inputmode="email", autocapitalize="none", autocorrect="off", spellcheck="false"
  ) }}
  {% endif %}
  {{ text_field("referrer_name", "Your name", autocomplete="name", autocapitalize="words") }}
  {{ text_field("referrer_phone", "Your mobile number", type="tel", autocomplete="tel") }}
</section>
<button class="button">Send referral</button>
<p class="caption centered">
  Nothing here becomes public. {{ rep_name }} will call or text them, and may mention your name, so please ask them first.
</p>
{% endblock %}
