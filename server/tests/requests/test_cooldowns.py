from datetime import datetime, timedelta

import pytest

from dev.fakes.sms import SmsBehavior


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [
        (timedelta(days=1), ("skipped", "recently_asked")),
        (timedelta(days=7, minutes=-1), ("skipped", "recently_asked")),
        (timedelta(days=7), ("sent", None)),
    ],
)
async def test_second_request_is_skipped_for_7_days(send_batch, clock, elapsed, expected):
    await send_batch()
    clock.advance_time(elapsed)

    [recipient] = await send_batch()

    assert (recipient["status"], recipient["reason"]) == expected


async def test_request_of_the_other_type_is_sent(send_batch):
    await send_batch(type="endorsement")

    [recipient] = await send_batch(type="referral")

    assert recipient["status"] == "sent"


async def test_request_from_another_rep_starts_no_cooldown(send_batch, factory, other_rep):
    request = await factory.create_request(other_rep)

    [recipient] = await send_batch(request.recipient_phone)

    assert recipient["status"] == "sent"


async def test_cooldown_survives_deleting_the_contact(send_request, send_batch, client):
    request = await send_request()
    (await client.delete(f"/contacts/{request['contactId']}")).raise_for_status()

    [recipient] = await send_batch()

    assert recipient["status"] == "skipped"


@pytest.mark.parametrize(
    ("behavior", "expected"), [(SmsBehavior.REJECT, "sent"), (SmsBehavior.LOSE_RESPONSE, "skipped")]
)
async def test_failure_starts_a_cooldown_only_if_the_text_may_have_arrived(
    send_batch, fakes, behavior, expected
):
    await fakes.sms.set_behavior(behavior)
    await send_batch()
    await fakes.sms.set_behavior(SmsBehavior.ACCEPT)

    [recipient] = await send_batch()

    assert recipient["status"] == expected


@pytest.mark.parametrize(
    ("channel", "expected"),
    [("share_sheet", "skipped"), ("qr_code", "skipped"), ("referrer_page", "sent")],
)
async def test_every_channel_but_the_referrer_page_starts_a_cooldown(
    send_batch, factory, rep, channel, expected
):
    request = await factory.create_request(rep, delivery_channel=channel, sms_id=None)

    [recipient] = await send_batch(request.recipient_phone)

    assert recipient["status"] == expected


async def test_list_has_only_current_cooldowns(client, factory, rep, runtime):
    await factory.create_request(rep, type="referral", created_at=runtime.now - timedelta(days=8))
    request = await factory.create_request(rep)

    [cooldown] = (await client.get("/request-cooldowns")).json()["items"]

    assert datetime.fromisoformat(cooldown["endsAt"]) == request.created_at + timedelta(days=7)
