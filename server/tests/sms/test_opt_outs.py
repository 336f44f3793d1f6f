from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from saakh.models.rep import Rep
from saakh.models.sms import InboundSms
from saakh.sms.tasks import delete_old_inbound_sms_ids
from tests.messages.helpers import (
    deliver_sms,
    get_conversation,
    list_replies,
    send_message,
    start_conversation,
)


@pytest.fixture
async def referral(client, factory, rep):
    return await start_conversation(client, factory, rep)


async def test_stop_blocks_further_messages(client, referral):
    await deliver_sms(client, "Stop pls")

    assert (await send_message(client, referral)).json()["code"] == "opted_out"


async def test_stop_blocks_a_message_that_is_already_queued(client, referral, fakes, run_tasks):
    await deliver_sms(client, "STOP")

    await run_tasks()

    assert await fakes.sms.list_sms() == []


async def test_thread_shows_the_stop_and_explains_it(client, referral):
    await deliver_sms(client, "STOP")

    assert await list_replies(client, referral) == ["STOP"]
    assert "replied STOP" in (await get_conversation(client, referral))["sendRefusal"]["message"]


async def test_stop_to_the_request_sender_also_blocks_messages(client, referral, settings):
    await deliver_sms(client, "STOP", recipient=settings.sms_request_sender)

    assert (await send_message(client, referral)).json()["code"] == "opted_out"


async def test_stop_outlives_the_rep_who_received_it(
    client, referral, runtime, create_client, other_rep, factory
):
    await deliver_sms(client, "STOP")
    async with runtime.begin() as transaction:
        await transaction.execute(delete(Rep).where(Rep.id == referral.rep_id))
    other_referral = await factory.create_referral(other_rep)

    response = await send_message(await create_client(other_rep), other_referral)

    assert response.json()["code"] == "opted_out"


async def test_sentence_that_contains_stop_blocks_nothing(client, referral):
    await deliver_sms(client, "Stop by at 5")

    assert (await send_message(client, referral)).status_code == 201


async def test_start_allows_messages_again(client, referral):
    await deliver_sms(client, "STOP")

    await deliver_sms(client, "START")

    assert (await send_message(client, referral)).status_code == 201


async def test_repeated_start_webhook_does_not_undo_a_later_stop(client, referral, settings):
    recipient = settings.sms_request_sender
    await deliver_sms(client, "START", recipient=recipient, provider_id="m1")
    await deliver_sms(client, "STOP", recipient=recipient, provider_id="m2")

    await deliver_sms(client, "START", recipient=recipient, provider_id="m1")

    assert (await send_message(client, referral)).json()["code"] == "opted_out"


async def test_cleanup_keeps_only_recent_inbound_ids(client, clock, runtime):
    await deliver_sms(client, "Ok", provider_id="m1")
    clock.advance_time(timedelta(days=31))
    await deliver_sms(client, "Ok", provider_id="m2")

    await delete_old_inbound_sms_ids(runtime)

    assert (await runtime.execute(select(InboundSms.provider_id))).scalars().all() == ["m2"]
