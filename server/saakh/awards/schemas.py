from datetime import datetime
from uuid import UUID

from saakh.providers.directory import AwardDefinition
from saakh.schemas import Schema


class EarnedAwardOutput(AwardDefinition):
    id: UUID
    earned_at: datetime


class UpcomingAwardOutput(AwardDefinition):
    progress: int


class AwardsOutput(Schema):
    """`earned` is newest first. `upcoming` starts with the award that is most nearly complete."""

    earned: list[EarnedAwardOutput]
    upcoming: list[UpcomingAwardOutput]
