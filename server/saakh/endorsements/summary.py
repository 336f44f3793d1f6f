"""The count, average and breakdown of a rep's visible endorsements."""

from collections.abc import Iterable, Mapping
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import array

from saakh.endorsements.schemas import RATINGS, RatingCount, RatingSummary
from saakh.models.endorsement import Endorsement
from saakh.models.rep import Rep
from saakh.runtime import Reader

RATING_GROUPS = (
    select(Endorsement.rating, func.count()).where(Endorsement.visible).group_by(Endorsement.rating)
)
COUNT_BY_RATING = RATING_GROUPS.where(Endorsement.rep_id == bindparam("rep_id"))
# The same (rating, count) pairs as one column of a query on reps, which saves a round trip.
RATING_COUNTS = func.array(
    RATING_GROUPS.with_only_columns(array(RATING_GROUPS.selected_columns))
    .where(Endorsement.rep_id == Rep.id)
    .scalar_subquery()
).label("rating_counts")


def compute_average_rating(counts_by_rating: Mapping[int, int]) -> float | None:
    """Return the mean to one decimal, rounded half up. round() would turn 4.25 into 4.2."""
    endorsement_count = sum(counts_by_rating.values())
    if endorsement_count == 0:
        return None
    rating_total = sum(rating * count for rating, count in counts_by_rating.items())
    average = Decimal(rating_total) / endorsement_count
    return float(average.quantize(Decimal("0.1"), ROUND_HALF_UP))


def build_rating_summary(rating_counts: Iterable[tuple[int, int]]) -> RatingSummary:
    counts_by_rating = dict(rating_counts)
    return RatingSummary(
        count=sum(counts_by_rating.values()),
        average=compute_average_rating(counts_by_rating),
        breakdown=[
            RatingCount(rating=rating, count=counts_by_rating.get(rating, 0)) for rating in RATINGS
        ],
    )


async def get_rating_summary(reader: Reader, rep_id: UUID) -> RatingSummary:
    result = await reader.execute(COUNT_BY_RATING, {"rep_id": rep_id})
    return build_rating_summary(result.all())
