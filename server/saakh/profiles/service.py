from uuid import UUID

from sqlalchemy import bindparam, select, update

from saakh.auth.errors import UnauthenticatedError
from saakh.auth.reps import lock_rep
from saakh.links import build_photo_url, build_profile_url
from saakh.models.company import CompanyLink, CompanyLinkStatus
from saakh.models.rep import Photo, Rep
from saakh.profiles.schemas import ProfileInput, ProfileOutput
from saakh.profiles.slugs import reserve_slug
from saakh.runtime import Reader, Transaction
from saakh.templates.starters import create_starter_templates

SELECT_PROFILE = (
    select(Rep, Photo.id.label("photo_id"), CompanyLink.company_name)
    .outerjoin(Photo, Photo.rep_id == Rep.id)
    .outerjoin(
        CompanyLink,
        (CompanyLink.rep_id == Rep.id) & (CompanyLink.status == CompanyLinkStatus.CONNECTED),
    )
    .where(Rep.id == bindparam("rep_id"))
)


async def get_profile(reader: Reader, rep_id: UUID) -> ProfileOutput:
    row = (await reader.execute(SELECT_PROFILE, {"rep_id": rep_id})).first()
    if row is None:
        raise UnauthenticatedError
    return ProfileOutput(
        **row._asdict(),
        photo_url=build_photo_url(reader.settings, row.photo_id) if row.photo_id else None,
        public_url=build_profile_url(reader.settings, row.slug) if row.slug else None,
    )


async def update_profile(
    transaction: Transaction, rep_id: UUID, profile: ProfileInput
) -> ProfileOutput:
    """Save `profile`. The first save assigns the slug, which a later change of name keeps."""
    slug = (await lock_rep(transaction, rep_id)).slug
    if slug is None:
        slug = await reserve_slug(transaction, profile.name)
        await create_starter_templates(transaction, rep_id, profile.name)
    await transaction.execute(update(Rep).where(Rep.id == rep_id).values(dict(profile, slug=slug)))
    return await get_profile(transaction, rep_id)
