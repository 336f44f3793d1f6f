"""One suite for the fake, and for the HTTP adapter in front of a gateway backed by the fake."""

from uuid import uuid4

import pytest
from httpx import ASGITransport

from dev.fakes.payout import PayoutBehavior
from saakh.models.payout_account import PayoutAccountStatus
from saakh.providers.http_payout import PayoutGatewaySettings, create_payout_provider
from saakh.providers.payout import FundingAccountRequest, PayoutProviderError, TransferRequest
from tests.payouts.gateway import create_gateway

PAYOUT_ID = uuid4()
REQUEST = TransferRequest(
    funding_account_id="fa_1", payee_name="फ़रहान शेख़", payee_upi="farhan@okbank", amount=50_000
)
ACCOUNT_REQUEST = FundingAccountRequest(rep_id=uuid4(), holder_name="Priya", upi_id="priya@okaxis")


@pytest.fixture(params=["fake", "http"])
def provider(request, fakes):
    if request.param == "fake":
        return fakes.payout
    settings = PayoutGatewaySettings(url="https://gateway.test", api_key="key")
    transport = ASGITransport(create_gateway(fakes.payout), raise_app_exceptions=False)
    return create_payout_provider(settings, transport)


@pytest.mark.parametrize(
    ("behavior", "expected"),
    [
        (PayoutBehavior.PAY, "paid"),
        (PayoutBehavior.FAIL, "failed"),
        (PayoutBehavior.STAY_PENDING, "pending"),
    ],
)
async def test_submission_returns_the_transfers_status(provider, fakes, behavior, expected):
    await fakes.payout.set_behavior(behavior)

    assert (await provider.submit_payout(PAYOUT_ID, 1, REQUEST)).status == expected


async def test_repeated_key_replays_a_payment(provider, fakes):
    expected = await provider.submit_payout(PAYOUT_ID, 1, REQUEST)

    assert await provider.submit_payout(PAYOUT_ID, 1, REQUEST) == expected
    assert await fakes.payout.list_transfers() == [{"payoutId": str(PAYOUT_ID), "amount": 50_000}]


@pytest.mark.parametrize(("attempt_number", "expected"), [(1, "failed"), (2, "paid")])
async def test_only_a_new_key_succeeds_after_a_failure(provider, fakes, attempt_number, expected):
    await fakes.payout.set_behavior(PayoutBehavior.FAIL)
    await provider.submit_payout(PAYOUT_ID, 1, REQUEST)
    await fakes.payout.set_behavior(PayoutBehavior.PAY)

    assert (await provider.submit_payout(PAYOUT_ID, attempt_number, REQUEST)).status == expected


async def test_unknown_key_has_no_status(provider):
    assert await provider.get_payout_status(PAYOUT_ID, 1) is None


async def test_status_query_finds_a_transfer_whose_response_was_lost(provider, fakes):
    await fakes.payout.set_behavior(PayoutBehavior.LOSE_RESPONSE)
    with pytest.raises(PayoutProviderError):
        await provider.submit_payout(PAYOUT_ID, 1, REQUEST)

    assert (await provider.get_payout_status(PAYOUT_ID, 1)).status == "paid"


async def test_status_query_reports_a_reversal(provider, fakes):
    await fakes.payout.set_behavior(PayoutBehavior.REVERSE)
    await provider.submit_payout(PAYOUT_ID, 1, REQUEST)

    assert (await provider.get_payout_status(PAYOUT_ID, 1)).status == "reversed"


async def test_funding_account_can_be_verified_after_linking(provider, fakes):
    await fakes.payout.set_funding_account_status("priya@okaxis", PayoutAccountStatus.PENDING)
    linked_account = await provider.link_funding_account(ACCOUNT_REQUEST)
    await fakes.payout.set_funding_account_status("priya@okaxis", PayoutAccountStatus.VERIFIED)

    account = await provider.get_funding_account(linked_account.id)

    assert (linked_account.status, account.status) == ("pending", "verified")
