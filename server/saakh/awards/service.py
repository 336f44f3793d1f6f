from uuid import UUID

from sqlalchemy import bindparam, insert, select

from saakh.activity.recording import record_activity
from saakh.auth.reps import lock_rep
from saakh.awards.metrics import count_metrics
from saakh.awards.schemas import AwardsOutput, EarnedAwardOutput, UpcomingAwardOutput
from saakh.models.activity import ActivityKind
from saakh.models.award import Award, AwardRule
from saakh.runtime import Reader, Transaction

SELECT_RULES_WITH_AWARDS = (
    select(AwardRule, Award.id, Award.created_at.label("earned_at"))
    .outerjoin(Award, (Award.code == AwardRule.code) & (Award.rep_id == bindparam("rep_id")))
    .where(AwardRule.is_active | Award.id.is_not(None))
    .order_by(Award.created_at.desc(), AwardRule.threshold, AwardRule.code)
)


async def list_awards(reader: Reader, rep_id: UUID) -> AwardsOutput:
    rows = (await reader.execute(SELECT_RULES_WITH_AWARDS, {"rep_id": rep_id})).all()
    counts = await count_metrics(reader, rep_id)
    upcoming = [
        UpcomingAwardOutput(**row._asdict(), progress=min(counts[row.metric], row.threshold))
        for row in rows
        if row.earned_at is None
    ]
    return AwardsOutput(
        earned=[EarnedAwardOutput.model_validate(row) for row in rows if row.earned_at],
        upcoming=sorted(upcoming, key=lambda award: award.progress / award.threshold, reverse=True),
    )


async def grant_awards(transaction: Transaction, rep_id: UUID) -> None:
    """Grant each award whose threshold the rep has reached."""
    # The lock serializes concurrent checks, so each award is announced once.
    await lock_rep(transaction, rep_id)
    for award in (await list_awards(transaction, rep_id)).upcoming:
        if award.progress < award.threshold:
            continue
        await transaction.execute(
            insert(Award).values(
                rep_id=rep_id, code=award.code, name=award.name, created_at=transaction.now
            )
        )
        await record_activity(
            transaction,
            rep_id,
            ActivityKind.AWARD_EARNED,
            title=f"New award: {award.name}",
            body="It now appears on your public page.",
        )
