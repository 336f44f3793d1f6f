from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from saakh.activity.deep_links import build_activity_url
from saakh.models.activity import ActivityKind
from saakh.schemas import Schema


class ActivityOutput(Schema):
    id: UUID
    kind: ActivityKind
    title: str
    body: str
    referral_id: UUID | None
    is_read: bool
    created_at: datetime

    @computed_field
    def url(self) -> str:
        return build_activity_url(self.kind, self.referral_id)


class UnreadCountsOutput(Schema):
    message_count: int
    activity_count: int
