"""The count, average and breakdown of a rep's visible endorsements."""

from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from saakh.endorsements.schemas import RATINGS, RatingCount, RatingSummary
from saakh.models.endorsement import Endorsement
from saakh.runtime import Reader

COUNT_BY_RATING = (
    select(Endorsement.rating, func.count())
    .where(Endorsement.rep_id == bindparam("rep_id"), Endorsement.visible)
    .group_by(Endorsement.rating)
)


def compute_average_rating(counts_by_rating: Mapping[int, int]) -> float | None:
    """Return the mean to one decimal, rounded half up. round() would turn 4.25 into 4.2."""
    endorsement_count = sum(counts_by_rating.values())
    if endorsement_count == 0:
        return None
    rating_total = sum(rating * count for rating, count in counts_by_rating.items())
    average = Decimal(rating_total) / endorsement_count
    return float(average.quantize(Decimal("0.1"), ROUND_HALF_UP))


async def get_rating_summary(reader: Reader, rep_id: UUID) -> RatingSummary:
    result = await reader.execute(COUNT_BY_RATING, {"rep_id": rep_id})
    counts_by_rating: dict[int, int] = dict(result.all())
    return RatingSummary(
        count=sum(counts_by_rating.values()),
        average=compute_average_rating(counts_by_rating),
        breakdown=[
            RatingCount(rating=rating, count=counts_by_rating.get(rating, 0)) for rating in RATINGS
        ],
    )
