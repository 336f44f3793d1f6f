from uuid import uuid4

import pytest


@pytest.fixture
def post_batch(client):
    """Post a batch to `phones`, which default to one mobile. Keywords override its fields."""

    async def post_batch(*phones, **fields):
        batch = {
            "id": str(uuid4()),
            "type": "endorsement",
            "body": "Hi {first_name}, please: {link}",
            "recipients": [
                {"name": "Anita Kulkarni", "phone": phone} for phone in phones or ["98765 43210"]
            ],
        }
        return await client.post("/request-batches", json=batch | fields)

    return post_batch


@pytest.fixture
def send_batch(post_batch, client, run_tasks):
    """Post a batch, run the worker, and return the recipients' results."""

    async def send_batch(*phones, **fields):
        batch = (await post_batch(*phones, **fields)).raise_for_status().json()
        await run_tasks()
        return (await client.get(f"/request-batches/{batch['id']}")).json()["recipients"]

    return send_batch


@pytest.fixture
def send_request(send_batch, client):
    """Send a batch of one, and return its request's detail."""

    async def send_request(*phones, **fields):
        [recipient] = await send_batch(*phones, **fields)
        return (await client.get(f"/requests/{recipient['requestId']}")).json()

    return send_request


@pytest.fixture
def list_texted_phones(fakes, run_tasks):
    async def list_texted_phones():
        await run_tasks()
        return sorted(sms["to"] for sms in await fakes.sms.list_sms())

    return list_texted_phones
