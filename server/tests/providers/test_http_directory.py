import asyncio
import json
from uuid import uuid4

import pytest
from httpx import ConnectError, MockTransport, Response

from saakh.providers.directory import DirectoryError, DirectoryResponseError, LinkRequest
from saakh.providers.http_directory import DirectorySettings, create_directory_provider

URL = "https://directory.example"
COMPANY = {"id": "suryoday", "name": "Suryoday", "directoryReviewUrl": f"{URL}/suryoday/review"}
RULE = {
    "code": "top_rated",
    "name": "Top rated",
    "description": "Get 30 five-star endorsements.",
    "metric": "five_star_count",
    "threshold": 30,
}


def create_directory(handle_request, **overrides):
    settings = DirectorySettings(url=URL, api_key="test-api-key", **overrides)
    return create_directory_provider(settings, MockTransport(handle_request))


def test_provider_is_none_without_a_url():
    assert create_directory_provider(DirectorySettings(url=None)) is None


def test_url_without_api_key_is_refused():
    with pytest.raises(ValueError, match="DIRECTORY_API_KEY"):
        create_directory_provider(DirectorySettings(url=URL, api_key=None))


async def test_link_request_body_has_the_documented_fields():
    body = {"companyId": "suryoday", "repName": "Priya", "repTitle": "", "profileUrl": URL}
    received_bodies = []

    def record_body(request):
        received_bodies.append(json.loads(request.content))
        return Response(200, json={"status": "pending"})

    await create_directory(record_body).submit_link_request(uuid4(), LinkRequest(**body))

    assert received_bodies == [body]


async def test_slow_directory_raises_directory_error():
    async def wait_forever(request):
        await asyncio.Event().wait()

    with pytest.raises(DirectoryError, match="TimeoutError"):
        await create_directory(wait_forever, timeout_seconds=0.01).search_companies("sury")


async def test_unreachable_directory_raises_directory_error():
    def refuse_connection(request):
        raise ConnectError("connection refused")

    with pytest.raises(DirectoryError, match="ConnectError"):
        await create_directory(refuse_connection).search_companies("sury")


async def test_body_outside_the_contract_raises_a_response_error():
    directory = create_directory(lambda request: Response(200, html="<h1>Maintenance</h1>"))

    with pytest.raises(DirectoryResponseError):
        await directory.list_award_rules()


async def test_company_with_a_script_url_is_omitted():
    items = [{**COMPANY, "id": "unsafe", "mapReviewUrl": "javascript:alert(1)"}, COMPANY]
    directory = create_directory(lambda request: Response(200, json={"items": items}))

    assert [company.id for company in await directory.search_companies("")] == ["suryoday"]


async def test_rule_with_an_unknown_metric_is_omitted():
    items = [{**RULE, "code": "popular", "metric": "page_view_count"}, RULE]
    directory = create_directory(lambda request: Response(200, json={"items": items}))

    assert [rule.code for rule in await directory.list_award_rules()] == ["top_rated"]
