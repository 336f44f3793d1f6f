from fastapi import Response

from saakh.dependencies import RuntimeDep
from saakh.endorsements.service import list_visible_endorsements
from saakh.pagination import PageParams
from saakh.public_pages.dependencies import SlugDep
from saakh.public_pages.error_pages import create_page_router
from saakh.public_pages.rendering import render_page
from saakh.public_pages.reps import PublicRep, get_public_rep_by_slug
from saakh.public_pages.vcard import build_vcard

ENDORSEMENTS_PER_PAGE = 10

router = create_page_router("/reps")


def build_structured_data(rep: PublicRep) -> dict[str, object]:
    """Return the page's JSON-LD. It has no rating, because schema.org gives Person none."""
    person = {
        "@type": "Person",
        "name": rep.name,
        "jobTitle": rep.title,
        "description": rep.bio,
        "url": rep.profile_url,
        "image": rep.photo_url,
        "sameAs": list(rep.social_urls.values()),
        "worksFor": rep.company_name and {"@type": "Organization", "name": rep.company_name},
    }
    return {
        "@context": "https://schema.org",
        "@type": "ProfilePage",
        "mainEntity": {key: value for key, value in person.items() if value},
    }


@router.get("/{slug}")
async def show_profile(slug: SlugDep, runtime: RuntimeDep, cursor: str | None = None) -> Response:
    rep = await get_public_rep_by_slug(runtime, slug)
    page = PageParams(ENDORSEMENTS_PER_PAGE, cursor)
    context = {
        "rep": rep,
        "endorsements": await list_visible_endorsements(runtime, rep.id, page),
        "is_first_page": not cursor,
        "structured_data": build_structured_data(rep),
    }
    return render_page(runtime.settings, "profile.html", context, is_indexable=True)


@router.get("/{slug}/contact.vcf")
async def download_vcard(slug: SlugDep, runtime: RuntimeDep) -> Response:
    return Response(
        build_vcard(await get_public_rep_by_slug(runtime, slug)),
        media_type="text/vcard",
        headers={"Content-Disposition": f'attachment; filename="{slug}.vcf"'},
    )
