import re

import pytest
from sqlalchemy import event

from saakh.hashing import compute_hmac
from saakh.models.sms import OptOut

MOBILES = [f"+9198765432{index:02}" for index in range(51)]
HYBRID_OFFER = {"mode": "hybrid", "referralAmount": 50_000, "saleAmount": 200_000}
SALE_OFFER = {"mode": "on_sale", "referralAmount": 0, "saleAmount": 900_000}


async def list_contacts(client):
    contacts = (await client.get("/contacts")).json()["items"]
    return [(contact["name"], contact["phone"], contact["source"]) for contact in contacts]


async def test_text_has_the_first_name_and_a_link(send_batch, fakes, settings):
    await send_batch()

    [sms] = await fakes.sms.list_sms()
    expected = rf"Hi Anita, please: {settings.public_url}/form\?token=[A-Za-z0-9]{{22}}"
    assert re.fullmatch(expected, sms["body"])


async def test_each_recipient_gets_a_distinct_link(send_batch, fakes):
    await send_batch(*MOBILES[:50])

    assert len({sms["body"] for sms in await fakes.sms.list_sms()}) == 50


async def test_request_is_queued_until_the_worker_runs(post_batch):
    response = await post_batch()

    assert response.json()["recipients"][0]["status"] == "queued"


@pytest.mark.parametrize("recipient_count", [0, 51])
async def test_recipient_count_out_of_range_is_refused(post_batch, recipient_count):
    response = await post_batch(
        recipients=[{"phone": phone} for phone in MOBILES[:recipient_count]]
    )

    assert response.json()["fieldErrors"] == {"recipients": "Choose from 1 to 50 people."}


async def test_body_without_a_link_is_refused(post_batch):
    response = await post_batch(body="Hi {first_name}")

    assert list(response.json()["fieldErrors"]) == ["body"]


@pytest.mark.parametrize(
    ("phone", "expected_reason"),
    [
        ("+91 98123456789", "invalid_number"),
        ("**21*9876543210#", "invalid_number"),
        ("9876543210, 8123456789", "invalid_number"),
        ("", "invalid_number"),
        ("9" * 1000, "invalid_number"),
        ("080 2345 6789", "not_mobile"),
        ("1800-123-4567", "not_mobile"),
        ("1600 123 456", "not_mobile"),
        ("+971 50 123 4567", "region_not_allowed"),
    ],
    ids=lambda value: value[:24],
)
async def test_unusable_number_fails_without_failing_its_batch(send_batch, phone, expected_reason):
    recipients = await send_batch(phone, MOBILES[0])

    assert [(recipient["status"], recipient["reason"]) for recipient in recipients] == [
        ("failed", expected_reason),
        ("sent", None),
    ]


async def test_opted_out_number_fails(send_request, factory, settings):
    await factory.insert_row(OptOut, phone_hmac=compute_hmac(settings, MOBILES[0]))

    request = await send_request(MOBILES[0])

    assert request["reason"] == "opted_out"


async def test_recipients_past_the_daily_limit_fail(send_batch, settings):
    settings.sms_daily_limit = 2
    await send_batch(MOBILES[0])

    recipients = await send_batch(MOBILES[1], MOBILES[2])

    assert [recipient["reason"] for recipient in recipients] == [None, "daily_limit"]


async def test_nameless_recipient_is_greeted_without_a_name(send_request):
    request = await send_request(recipients=[{"name": None, "phone": MOBILES[0]}])

    assert request["body"].startswith("Hi, please")


async def test_overlong_name_is_truncated(send_request):
    request = await send_request(recipients=[{"name": "a" * 200, "phone": MOBILES[0]}])

    assert request["name"] == "a" * 80


async def test_valid_recipient_becomes_a_saved_contact(send_batch, client):
    await send_batch("098765 43210", "112")

    assert await list_contacts(client) == [("Anita Kulkarni", "+919876543210", "phone")]


async def test_saved_contact_is_not_overwritten(send_batch, client, factory, rep):
    contact = await factory.create_contact(rep)

    await send_batch(contact.phone)

    assert await list_contacts(client) == [(contact.name, contact.phone, "manual")]


async def test_request_refers_to_the_saved_contact(send_request, factory, rep):
    contact = await factory.create_contact(rep)

    request = await send_request(contact.phone)

    assert request["contactId"] == str(contact.id)


@pytest.mark.parametrize(("offer", "expected"), [(HYBRID_OFFER, HYBRID_OFFER), (None, SALE_OFFER)])
async def test_batch_offer_takes_precedence_over_the_settings(
    send_request, client, offer, expected
):
    await client.put("/payout-settings", json=SALE_OFFER)

    request = await send_request(type="referral", offer=offer)

    assert request["offerSnapshot"] == expected


async def test_statement_count_is_independent_of_the_recipient_count(post_batch, runtime):
    statements = []
    engine = runtime.write_pool.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))
    await post_batch(MOBILES[0])
    single_recipient_count = len(statements)
    statements.clear()

    await post_batch(*MOBILES[1:])

    assert len(statements) == single_recipient_count


async def test_batch_of_another_rep_is_not_found(post_batch, create_client, other_rep):
    batch = (await post_batch()).json()
    other_client = await create_client(other_rep)

    response = await other_client.get(f"/request-batches/{batch['id']}")

    assert response.status_code == 404
