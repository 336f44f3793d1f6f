"""Applies the provider's result to an attempt and its payout."""

from sqlalchemy import select, update

from saakh.activity.recording import record_activity
from saakh.formatting import format_rupees
from saakh.models.activity import ActivityKind
from saakh.models.payout import (
    PaymentMethod,
    Payout,
    PayoutAttempt,
    PayoutFailureReason,
    PayoutStatus,
    TransferStatus,
)
from saakh.models.rep import Rep
from saakh.payouts.transitions import NO_PAYMENT, update_payout
from saakh.providers.payout import TransferResult
from saakh.referrer_pages.notices import notify_referrer_of_payment
from saakh.runtime import AnyRow, Transaction

# A transfer can be paid and reversed between two status queries.
NEXT_STATUSES = {
    TransferStatus.PENDING: (TransferStatus.PAID, TransferStatus.FAILED, TransferStatus.REVERSED),
    TransferStatus.PAID: (TransferStatus.REVERSED,),
}
FAILURE_DESCRIPTIONS = {
    PayoutFailureReason.DECLINED: "The bank declined it. You can try again.",
    PayoutFailureReason.INVALID_UPI_ID: "The UPI ID doesn't work. Correct it and try again.",
    PayoutFailureReason.INSUFFICIENT_FUNDS: "Your balance is too low. Add money and try again.",
    PayoutFailureReason.REVERSED: "The bank returned the money to you. You can pay again.",
}


async def settle_attempt(transaction: Transaction, attempt: AnyRow, result: TransferResult) -> None:
    """Move `attempt` and its payout to `result`. A repeated or outdated result changes nothing."""
    # This is the lock of lock_rep, which would raise for a paid payout whose rep is deleted.
    select_rep = select(Rep.id).join(Payout).where(Payout.id == attempt.payout_id)
    await transaction.execute(select_rep.with_for_update(key_share=True, of=Rep))
    select_payout = (
        select(Payout, PayoutAttempt.status.label("transfer_status"))
        .join(PayoutAttempt)
        .where(PayoutAttempt.id == attempt.id)
    )
    payout = (await transaction.execute(select_payout)).first()
    if payout is None or result.status not in NEXT_STATUSES.get(payout.transfer_status, ()):
        return

    update_attempt = (
        update(PayoutAttempt)
        .where(PayoutAttempt.id == attempt.id)
        .values(status=result.status, provider_ref=payout.provider_ref or result.reference)
    )
    if result.status is TransferStatus.PAID:
        await transaction.execute(update_attempt.values(paid_at=transaction.now))
        await record_payment(transaction, payout, result.reference)
    else:
        is_reversed = result.status is TransferStatus.REVERSED
        reason = PayoutFailureReason.REVERSED if is_reversed else result.failure_reason
        await transaction.execute(update_attempt.values(failure_reason=reason))
        await record_failure(transaction, payout, reason)


async def record_payment(transaction: Transaction, payout: AnyRow, reference: str | None) -> None:
    paid_payout = await update_payout(
        transaction,
        payout,
        status=PayoutStatus.PAID,
        method=PaymentMethod.PROVIDER,
        provider_ref=reference,
        paid_at=transaction.now,
    )
    await record_activity(
        transaction,
        payout.rep_id,
        ActivityKind.PAYOUT_PAID,
        title=f"{format_rupees(payout.amount)} paid to {payout.payee_name}",
        body=f"Their reward for the {payout.kind} has reached them.",
        referral_id=payout.referral_id,
    )
    await notify_referrer_of_payment(transaction, paid_payout)


async def record_failure(
    transaction: Transaction, payout: AnyRow, reason: PayoutFailureReason
) -> None:
    await update_payout(
        transaction, payout, status=PayoutStatus.FAILED, failure_reason=reason, **NO_PAYMENT
    )
    # A reversal can follow the deletion of the rep's account.
    if payout.rep_id is None:
        return
    is_reversed = reason is PayoutFailureReason.REVERSED
    outcome = "came back" if is_reversed else "failed"
    await record_activity(
        transaction,
        payout.rep_id,
        ActivityKind.PAYOUT_REVERSED if is_reversed else ActivityKind.PAYOUT_FAILED,
        title=f"{format_rupees(payout.amount)} to {payout.payee_name} {outcome}",
        body=FAILURE_DESCRIPTIONS[reason],
        referral_id=payout.referral_id,
    )
