from uuid import UUID

from sqlalchemy import bindparam, func, select

from saakh.errors import NotFoundError
from saakh.models.payout import IS_OWED, Payout, PayoutAttempt
from saakh.models.referral import Referral
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.payouts.financial_years import (
    IS_PAID,
    IS_PAID_IN_YEAR,
    get_financial_year,
    get_year_bounds,
)
from saakh.payouts.schemas import (
    PayoutDetailOutput,
    PayoutFilter,
    PayoutOutput,
    PayoutSummaryOutput,
)
from saakh.runtime import AnyRow, Reader

BELONGS_TO_REP = Payout.rep_id == bindparam("rep_id")
TOTAL_AMOUNT = func.coalesce(func.sum(Payout.amount), 0)

SELECT_PAYOUTS = (
    select(
        Payout,
        Referral.lead_name,
        Referral.is_duplicate,
        Referral.is_self_referred,
        Referral.is_forwarded,
    )
    .join(Referral)
    .where(BELONGS_TO_REP)
)
SELECT_PAYOUT = SELECT_PAYOUTS.where(Payout.id == bindparam("payout_id"))
SELECT_REFERRAL_PAYOUTS = SELECT_PAYOUTS.where(
    Payout.referral_id == bindparam("referral_id")
).order_by(Payout.kind)
SELECT_ATTEMPTS = (
    select(PayoutAttempt)
    .where(PayoutAttempt.payout_id == bindparam("payout_id"))
    .order_by(PayoutAttempt.attempt_number.desc())
)
SELECT_YEAR_TOTAL = select(TOTAL_AMOUNT).where(BELONGS_TO_REP, IS_PAID_IN_YEAR).correlate(None)
SELECT_SUMMARY = select(
    TOTAL_AMOUNT.label("owed_amount"),
    func.count().label("owed_count"),
    SELECT_YEAR_TOTAL.label("financial_year_paid_amount"),
).where(BELONGS_TO_REP, IS_OWED)

LIST_QUERIES = {
    "owed": KeysetQuery(PayoutOutput, SELECT_PAYOUTS.where(IS_OWED), Payout.created_at, Payout.id),
    "paid": KeysetQuery(PayoutOutput, SELECT_PAYOUTS.where(IS_PAID), Payout.paid_at, Payout.id),
}


async def list_payouts(
    reader: Reader, rep_id: UUID, page: PageParams, status: PayoutFilter
) -> Page[PayoutOutput]:
    return await LIST_QUERIES[status].fetch_page(reader, page, rep_id=rep_id)


async def list_referral_payouts(
    reader: Reader, rep_id: UUID, referral_id: UUID
) -> list[PayoutOutput]:
    parameters = {"rep_id": rep_id, "referral_id": referral_id}
    rows = await reader.execute(SELECT_REFERRAL_PAYOUTS, parameters)
    return [PayoutOutput.model_validate(row) for row in rows]


async def get_payout(reader: Reader, rep_id: UUID, payout_id: UUID) -> AnyRow:
    result = await reader.execute(SELECT_PAYOUT, {"rep_id": rep_id, "payout_id": payout_id})
    payout = result.first()
    if payout is None:
        raise NotFoundError
    return payout


async def get_payout_detail(reader: Reader, rep_id: UUID, payout_id: UUID) -> PayoutDetailOutput:
    payout = await get_payout(reader, rep_id, payout_id)
    attempts = (await reader.execute(SELECT_ATTEMPTS, {"payout_id": payout_id})).all()
    return PayoutDetailOutput.model_validate({**payout._asdict(), "attempts": attempts})


async def get_payout_summary(reader: Reader, rep_id: UUID) -> PayoutSummaryOutput:
    year_bounds = get_year_bounds(get_financial_year(reader.now))
    result = await reader.execute(SELECT_SUMMARY, {"rep_id": rep_id, **year_bounds})
    return PayoutSummaryOutput.model_validate(result.one())
