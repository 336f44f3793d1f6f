import asyncio
from contextlib import closing, suppress
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from redis.asyncio import Redis
from redis.asyncio.connection import parse_url
from structlog.testing import capture_logs

from dev.polling import wait_until
from dev.processes import LOOPBACK_HOST
from saakh.events.hub import MAX_QUEUED_EVENTS, STREAM_STARTED, EventHub, enqueue_event
from saakh.events.schemas import Event, EventType
from tests.live_server import TIMEOUT_SECONDS

REP_ID = uuid4()
EVENT = Event(type=EventType.SMS_UPDATED)


class RedisProxy:
    """Forwards TCP connections to Redis, so that a test can cause an outage for one client."""

    def __init__(self, redis_url):
        self._url = urlsplit(redis_url)
        self._writers = []
        self.is_available = True

    def start_outage(self):
        self.is_available = False
        for writer in self._writers:
            writer.close()

    async def forward_connection(self, client_reader, client_writer):
        if not self.is_available:
            client_writer.close()
            return
        self._writers.append(client_writer)
        reader, writer = await asyncio.open_connection(self._url.hostname, self._url.port or 6379)
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)


@pytest.fixture
def proxy(settings):
    return RedisProxy(settings.redis_url)


@pytest.fixture
async def queue(proxy, runtime, settings):
    """The started queue of a hub that reaches Redis through `proxy`."""
    async with await asyncio.start_server(proxy.forward_connection, LOOPBACK_HOST, 0) as server:
        host, port = server.sockets[0].getsockname()
        options = parse_url(settings.redis_url) | {"host": host, "port": port, "retry": None}
        async with Redis(**options) as redis:
            hub = EventHub(redis, runtime.event_channel)
            async with hub.run_in_background():
                with hub.open_queue(REP_ID) as queue:
                    assert await receive_event(queue) == STREAM_STARTED
                    yield queue


async def receive_event(queue):
    return await asyncio.wait_for(queue.get(), TIMEOUT_SECONDS)


async def publish_event(runtime):
    async with runtime.begin() as transaction:
        transaction.publish_event(REP_ID, EVENT)


async def test_stream_restarts_after_a_redis_outage(queue, proxy, runtime):
    with capture_logs() as logs:

        async def has_lost_subscription():
            return any(log["event"] == "event_subscription_lost" for log in logs)

        proxy.start_outage()
        await wait_until(has_lost_subscription)

    proxy.is_available = True

    assert await receive_event(queue) == STREAM_STARTED
    await publish_event(runtime)
    assert await receive_event(queue) == EVENT


async def test_stream_restarts_after_an_unreadable_event(queue, runtime):
    await runtime.redis.publish(runtime.event_channel, "{}")

    assert await receive_event(queue) == STREAM_STARTED


async def test_all_queues_share_one_redis_subscription(app, runtime):
    hub = app.state.event_hub
    with hub.open_queue(REP_ID) as first_queue, hub.open_queue(uuid4()) as second_queue:
        await asyncio.gather(receive_event(first_queue), receive_event(second_queue))

        [(_, subscriber_count)] = await runtime.redis.pubsub_numsub(runtime.event_channel)

    assert subscriber_count == 1


async def test_full_queue_replaces_its_backlog_with_a_restart(queue):
    for _ in range(MAX_QUEUED_EVENTS + 1):
        enqueue_event([queue], EVENT)

    assert [queue.get_nowait() for _ in range(queue.qsize())] == [STREAM_STARTED, EVENT]
