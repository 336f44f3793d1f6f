import pytest

from dev.fakes.authenticator import FakeAuthenticator


@pytest.fixture
def authenticator():
    return FakeAuthenticator()


@pytest.fixture
def register_passkey(authenticator):
    async def register_passkey(client):
        options = (await client.post("/passkeys/options")).json()
        return await client.post("/passkeys", json=authenticator.create_credential(options))

    return register_passkey


@pytest.fixture
async def passkey(register_passkey, client):
    return (await register_passkey(client)).raise_for_status().json()
