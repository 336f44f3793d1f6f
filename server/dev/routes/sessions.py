"""Test logins."""

from fastapi import APIRouter

from saakh.auth.reps import get_or_create_rep
from saakh.auth.schemas import SessionOutput, SignInStartInput
from saakh.auth.sessions import create_session
from saakh.dependencies import TransactionDep

router = APIRouter()


@router.post("/sessions")
async def create_test_session(transaction: TransactionDep, body: SignInStartInput) -> SessionOutput:
    return await create_session(transaction, await get_or_create_rep(transaction, body.email))
