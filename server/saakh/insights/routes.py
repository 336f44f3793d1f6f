from typing import Annotated

from fastapi import APIRouter, Query

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep
from saakh.insights import service
from saakh.insights.schemas import InsightsOutput

router = APIRouter(prefix="/insights", tags=["insights"])


@router.get("")
async def get_insights(
    rep_id: RepIdDep,
    runtime: RuntimeDep,
    month_count: Annotated[int, Query(alias="monthCount", ge=1, le=12)] = 6,
) -> InsightsOutput:
    """Summarize the last `monthCount` calendar months, including the current one."""
    return await service.compute_insights(runtime, rep_id, month_count)
