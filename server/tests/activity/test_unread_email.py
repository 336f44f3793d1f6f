import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import update

from saakh.activity.tasks import enqueue_unread_emails, send_unread_email
from saakh.models.activity import ActivityKind
from saakh.models.rep import Rep
from saakh.providers.email import EmailDeliveryError
from tests.messages.helpers import deliver_sms, mark_thread_read, send_message, start_conversation


class UnreachableEmailProvider:
    async def send_email(self, recipient, subject, body):
        raise EmailDeliveryError


@pytest.fixture
async def unread_thread(client, factory, rep):
    referral = await start_conversation(client, factory, rep)
    await deliver_sms(client, "Sunday?")
    return referral


@pytest.fixture
async def unread_lead(factory, rep, create_activity):
    referral = await factory.create_referral(rep, lead_name="Rohan", lead_phone="+919876543210")
    await create_activity(ActivityKind.REFERRAL_RECEIVED, referral_id=referral.id)
    return referral


@pytest.fixture
def list_emails_after(clock, runtime, run_tasks, fakes, rep):
    async def list_emails_after(minutes):
        clock.advance_time(timedelta(minutes=minutes))
        await enqueue_unread_emails(runtime)
        await run_tasks()
        return await fakes.email.list_emails(rep.email)

    return list_emails_after


async def test_one_email_names_unread_leads_and_replies(
    unread_lead, unread_thread, list_emails_after
):
    [email] = await list_emails_after(minutes=10)

    assert email["subject"] == "You have 1 new lead and 1 unread reply on Saakh"
    assert "- Rohan: new lead from Farhan Shaikh\n- Sana Nair: 1 unread reply" in email["body"]


async def test_no_email_is_sent_before_ten_minutes(unread_lead, unread_thread, list_emails_after):
    assert await list_emails_after(minutes=9) == []


async def test_email_is_not_repeated(unread_lead, unread_thread, list_emails_after):
    await list_emails_after(minutes=10)

    assert len(await list_emails_after(minutes=120)) == 1


async def test_reply_after_an_email_gets_a_new_one(client, unread_thread, list_emails_after):
    await list_emails_after(minutes=10)

    await deliver_sms(client, "Are you there?")

    assert len(await list_emails_after(minutes=10)) == 2


async def test_task_delivered_twice_sends_one_email(unread_thread, clock, runtime, rep, fakes):
    clock.advance_time(timedelta(minutes=10))

    await asyncio.gather(send_unread_email(runtime, rep.id), send_unread_email(runtime, rep.id))

    assert len(await fakes.email.list_emails()) == 1


async def test_read_reply_sends_no_email(client, unread_thread, list_emails_after):
    await mark_thread_read(client, unread_thread)

    assert await list_emails_after(minutes=10) == []


async def test_read_lead_sends_no_email(client, unread_lead, list_emails_after):
    [entry] = (await client.get("/activities")).json()["items"]
    await client.post(f"/activities/{entry['id']}/read")

    assert await list_emails_after(minutes=10) == []


async def test_contacted_lead_sends_no_email(client, unread_lead, list_emails_after):
    await send_message(client, unread_lead)

    assert await list_emails_after(minutes=10) == []


async def test_unread_award_sends_no_email(create_activity, list_emails_after):
    await create_activity(ActivityKind.AWARD_EARNED)

    assert await list_emails_after(minutes=10) == []


async def test_rep_who_turned_the_email_off_gets_none(unread_thread, runtime, list_emails_after):
    async with runtime.begin() as transaction:
        await transaction.execute(update(Rep).values(is_unread_email_enabled=False))

    assert await list_emails_after(minutes=10) == []


async def test_failed_email_is_sent_later(unread_thread, runtime, providers, list_emails_after):
    runtime.providers = replace(providers, email=UnreachableEmailProvider())
    await list_emails_after(minutes=10)
    runtime.providers = providers

    assert len(await list_emails_after(minutes=30)) == 1
