from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body
from sqlalchemy import update

from saakh.dependencies import TransactionDep
from saakh.models.request import Request

router = APIRouter()


@router.post("/backdated-tokens", status_code=HTTPStatus.NO_CONTENT)
async def backdate_token(
    transaction: TransactionDep, token: Annotated[str, Body()], days: Annotated[int, Body()]
) -> None:
    """Make the request of `token` older by `days`."""
    age = timedelta(days=days)
    await transaction.execute(
        update(Request)
        .where(Request.token == token)
        .values(created_at=Request.created_at - age, expires_at=Request.expires_at - age)
    )
