"""Awards are public, so they count nothing that a rep enters alone, such as a sale."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from saakh.models.award import AwardMetric
from saakh.models.endorsement import Endorsement
from saakh.models.payout import PaymentMethod, Payout, PayoutStatus
from saakh.models.referral import Referral
from saakh.runtime import Reader

COUNT_ENDORSEMENTS = select(func.count()).where(Endorsement.rep_id == bindparam("rep_id"))
METRIC_QUERIES = {
    AwardMetric.ENDORSEMENT_COUNT: COUNT_ENDORSEMENTS,
    AwardMetric.FIVE_STAR_COUNT: COUNT_ENDORSEMENTS.where(Endorsement.rating == 5),
    AwardMetric.REFERRAL_COUNT: select(func.count()).where(
        Referral.rep_id == bindparam("rep_id"),
        Referral.request_id.is_not(None),
        ~Referral.is_duplicate,
        ~Referral.is_self_referred,
    ),
    AwardMetric.PAID_PAYOUT_COUNT: select(func.count()).where(
        Payout.rep_id == bindparam("rep_id"),
        Payout.status == PayoutStatus.PAID,
        Payout.method == PaymentMethod.PROVIDER,
    ),
}
SELECT_METRICS = select(*(query.scalar_subquery() for query in METRIC_QUERIES.values()))


async def count_metrics(reader: Reader, rep_id: UUID) -> dict[AwardMetric, int]:
    counts = (await reader.execute(SELECT_METRICS, {"rep_id": rep_id})).one()
    return dict(zip(METRIC_QUERIES, counts, strict=True))
