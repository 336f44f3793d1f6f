from collections.abc import Sequence

from sqlalchemy import delete, func, insert, literal, select, text, update

from saakh.models.award import AwardCheck, AwardRule
from saakh.models.rep import Rep
from saakh.providers.directory import AwardDefinition
from saakh.runtime import Transaction


async def replace_award_rules(
    transaction: Transaction, definitions: Sequence[AwardDefinition]
) -> None:
    """Make `definitions` the active rules. Only a change makes every rep due for a check."""
    # The lock serializes concurrent refreshes and does not block reads.
    await transaction.execute(text("LOCK TABLE award_rules IN EXCLUSIVE MODE"))
    new_rules = {definition.code: definition for definition in definitions}
    result = await transaction.execute(select(AwardRule).where(AwardRule.is_active))
    if new_rules == {row.code: AwardDefinition.model_validate(row) for row in result}:
        return

    await transaction.execute(delete(AwardRule).where(AwardRule.code.in_(new_rules)))
    await transaction.execute(update(AwardRule).values(is_active=False))
    for definition in new_rules.values():
        await transaction.execute(insert(AwardRule).values(dict(definition)))
    await transaction.execute(
        insert(AwardCheck).from_select(
            [AwardCheck.id, AwardCheck.rep_id, AwardCheck.created_at],
            select(func.gen_random_uuid(), Rep.id, literal(transaction.now)),
        )
    )
