from dataclasses import replace
from functools import partial
from uuid import uuid4

import pytest
from pydantic import SecretStr

from dev.factory import LEAD_PHONE
from dev.polling import wait_until
from saakh.providers.kannel import GSM_7_CHARACTERS, KannelSmsProvider
from saakh.providers.sms import SmsRejectedError
from tests.live_server import serve_app
from tests.messages.helpers import FIRST_NUMBER, list_messages, list_replies, send_message

LONG_HINDI_TEXT = ("ठीक है, ₹2,000 का इनाम उधर भेज दीजिए। " * 20)[:479] + "।"


@pytest.fixture
def providers(providers, gateway):
    return replace(providers, sms=KannelSmsProvider(gateway.settings))


@pytest.fixture
async def referral(app, api_port, factory, rep):
    async with serve_app(app, api_port):
        yield await factory.create_referral(rep)


@pytest.mark.parametrize(
    ("body", "encoding"),
    [
        ("Rs 500 + 5% off & more", "utf-8"),
        ("".join(sorted(GSM_7_CHARACTERS - set(" \r\n"))) * 3, "utf-8"),
        (LONG_HINDI_TEXT, "utf-16-be"),
        ("🙏" * 480, "utf-16-be"),
    ],
    ids=["one segment", "GSM-7 alphabet", "480 Hindi characters", "480 emoji"],
)
async def test_outgoing_text_reaches_the_operator_unchanged(
    client, referral, run_tasks, gateway, body, encoding
):
    await send_message(client, referral, body)
    await run_tasks()

    assert await wait_until(gateway.list_sms) == [(FIRST_NUMBER, LEAD_PHONE, body.encode(encoding))]


@pytest.mark.parametrize(
    "body",
    ["Ok,  5% & more + tax?", "ठीक उधर 🙏", LONG_HINDI_TEXT],
    ids=["GSM-7", "UCS-2", "480 Hindi characters"],
)
async def test_reply_reaches_the_thread_unchanged(client, referral, gateway, body):
    await send_message(client, referral)

    await gateway.deliver_sms(LEAD_PHONE, FIRST_NUMBER, body)

    assert await wait_until(partial(list_replies, client, referral)) == [body]


async def test_receipt_marks_the_message_delivered(client, referral, run_tasks):
    async def list_delivered_bodies():
        messages = await list_messages(client, referral)
        return [message["body"] for message in messages if message["status"] == "delivered"]

    await send_message(client, referral, "Hello")
    await run_tasks()

    assert await wait_until(list_delivered_bodies) == ["Hello"]


async def test_dlt_ids_reach_the_operator_connection(gateway):
    dlt_ids = {"dlt_entity_id": "1101", "dlt_template_id": "1107"}
    provider = KannelSmsProvider(gateway.settings.model_copy(update=dlt_ids))

    async def list_submissions():
        return [line for line in gateway.read_log("access").splitlines() if "Sent SMS" in line]

    await provider.send_sms(uuid4(), "SAAKH", LEAD_PHONE, "Hello")

    [submission] = await wait_until(list_submissions)
    assert "?smpp?dlt_entity_id=1101&dlt_template_id=1107" in submission


async def test_wrong_password_is_a_rejection(gateway):
    provider = KannelSmsProvider(gateway.settings.model_copy(update={"password": SecretStr("x")}))

    with pytest.raises(SmsRejectedError):
        await provider.send_sms(uuid4(), "SAAKH", LEAD_PHONE, "Hello")
