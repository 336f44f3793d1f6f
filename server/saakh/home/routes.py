from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep
from saakh.home import service
from saakh.home.schemas import HomeOutput

router = APIRouter(prefix="/home", tags=["home"])


@router.get("")
async def get_home_summary(rep_id: RepIdDep, runtime: RuntimeDep) -> HomeOutput:
    return await service.get_home_summary(runtime, rep_id)
