from dev.fakes.directory_data import AWARD_RULES
from dev.seed.batch import SeedBatch
from saakh.models.activity import ActivityKind
from saakh.models.award import Award, AwardMetric
from saakh.models.endorsement import Endorsement
from saakh.models.payout import PayoutAttempt
from saakh.models.referral import Referral


def add_awards(batch: SeedBatch) -> None:
    """Date each award by the row that reached its threshold."""
    endorsements = batch.get_rows(Endorsement)
    rows_by_metric = {
        AwardMetric.ENDORSEMENT_COUNT: endorsements,
        AwardMetric.FIVE_STAR_COUNT: [row for row in endorsements if row["rating"] == 5],
        AwardMetric.REFERRAL_COUNT: batch.get_rows(Referral),
        AwardMetric.PAID_PAYOUT_COUNT: [
            row for row in batch.get_rows(PayoutAttempt) if "paid_at" in row
        ],
    }
    for rule in AWARD_RULES:
        timestamps = sorted(row["created_at"] for row in rows_by_metric[rule.metric])
        if len(timestamps) < rule.threshold:
            continue
        earned_at = timestamps[rule.threshold - 1]
        batch.add_row(Award, code=rule.code, name=rule.name, created_at=earned_at)
        batch.add_activity(
            ActivityKind.AWARD_EARNED,
            earned_at,
            title=f"New award: {rule.name}",
            body="It now appears on your public page.",
        )
