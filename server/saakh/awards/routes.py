from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.awards import service
from saakh.awards.schemas import AwardsOutput
from saakh.dependencies import RuntimeDep

router = APIRouter(prefix="/awards", tags=["awards"])


@router.get("")
async def list_awards(rep_id: RepIdDep, runtime: RuntimeDep) -> AwardsOutput:
    return await service.list_awards(runtime, rep_id)
