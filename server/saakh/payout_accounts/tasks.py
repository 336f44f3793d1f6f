"""Follows the verification of payout accounts, which the provider can finish later."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from saakh.events.schemas import Event, EventType
from saakh.models.payout_account import PayoutAccount, PayoutAccountStatus
from saakh.providers.payout import PayoutProviderError
from saakh.runtime import AnyRow, Runtime
from saakh.task_registry import TaskRegistry

REFRESH_ACCOUNT_TASK = "refresh_payout_account"
REFRESH_INTERVAL = timedelta(minutes=1)
VERIFICATION_TIMEOUT = timedelta(days=7)

IS_PENDING = PayoutAccount.status == PayoutAccountStatus.PENDING

logger = structlog.get_logger()


async def refresh_payout_account(runtime: Runtime, account_id: UUID) -> None:
    is_pending_account = IS_PENDING & (PayoutAccount.id == account_id)
    account = (await runtime.execute(select(PayoutAccount).where(is_pending_account))).first()
    if account is None:
        return
    status = await fetch_account_status(runtime, account)
    if status is PayoutAccountStatus.PENDING:
        return
    async with runtime.begin() as transaction:
        await transaction.execute(
            update(PayoutAccount).where(is_pending_account).values(status=status)
        )
        transaction.publish_event(account.rep_id, Event(type=EventType.PAYOUT_UPDATED))


async def fetch_account_status(runtime: Runtime, account: AnyRow) -> PayoutAccountStatus:
    provider = runtime.providers.payout
    if provider is None or runtime.now - account.created_at > VERIFICATION_TIMEOUT:
        return PayoutAccountStatus.REJECTED
    try:
        return (await provider.get_funding_account(account.funding_account_id)).status
    except PayoutProviderError as error:
        logger.warning("funding_account_query_failed", reason=str(error))
        return PayoutAccountStatus.PENDING


async def enqueue_pending_payout_accounts(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        result = await transaction.execute(select(PayoutAccount.id).where(IS_PENDING))
        for account_id in result.scalars():
            transaction.enqueue_task(REFRESH_ACCOUNT_TASK, account_id)


registry = TaskRegistry(
    row_tasks={REFRESH_ACCOUNT_TASK: refresh_payout_account},
    periodic_tasks={enqueue_pending_payout_accounts: REFRESH_INTERVAL},
)
