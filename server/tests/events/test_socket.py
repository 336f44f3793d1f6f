import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets import ConnectionClosed, connect

from saakh.api import create_app
from tests.live_server import TIMEOUT_SECONDS, serve_app
from tests.messages.helpers import SECOND_NUMBER, deliver_sms, start_conversation


@pytest.fixture
async def referral(client, factory, rep):
    return await start_conversation(client, factory, rep)


@pytest.fixture
async def socket_url(settings, providers):
    """A second app, which shares only PostgreSQL and Redis with the one that `client` calls."""
    socket_app = create_app(settings, providers)
    async with socket_app.router.lifespan_context(socket_app), serve_app(socket_app) as address:
        yield f"ws://{address}/events"


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as exit_stack:

        async def open_socket(first_message):
            socket = await exit_stack.enter_async_context(connect(socket_url, proxy=None))
            await socket.send(first_message)
            return socket

        yield open_socket


@pytest.fixture
def open_stream(open_socket):
    async def open_stream(client):
        token = client.headers["Authorization"].removeprefix("Bearer ")
        socket = await open_socket(json.dumps({"token": token}))
        assert (await receive_event(socket))["type"] == "stream.started"
        return socket

    return open_stream


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_event(socket)
    return socket.close_code


async def test_reply_notifies_a_socket_on_another_api_process(client, referral, open_stream):
    socket = await open_stream(client)

    await deliver_sms(client, "Sunday?")

    notification = (await receive_event(socket))["notification"]
    assert (notification["title"], notification["body"]) == ("Sana Nair", "Sunday?")
    assert notification["url"] == f"saakh://referrals/{referral.id}/messages"


async def test_repeated_webhook_notifies_once(client, referral, open_stream):
    socket = await open_stream(client)

    for provider_id, body in [("m1", "Ok"), ("m1", "Ok"), ("m2", "Ok"), ("m3", "Last")]:
        await deliver_sms(client, body, provider_id=provider_id)

    bodies = [(await receive_event(socket))["notification"]["body"] for _ in range(3)]
    assert bodies == ["Ok", "Ok", "Last"]


async def test_socket_receives_no_event_of_another_rep(
    client, referral, create_client, other_rep, factory, open_stream
):
    socket = await open_stream(client)
    await start_conversation(await create_client(other_rep), factory, other_rep)

    await deliver_sms(client, "For Arjun", recipient=SECOND_NUMBER)
    await deliver_sms(client, "For Priya")

    assert (await receive_event(socket))["notification"]["body"] == "For Priya"


async def test_sign_out_closes_the_sessions_socket(client, open_stream):
    socket = await open_stream(client)

    await client.delete("/auth/session")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_on_another_device_keeps_the_socket_open(
    client, referral, create_client, rep, open_stream
):
    socket = await open_stream(client)

    await (await create_client(rep)).delete("/auth/session")
    await deliver_sms(client, "Ok")

    assert (await receive_event(socket))["type"] == "message.received"


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [('{"token": "invalid"}', 4401), ("not JSON", 1008), (b"\xff", 1008)],
)
async def test_socket_without_valid_credentials_is_closed(
    open_socket, first_message, expected_code
):
    assert await receive_close_code(await open_socket(first_message)) == expected_code
