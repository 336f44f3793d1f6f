import json
from uuid import UUID

import httpx
import pytest

from saakh.providers.http_payout import PayoutGatewaySettings, create_payout_provider
from saakh.providers.payout import PayoutProviderError, TransferRequest

GATEWAY_URL = "https://gateway.test/v1"
PAYOUT_HEX = "0123456789abcdef0123456789abcdef"
BODY = {"fundingAccountId": "fa_1", "payeeName": "Asha", "payeeUpi": "asha@ybl", "amount": 100}


async def submit_payout(handle_request, attempt_number=1):
    settings = PayoutGatewaySettings(url=GATEWAY_URL, api_key="secret-key")
    provider = create_payout_provider(settings, httpx.MockTransport(handle_request))
    return await provider.submit_payout(UUID(PAYOUT_HEX), attempt_number, TransferRequest(**BODY))


@pytest.mark.parametrize(("attempt_number", "key"), [(1, PAYOUT_HEX), (2, f"{PAYOUT_HEX}_2")])
async def test_submission_sends_the_documented_request(attempt_number, key):
    requests = []

    def record_request(request):
        requests.append(request)
        return httpx.Response(200, json={"status": "pending"})

    await submit_payout(record_request, attempt_number)

    [request] = requests
    assert (request.method, request.url) == ("PUT", f"{GATEWAY_URL}/transfers/{key}")
    assert request.headers["Authorization"] == "Bearer secret-key"
    assert json.loads(request.content) == BODY


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(500, json={"status": "failed"}),
        httpx.Response(429),
        httpx.Response(404),
        httpx.Response(200, text="<html>Maintenance</html>"),
        httpx.Response(200, json={"status": "on_hold"}),
    ],
)
async def test_response_outside_the_contract_is_an_unknown_result(response):
    with pytest.raises(PayoutProviderError):
        await submit_payout(lambda request: response)


@pytest.mark.parametrize("error", [TimeoutError(), httpx.ReadError("connection reset")])
async def test_transport_error_is_an_unknown_result(error):
    def raise_error(request):
        raise error

    with pytest.raises(PayoutProviderError):
        await submit_payout(raise_error)


@pytest.mark.parametrize(
    ("reason", "expected"),
    [("invalid_upi_id", "invalid_upi_id"), ("bank_offline", "declined"), (None, "declined")],
)
async def test_unlisted_failure_reason_becomes_declined(reason, expected):
    response = httpx.Response(200, json={"status": "failed", "failureReason": reason})

    assert (await submit_payout(lambda request: response)).failure_reason == expected


def test_no_provider_is_created_without_a_url():
    assert create_payout_provider(PayoutGatewaySettings(url=None)) is None


def test_url_without_an_api_key_is_refused():
    with pytest.raises(ValueError, match="PAYOUT_GATEWAY_API_KEY"):
        create_payout_provider(PayoutGatewaySettings(url=GATEWAY_URL, api_key=None))
