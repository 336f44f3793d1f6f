"""Fans events out from one Redis subscription to the sockets of this API process."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from itertools import chain
from uuid import UUID

import structlog
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from saakh.events.schemas import Event, EventEnvelope, EventType

RESUBSCRIBE_DELAY_SECONDS = 1
MAX_QUEUED_EVENTS = 200
STREAM_STARTED = Event(type=EventType.STREAM_STARTED)

EventQueue = asyncio.Queue[Event]

logger = structlog.get_logger()


def enqueue_event(queues: Iterable[EventQueue], event: Event) -> None:
    for queue in queues:
        if queue.full():
            # A client this far behind refetches everything instead of replaying the backlog.
            while not queue.empty():
                queue.get_nowait()
            queue.put_nowait(STREAM_STARTED)
        queue.put_nowait(event)


class EventHub:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._queues_by_rep_id: dict[UUID, set[EventQueue]] = {}
        self._is_subscribed = False

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_subscription())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @contextmanager
    def open_queue(self, rep_id: UUID) -> Iterator[EventQueue]:
        """Yield a queue of the rep's events. STREAM_STARTED comes first, and after every gap."""
        queue = EventQueue(MAX_QUEUED_EVENTS)
        if self._is_subscribed:
            queue.put_nowait(STREAM_STARTED)
        queues = self._queues_by_rep_id.setdefault(rep_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_rep_id[rep_id]

    async def _maintain_subscription(self) -> None:
        while True:
            try:
                await self._relay_events()
            # During a rolling deployment, a newer process can publish an unknown event type.
            except (RedisError, ValidationError) as error:
                logger.warning("event_subscription_lost", error_type=type(error).__name__)
            self._is_subscribed = False
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _relay_events(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    self._is_subscribed = True
                    enqueue_event(chain(*self._queues_by_rep_id.values()), STREAM_STARTED)
                else:
                    envelope = EventEnvelope.model_validate_json(message["data"])
                    enqueue_event(self._queues_by_rep_id.get(envelope.rep_id, ()), envelope.event)
