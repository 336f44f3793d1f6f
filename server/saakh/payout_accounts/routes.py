from fastapi import APIRouter

router = APIRouter(tags=["payout accounts"])
