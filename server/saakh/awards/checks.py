from uuid import UUID, uuid4

from sqlalchemy import insert

from saakh.models.activity import ActivityKind
from saakh.models.award import AwardCheck
from saakh.runtime import Transaction

AWARD_CHECK_TASK = "run_award_check"

# Each AwardMetric grows only with one of these activities.
AWARD_TRIGGERS = frozenset(
    {ActivityKind.ENDORSEMENT_RECEIVED, ActivityKind.REFERRAL_RECEIVED, ActivityKind.PAYOUT_PAID}
)


async def queue_award_check(transaction: Transaction, rep_id: UUID) -> None:
    """Check the rep's awards after the commit, when concurrent submissions can be counted too."""
    check_id = uuid4()
    await transaction.execute(
        insert(AwardCheck).values(id=check_id, rep_id=rep_id, created_at=transaction.now)
    )
    transaction.enqueue_task(AWARD_CHECK_TASK, check_id)
