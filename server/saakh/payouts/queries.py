from uuid import UUID

from sqlalchemy import bindparam, select

from saakh.models.payout import Payout
from saakh.models.referral import Referral
from saakh.payouts.schemas import PayoutOutput
from saakh.runtime import Reader

SELECT_PAYOUTS = (
    select(Payout.__table__, Referral.lead_name)
    .join(Referral)
    .where(Payout.rep_id == bindparam("rep_id"))
)
SELECT_REFERRAL_PAYOUTS = SELECT_PAYOUTS.where(
    Payout.referral_id == bindparam("referral_id")
).order_by(Payout.kind)


async def list_referral_payouts(
    reader: Reader, rep_id: UUID, referral_id: UUID
) -> list[PayoutOutput]:
    parameters = {"rep_id": rep_id, "referral_id": referral_id}
    rows = await reader.execute(SELECT_REFERRAL_PAYOUTS, parameters)
    return [PayoutOutput.model_validate(row) for row in rows]
