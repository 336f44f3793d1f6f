import asyncio
import ssl
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from saakh.settings import Settings

BROKER_TIMEOUT_SECONDS = 2


class TaskQueueUnavailableError(Exception):
    pass


class TaskQueue(Protocol):
    async def enqueue_task(self, task_name: str, row_ids: list[UUID]) -> None: ...


def create_celery(settings: Settings) -> Celery:
    celery = Celery("saakh", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    if settings.redis_url.startswith("rediss://"):
        # Unlike the Redis client, Celery accepts any certificate by default.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # A request must not wait for an unreachable broker; a periodic task requeues its rows.
        self._celery.conf.broker_transport_options["max_retries"] = 0

    async def enqueue_task(self, task_name: str, row_ids: list[UUID]) -> None:
        try:
            await asyncio.to_thread(self._celery.send_task, "run_row_task", (task_name, row_ids))
        except OperationalError as error:
            raise TaskQueueUnavailableError(f"task_name={task_name} was not enqueued") from error
