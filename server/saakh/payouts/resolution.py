"""Lets an operator settle the attempts that reconciliation can no longer resubmit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from saakh.models.payout import PayoutAttempt, TransferStatus
from saakh.payouts.settlement import settle_attempt
from saakh.providers.payout import IDEMPOTENCY_KEY_LIFETIME, TransferResult
from saakh.runtime import AnyRow, Reader, Transaction


class PayoutNotResolvableError(Exception):
    def __init__(self, payout_id: UUID) -> None:
        super().__init__(
            f"payout_id={payout_id} has no attempt that has been pending for more than "
            f"{IDEMPOTENCY_KEY_LIFETIME.days} days"
        )


async def list_unresolved_attempts(reader: Reader) -> Sequence[AnyRow]:
    result = await reader.execute(
        select(PayoutAttempt)
        .where(
            PayoutAttempt.status == TransferStatus.PENDING,
            PayoutAttempt.created_at < reader.now - IDEMPOTENCY_KEY_LIFETIME,
        )
        .order_by(PayoutAttempt.created_at)
    )
    return result.all()


async def resolve_payout(transaction: Transaction, payout_id: UUID, result: TransferResult) -> None:
    """Settle the payout. A younger attempt is refused, because a worker may be submitting it."""
    attempts = {row.payout_id: row for row in await list_unresolved_attempts(transaction)}
    if payout_id not in attempts:
        raise PayoutNotResolvableError(payout_id)
    await settle_attempt(transaction, attempts[payout_id], result)
