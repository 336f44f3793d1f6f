"""What the public pages may show of a rep. The sign-in e-mail address is never selected."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select

from saakh.endorsements.schemas import RatingSummary
from saakh.endorsements.summary import RATING_COUNTS, build_rating_summary
from saakh.errors import NotFoundError
from saakh.links import build_photo_url, build_profile_url
from saakh.models.award import Award
from saakh.models.company import CompanyLink, CompanyLinkStatus
from saakh.models.rep import Photo, Rep
from saakh.runtime import AnyRow, Reader
from saakh.settings import Settings

SELECT_AWARD_NAMES = (
    select(Award.name).where(Award.rep_id == Rep.id).order_by(Award.created_at.desc(), Award.code)
)
SELECT_REP = (
    select(
        Rep.id,
        Rep.slug,
        Rep.name,
        Rep.title,
        Rep.bio,
        Rep.instagram_url,
        Rep.facebook_url,
        Rep.linkedin_url,
        Rep.public_phone,
        Photo.id.label("photo_id"),
        CompanyLink.company_name,
        CompanyLink.directory_review_url,
        CompanyLink.map_review_url,
        func.array(SELECT_AWARD_NAMES.scalar_subquery()).label("award_names"),
        RATING_COUNTS,
    )
    .outerjoin(Photo, Photo.rep_id == Rep.id)
    .outerjoin(
        CompanyLink,
        (CompanyLink.rep_id == Rep.id) & (CompanyLink.status == CompanyLinkStatus.CONNECTED),
    )
)
SELECT_REP_BY_ID = SELECT_REP.where(Rep.id == bindparam("rep_id"))
SELECT_REP_BY_SLUG = SELECT_REP.where(Rep.slug == bindparam("slug"))


class PublicRep(BaseModel):
    """The company fields are None unless the company link is connected."""

    id: UUID
    name: str
    title: str
    bio: str
    instagram_url: str | None
    facebook_url: str | None
    linkedin_url: str | None
    public_phone: str | None
    profile_url: str | None
    photo_url: str | None
    company_name: str | None
    directory_review_url: str | None
    map_review_url: str | None
    award_names: list[str]
    rating_summary: RatingSummary

    @property
    def headline(self) -> str:
        return " at ".join(part for part in (self.title, self.company_name) if part)

    @property
    def social_urls(self) -> dict[str, str]:
        urls = {
            "Instagram": self.instagram_url,
            "Facebook": self.facebook_url,
            "LinkedIn": self.linkedin_url,
        }
        return {network: url for network, url in urls.items() if url}


def build_public_rep(settings: Settings, row: AnyRow | None) -> PublicRep:
    if row is None:
        raise NotFoundError
    return PublicRep(
        **row._asdict(),
        profile_url=build_profile_url(settings, row.slug) if row.slug else None,
        photo_url=build_photo_url(settings, row.photo_id) if row.photo_id else None,
        rating_summary=build_rating_summary(row.rating_counts),
    )


async def get_public_rep(reader: Reader, rep_id: UUID) -> PublicRep:
    result = await reader.execute(SELECT_REP_BY_ID, {"rep_id": rep_id})
    return build_public_rep(reader.settings, result.first())


async def get_public_rep_by_slug(reader: Reader, slug: str) -> PublicRep:
    result = await reader.execute(SELECT_REP_BY_SLUG, {"slug": slug})
    return build_public_rep(reader.settings, result.first())
