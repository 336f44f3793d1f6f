import asyncio
from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url

from dev.fakes.authenticator import FakeAuthenticator

pytestmark = pytest.mark.usefixtures("passkey")


@pytest.fixture
def create_assertion(anonymous_client, authenticator):
    async def create_assertion():
        options = (await anonymous_client.post("/auth/passkey/options")).json()
        return authenticator.create_assertion(options)

    return create_assertion


@pytest.fixture
def verify_assertion(anonymous_client):
    async def verify_assertion(assertion):
        return (await anonymous_client.post("/auth/passkey/verify", json=assertion)).json()

    return verify_assertion


async def test_assertion_returns_a_working_session(
    anonymous_client, rep, create_assertion, verify_assertion
):
    token = (await verify_assertion(await create_assertion()))["token"]

    response = await anonymous_client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == rep.email


async def test_passkey_with_sign_count_0_signs_in_repeatedly(create_assertion, verify_assertion):
    await verify_assertion(await create_assertion())

    assert "token" in await verify_assertion(await create_assertion())


async def test_replayed_assertion_with_sign_count_0_is_refused(create_assertion, verify_assertion):
    assertion = await create_assertion()
    assert "token" in await verify_assertion(assertion)

    assert (await verify_assertion(assertion))["code"] == "expired_challenge"


async def test_concurrent_copies_of_an_assertion_create_one_session(
    create_assertion, verify_assertion
):
    assertion = await create_assertion()

    results = await asyncio.gather(*[verify_assertion(assertion) for _ in range(4)])

    assert sum("token" in result for result in results) == 1


async def test_sign_count_that_does_not_increase_is_refused(
    authenticator, create_assertion, verify_assertion
):
    authenticator.sign_count = 7
    await verify_assertion(await create_assertion())

    assert (await verify_assertion(await create_assertion()))["code"] == "invalid_passkey"


async def test_challenge_expires_after_5_minutes(clock, create_assertion, verify_assertion):
    assertion = await create_assertion()
    clock.advance_time(timedelta(minutes=5))

    assert (await verify_assertion(assertion))["code"] == "expired_challenge"


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("is_user_verified", False),
        ("origin", "https://example.org"),
        ("private_key", FakeAuthenticator().private_key),
    ],
)
async def test_assertion_that_fails_a_check_is_refused(
    authenticator, create_assertion, verify_assertion, attribute, value
):
    setattr(authenticator, attribute, value)

    assert (await verify_assertion(await create_assertion()))["code"] == "invalid_passkey"


async def test_android_app_with_a_configured_certificate_signs_in(
    settings, authenticator, create_assertion, verify_assertion
):
    digest = bytes(range(224, 256))
    settings.android_certificate_fingerprints = [digest.hex(":").upper()]
    authenticator.origin = f"android:apk-key-hash:{bytes_to_base64url(digest)}"

    assert "token" in await verify_assertion(await create_assertion())


async def test_user_handle_does_not_select_the_rep(
    rep, other_rep, create_assertion, verify_assertion
):
    assertion = await create_assertion()
    assertion["response"]["userHandle"] = bytes_to_base64url(other_rep.auth_id.bytes)

    assert (await verify_assertion(assertion))["repId"] == str(rep.id)


@pytest.mark.parametrize(
    "field", ["clientDataJSON", "authenticatorData", "signature", "userHandle"]
)
async def test_field_that_is_not_base64url_is_refused(create_assertion, verify_assertion, field):
    assertion = await create_assertion()
    assertion["response"][field] = "a"

    assert (await verify_assertion(assertion))["code"] == "invalid_passkey"


async def test_removed_passkey_is_refused(client, passkey, create_assertion, verify_assertion):
    await client.delete(f"/passkeys/{passkey['id']}")

    assert (await verify_assertion(await create_assertion()))["code"] == "unknown_passkey"


async def test_sign_in_records_when_the_passkey_was_used(
    client, passkey, create_assertion, verify_assertion
):
    await verify_assertion(await create_assertion())

    [used_passkey] = (await client.get("/passkeys")).json()["items"]
    assert used_passkey["lastUsedAt"] > passkey["createdAt"]


async def test_passkey_works_while_codes_are_refused(
    anonymous_client, rep, create_assertion, verify_assertion
):
    for _ in range(6):
        response = await anonymous_client.post("/auth/start", json={"email": rep.email})
    assert response.status_code == 429

    assert "token" in await verify_assertion(await create_assertion())
