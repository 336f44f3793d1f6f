from fastapi import APIRouter

from dev.routes.dependencies import FakesDep

router = APIRouter()


@router.get("/emails")
async def list_emails(fakes: FakesDep, to: str | None = None) -> list[dict[str, str]]:
    return await fakes.email.list_emails(to.strip().lower() if to else None)
