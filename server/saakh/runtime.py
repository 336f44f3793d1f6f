"""The one way to read (Runtime.execute) and the one way to write (Runtime.begin)."""

from collections import defaultdict
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import CursorResult, Executable, Row, Select
from sqlalchemy.ext.asyncio import AsyncConnection

from saakh.database import ConnectionPool
from saakh.events.schemas import Event, EventEnvelope
from saakh.providers import Providers
from saakh.providers.task_queue import TaskQueueUnavailableError
from saakh.settings import Settings

REDIS_TIMEOUT_SECONDS = 2

AnyResult = CursorResult[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
Parameters = Mapping[str, Any] | Sequence[Mapping[str, Any]] | None

logger = structlog.get_logger()


class Transaction:
    """A database transaction, with the tasks and events to dispatch after its commit."""

    def __init__(
        self, connection: AsyncConnection, settings: Settings, providers: Providers
    ) -> None:
        self.settings = settings
        self.providers = providers
        self.now = providers.clock.get_now()
        self.pending_tasks: defaultdict[str, list[UUID]] = defaultdict(list)
        self.pending_events: list[EventEnvelope] = []
        self._connection = connection

    async def execute(self, statement: Executable, parameters: Parameters = None) -> AnyResult:
        return await self._connection.execute(statement, parameters)

    def enqueue_task(self, task_name: str, row_id: UUID) -> None:
        self.pending_tasks[task_name].append(row_id)

    def publish_event(self, rep_id: UUID, event: Event) -> None:
        self.pending_events.append(EventEnvelope(rep_id=rep_id, event=event))


class Runtime:
    """The settings, providers and connections of one API or worker process."""

    def __init__(self, settings: Settings, providers: Providers) -> None:
        self.settings = settings
        self.providers = providers
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.event_channel = f"{settings.redis_key_prefix}events"
        # With separate pools, a read made during a transaction cannot deadlock on checkout.
        database_url, pool_size = settings.database_url, settings.database_pool_size
        self.read_pool = ConnectionPool(database_url, pool_size, "AUTOCOMMIT")
        self.write_pool = ConnectionPool(database_url, pool_size, "READ COMMITTED")

    @property
    def now(self) -> datetime:
        return self.providers.clock.get_now()

    async def execute(self, statement: Executable, parameters: Parameters = None) -> AnyResult:
        """Run one read outside any transaction and return its buffered result."""
        async with self.read_pool.connect() as connection:
            return await connection.execute(statement, parameters)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Transaction]:
        """Commit on exit, then dispatch the transaction's tasks and events."""
        async with self.write_pool.connect() as connection, connection.begin():
            transaction = Transaction(connection, self.settings, self.providers)
            yield transaction
        await self._dispatch_side_effects(transaction)

    async def close(self) -> None:
        await self.read_pool.engine.dispose()
        await self.write_pool.engine.dispose()
        await self.redis.aclose()

    async def _dispatch_side_effects(self, transaction: Transaction) -> None:
        try:
            for envelope in transaction.pending_events:
                await self.redis.publish(self.event_channel, envelope.model_dump_json())
            for task_name, row_ids in transaction.pending_tasks.items():
                await self.providers.task_queue.enqueue_task(task_name, row_ids)
        except (RedisError, TaskQueueUnavailableError) as error:
            # The rows are committed: periodic tasks requeue them, and the app refetches.
            logger.warning("dispatch_failed", error_type=type(error).__name__)


Reader = Runtime | Transaction
