import pytest
from structlog.testing import capture_logs

from tests.live_server import create_live_client, serve_app

CLIENT_ADDRESS = "203.0.113.7"


async def test_request_is_logged_by_its_route_template(client, factory, rep):
    referral = await factory.create_referral(rep)

    with capture_logs() as entries:
        await client.get(f"/referrals/{referral.id}/messages", params={"limit": 5})

    [entry] = entries
    assert (entry["route"], entry["status_code"]) == ("/referrals/{referral_id}/messages", 200)


async def test_unknown_path_is_not_logged(client):
    with capture_logs() as entries:
        await client.get("/unknown/9123456789")

    [entry] = entries
    assert (entry["route"], entry["status_code"]) == (None, 404)


async def test_each_response_has_its_own_request_id(client):
    request_ids = {(await client.get("/health")).headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2


@pytest.mark.parametrize("path", ["/profile", "/unknown", "/form"])
async def test_response_has_the_security_headers(client, path):
    headers = (await client.get(path)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


async def test_header_of_a_page_replaces_the_default(client, rep):
    response = await client.get(f"/reps/{rep.slug}")

    assert response.headers.get_list("Referrer-Policy") == ["same-origin"]


@pytest.mark.parametrize(
    ("trusted_proxy", "forwarded_for", "expected"),
    [
        ("127.0.0.1", CLIENT_ADDRESS, CLIENT_ADDRESS),
        ("127.0.0.1", f"198.51.100.1, {CLIENT_ADDRESS}", CLIENT_ADDRESS),
        ("192.0.2.1", CLIENT_ADDRESS, "127.0.0.1"),
    ],
    ids=["trusted proxy", "value prepended by the client", "untrusted peer"],
)
async def test_client_address_comes_only_from_a_trusted_proxy(
    app, monkeypatch, trusted_proxy, forwarded_for, expected
):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", trusted_proxy)

    with capture_logs() as entries:
        async with serve_app(app) as address, create_live_client(f"http://{address}") as client:
            await client.get("/health", headers={"X-Forwarded-For": forwarded_for})

    assert [entry["client_address"] for entry in entries] == [expected]
