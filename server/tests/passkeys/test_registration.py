import pytest
from webauthn.helpers import bytes_to_base64url


async def create_options(client):
    return (await client.post("/passkeys/options")).json()


async def list_passkeys(client):
    return (await client.get("/passkeys")).json()["items"]


@pytest.mark.parametrize("path", ["/passkeys/options", "/passkeys"])
async def test_registration_needs_a_session(anonymous_client, path):
    assert (await anonymous_client.post(path, json={})).status_code == 401


async def test_registered_passkey_is_listed(client, passkey):
    assert await list_passkeys(client) == [passkey]


async def test_list_omits_passkeys_of_other_reps(create_client, other_rep, passkey):
    assert await list_passkeys(await create_client(other_rep)) == []


async def test_passkey_is_named_for_its_password_manager(client, authenticator, register_passkey):
    authenticator.aaguid = "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4"

    assert (await register_passkey(client)).json()["name"] == "Google Password Manager"


async def test_user_handle_is_the_same_in_every_registration(client):
    first, second = await create_options(client), await create_options(client)

    assert first["user"]["id"] == second["user"]["id"]


async def test_options_exclude_registered_passkeys(client, authenticator, passkey):
    options = await create_options(client)

    assert [credential["id"] for credential in options["excludeCredentials"]] == [
        bytes_to_base64url(authenticator.credential_id)
    ]


async def test_registration_without_user_verification_is_refused(
    client, authenticator, register_passkey
):
    authenticator.is_user_verified = False

    assert (await register_passkey(client)).json()["code"] == "invalid_passkey"


async def test_challenge_of_another_rep_is_refused(client, create_client, other_rep, authenticator):
    options = await create_options(await create_client(other_rep))

    response = await client.post("/passkeys", json=authenticator.create_credential(options))

    assert response.json()["code"] == "expired_challenge"


async def test_registered_credential_cannot_move_to_another_rep(
    create_client, other_rep, register_passkey, passkey
):
    response = await register_passkey(await create_client(other_rep))

    assert response.json()["code"] == "duplicate_passkey"


async def test_malformed_credential_is_refused(client):
    assert (await client.post("/passkeys", json={"id": 1})).json()["code"] == "invalid_passkey"


async def test_removed_passkey_is_not_listed(client, passkey):
    await client.delete(f"/passkeys/{passkey['id']}")

    assert await list_passkeys(client) == []


async def test_passkey_of_another_rep_cannot_be_removed(create_client, other_rep, passkey):
    other_client = await create_client(other_rep)

    assert (await other_client.delete(f"/passkeys/{passkey['id']}")).status_code == 404
