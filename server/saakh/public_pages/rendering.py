"""Turns a template into a response with the headers of a public page."""

from collections.abc import Mapping
from functools import cache, lru_cache
from http import HTTPStatus
from urllib.parse import urlsplit

from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from saakh.public_pages.filters import FILTERS
from saakh.public_pages.static_files import STATIC_PATH
from saakh.settings import Settings

MACRO_CACHE_SIZE = 2000
INDEXABLE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'; object-src 'none'"
    ),
    "Referrer-Policy": "same-origin",
}
PRIVATE_HEADERS = {**INDEXABLE_HEADERS, "Cache-Control": "no-store", "X-Robots-Tag": "noindex"}


@cache
def get_environment(public_url: str) -> Environment:
    environment = Environment(
        loader=PackageLoader("saakh.public_pages"),
        autoescape=True,
        auto_reload=False,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters.update(FILTERS)
    # A proxy strips the path of public_url from requests, so links must carry it.
    environment.globals["static_path"] = urlsplit(public_url).path + STATIC_PATH
    # These fragments take most of the time that rendering a profile needs.
    macros = environment.get_template("partials/memoized.html").module
    for name in ("endorsement_card", "icon"):
        environment.globals[name] = lru_cache(MACRO_CACHE_SIZE)(getattr(macros, name))
    return environment


def render_page(
    settings: Settings,
    template_name: str,
    context: Mapping[str, object],
    status_code: int = HTTPStatus.OK,
    *,
    is_indexable: bool = False,
) -> HTMLResponse:
    """Unless `is_indexable` is set, the page is kept out of caches and search engines."""
    template = get_environment(settings.public_url).get_template(template_name)
    html = template.render(context, is_indexable=is_indexable)
    return HTMLResponse(html, status_code, INDEXABLE_HEADERS if is_indexable else PRIVATE_HEADERS)


def redirect_to_page(url: str) -> RedirectResponse:
    return RedirectResponse(url, HTTPStatus.SEE_OTHER, PRIVATE_HEADERS)
