from fastapi import APIRouter

from dev.routes.dependencies import FakesDep
from saakh.validation.phone import normalize_phone

router = APIRouter()


@router.get("/sms-messages")
async def list_sms(fakes: FakesDep, to: str | None = None) -> list[dict[str, str]]:
    return await fakes.sms.list_sms((normalize_phone(to) or to) if to else None)
