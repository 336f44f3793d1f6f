"""Submits each attempt to the provider, then reconciles it until its status is final."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, select, update

from saakh.models.payout import Payout, PayoutAttempt, TransferStatus
from saakh.payouts.attempts import PROCESS_ATTEMPT_TASK
from saakh.payouts.settlement import settle_attempt
from saakh.providers.payout import (
    IDEMPOTENCY_KEY_LIFETIME,
    PayoutProvider,
    PayoutProviderError,
    TransferRequest,
    TransferResult,
)
from saakh.runtime import AnyRow, Runtime, Transaction
from saakh.task_registry import TaskRegistry

LEASE_DURATION = timedelta(seconds=60)
RECONCILIATION_INTERVAL = timedelta(seconds=15)
RECONCILIATION_BATCH_SIZE = 500
MIN_CHECK_DELAY = timedelta(seconds=5)
MAX_PENDING_CHECK_DELAY = timedelta(minutes=15)
MAX_PAID_CHECK_DELAY = timedelta(hours=6)
# Banks reverse a transfer within three working days, which holidays can stretch to a week.
REVERSAL_WINDOW = timedelta(days=7)

IS_DUE = PayoutAttempt.next_check_at <= bindparam("now")
IS_UNLEASED = PayoutAttempt.lease_expires_at.is_(None) | (
    PayoutAttempt.lease_expires_at < bindparam("now")
)

logger = structlog.get_logger()


async def process_payout_attempt(runtime: Runtime, attempt_id: UUID) -> None:
    provider = runtime.providers.payout
    if provider is None:
        return
    async with runtime.begin() as transaction:
        attempt = await claim_attempt(transaction, attempt_id)
    if attempt is None:
        return

    try:
        result = await fetch_transfer_result(provider, attempt)
    except PayoutProviderError as error:
        logger.warning("payout_result_unknown", payout_id=str(attempt.payout_id), reason=str(error))
        result = None

    async with runtime.begin() as transaction:
        if result:
            await settle_attempt(transaction, attempt, result)
        await release_attempt(transaction, attempt_id)


async def claim_attempt(transaction: Transaction, attempt_id: UUID) -> AnyRow | None:
    # A new attempt is claimable even if the worker's clock is behind the API's.
    is_claimable = IS_UNLEASED & (IS_DUE | (PayoutAttempt.claim_count == 0))
    result = await transaction.execute(
        update(PayoutAttempt)
        .where(PayoutAttempt.id == attempt_id, Payout.id == PayoutAttempt.payout_id, is_claimable)
        .values(
            claim_count=PayoutAttempt.claim_count + 1,
            lease_expires_at=transaction.now + LEASE_DURATION,
        )
        .returning(PayoutAttempt, Payout.payee_name),
        {"now": transaction.now},
    )
    return result.first()


async def fetch_transfer_result(provider: PayoutProvider, attempt: AnyRow) -> TransferResult | None:
    """Query the status of an `attempt` that may have been submitted. Submit it if not found."""
    if attempt.claim_count > 1:
        result = await provider.get_payout_status(attempt.payout_id, attempt.attempt_number)
        if result:
            return result

    # The key must outlive the lease, or a slow submission could become a second transfer.
    is_key_valid = attempt.lease_expires_at < attempt.created_at + IDEMPOTENCY_KEY_LIFETIME
    if attempt.status is not TransferStatus.PENDING or not is_key_valid:
        return None
    request = TransferRequest.model_validate(attempt)
    return await provider.submit_payout(attempt.payout_id, attempt.attempt_number, request)


async def release_attempt(transaction: Transaction, attempt_id: UUID) -> None:
    """End the lease, and schedule the next status query from the attempt's current status."""
    update_attempt = update(PayoutAttempt).where(PayoutAttempt.id == attempt_id)
    result = await transaction.execute(
        update_attempt.values(lease_expires_at=None).returning(PayoutAttempt)
    )
    if attempt := result.first():
        next_check_at = compute_next_check_time(attempt, transaction.now)
        await transaction.execute(update_attempt.values(next_check_at=next_check_at))


def compute_next_check_time(attempt: AnyRow, now: datetime) -> datetime | None:
    """Back off exponentially: each delay equals the age of `attempt`, within limits."""
    delay: timedelta = max(now - attempt.created_at, MIN_CHECK_DELAY)
    if attempt.status is TransferStatus.PENDING:
        return now + min(delay, MAX_PENDING_CHECK_DELAY)
    if attempt.status is TransferStatus.PAID and now < attempt.paid_at + REVERSAL_WINDOW:
        return now + min(delay, MAX_PAID_CHECK_DELAY)
    return None


async def reconcile_payouts(runtime: Runtime) -> None:
    """Enqueue the due attempts, including those whose task was lost or whose worker died."""
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            select(PayoutAttempt.id)
            .where(IS_DUE, IS_UNLEASED)
            .order_by(PayoutAttempt.status != TransferStatus.PENDING, PayoutAttempt.next_check_at)
            .limit(RECONCILIATION_BATCH_SIZE),
            {"now": transaction.now},
        )
        for attempt_id in result.scalars():
            transaction.enqueue_task(PROCESS_ATTEMPT_TASK, attempt_id)


registry = TaskRegistry(
    row_tasks={PROCESS_ATTEMPT_TASK: process_payout_attempt},
    periodic_tasks={reconcile_payouts: RECONCILIATION_INTERVAL},
)
