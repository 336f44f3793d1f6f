from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey


class AwardMetric(StrEnum):
    ENDORSEMENT_COUNT = auto()
    FIVE_STAR_COUNT = auto()
    REFERRAL_COUNT = auto()
    PAID_PAYOUT_COUNT = auto()


class Award(Record):
    __tablename__ = "awards"
    __table_args__ = (UniqueConstraint("rep_id", "code"),)

    rep_id: Mapped[RepForeignKey]
    code: Mapped[str]
    name: Mapped[str]


class AwardRule(Base):
    """A copy of one of the directory's rules, so that awards work while the directory is down."""

    __tablename__ = "award_rules"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    description: Mapped[str]
    metric: Mapped[AwardMetric]
    threshold: Mapped[int]
    # False once the directory drops the rule. The row stays to describe the awards it granted.
    is_active: Mapped[bool] = mapped_column(default=True)


class AwardCheck(Record):
    """A pending job that compares one rep's metrics with the rules."""

    __tablename__ = "award_checks"

    rep_id: Mapped[RepForeignKey] = mapped_column(index=True)
