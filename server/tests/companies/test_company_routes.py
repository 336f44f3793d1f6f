import asyncio
from dataclasses import replace

import pytest

from dev.fakes.directory import DirectoryBehavior

SURYODAY = {"companyId": "suryoday"}


async def test_search_ignores_surrounding_spaces(client):
    response = await client.get("/companies", params={"q": "  suryoday "})

    assert response.json() == {"items": [{"id": "suryoday", "name": "Suryoday", "city": "Pune"}]}


async def test_search_needs_a_session(anonymous_client):
    assert (await anonymous_client.get("/companies")).status_code == 401


async def test_search_reports_a_directory_outage_as_503(client, fakes):
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)

    response = await client.get("/companies")

    assert (response.status_code, response.json()["code"]) == (503, "directory_unavailable")


async def test_new_link_is_pending(client):
    await client.post("/company-link", json=SURYODAY)

    link = (await client.get("/company-link")).json()
    assert (link["companyName"], link["status"]) == ("Suryoday", "pending")


async def test_link_is_invisible_to_another_rep(client, create_client, other_rep):
    await client.post("/company-link", json=SURYODAY)
    other_client = await create_client(other_rep)

    assert (await other_client.get("/company-link")).json() is None


async def test_concurrent_requests_for_one_company_create_one_link(client):
    first, second = await asyncio.gather(
        client.post("/company-link", json=SURYODAY), client.post("/company-link", json=SURYODAY)
    )

    assert first.json()["id"] == second.json()["id"]


async def test_second_company_is_refused_while_a_link_is_pending(client):
    await client.post("/company-link", json=SURYODAY)

    response = await client.post("/company-link", json={"companyId": "surya-kiran"})

    assert response.json()["code"] == "company_already_linked"


async def test_unlisted_company_is_refused(client):
    response = await client.post("/company-link", json={"companyId": "unknown"})

    assert response.json()["code"] == "company_not_found"


async def test_company_id_with_a_path_separator_is_refused(client):
    response = await client.post("/company-link", json={"companyId": "../award-rules"})

    assert response.status_code == 422


async def test_rep_without_a_profile_cannot_request_a_link(create_client, factory):
    client = await create_client(await factory.create_rep(slug=None, name=""))

    response = await client.post("/company-link", json=SURYODAY)

    assert response.json()["code"] == "unpublished_profile"


async def test_last_status_is_readable_during_a_directory_outage(client, fakes):
    await client.post("/company-link", json=SURYODAY)
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)

    assert (await client.post("/company-link/refresh")).status_code == 503
    assert (await client.get("/company-link")).json()["status"] == "pending"


async def test_disconnect_works_during_a_directory_outage(client, fakes):
    await client.post("/company-link", json=SURYODAY)
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)

    await client.delete("/company-link")

    assert (await client.get("/company-link")).json() is None


class TestWithoutDirectory:
    @pytest.fixture
    def providers(self, providers):
        return replace(providers, directory=None)

    async def test_search_reports_the_missing_directory(self, client):
        assert (await client.get("/companies")).json()["code"] == "directory_not_configured"

    async def test_link_is_still_readable(self, client):
        assert (await client.get("/company-link")).status_code == 200
