"""Error pages, static files, compression and links, which all pages share."""

from urllib.parse import urlsplit

import pytest
from httpx import ASGITransport, AsyncClient

from dev.services import replace_database_name
from saakh.api import create_app
from tests.pages import REFERRAL_FIELDS, get_text, list_attributes, open_form, submit_form

STYLESHEETS = "link[rel=stylesheet]"


@pytest.mark.parametrize(
    "path",
    [
        "/reps/nobody",
        "/reps/a%00b",
        "/reps/nobody/contact.vcf",
        "/form",
        "/form?token=%00",
        f"/form?token={'a' * 22}",
        f"/referrer?token={'a' * 22}",
    ],
)
async def test_unknown_slug_or_token_shows_the_not_found_page(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert (response.status_code, get_text(response, "h1")) == (404, "Page not found")


@pytest.mark.parametrize("media_type", ["text/html", "application/json"])
async def test_unknown_path_is_answered_in_the_accepted_format(anonymous_client, media_type):
    response = await anonymous_client.get("/for", headers={"Accept": media_type})

    assert response.headers["Content-Type"].startswith(media_type)


async def test_invalid_cursor_shows_an_error_page(anonymous_client, rep):
    response = await anonymous_client.get(f"/reps/{rep.slug}?cursor=abc")

    assert (response.status_code, get_text(response, "h1")) == (422, "Page not found")


async def test_oversized_form_shows_a_page_that_names_the_limit(anonymous_client, factory, rep):
    request_row = await factory.create_request(rep)

    response = await submit_form(anonymous_client, request_row, {"text": "a" * 300_000})

    assert response.status_code == 413
    assert "256 kB" in get_text(response, "main")


async def test_unexpected_error_shows_an_error_page(app, factory, rep):
    invalid_request = await factory.create_request(rep, referral_amount=-1)
    transport = ASGITransport(app, raise_app_exceptions=False)

    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        response = await open_form(client, invalid_request)

    assert (response.status_code, get_text(response, "h1")) == (500, "Something went wrong")


async def test_database_outage_shows_an_error_page(settings, providers):
    settings.database_url = replace_database_name(settings.database_url, "saakh_missing")
    app = create_app(settings, providers)

    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        response = await client.get("/reps/priya")

    assert (response.status_code, get_text(response, "h1")) == (503, "Something went wrong")


async def test_page_is_compressed(anonymous_client, rep):
    response = await anonymous_client.get(f"/reps/{rep.slug}")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_linked_stylesheet_is_cached_as_immutable(anonymous_client, rep):
    page = await anonymous_client.get(f"/reps/{rep.slug}")

    response = await anonymous_client.get(list_attributes(page, STYLESHEETS, "href")[0])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_pages_are_absent_from_the_openapi_file(app):
    paths = app.openapi()["paths"]

    assert [path for path in paths if path.startswith(("/reps", "/form", "/referrer"))] == []


async def test_links_carry_the_path_of_the_public_url(anonymous_client, settings, rep):
    settings.public_url = "https://directory.example/saakh"

    response = await anonymous_client.get(f"/reps/{rep.slug}")

    paths = [urlsplit(link).path for link in list_attributes(response, "[href]", "href")]
    assert {path.split("/")[1] for path in paths} == {"saakh"}


async def test_redirect_carries_the_path_of_the_public_url(
    anonymous_client, settings, factory, rep
):
    settings.public_url = "https://directory.example/saakh"
    request_row = await factory.create_request(rep, type="referral")

    response = await submit_form(anonymous_client, request_row, REFERRAL_FIELDS)

    assert response.headers["Location"].startswith("https://directory.example/saakh/referrer?")
