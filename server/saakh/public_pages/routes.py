from fastapi import APIRouter

from saakh.public_pages import form_routes, profile_routes
from saakh.public_pages.static_files import STATIC_DIRECTORY, STATIC_PATH, ImmutableStaticFiles

router = APIRouter()
router.include_router(profile_routes.router)
router.include_router(form_routes.router)
router.mount(STATIC_PATH, ImmutableStaticFiles(directory=STATIC_DIRECTORY))
