from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, select, update

from saakh.activity.schemas import ActivityOutput, UnreadCountsOutput
from saakh.errors import NotFoundError
from saakh.models.activity import Activity
from saakh.models.message import Conversation
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.runtime import Reader, Transaction

IS_UNREAD = Activity.read_at.is_(None)

SELECT_ACTIVITIES = select(
    Activity.id,
    Activity.kind,
    Activity.title,
    Activity.body,
    Activity.referral_id,
    (~IS_UNREAD).label("is_read"),
    Activity.created_at,
).where(Activity.rep_id == bindparam("rep_id"))
NEWEST_ACTIVITIES = KeysetQuery(ActivityOutput, SELECT_ACTIVITIES, Activity.created_at, Activity.id)

COUNT_UNREAD_MESSAGES = select(func.coalesce(func.sum(Conversation.unread_count), 0)).where(
    Conversation.rep_id == bindparam("rep_id"),
    # A prepared statement uses the partial index only if its predicate is a literal.
    Conversation.unread_count > literal_column("0"),
)
COUNT_UNREAD_ACTIVITIES = select(func.count()).where(
    Activity.rep_id == bindparam("rep_id"), IS_UNREAD
)
SELECT_UNREAD_COUNTS = select(
    COUNT_UNREAD_MESSAGES.label("message_count"), COUNT_UNREAD_ACTIVITIES.label("activity_count")
)


async def list_activities(reader: Reader, rep_id: UUID, page: PageParams) -> Page[ActivityOutput]:
    return await NEWEST_ACTIVITIES.fetch_page(reader, page, rep_id=rep_id)


async def get_unread_counts(reader: Reader, rep_id: UUID) -> UnreadCountsOutput:
    result = await reader.execute(SELECT_UNREAD_COUNTS, {"rep_id": rep_id})
    return UnreadCountsOutput.model_validate(result.one())


async def mark_activities_read(transaction: Transaction, rep_id: UUID, activity_id: UUID) -> None:
    result = await transaction.execute(
        select(Activity.created_at).where(Activity.id == activity_id, Activity.rep_id == rep_id)
    )
    created_at = result.scalar()
    if created_at is None:
        raise NotFoundError
    await transaction.execute(
        update(Activity)
        .where(Activity.rep_id == rep_id, IS_UNREAD, Activity.created_at <= created_at)
        .values(read_at=transaction.now, email_due_at=None)
    )
