"""Walks every route of the production application, so a new route is checked by default."""

from typing import NamedTuple
from uuid import uuid4

from fastapi.routing import iter_route_contexts
from httpx import ASGITransport, AsyncClient

from dev import main
from dev.factory import CUSTOMER_PHONE, LEAD_NAME, LEAD_PHONE
from dev.services import replace_database_name
from saakh.api import create_app
from saakh.public_pages.static_files import STATIC_PATH
from tests.messages.helpers import send_message, start_conversation

PUBLIC_ROUTES = {
    ("ANY", STATIC_PATH),
    ("GET", "/.well-known/apple-app-site-association"),
    ("GET", "/.well-known/assetlinks.json"),
    ("GET", "/capabilities"),
    ("GET", "/health"),
    ("GET", "/openapi.json"),
    ("GET", "/photos/{photo_id}.jpg"),
    ("GET", "/ready"),
    ("GET", "/reps/{slug}"),
    ("GET", "/reps/{slug}/contact.vcf"),
    ("POST", "/auth/code"),
    ("POST", "/auth/passkey/options"),
    ("POST", "/auth/passkey/verify"),
    ("POST", "/auth/start"),
    # These take their credential from the first message or from the query string.
    ("ANY", "/events"),
    ("GET", "/form"),
    ("GET", "/referrer"),
    ("GET", "/webhooks/kannel/inbound"),
    ("GET", "/webhooks/kannel/receipt"),
    ("POST", "/form"),
    ("POST", "/form/opened"),
    ("POST", "/referrer"),
}
VALID_BODIES_BY_PATH = {
    "/contacts/{contact_id}": {"name": LEAD_NAME, "phone": "+919812300001"},
    "/endorsements/{endorsement_id}/visibility": {"visible": False},
    "/payouts/{payout_id}/manual-payment": {"method": "cash"},
    "/payouts/{payout_id}/upi-id": {"upiId": "arjun@okbank"},
    "/referrals/{referral_id}/follow-up": {"followUpAt": None},
    "/referrals/{referral_id}/messages": {"id": str(uuid4()), "body": "Hello"},
    "/referrals/{referral_id}/rep-note": {"repNote": "Call back"},
    "/referrals/{referral_id}/status": {"status": "lost"},
    "/requests/{request_id}/retry": {"phone": CUSTOMER_PHONE},
    "/templates/{template_id}": {"type": "referral", "title": "Short", "body": "{link}"},
}


class Route(NamedTuple):
    method: str
    path: str


ROUTES = [
    Route(method, route.path_format.removesuffix("/{path}"))
    for route in iter_route_contexts(create_app(main.settings, main.providers).routes)
    for method in route.methods or ["ANY"]
]
# DELETE comes last, so that the other routes still find their rows.
PRIVATE_ROUTES = sorted(
    set(ROUTES) - PUBLIC_ROUTES, key=lambda route: (route.method == "DELETE", route)
)
ROUTES_WITH_IDS = [route for route in PRIVATE_ROUTES if "_id}" in route.path]


async def call_routes(client, routes, ids):
    return {
        route: await client.request(
            route.method,
            route.path.format(start_year=2025, **ids),
            json=VALID_BODIES_BY_PATH.get(route.path),
        )
        for route in routes
    }


def find_unexpected_statuses(responses, *expected):
    return {
        route: response.status_code
        for route, response in responses.items()
        if response.status_code not in expected
    }


def test_every_listed_public_route_exists():
    assert PUBLIC_ROUTES.difference(ROUTES) == set()


async def test_every_other_route_refuses_a_missing_session(anonymous_client, demo_ids):
    responses = await call_routes(anonymous_client, PRIVATE_ROUTES, demo_ids)

    assert find_unexpected_statuses(responses, 401) == {}


async def test_every_route_refuses_another_reps_ids(client, demo_ids):
    responses = await call_routes(client, ROUTES_WITH_IDS, demo_ids)

    assert find_unexpected_statuses(responses, 404) == {}


async def test_every_route_finds_the_same_ids_for_their_owner(demo_client, demo_ids):
    responses = await call_routes(demo_client, ROUTES_WITH_IDS, demo_ids)

    assert find_unexpected_statuses(responses, 200, 201, 204, 409) == {}


async def test_no_read_changes_when_another_rep_gains_data(client, anonymous_client):
    async def read_bodies():
        routes = [route for route in PRIVATE_ROUTES if route.method == "GET"]
        responses = await call_routes(client, set(routes).difference(ROUTES_WITH_IDS), {})
        return {route: response.text for route, response in responses.items()}

    expected = await read_bodies()

    (await anonymous_client.post("/dev/demo-reps")).raise_for_status()

    assert await read_bodies() == expected


async def test_every_route_returns_503_and_not_401_in_a_database_outage(
    client, demo_ids, settings, providers
):
    database_url = replace_database_name(settings.database_url, "saakh_missing")
    app = create_app(settings.model_copy(update={"database_url": database_url}), providers)
    options = {"base_url": client.base_url, "headers": client.headers}

    async with AsyncClient(transport=ASGITransport(app), **options) as outage_client:
        responses = await call_routes(outage_client, PRIVATE_ROUTES, demo_ids)

    assert find_unexpected_statuses(responses, 503) == {}


async def test_another_reps_message_is_not_retried_through_an_own_referral(
    client, demo_ids, factory, rep
):
    referral = await start_conversation(client, factory, rep)

    response = await client.post(
        f"/referrals/{referral.id}/messages/{demo_ids['message_id']}/retry"
    )

    assert response.status_code == 404


async def test_another_reps_message_id_does_not_replay_the_message(client, demo_ids, factory, rep):
    referral = await factory.create_referral(rep)

    response = await send_message(client, referral, message_id=demo_ids["message_id"])

    assert response.status_code == 409


async def test_another_reps_contact_cannot_be_a_referrer(client, demo_ids):
    lead = {"leadName": LEAD_NAME, "leadPhone": LEAD_PHONE}

    response = await client.post(
        "/referrals", json=lead | {"referrerContactId": demo_ids["contact_id"]}
    )

    assert response.status_code == 404
