import pytest


@pytest.fixture
def create_new_client(create_client, factory):
    """Return a client signed in as a rep who has never saved a profile."""

    async def create_new_client():
        return await create_client(await factory.create_rep(name="", slug=None))

    return create_new_client


@pytest.fixture
async def new_client(create_new_client):
    return await create_new_client()
