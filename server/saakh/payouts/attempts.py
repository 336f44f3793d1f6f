"""Starts a payment through the provider."""

from sqlalchemy import insert

from saakh.models.payout import PAYABLE_STATUSES, PayoutAttempt, PayoutStatus
from saakh.models.payout_account import PayoutAccountStatus
from saakh.payout_accounts.service import find_payout_account
from saakh.payouts.errors import (
    MissingUpiIdError,
    PayoutAccountNotVerifiedError,
    PayoutCancelledError,
    PayoutsNotConfiguredError,
)
from saakh.payouts.transitions import update_payout
from saakh.runtime import AnyRow, Transaction

PROCESS_ATTEMPT_TASK = "process_payout_attempt"


async def start_payout(
    transaction: Transaction, payout: AnyRow, failed_attempt_number: int | None
) -> None:
    """Start the first attempt of a locked `payout`, or the one after `failed_attempt_number`.

    Each call names the attempt that it starts, so a duplicate starts nothing however late it is.
    """
    if payout.status is PayoutStatus.CANCELLED:
        raise PayoutCancelledError
    attempt_number = (failed_attempt_number or 0) + 1
    if payout.status not in PAYABLE_STATUSES or attempt_number != payout.attempt_number + 1:
        return

    if transaction.providers.payout is None:
        raise PayoutsNotConfiguredError
    account = await find_payout_account(transaction, payout.rep_id)
    if account is None or account.status is not PayoutAccountStatus.VERIFIED:
        raise PayoutAccountNotVerifiedError
    if payout.payee_upi is None:
        raise MissingUpiIdError

    await update_payout(
        transaction,
        payout,
        status=PayoutStatus.PROCESSING,
        attempt_number=attempt_number,
        failure_reason=None,
    )
    result = await transaction.execute(
        insert(PayoutAttempt)
        .values(
            payout_id=payout.id,
            attempt_number=attempt_number,
            funding_account_id=account.funding_account_id,
            payee_upi=payout.payee_upi,
            amount=payout.amount,
            next_check_at=transaction.now,
            created_at=transaction.now,
        )
        .returning(PayoutAttempt.id)
    )
    transaction.enqueue_task(PROCESS_ATTEMPT_TASK, result.scalar_one())
