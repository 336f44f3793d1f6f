from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from saakh.activity import service
from saakh.activity.schemas import ActivityOutput, UnreadCountsOutput
from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.pagination import Page, PageParamsDep

router = APIRouter(tags=["activity"])


@router.get("/activities")
async def list_activities(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[ActivityOutput]:
    return await service.list_activities(runtime, rep_id, page)


@router.post("/activities/{activity_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_activities_read(
    rep_id: RepIdDep, transaction: TransactionDep, activity_id: UUID
) -> None:
    """Mark this entry and every older one as read."""
    await service.mark_activities_read(transaction, rep_id, activity_id)


@router.get("/unread-counts")
async def get_unread_counts(rep_id: RepIdDep, runtime: RuntimeDep) -> UnreadCountsOutput:
    return await service.get_unread_counts(runtime, rep_id)
