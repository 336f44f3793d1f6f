from fastapi import APIRouter

router = APIRouter(tags=["referrer pages"])
