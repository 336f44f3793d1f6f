"""A rep's changes to a payout. Each takes a row from lock_payout, and is safe to repeat."""

from uuid import UUID

from sqlalchemy import func, update

from saakh.auth.reps import lock_rep
from saakh.models.payout import PaymentMethod, Payout, PayoutStatus
from saakh.models.referral import Referral
from saakh.payouts.creation import STARTED_STATUSES, UNPAID_STATUS
from saakh.payouts.errors import (
    PayoutAlreadyPaidError,
    PayoutCancelledError,
    PayoutProcessingError,
    SaleUndoneError,
)
from saakh.payouts.queries import get_payout
from saakh.payouts.schemas import ManualPaymentInput
from saakh.referrer_pages.notices import notify_referrer_of_payment
from saakh.runtime import AnyRow, Transaction

NO_PAYMENT = {"method": None, "provider_ref": None, "paid_at": None}
ERRORS_BY_STATUS = {
    PayoutStatus.PROCESSING: PayoutProcessingError,
    PayoutStatus.PAID: PayoutAlreadyPaidError,
    PayoutStatus.CANCELLED: PayoutCancelledError,
}


async def lock_payout(transaction: Transaction, rep_id: UUID, payout_id: UUID) -> AnyRow:
    # The rep's lock also serializes a change with undoing the sale and deleting the account.
    await lock_rep(transaction, rep_id)
    return await get_payout(transaction, rep_id, payout_id)


async def update_payout(transaction: Transaction, payout: AnyRow, **values: object) -> AnyRow:
    """Update `payout`, and return its new row. Raises if its status changed after it was read."""
    result = await transaction.execute(
        update(Payout)
        .where(Payout.id == payout.id, Payout.status == payout.status)
        .values(values)
        .returning(Payout)
    )
    return result.one()


def require_payable(payout: AnyRow) -> None:
    if payout.status in ERRORS_BY_STATUS:
        raise ERRORS_BY_STATUS[payout.status]


async def cancel_payout(transaction: Transaction, payout: AnyRow) -> None:
    if payout.status is PayoutStatus.CANCELLED:
        return
    require_payable(payout)
    await update_payout(transaction, payout, status=PayoutStatus.CANCELLED)


async def restore_payout(transaction: Transaction, payout: AnyRow) -> None:
    if payout.status is not PayoutStatus.CANCELLED:
        return
    if payout.is_sale_undone:
        raise SaleUndoneError
    await update_payout(transaction, payout, status=UNPAID_STATUS)


async def record_manual_payment(
    transaction: Transaction, payout: AnyRow, payment: ManualPaymentInput
) -> None:
    if (payout.method, payout.provider_ref) == (payment.method, payment.reference):
        return
    require_payable(payout)
    paid_payout = await update_payout(
        transaction,
        payout,
        status=PayoutStatus.PAID,
        method=payment.method,
        provider_ref=payment.reference,
        paid_at=transaction.now,
    )
    await notify_referrer_of_payment(transaction, paid_payout)


async def undo_manual_payment(transaction: Transaction, payout: AnyRow) -> None:
    if payout.status is not PayoutStatus.PAID:
        return
    if payout.method is PaymentMethod.PROVIDER:
        raise PayoutAlreadyPaidError("This payout was sent from Saakh, so it can't be undone.")
    await update_payout(transaction, payout, status=UNPAID_STATUS, **NO_PAYMENT)


async def update_payee_upi(transaction: Transaction, payout: AnyRow, upi_id: str) -> None:
    """Set `upi_id` on the referral's unsent payouts, including a sale payout created later."""
    require_payable(payout)
    original_upi = func.coalesce(Payout.previous_upi, Payout.payee_upi)
    await transaction.execute(
        update(Payout)
        .where(Payout.referral_id == payout.referral_id, Payout.status.not_in(STARTED_STATUSES))
        .values(payee_upi=upi_id, previous_upi=func.nullif(original_upi, upi_id))
    )
    await transaction.execute(
        update(Referral).where(Referral.id == payout.referral_id).values(referrer_upi=upi_id)
    )
