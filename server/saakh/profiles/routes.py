import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.profiles import photos, service
from saakh.profiles.photo_encoding import encode_photo
from saakh.profiles.schemas import ProfileInput, ProfileOutput

# A photo never changes under its id. max-age bounds how long a cache keeps a deleted one.
PHOTO_HEADERS = {"Cache-Control": "public, max-age=86400, immutable"}

# Decoding the largest allowed PNG takes hundreds of megabytes, so few may run at once.
photo_executor = ThreadPoolExecutor(max_workers=2)
router = APIRouter(tags=["profile"])


@router.get("/profile")
async def get_profile(rep_id: RepIdDep, runtime: RuntimeDep) -> ProfileOutput:
    return await service.get_profile(runtime, rep_id)


@router.put("/profile")
async def update_profile(
    rep_id: RepIdDep, transaction: TransactionDep, body: ProfileInput
) -> ProfileOutput:
    return await service.update_profile(transaction, rep_id, body)


@router.put("/profile/photo")
async def replace_photo(rep_id: RepIdDep, runtime: RuntimeDep, photo: UploadFile) -> ProfileOutput:
    loop = asyncio.get_running_loop()
    content = await loop.run_in_executor(photo_executor, encode_photo, photo.file)
    async with runtime.begin() as transaction:
        await photos.replace_photo(transaction, rep_id, content)
        return await service.get_profile(transaction, rep_id)


@router.delete("/profile/photo")
async def delete_photo(rep_id: RepIdDep, transaction: TransactionDep) -> ProfileOutput:
    await photos.delete_photo(transaction, rep_id)
    return await service.get_profile(transaction, rep_id)


@router.get("/photos/{photo_id:uuid}.jpg", include_in_schema=False)
async def get_photo(runtime: RuntimeDep, photo_id: UUID) -> Response:
    content = await photos.get_photo_content(runtime, photo_id)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
