from datetime import timedelta

import pytest


async def list_endorsements(client):
    return (await client.get("/endorsements")).json()["items"]


async def test_list_is_sorted_newest_first(client, factory, rep, runtime):
    yesterday = runtime.now - timedelta(days=1)
    await factory.create_endorsement(rep, author_name="Anita", created_at=yesterday)
    await factory.create_endorsement(rep, author_name="Meera")

    assert [item["authorName"] for item in await list_endorsements(client)] == ["Meera", "Anita"]


async def test_list_omits_endorsements_of_other_reps(client, factory, other_rep):
    await factory.create_endorsement(other_rep)

    assert await list_endorsements(client) == []


@pytest.mark.parametrize("visible", [True, False])
async def test_updated_visibility_appears_in_the_list(client, factory, rep, visible):
    endorsement = await factory.create_endorsement(rep, visible=not visible)

    await client.put(f"/endorsements/{endorsement.id}/visibility", json={"visible": visible})

    assert [item["visible"] for item in await list_endorsements(client)] == [visible]


async def test_hiding_an_endorsement_of_another_rep_returns_404(client, factory, other_rep):
    endorsement = await factory.create_endorsement(other_rep)

    response = await client.put(
        f"/endorsements/{endorsement.id}/visibility", json={"visible": False}
    )

    assert response.status_code == 404
