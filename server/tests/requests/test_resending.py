import asyncio
from datetime import timedelta

import pytest

from dev.fakes.sms import SmsBehavior

PHONE = "+919876543210"
OTHER_PHONE = "+919876543211"


@pytest.fixture
async def unconfirmed_request(send_request, fakes):
    await fakes.sms.set_behavior(SmsBehavior.LOSE_RESPONSE)
    request = await send_request(PHONE)
    await fakes.sms.set_behavior(SmsBehavior.ACCEPT)
    return request


@pytest.fixture
async def unanswered_request(send_request, clock):
    request = await send_request(PHONE)
    clock.advance_time(timedelta(days=7))
    return request


async def retry_request(client, request, phone):
    return (await client.post(f"/requests/{request['id']}/retry", json={"phone": phone})).json()


async def send_reminder(client, request):
    return (await client.post(f"/requests/{request['id']}/reminder")).json()


async def test_concurrent_retries_text_the_corrected_number_once(
    client, send_request, list_texted_phones
):
    request = await send_request("98765 4321")

    await asyncio.gather(*(retry_request(client, request, "98765 43210") for _ in range(2)))

    assert await list_texted_phones() == [PHONE]


async def test_retry_to_the_same_number_keeps_the_link(client, unconfirmed_request):
    retried = await retry_request(client, unconfirmed_request, PHONE)

    assert (retried["status"], retried["link"]) == ("queued", unconfirmed_request["link"])


async def test_retry_to_another_number_replaces_the_link(client, unconfirmed_request):
    retried = await retry_request(client, unconfirmed_request, OTHER_PHONE)

    assert retried["link"] != unconfirmed_request["link"]
    assert retried["body"] == f"Hi Anita, please: {retried['link']}"


async def test_retry_restarts_the_cooldown(client, unconfirmed_request, send_batch, clock):
    clock.advance_time(timedelta(days=10))
    await retry_request(client, unconfirmed_request, PHONE)

    [recipient] = await send_batch(PHONE)

    assert recipient["status"] == "skipped"


async def test_retry_to_a_landline_is_refused(client, unconfirmed_request):
    error = await retry_request(client, unconfirmed_request, "080 2345 6789")

    assert error["fieldErrors"] == {
        "phone": "This number can't receive texts. Enter a mobile number."
    }


async def test_retry_to_a_recently_asked_number_is_refused(client, unconfirmed_request, send_batch):
    await send_batch(OTHER_PHONE)

    error = await retry_request(client, unconfirmed_request, OTHER_PHONE)

    assert error["code"] == "recently_asked"


async def test_retry_past_the_daily_limit_is_refused(client, unconfirmed_request, settings):
    settings.sms_daily_limit = 1

    error = await retry_request(client, unconfirmed_request, PHONE)

    assert error["code"] == "daily_limit"


async def test_number_of_a_sent_request_cannot_be_changed(client, send_request):
    error = await retry_request(client, await send_request(PHONE), OTHER_PHONE)

    assert error["code"] == "request_not_failed"


async def test_another_rep_cannot_retry(create_client, other_rep, unconfirmed_request):
    error = await retry_request(await create_client(other_rep), unconfirmed_request, PHONE)

    assert error["code"] == "not_found"


async def test_reminder_repeats_the_text_and_its_link(client, unanswered_request, fakes, run_tasks):
    await send_reminder(client, unanswered_request)
    await run_tasks()

    original, reminder = await fakes.sms.list_sms(PHONE)
    assert reminder["body"] == f"Reminder: {original['body']}"


async def test_concurrent_reminders_send_one_text(client, unanswered_request, list_texted_phones):
    await asyncio.gather(*(send_reminder(client, unanswered_request) for _ in range(2)))

    assert await list_texted_phones() == [PHONE, PHONE]


@pytest.mark.parametrize("elapsed_days", [6, 30])
async def test_reminder_before_day_7_or_after_expiry_is_refused(
    client, send_request, clock, elapsed_days
):
    request = await send_request()
    clock.advance_time(timedelta(days=elapsed_days))

    error = await send_reminder(client, request)

    assert error["code"] == "reminder_unavailable"


async def test_reminder_for_a_completed_request_is_refused(client, factory, rep, runtime, clock):
    request = await factory.create_request(rep, completed_at=runtime.now)
    clock.advance_time(timedelta(days=8))

    error = await send_reminder(client, {"id": request.id})

    assert error["code"] == "reminder_unavailable"


async def test_rejected_reminder_can_be_sent_again(client, unanswered_request, fakes, run_tasks):
    await fakes.sms.set_behavior(SmsBehavior.REJECT)
    await send_reminder(client, unanswered_request)
    await run_tasks()

    response = await client.get(f"/requests/{unanswered_request['id']}")

    assert response.json()["canRemind"] is True
