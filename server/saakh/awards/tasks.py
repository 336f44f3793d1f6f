from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from saakh.awards.checks import AWARD_CHECK_TASK
from saakh.awards.rules import replace_award_rules
from saakh.awards.service import grant_awards
from saakh.models.award import AwardCheck
from saakh.runtime import Runtime
from saakh.task_registry import TaskRegistry

RULE_REFRESH_INTERVAL = timedelta(minutes=5)
RECOVERY_INTERVAL = timedelta(minutes=1)
RECOVERY_BATCH_SIZE = 1000


async def run_award_check(runtime: Runtime, check_id: UUID) -> None:
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            delete(AwardCheck).where(AwardCheck.id == check_id).returning(AwardCheck.rep_id)
        )
        if rep_id := result.scalar():
            await grant_awards(transaction, rep_id)


async def enqueue_pending_award_checks(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            select(AwardCheck.id).order_by(AwardCheck.created_at).limit(RECOVERY_BATCH_SIZE)
        )
        for check_id in result.scalars():
            transaction.enqueue_task(AWARD_CHECK_TASK, check_id)


async def refresh_award_rules(runtime: Runtime) -> None:
    if directory := runtime.providers.directory:
        definitions = await directory.list_award_rules()
        async with runtime.begin() as transaction:
            await replace_award_rules(transaction, definitions)


registry = TaskRegistry(
    row_tasks={AWARD_CHECK_TASK: run_award_check},
    periodic_tasks={
        enqueue_pending_award_checks: RECOVERY_INTERVAL,
        refresh_award_rules: RULE_REFRESH_INTERVAL,
    },
)
