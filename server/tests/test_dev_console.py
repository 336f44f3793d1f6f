from uuid import uuid4

from bs4 import BeautifulSoup

from dev.factory import LEAD_PHONE


async def load_console(client):
    return BeautifulSoup((await client.get("/dev")).text, "html.parser")


async def submit_form(client, form, **values):
    hidden_values = {field["name"]: field["value"] for field in form.select("[type=hidden]")}
    await client.post(form["action"], data=hidden_values | values)


async def test_link_in_a_text_is_clickable(client, fakes):
    url = "http://localhost:8000/form?token=abc"
    await fakes.sms.send_sms(uuid4(), "SAAKH", LEAD_PHONE, f"Hi Sana: {url}")

    assert (await load_console(client)).select_one("#texts a")["href"] == url


async def test_markup_in_an_email_is_shown_as_text(client, fakes):
    await fakes.email.send_email("priya@example.com", "New lead", "<b>Asha</b>")

    assert (await load_console(client)).select_one("#emails p").text == "<b>Asha</b>"


async def test_reply_reaches_the_conversation(client, factory, rep, run_tasks):
    path = f"/referrals/{(await factory.create_referral(rep)).id}/messages"
    await client.post(path, json={"id": str(uuid4()), "body": "Hi Sana"})
    await run_tasks()

    await submit_form(client, (await load_console(client)).select_one("#texts form"), body="Hello")

    assert (await client.get(path)).json()["items"][0]["body"] == "Hello"


async def test_approval_connects_the_company(client, run_tasks):
    await client.post("/company-link", json={"companyId": "suryoday"})
    await run_tasks()
    form = (await load_console(client)).select_one("#links form")

    await submit_form(client, form, status=form.find("button", string="Approve")["value"])
    await run_tasks()

    assert (await client.get("/company-link")).json()["status"] == "connected"


async def test_submitted_behaviors_stay_selected(client):
    behaviors = {"sms": "reject", "payout": "fail", "directory": "refuse"}
    form = (await load_console(client)).select_one("#behaviors form")

    await submit_form(client, form, **behaviors)

    options = (await load_console(client)).select("option[selected]")
    assert {option.parent["name"]: option["value"] for option in options} == behaviors


async def test_paid_transfer_is_listed_in_rupees(client, factory, rep, run_tasks):
    payout = await factory.create_payout(await factory.create_referral(rep), amount=200_000)
    await client.put("/payout-account", json={"upiId": "priya@okbank"})
    await client.post(f"/payouts/{payout.id}/pay")
    await run_tasks()

    assert (await load_console(client)).select_one("#transfers h3").text == "₹2,000"
