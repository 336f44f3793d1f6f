from uuid import UUID

from sqlalchemy import bindparam, select, update

from saakh.models.rep import Rep
from saakh.offers.schemas import Offer
from saakh.runtime import Reader, Transaction

SELECT_OFFER = select(Rep.mode, Rep.referral_amount, Rep.sale_amount).where(
    Rep.id == bindparam("rep_id")
)


async def get_current_offer(reader: Reader, rep_id: UUID) -> Offer:
    result = await reader.execute(SELECT_OFFER, {"rep_id": rep_id})
    return Offer.model_validate(result.one())


async def update_current_offer(transaction: Transaction, rep_id: UUID, offer: Offer) -> None:
    await transaction.execute(update(Rep).where(Rep.id == rep_id).values(dict(offer)))
