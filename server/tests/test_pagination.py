from base64 import urlsafe_b64encode
from uuid import UUID

import pytest


@pytest.mark.parametrize("limit", [1, 2, 5, 6])
async def test_pages_return_each_row_once_when_sort_values_tie(client, factory, rep, limit):
    contacts = [
        await factory.create_contact(rep, phone=f"+91987654321{index}") for index in range(5)
    ]

    listed_ids, cursor = [], ""
    while cursor is not None:
        page = (await client.get("/contacts", params={"limit": limit, "cursor": cursor})).json()
        listed_ids += [UUID(item["id"]) for item in page["items"]]
        cursor = page["nextCursor"]

    assert listed_ids == sorted(contact.id for contact in contacts)


@pytest.mark.parametrize(
    "cursor", ["abc", "नमस्ते", urlsafe_b64encode(f'["\\u0000", "{UUID(int=1)}"]'.encode()).decode()]
)
async def test_malformed_cursor_is_refused(client, cursor):
    response = await client.get("/contacts", params={"cursor": cursor})

    assert list(response.json()["fieldErrors"]) == ["cursor"]
