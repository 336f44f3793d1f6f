{% macro step(icon_name, title, details=[]) %}
<li>
  <span class="step-icon tint-{{ 'green' if icon_name == 'check' else 'gray' }}">{{ icon(icon_name) }}</span>
  <div>
    <p class="step-title">{{ title }}</p>
    <p class="caption">{{ details|select|join(" · ") }}</p>
  </div>
</li>
{% endmacro %}

{# A failed transfer is the rep's to retry, so the referrer sees it as still to be paid. #}
{% macro payout_step(payout) %}
{% set amount = payout.amount|rupees %}
{% set destination = " to " ~ payout.payee_upi|mask_upi_id if payout.payee_upi else "" %}
{% if payout.status == "paid" %}
{{ step(
  "check",
  amount ~ " paid" ~ (" in cash" if payout.method == "cash" else destination),
  [payout.paid_at|date, payout.provider_ref and "Reference " ~ payout.provider_ref],
) }}
{% elif payout.status == "cancelled" %}
{{ step("minus", amount ~ " reward cancelled") }}
{% else %}
{{ step("clock", amount ~ " to be paid" ~ destination) }}
{% endif %}
{% endmacro %}

{% macro timeline(referral, rep_name, referral_payout, sale_payout, open_sale_reward) %}
<ol class="card timeline">
  {{ step("check", "Referral received", [referral.created_at|date]) }}
  {% if referral.contacted_at %}
  {{ step("check", rep_name ~ " got in touch", [referral.contacted_at|date]) }}
  {% elif referral.status == "new" %}
  {{ step("clock", rep_name ~ " will get in touch") }}
  {% endif %}
  {% if referral_payout %}
  {{ payout_step(referral_payout) }}
  {% endif %}
  {% if referral.status == "sold" %}
  {{ step("check", "The sale closed", [referral.sold_at|date]) }}
  {{ payout_step(sale_payout) if sale_payout }}
  {% elif referral.status == "lost" %}
  {{ step("minus", "No sale this time") }}
  {% elif open_sale_reward %}
  {{ step("clock", open_sale_reward|rupees ~ " when the sale closes") }}
  {% endif %}
</ol>
{% endmacro %}
