"""A DirectoryError fails a row task and leaves its row, which a periodic task enqueues again."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from saakh.companies.sync import (
    SYNC_INTERVALS,
    SYNC_LINK_TASK,
    WITHDRAW_LINK_TASK,
    sync_company_link,
)
from saakh.models.company import CompanyLink, CompanyLinkWithdrawal
from saakh.runtime import Runtime
from saakh.task_registry import TaskRegistry


async def sync_link(runtime: Runtime, link_id: UUID) -> None:
    if directory := runtime.providers.directory:
        await sync_company_link(runtime, directory, link_id)


async def withdraw_link(runtime: Runtime, link_id: UUID) -> None:
    if directory := runtime.providers.directory:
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
