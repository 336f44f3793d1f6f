"""The payouts that follow from a referral and its sale. Callers hold lock_rep."""

from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.dialects.postgresql import insert

from saakh.models.payout import Payout, PayoutKind, PayoutStatus
from saakh.models.referral import Referral
from saakh.models.rep import Rep
from saakh.offers.schemas import Offer
from saakh.payouts.errors import SalePayoutStartedError
from saakh.runtime import AnyRow, Transaction

STARTED_STATUSES = (PayoutStatus.PROCESSING, PayoutStatus.PAID)
# The status that a payout returns to when its cancellation or manual record is undone.
UNPAID_STATUS = case((Payout.attempt_number == 0, PayoutStatus.DUE), else_=PayoutStatus.FAILED)


async def create_payout(transaction: Transaction, referral: AnyRow, kind: PayoutKind) -> None:
    """Create the payout that the offer snapshot promises, or restore the one of an undone sale."""
    offer = Offer.model_validate(referral)
    amount = offer.sale_reward if kind is PayoutKind.SALE else offer.referral_reward
    if amount == 0:
        return

    last_paid_upi = await find_last_paid_upi(transaction, referral)
    await transaction.execute(
        insert(Payout)
        .values(
            rep_id=referral.rep_id,
            referral_id=referral.id,
            kind=kind,
            amount=amount,
            payer_name=select(Rep.name).where(Rep.id == referral.rep_id).scalar_subquery(),
            payee_name=referral.referrer_name,
            payee_upi=referral.referrer_upi,
            previous_upi=None if last_paid_upi == referral.referrer_upi else last_paid_upi,
            created_at=transaction.now,
        )
        .on_conflict_do_update(
            index_elements=[Payout.referral_id, Payout.kind],
            set_={"status": UNPAID_STATUS, "is_sale_undone": False},
            where=Payout.is_sale_undone.is_(True),
        )
    )


async def find_last_paid_upi(transaction: Transaction, referral: AnyRow) -> str | None:
    result = await transaction.execute(
        select(Payout.payee_upi)
        .join(Referral)
        .where(
            Payout.rep_id == referral.rep_id,
            Payout.status == PayoutStatus.PAID,
            Payout.payee_upi.is_not(None),
            Referral.referrer_phone == referral.referrer_phone,
        )
        .order_by(Payout.paid_at.desc())
        .limit(1)
    )
    return result.scalar()


async def cancel_sale_payout(transaction: Transaction, referral_id: UUID) -> None:
    is_sale_payout = (Payout.referral_id == referral_id) & (Payout.kind == PayoutKind.SALE)
    result = await transaction.execute(select(Payout.status).where(is_sale_payout))
    if result.scalar() in STARTED_STATUSES:
        raise SalePayoutStartedError
    await transaction.execute(
        update(Payout)
        .where(is_sale_payout)
        .values(status=PayoutStatus.CANCELLED, is_sale_undone=True)
    )
