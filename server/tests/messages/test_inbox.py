from datetime import timedelta

import pytest

from tests.messages.helpers import (
    deliver_sms,
    get_conversation,
    get_unread_counts,
    list_messages,
    mark_thread_read,
    start_conversation,
)


@pytest.fixture
async def referral(client, factory, rep):
    return await start_conversation(client, factory, rep)


async def list_inbox_rows(client):
    items = (await client.get("/conversations")).json()["items"]
    return [(item["leadName"], item["body"], item["unreadCount"]) for item in items]


async def test_inbox_lists_the_most_recently_active_thread_first(client, referral, factory, rep):
    await start_conversation(client, factory, rep, lead_name="Rohan", lead_phone="+919876543210")

    await deliver_sms(client, "Ok")
    await deliver_sms(client, "Sunday?")

    assert await list_inbox_rows(client) == [("Sana Nair", "Sunday?", 2), ("Rohan", "Hello", 0)]


async def test_inbox_omits_other_reps_threads(referral, create_client, other_rep):
    assert await list_inbox_rows(await create_client(other_rep)) == []


async def test_unread_count_totals_all_threads(client, referral, factory, rep):
    await start_conversation(client, factory, rep, lead_phone="+919876543210")

    await deliver_sms(client, "Ok")
    await deliver_sms(client, "Ok", sender="+919876543210")

    assert (await get_unread_counts(client))["messageCount"] == 2


async def test_reading_the_newest_message_clears_the_unread_count(client, referral):
    await deliver_sms(client, "Ok")

    await mark_thread_read(client, referral)

    assert (await get_unread_counts(client))["messageCount"] == 0


async def test_thread_stays_unread_if_a_reply_arrived_after_the_fetch(client, referral):
    [fetched_message] = await list_messages(client, referral)
    await deliver_sms(client, "Ok")

    await client.post(f"/referrals/{referral.id}/messages/{fetched_message['id']}/read")

    assert (await get_unread_counts(client))["messageCount"] == 1


async def test_reply_with_an_earlier_timestamp_can_be_marked_read(client, referral, clock):
    clock.advance_time(timedelta(minutes=-1))
    await deliver_sms(client, "Ok")

    await mark_thread_read(client, referral)

    assert (await get_unread_counts(client))["messageCount"] == 0


async def test_thread_pages_from_newest_to_oldest(client, referral):
    await deliver_sms(client, "Second")
    await deliver_sms(client, "Third")
    path = f"/referrals/{referral.id}/messages"

    first_page = (await client.get(path, params={"limit": 2})).json()
    second_page = (await client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    messages = first_page["items"] + second_page["items"]
    assert [message["body"] for message in messages] == ["Third", "Second", "Hello"]


async def test_conversation_reports_its_unread_count(client, referral):
    await deliver_sms(client, "Ok")

    assert (await get_conversation(client, referral))["unreadCount"] == 1
