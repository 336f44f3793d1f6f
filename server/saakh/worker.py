"""The Celery application."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from celery import Celery

from saakh.activity.tasks import registry as activity_tasks
from saakh.auth.tasks import registry as auth_tasks
from saakh.awards.tasks import registry as award_tasks
from saakh.companies.tasks import registry as company_tasks
from saakh.payout_accounts.tasks import registry as payout_account_tasks
from saakh.payouts.tasks import registry as payout_tasks
from saakh.providers import Providers
from saakh.providers.task_queue import create_celery
from saakh.runtime import Runtime
from saakh.settings import Settings
from saakh.sms.tasks import registry as sms_tasks

# Without a limit, one provider that times out on every row would occupy all worker processes.
ROW_BATCH_TIME_LIMIT = timedelta(seconds=20)

REGISTRIES = [
    activity_tasks,
    auth_tasks,
    award_tasks,
    company_tasks,
    payout_account_tasks,
    payout_tasks,
    sms_tasks,
]
ROW_TASKS = {name: task for registry in REGISTRIES for name, task in registry.row_tasks.items()}
PERIODIC_TASKS = {
    task.__name__: task for registry in REGISTRIES for task in registry.periodic_tasks
}

logger = structlog.get_logger()


@contextmanager
def log_task_failure(**fields: str) -> Iterator[None]:
    """Suppress the error. Celery would log its message, and skip the remaining rows."""
    try:
        yield
    except Exception:
        logger.exception("task_failed", **fields)


async def process_rows(runtime: Runtime, task_name: str, row_ids: list[UUID]) -> None:
    """Run the task for each row until the time limit. Periodic tasks requeue the remaining rows."""
    deadline = runtime.now + ROW_BATCH_TIME_LIMIT
    for row_id in row_ids:
        if runtime.now > deadline:
            return
        with log_task_failure(task_name=task_name, row_id=str(row_id)):
            await ROW_TASKS[task_name](runtime, row_id)


def create_worker(settings: Settings, providers: Providers) -> Celery:
    celery = create_celery(settings)
    # The event loop and the connections open on first use, so each forked process has its own.
    runner = asyncio.Runner()
    runtime = Runtime(settings, providers)

    @celery.task(name="run_row_task", shared=False)
    def run_row_task(task_name: str, row_ids: list[UUID]) -> None:
        runner.run(process_rows(runtime, task_name, row_ids))

    @celery.task(name="run_periodic_task", shared=False)
    def run_periodic_task(task_name: str) -> None:
        with log_task_failure(task_name=task_name):
            runner.run(PERIODIC_TASKS[task_name](runtime))

    celery.conf.beat_schedule = {
        task.__name__: {
            "task": "run_periodic_task",
            "args": [task.__name__],
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for registry in REGISTRIES
        for task, interval in registry.periodic_tasks.items()
    }
    return celery
