import secrets

from fastapi import APIRouter

from dev.seed import seed_demo_rep
from saakh.auth.schemas import SessionOutput
from saakh.auth.sessions import create_session
from saakh.dependencies import TransactionDep

router = APIRouter()


@router.post("/demo-reps")
async def create_demo_rep(transaction: TransactionDep) -> SessionOutput:
    """Sign in as a new rep who has a private copy of the demo data."""
    rep_id = await seed_demo_rep(transaction, f"priya.{secrets.token_hex(4)}@example.com")
    return await create_session(transaction, rep_id)
