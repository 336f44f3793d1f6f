from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from saakh.endorsements.summary import get_rating_summary
from saakh.home.pending_tasks import list_pending_tasks
from saakh.home.schemas import HomeOutput, SetupProgressOutput
from saakh.models.payout import PAYABLE_STATUSES, Payout
from saakh.models.referral import OPEN_STATUSES, Referral
from saakh.models.rep import Photo, Rep
from saakh.models.request import Request, RequestType
from saakh.runtime import Reader

OPEN_REFERRAL_COUNT = select(func.count()).where(
    Referral.rep_id == bindparam("rep_id"), Referral.status.in_(OPEN_STATUSES)
)
DUE_PAYOUT_COUNT = select(func.count()).where(
    Payout.rep_id == bindparam("rep_id"), Payout.status.in_(PAYABLE_STATUSES)
)
HAS_PHOTO = exists().where(Photo.rep_id == bindparam("rep_id"))
HAS_REWARD = exists().where(
    Rep.id == bindparam("rep_id"), Rep.referral_amount + Rep.sale_amount > 0
)
HAS_REQUEST = exists().where(Request.rep_id == bindparam("rep_id"))

SELECT_OVERVIEW = select(
    OPEN_REFERRAL_COUNT.label("open_referral_count"),
    DUE_PAYOUT_COUNT.label("due_payout_count"),
    HAS_PHOTO.label("has_photo"),
    HAS_REWARD.label("has_reward"),
    HAS_REQUEST.where(Request.type == RequestType.ENDORSEMENT).label("has_endorsement_request"),
    HAS_REQUEST.where(Request.type == RequestType.REFERRAL).label("has_referral_request"),
)


async def get_home_summary(reader: Reader, rep_id: UUID) -> HomeOutput:
    overview = (await reader.execute(SELECT_OVERVIEW, {"rep_id": rep_id})).one()
    ratings = await get_rating_summary(reader, rep_id)
    return HomeOutput(
        endorsement_count=ratings.count,
        average_rating=ratings.average,
        open_referral_count=overview.open_referral_count,
        due_payout_count=overview.due_payout_count,
        pending_tasks=await list_pending_tasks(reader, rep_id),
        setup_progress=SetupProgressOutput.model_validate(overview),
    )
