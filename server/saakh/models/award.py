from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from saakh.models.base import Record, RepForeignKey


class Award(Record):
    __tablename__ = "awards"
    __table_args__ = (UniqueConstraint("rep_id", "code"),)

    rep_id: Mapped[RepForeignKey]
    code: Mapped[str]
    name: Mapped[str]
