from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from saakh.models.base import Record, RepForeignKey
from saakh.models.request import RequestType


class Template(Record):
    __tablename__ = "templates"
    __table_args__ = (Index(None, "rep_id", "updated_at", "id"),)

    rep_id: Mapped[RepForeignKey]
    type: Mapped[RequestType]
    title: Mapped[str]
    body: Mapped[str]
    updated_at: Mapped[datetime]
