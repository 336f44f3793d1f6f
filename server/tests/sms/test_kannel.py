"""The faults and bad webhook calls that a real gateway cannot be made to produce."""

import asyncio
import socket
from contextlib import asynccontextmanager, closing
from dataclasses import replace
from uuid import uuid4

import pytest
from pydantic import ValidationError
from sqlalchemy import select

from dev.factory import LEAD_PHONE
from dev.processes import LOOPBACK_HOST
from saakh.models.sms import OutboundSms
from saakh.providers.kannel import KannelSettings, KannelSmsProvider
from saakh.providers.sms import SmsGatewayUnavailableError, SmsRejectedError, SmsResultUnknownError
from tests.messages.helpers import FIRST_NUMBER, list_replies, start_conversation

WEBHOOK_SECRET = "kannel-webhook-secret-0123456789"
BODY = "Hello"


def build_settings(port, webhook_secret=WEBHOOK_SECRET):
    url = f"http://{LOOPBACK_HOST}:{port}"
    return KannelSettings(
        url=url, username="saakh", password="x", webhook_base_url=url, webhook_secret=webhook_secret
    )


async def send_sms(port):
    await KannelSmsProvider(build_settings(port)).send_sms(uuid4(), "SAAKH", LEAD_PHONE, BODY)


@asynccontextmanager
async def serve_response(raw_response):
    async def handle_connection(reader, writer):
        with closing(writer):
            await reader.readuntil(BODY.encode())
            writer.write(raw_response)

    async with await asyncio.start_server(handle_connection, LOOPBACK_HOST, 0) as server:
        yield server.sockets[0].getsockname()[1]


async def call_inbound_webhook(client, **overrides):
    parameters = {
        "secret": WEBHOOK_SECRET,
        "id": str(uuid4()),
        "sender": LEAD_PHONE,
        "recipient": FIRST_NUMBER,
        "body_hex": "0920094009150020090909270930",
        "charset": "UTF-16BE",
    }
    return await client.get("/webhooks/kannel/inbound", params=parameters | overrides)


@pytest.fixture
def refusing_port():
    """A port that is bound but not listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def providers(providers, refusing_port):
    return replace(providers, sms=KannelSmsProvider(build_settings(refusing_port)))


@pytest.fixture
async def referral(client, factory, rep):
    return await start_conversation(client, factory, rep)


async def test_refused_connection_is_safe_to_retry(refusing_port):
    with pytest.raises(SmsGatewayUnavailableError):
        await send_sms(refusing_port)


@pytest.mark.parametrize(
    ("raw_response", "expected_error"),
    [
        (b"HTTP/1.1 400 Bad Request\r\n\r\n", SmsRejectedError),
        (b"HTTP/1.1 503 Service Unavailable\r\n\r\n", SmsGatewayUnavailableError),
        (b"HTTP/1.1 500 Internal Server Error\r\n\r\n", SmsResultUnknownError),
        (b"", SmsResultUnknownError),
    ],
    ids=["400", "503", "500", "no response"],
)
async def test_gateway_fault_raises_the_matching_error(raw_response, expected_error):
    async with serve_response(raw_response) as port:
        with pytest.raises(expected_error):
            await send_sms(port)


def test_webhook_secret_that_needs_percent_encoding_is_refused(refusing_port):
    with pytest.raises(ValidationError, match="KANNEL_WEBHOOK_SECRET"):
        build_settings(refusing_port, webhook_secret=WEBHOOK_SECRET + "&")


async def test_inbound_webhook_decodes_the_body_and_answers_with_none(client, referral):
    response = await call_inbound_webhook(client)

    assert (response.status_code, response.content) == (200, b"")
    assert await list_replies(client, referral) == ["ठीक उधर"]


@pytest.mark.parametrize(
    ("overrides", "expected_status_code"),
    [
        ({"secret": ""}, 404),
        ({"secret": "गलत"}, 404),
        ({"body_hex": "09Z"}, 422),
        ({"charset": "8-BIT"}, 200),
    ],
)
async def test_unusable_inbound_call_stores_nothing(
    client, referral, overrides, expected_status_code
):
    response = await call_inbound_webhook(client, **overrides)

    assert response.status_code == expected_status_code
    assert await list_replies(client, referral) == []


@pytest.mark.parametrize(
    ("receipt_type", "expected"),
    [(1, "delivered"), (2, "failed"), (4, "sent"), (8, "sent"), (16, "failed")],
)
async def test_receipt_type_sets_the_status(client, factory, rep, runtime, receipt_type, expected):
    sms = await factory.create_sms(rep)
    parameters = {"secret": WEBHOOK_SECRET, "sms_id": str(sms.id), "receipt_type": receipt_type}

    await client.get("/webhooks/kannel/receipt", params=parameters)

    assert (await runtime.execute(select(OutboundSms.status))).scalar_one() == expected
