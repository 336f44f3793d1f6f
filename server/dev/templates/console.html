<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Saakh console</title>
  <style>{% include "console.css" %}</style>
</head>
<body>
<header>
  <h1>Saakh console</h1>
  <a href="{{ settings.preview_url }}" target="_blank">Open the app</a>
  <a href="/dev">Refresh</a>
</header>
<main>
  <section id="texts">
    <h2>Texts</h2>
    {% for text in texts | reverse %}
    <article>
      <small>To {{ text.to }} from {{ text.from }}</small>
      <p>{{ text.body | urlize(target="_blank", extra_schemes=["http://"]) }}</p>
      <form method="post" action="/dev/console/replies">
        <input type="hidden" name="from" value="{{ text.to }}">
        <input type="hidden" name="to" value="{{ text.from }}">
        <input name="body" aria-label="Reply as {{ text.to }}" placeholder="Reply, or STOP" required>
        <button>Send</button>
      </form>
    </article>
    {% else %}
    <p>Requests and messages sent from the app appear here.</p>
    {% endfor %}
  </section>

  <section id="emails">
    <h2>E-mails</h2>
    {% for email in emails | reverse %}
    <article>
      <small>To {{ email.to }}</small>
      <h3>{{ email.subject }}</h3>
      <p>{{ email.body | urlize(target="_blank", extra_schemes=["http://"]) }}</p>
    </article>
    {% else %}
    <p>Sign-in codes appear here.</p>
    {% endfor %}
  </section>

  <div>
    <section id="behaviors">
      <h2>Provider behavior</h2>
      <form method="post" action="/dev/console/behaviors" onchange="this.submit()">
        {% for name, label, options, current in behaviors %}
        <label>
          {{ label }}
          <select name="{{ name }}">
            {% for option in options %}
            <option value="{{ option }}" {{ "selected" if option == current }}>{{ option | replace("_", " ") | capitalize }}</option>
            {% endfor %}
          </select>
        </label>
        {% endfor %}
      </form>
    </section>

    <section id="links">
      <h2>Company links</h2>
      {% for link_id, link, status in links %}
      <article>
        <small>{{ status | capitalize }}</small>
        <h3><a href="{{ link.profile_url }}">{{ link.rep_name }}</a> at {{ companies[link.company_id].name }}</h3>
        <form method="post" action="/dev/console/company-links/{{ link_id }}">
          {% if status == "pending" %}<button name="status" value="connected">Approve</button>{% endif %}
          <button name="status" value="rejected">Reject</button>
        </form>
      </article>
      {% else %}
      <p>Requests to connect to a company appear here.</p>
      {% endfor %}
    </section>

    <section id="transfers">
      <h2>Transfers</h2>
      {% for transfer in transfers | reverse %}
      <article>
        <small>Payout {{ transfer.payoutId }}</small>
        <h3>{{ transfer.amount | rupees }}</h3>
      </article>
      {% else %}
      <p>Payouts that the provider paid appear here.</p>
      {% endfor %}
    </section>
  </div>
</main>
</body>
</html>
