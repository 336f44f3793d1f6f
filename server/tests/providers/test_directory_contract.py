"""One suite for the fake and for the HTTP adapter, which calls an in-process directory server."""

from typing import Annotated
from uuid import UUID, uuid4

import pytest
from fastapi import Depends, FastAPI, Header, HTTPException
from httpx import ASGITransport

from dev.fakes.directory import DirectoryBehavior
from dev.fakes.directory_data import AWARD_RULES, COMPANIES
from saakh.models.company import CompanyLinkStatus
from saakh.providers.directory import DirectoryError, DirectoryResponseError, LinkRequest
from saakh.providers.http_directory import DirectorySettings, create_directory_provider

API_KEY = "test-api-key"
LINK_ID = uuid4()
LINK_REQUEST = LinkRequest(
    company_id="suryoday",
    rep_name="प्रिया देशमुख",
    rep_title="Solar consultant",
    profile_url="https://saakh.example/reps/priya",
)


def create_directory_server(fake):
    async def authorize_call(authorization: Annotated[str, Header()]):
        if authorization != f"Bearer {API_KEY}":
            raise HTTPException(401)
        try:
            yield
        except DirectoryError as error:
            raise HTTPException(503) from error

    server = FastAPI(dependencies=[Depends(authorize_call)])

    @server.get("/v1/companies")
    async def search_companies(q: str):
        return {"items": await fake.search_companies(q)}

    @server.get("/v1/companies/{company_id}")
    async def get_company(company_id: str):
        company = await fake.find_company(company_id)
        if company is None:
            raise HTTPException(404)
        return company

    @server.put("/v1/link-requests/{link_id}")
    async def submit_link_request(link_id: UUID, request: LinkRequest):
        return {"status": await fake.submit_link_request(link_id, request)}

    @server.delete("/v1/link-requests/{link_id}", status_code=204)
    async def withdraw_link_request(link_id: UUID):
        await fake.withdraw_link_request(link_id)

    @server.get("/v1/award-rules")
    async def list_award_rules():
        return {"items": await fake.list_award_rules()}

    return server


@pytest.fixture(params=["fake", "http"])
def directory(request, fakes):
    if request.param == "fake":
        return fakes.directory
    settings = DirectorySettings(url="https://directory.example/v1/", api_key=API_KEY)
    transport = ASGITransport(create_directory_server(fakes.directory))
    return create_directory_provider(settings, transport)


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("SURY", ["surya-kiran", "suryoday"]),
        ("जीवन", ["jeevan-chhaya"]),
        ("nothing&q=suryoday", []),
    ],
)
async def test_search_returns_matching_companies(directory, query, expected_ids):
    assert [company.id for company in await directory.search_companies(query)] == expected_ids


async def test_listed_company_is_found_with_its_review_urls(directory):
    assert await directory.find_company("suryoday") == COMPANIES["suryoday"]


async def test_unknown_company_is_none(directory):
    assert await directory.find_company("unknown") is None


async def test_new_link_request_is_pending(directory):
    assert await directory.submit_link_request(LINK_ID, LINK_REQUEST) is CompanyLinkStatus.PENDING


async def test_repeated_submission_stores_one_request(directory, fakes):
    await directory.submit_link_request(LINK_ID, LINK_REQUEST)
    await directory.submit_link_request(LINK_ID, LINK_REQUEST)

    assert await fakes.directory.list_link_requests() == {LINK_ID: LINK_REQUEST}


@pytest.mark.parametrize("decision", [CompanyLinkStatus.CONNECTED, CompanyLinkStatus.REJECTED])
async def test_repeated_submission_returns_the_decision(directory, fakes, decision):
    await directory.submit_link_request(LINK_ID, LINK_REQUEST)
    await fakes.directory.set_link_status(LINK_ID, decision)

    assert await directory.submit_link_request(LINK_ID, LINK_REQUEST) is decision


async def test_request_for_unlisted_company_is_rejected(directory):
    request = LINK_REQUEST.model_copy(update={"company_id": "unknown"})

    assert await directory.submit_link_request(LINK_ID, request) is CompanyLinkStatus.REJECTED


async def test_submission_that_arrives_after_its_withdrawal_is_rejected(directory):
    await directory.withdraw_link_request(LINK_ID)

    assert await directory.submit_link_request(LINK_ID, LINK_REQUEST) is CompanyLinkStatus.REJECTED


async def test_award_rules_are_listed(directory):
    assert await directory.list_award_rules() == AWARD_RULES


@pytest.mark.parametrize(
    ("method_name", "arguments"),
    [
        ("search_companies", ["sury"]),
        ("find_company", ["suryoday"]),
        ("submit_link_request", [LINK_ID, LINK_REQUEST]),
        ("withdraw_link_request", [LINK_ID]),
        ("list_award_rules", []),
    ],
)
async def test_refused_call_raises_a_response_error(directory, fakes, method_name, arguments):
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)

    with pytest.raises(DirectoryResponseError):
        await getattr(directory, method_name)(*arguments)
