from uuid import UUID

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.endorsements import service, summary
from saakh.endorsements.schemas import EndorsementOutput, RatingSummary, VisibilityInput
from saakh.pagination import Page, PageParamsDep

router = APIRouter(prefix="/endorsements", tags=["endorsements"])


@router.get("")
async def list_endorsements(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[EndorsementOutput]:
    return await service.list_endorsements(runtime, rep_id, page)


@router.get("/summary")
async def get_rating_summary(rep_id: RepIdDep, runtime: RuntimeDep) -> RatingSummary:
    return await summary.get_rating_summary(runtime, rep_id)


@router.put("/{endorsement_id}/visibility")
async def update_endorsement_visibility(
    rep_id: RepIdDep, transaction: TransactionDep, endorsement_id: UUID, body: VisibilityInput
) -> EndorsementOutput:
    return await service.update_visibility(
        transaction, rep_id, endorsement_id, visible=body.visible
    )
