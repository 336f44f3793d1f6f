import asyncio

import pytest
from sqlalchemy import delete
from structlog.testing import capture_logs

from dev.factory import LEAD_PHONE
from saakh.models.rep import Rep
from tests.messages.helpers import (
    FIRST_NUMBER,
    SECOND_NUMBER,
    deliver_sms,
    list_replies,
    send_message,
    start_conversation,
)


@pytest.fixture
async def referral(client, factory, rep):
    return await start_conversation(client, factory, rep)


@pytest.fixture
async def other_client(create_client, other_rep):
    return await create_client(other_rep)


async def test_two_reps_who_text_one_lead_see_only_their_own_replies(
    client, referral, other_client, other_rep, factory
):
    other_referral = await start_conversation(other_client, factory, other_rep)

    await deliver_sms(client, "For Priya", recipient=FIRST_NUMBER)
    await deliver_sms(client, "For Arjun", recipient=SECOND_NUMBER)

    assert await list_replies(client, referral) == ["For Priya"]
    assert await list_replies(other_client, other_referral) == ["For Arjun"]


async def test_concurrent_first_messages_to_one_lead_take_distinct_numbers(
    create_client, factory, fakes, run_tasks, settings
):
    reps = [await factory.create_rep() for _ in range(5)]
    threads = [(await create_client(rep), await factory.create_referral(rep)) for rep in reps]

    await asyncio.gather(*(send_message(client, referral) for client, referral in threads))
    await run_tasks()

    senders = sorted(sms["from"] for sms in await fakes.sms.list_sms())
    assert senders == settings.sms_conversation_numbers


async def test_later_messages_keep_the_number(client, referral, fakes, run_tasks):
    await send_message(client, referral)
    await run_tasks()

    assert [sms["from"] for sms in await fakes.sms.list_sms()] == [FIRST_NUMBER, FIRST_NUMBER]


async def test_number_removed_from_the_pool_is_replaced(
    client, referral, fakes, run_tasks, settings
):
    settings.sms_conversation_numbers = [SECOND_NUMBER]

    await send_message(client, referral)
    await run_tasks()

    assert [sms["from"] for sms in await fakes.sms.list_sms()] == [FIRST_NUMBER, SECOND_NUMBER]


async def test_deleted_reps_number_is_never_reassigned(
    referral, other_client, other_rep, factory, runtime, settings
):
    settings.sms_conversation_numbers = [FIRST_NUMBER]
    async with runtime.begin() as transaction:
        await transaction.execute(delete(Rep).where(Rep.id == referral.rep_id))

    response = await send_message(other_client, await factory.create_referral(other_rep))

    assert response.json()["code"] == "no_conversation_number"


async def test_reply_goes_to_the_most_recent_referral_of_the_lead(client, referral, factory, rep):
    newer_referral = await factory.create_referral(rep)

    await deliver_sms(client, "Ok")

    assert await list_replies(client, newer_referral) == ["Ok"]
    assert await list_replies(client, referral) == []


@pytest.mark.parametrize("sender", ["919988776655", "09988776655", "9988776655"])
async def test_reply_matches_in_any_operator_number_format(client, referral, sender):
    await deliver_sms(client, "Ok", sender=sender, recipient=FIRST_NUMBER.removeprefix("+"))

    assert await list_replies(client, referral) == ["Ok"]


async def test_reply_with_a_nul_character_is_stored_without_it(client, referral):
    await deliver_sms(client, "Ok\x00\r\nSunday")

    assert await list_replies(client, referral) == ["Ok\nSunday"]


async def test_repeated_webhook_is_acknowledged_and_stored_once(client, referral):
    responses = [await deliver_sms(client, "Ok", provider_id=id_) for id_ in ("m1", "m1", "m2")]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert await list_replies(client, referral) == ["Ok", "Ok"]


async def test_text_to_a_number_that_never_texted_the_lead_is_dropped(client, referral):
    await deliver_sms(client, "Ok", recipient=SECOND_NUMBER)

    assert await list_replies(client, referral) == []


async def test_unmatched_text_is_logged_without_its_body_or_full_number(client):
    with capture_logs() as logs:
        await deliver_sms(client, "My address is 4 Hill Road")

    assert "inbound_sms_unmatched" in str(logs)
    assert "Hill Road" not in str(logs)
    assert LEAD_PHONE[-10:] not in str(logs)
