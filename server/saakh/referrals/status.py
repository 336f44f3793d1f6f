"""Status transitions, and their effect on the sale payout."""

from uuid import UUID

from sqlalchemy import update

from saakh.auth.reps import lock_rep
from saakh.errors import ConflictError
from saakh.models.payout import PayoutKind
from saakh.models.referral import OPEN_STATUSES, Referral, ReferralStatus
from saakh.payouts.creation import cancel_sale_payout, create_payout
from saakh.referrals.detail import get_referral
from saakh.runtime import Transaction

ALLOWED_TRANSITIONS = {
    ReferralStatus.NEW: (ReferralStatus.CONTACTED, ReferralStatus.SOLD, ReferralStatus.LOST),
    ReferralStatus.CONTACTED: (ReferralStatus.SOLD, ReferralStatus.LOST),
    ReferralStatus.SOLD: OPEN_STATUSES,
    ReferralStatus.LOST: OPEN_STATUSES,
}


class InvalidStatusTransitionError(ConflictError):
    code = "invalid_status_transition"

    def __init__(self, current_status: ReferralStatus, status: ReferralStatus) -> None:
        super().__init__(f"This referral is marked {current_status}, so it can't become {status}.")


async def update_referral_status(
    transaction: Transaction, rep_id: UUID, referral_id: UUID, status: ReferralStatus
) -> None:
    """Move the referral to `status`. Repeating its current status changes nothing."""
    # The lock serializes concurrent transitions, so the sale payout always matches the status.
    await lock_rep(transaction, rep_id)
    referral = await get_referral(transaction, rep_id, referral_id)
    if status is referral.status:
        return
    if status not in ALLOWED_TRANSITIONS[referral.status]:
        raise InvalidStatusTransitionError(referral.status, status)

    values: dict[str, object] = {"status": status}
    if status is ReferralStatus.CONTACTED:
        values["contacted_at"] = referral.contacted_at or transaction.now
    if status is ReferralStatus.SOLD:
        values["sold_at"] = transaction.now
        await create_payout(transaction, referral, PayoutKind.SALE)
    if referral.status is ReferralStatus.SOLD:
        values["sold_at"] = None
        await cancel_sale_payout(transaction, referral_id)
    await transaction.execute(update(Referral).where(Referral.id == referral_id).values(values))
