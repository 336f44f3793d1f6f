import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factory import LEAD_PHONE
from dev.fakes.sms import SmsBehavior
from saakh.models.referral import Referral
from tests.messages.helpers import FIRST_NUMBER, get_conversation, list_messages, send_message


@pytest.fixture
async def referral(factory, rep):
    return await factory.create_referral(rep)


@pytest.fixture
async def retry_path(client, referral, fakes, run_tasks):
    """The retry route of a message that the gateway rejected."""
    await fakes.sms.set_behavior(SmsBehavior.REJECT)
    message = (await send_message(client, referral)).json()
    await run_tasks()
    await fakes.sms.set_behavior(SmsBehavior.ACCEPT)
    return f"/referrals/{referral.id}/messages/{message['id']}/retry"


async def list_statuses(client, referral):
    return [message["status"] for message in await list_messages(client, referral)]


async def test_message_is_texted_literally_from_a_conversation_number(
    client, referral, fakes, run_tasks
):
    await send_message(client, referral, "<b>Asha</b> =1+1 {link}")
    await run_tasks()

    [sms] = await fakes.sms.list_sms(LEAD_PHONE)
    assert (sms["from"], sms["body"]) == (FIRST_NUMBER, "<b>Asha</b> =1+1 {link}")


async def test_repeated_client_id_yields_one_message_and_one_text(
    client, referral, fakes, run_tasks
):
    message_id = uuid4()

    responses = await asyncio.gather(
        *(send_message(client, referral, message_id=message_id) for _ in range(5))
    )
    await run_tasks()

    assert {response.json()["id"] for response in responses} == {str(message_id)}
    assert len(await list_messages(client, referral)) == len(await fakes.sms.list_sms()) == 1


async def test_client_id_reused_with_another_body_is_refused(client, referral, fakes, run_tasks):
    message_id = uuid4()
    await send_message(client, referral, "First", message_id)

    response = await send_message(client, referral, "Second", message_id)
    await run_tasks()

    assert response.json()["code"] == "message_id_reused"
    assert [sms["body"] for sms in await fakes.sms.list_sms()] == ["First"]


@pytest.mark.parametrize(
    ("body", "expected_status_code"),
    [("क" * 478 + "\r\n🙏", 201), ("a" * 481, 422), ("  \n", 422), ("a\x00", 422)],
    ids=["480 code points", "481 code points", "blank", "NUL"],
)
async def test_body_is_validated(client, referral, body, expected_status_code):
    assert (await send_message(client, referral, body)).status_code == expected_status_code


@pytest.mark.parametrize(
    ("status", "expected"), [("new", "contacted"), ("sold", "sold"), ("lost", "lost")]
)
async def test_message_moves_only_a_new_referral_to_contacted(
    client, factory, rep, runtime, status, expected
):
    await send_message(client, await factory.create_referral(rep, status=status))

    assert (await runtime.execute(select(Referral.status))).scalar_one() == expected


@pytest.mark.parametrize(
    ("receipts", "expected"),
    [([], "sent"), (["delivered", "sent"], "delivered"), (["failed", "sent"], "failed")],
)
async def test_receipts_set_the_message_status(
    client, referral, fakes, run_tasks, receipts, expected
):
    await send_message(client, referral)
    await run_tasks()
    [sms] = await fakes.sms.list_sms()

    for status in receipts:
        await client.post(f"/dev/sms-messages/{sms['id']}/receipts", json={"status": status})

    assert await list_statuses(client, referral) == [expected]


async def test_retry_sends_a_failed_message(client, referral, retry_path, run_tasks):
    await client.post(retry_path)
    await run_tasks()

    assert await list_statuses(client, referral) == ["sent"]


async def test_concurrent_retries_send_one_text(client, retry_path, fakes, run_tasks):
    await asyncio.gather(*(client.post(retry_path) for _ in range(5)))
    await run_tasks()

    assert len(await fakes.sms.list_sms()) == 1


@pytest.mark.parametrize(
    ("lead_phone", "expected_code"),
    [("+912226123456", "not_mobile"), ("+447400123456", "region_not_allowed")],
)
async def test_lead_who_cannot_be_texted_is_refused_with_the_reason(
    client, factory, rep, lead_phone, expected_code
):
    referral = await factory.create_referral(rep, lead_phone=lead_phone)

    assert (await send_message(client, referral)).json()["code"] == expected_code


async def test_message_past_the_daily_limit_is_refused(client, referral, settings):
    settings.sms_daily_limit = 1
    await send_message(client, referral)

    assert (await send_message(client, referral)).status_code == 429


async def test_suggested_first_message_names_the_rep_and_the_referrer(client, referral):
    conversation = await get_conversation(client, referral)

    assert conversation["suggestedBody"].startswith(
        "Hi Sana, this is Priya Deshmukh. Farhan Shaikh"
    )


async def test_another_reps_thread_is_not_found(create_client, other_rep, referral):
    other_client = await create_client(other_rep)

    assert (await send_message(other_client, referral)).status_code == 404
    assert (await other_client.get(f"/referrals/{referral.id}/messages")).status_code == 404


class TestWithoutSmsProvider:
    @pytest.fixture
    def providers(self, providers):
        return replace(providers, sms=None)

    async def test_conversation_explains_that_sending_is_unavailable(self, client, referral):
        conversation = await get_conversation(client, referral)

        assert conversation["sendRefusal"]["code"] == "sms_not_configured"
