from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from saakh.endorsements.summary import COUNT_BY_RATING, compute_average_rating
from saakh.home.pending_tasks import IS_PAYABLE, PENDING_TASKS, sort_tasks
from saakh.home.schemas import HomeOutput, PendingTaskOutput, SetupProgressOutput
from saakh.models.payout import Payout
from saakh.models.referral import IS_OPEN, Referral
from saakh.models.rep import Photo, Rep
from saakh.models.request import Request, RequestType
from saakh.runtime import Reader

RATING_COUNTS_JSON = select(func.json_agg(func.json_build_array(*COUNT_BY_RATING.subquery().c)))
TASKS_JSON = select(func.json_agg(PENDING_TASKS.table_valued()))
OPEN_REFERRAL_COUNT = select(func.count()).where(Referral.rep_id == bindparam("rep_id"), IS_OPEN)
DUE_PAYOUT_COUNT = select(func.count()).where(Payout.rep_id == bindparam("rep_id"), IS_PAYABLE)
HAS_PHOTO = exists().where(Photo.rep_id == bindparam("rep_id"))
HAS_REWARD = exists().where(
    Rep.id == bindparam("rep_id"), Rep.referral_amount + Rep.sale_amount > 0
)
HAS_REQUEST = exists().where(Request.rep_id == bindparam("rep_id"))

# A round trip costs more than any of these subqueries, so they share one statement.
SELECT_SUMMARY = select(
    RATING_COUNTS_JSON.label("rating_counts"),
    TASKS_JSON.label("tasks"),
    OPEN_REFERRAL_COUNT.label("open_referral_count"),
    DUE_PAYOUT_COUNT.label("due_payout_count"),
    HAS_PHOTO.label("has_photo"),
    HAS_REWARD.label("has_reward"),
    HAS_REQUEST.where(Request.type == RequestType.ENDORSEMENT).label("has_endorsement_request"),
    HAS_REQUEST.where(Request.type == RequestType.REFERRAL).label("has_referral_request"),
)


async def get_home_summary(reader: Reader, rep_id: UUID) -> HomeOutput:
    row = (await reader.execute(SELECT_SUMMARY, {"rep_id": rep_id, "now": reader.now})).one()
    # json_agg returns NULL for zero rows.
    counts_by_rating = dict(row.rating_counts or [])
    tasks = [PendingTaskOutput.model_validate(task) for task in row.tasks or []]
    return HomeOutput(
        endorsement_count=sum(counts_by_rating.values()),
        average_rating=compute_average_rating(counts_by_rating),
        open_referral_count=row.open_referral_count,
        due_payout_count=row.due_payout_count,
        pending_tasks=sort_tasks(tasks),
        setup_progress=SetupProgressOutput.model_validate(row),
    )
