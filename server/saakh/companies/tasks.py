"""A failed directory call leaves its row, which a periodic task enqueues again."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from saakh.companies.sync import (
    SYNC_INTERVALS,
    SYNC_LINK_TASK,
    WITHDRAW_LINK_TASK,
    sync_company_link,
)
from saakh.models.company import CompanyLink, CompanyLinkWithdrawal
from saakh.providers.directory import DirectoryResponseError
from saakh.runtime import Runtime
from saakh.task_registry import TaskRegistry

logger = structlog.get_logger()


@contextmanager
def log_response_error(link_id: UUID) -> Iterator[None]:
    """Log the directory's refusal of `link_id` with its reason, as a warning."""
    try:
        yield
    except DirectoryResponseError as error:
        logger.warning("directory_call_failed", link_id=str(link_id), reason=str(error))


async def sync_link(runtime: Runtime, link_id: UUID) -> None:
    if directory := runtime.providers.directory:
        with log_response_error(link_id):
            await sync_company_link(runtime, directory, link_id)


async def withdraw_link(runtime: Runtime, link_id: UUID) -> None:
    if directory := runtime.providers.directory:
        with log_response_error(link_id):
            await directory.withdraw_link_request(link_id)
            async with runtime.begin() as transaction:
                await transaction.execute(
                    delete(CompanyLinkWithdrawal).where(CompanyLinkWithdrawal.id == link_id)
                )


async def enqueue_due_link_syncs(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        for status, interval in SYNC_INTERVALS.items():
            result = await transaction.execute(
                update(CompanyLink)
                .where(CompanyLink.status == status, CompanyLink.next_sync_at <= transaction.now)
                .values(next_sync_at=transaction.now + interval)
                .returning(CompanyLink.id)
            )
            for link_id in result.scalars():
                transaction.enqueue_task(SYNC_LINK_TASK, link_id)


async def requeue_link_withdrawals(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        for link_id in (await transaction.execute(select(CompanyLinkWithdrawal.id))).scalars():
            transaction.enqueue_task(WITHDRAW_LINK_TASK, link_id)


registry = TaskRegistry(
    row_tasks={SYNC_LINK_TASK: sync_link, WITHDRAW_LINK_TASK: withdraw_link},
    periodic_tasks={
        enqueue_due_link_syncs: timedelta(minutes=1),
        requeue_link_withdrawals: timedelta(minutes=5),
    },
)
