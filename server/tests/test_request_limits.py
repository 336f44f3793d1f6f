import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_body_over_256_kb_is_refused_with_the_limit(client):
    response = await client.post("/contacts", json={"name": "a" * 300_000})

    assert response.status_code == 413
    assert "256 kB" in response.json()["message"]


async def test_chunked_body_over_256_kb_is_refused(client):
    async def generate_chunks():
        for _ in range(30):
            yield b" " * 10_000

    response = await client.post("/contacts", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize("json_escape", [r"\u0000", r"\ud800"])
async def test_unstorable_character_is_refused(client, json_escape):
    body = f'{{"name": "Asha{json_escape}", "phone": "9876543210"}}'

    response = await client.post("/contacts", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
