from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.profiles import service
from saakh.profiles.schemas import ProfileInput, ProfileOutput

router = APIRouter(tags=["profile"])


@router.get("/profile")
async def get_profile(rep_id: RepIdDep, runtime: RuntimeDep) -> ProfileOutput:
    return await service.get_profile(runtime, rep_id)


@router.put("/profile")
async def update_profile(
    rep_id: RepIdDep, transaction: TransactionDep, body: ProfileInput
) -> ProfileOutput:
    return await service.update_profile(transaction, rep_id, body)
