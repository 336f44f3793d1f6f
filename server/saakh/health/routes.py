from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from saakh.dependencies import RuntimeDep
from saakh.errors import ServiceUnavailableError
from saakh.schemas import Schema

router = APIRouter(tags=["health"])


class HealthOutput(Schema):
    status: Literal["ok"] = "ok"


class CapabilitiesOutput(Schema):
    """Which optional providers this deployment has configured."""

    has_sms: bool
    has_payouts: bool
    has_directory: bool


@router.get("/health")
async def check_health() -> HealthOutput:
    return HealthOutput()


@router.get("/ready")
async def check_readiness(runtime: RuntimeDep) -> HealthOutput:
    await runtime.execute(select(1))
    try:
        await runtime.redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError from error
    return HealthOutput()


@router.get("/capabilities")
async def get_capabilities(runtime: RuntimeDep) -> CapabilitiesOutput:
    return CapabilitiesOutput(
        has_sms=runtime.providers.sms is not None,
        has_payouts=runtime.providers.payout is not None,
        has_directory=runtime.providers.directory is not None,
    )
