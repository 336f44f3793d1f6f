from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from saakh.models.payout_account import PayoutAccount, PayoutAccountStatus
from saakh.payout_accounts.tasks import enqueue_pending_payout_accounts
from saakh.providers.http_payout import HttpPayoutProvider

UPI_ACCOUNT = {"upiId": "priya@okaxis"}
BANK_ACCOUNT = {"holderName": "Priya D", "accountNumber": "50100234567891", "ifsc": "HDFC0001234"}


async def get_account(client):
    return (await client.get("/payout-account")).json()


async def test_new_rep_has_no_account(client):
    assert await get_account(client) is None


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (UPI_ACCOUNT, ("upi", "pr••••@okaxis", "verified")),
        (BANK_ACCOUNT, ("bank", "HDFC ••••7891", "verified")),
    ],
)
async def test_linked_account_has_a_masked_label(client, body, expected):
    account = (await client.put("/payout-account", json=body)).json()

    assert (account["kind"], account["label"], account["status"]) == expected


async def test_bank_account_number_is_not_stored(client, runtime):
    await client.put("/payout-account", json=BANK_ACCOUNT)

    row = (await runtime.execute(select(PayoutAccount))).one()
    assert not any(BANK_ACCOUNT["accountNumber"] in str(value) for value in row)


async def test_linking_replaces_the_previous_account(client):
    await client.put("/payout-account", json=UPI_ACCOUNT)

    await client.put("/payout-account", json=BANK_ACCOUNT)

    assert (await get_account(client))["kind"] == "bank"


async def test_deletion_removes_only_the_reps_account(client, create_client, other_rep):
    other_client = await create_client(other_rep)
    await client.put("/payout-account", json=UPI_ACCOUNT)
    await other_client.put("/payout-account", json=BANK_ACCOUNT)

    await client.delete("/payout-account")

    assert await get_account(client) is None
    assert await get_account(other_client) is not None


@pytest.mark.parametrize("body", [{}, {"ifsc": "HDFC0001234"}, UPI_ACCOUNT | BANK_ACCOUNT])
async def test_body_must_describe_exactly_one_account(client, body):
    assert (await client.put("/payout-account", json=body)).status_code == 422


async def test_each_empty_bank_field_gets_its_own_error(client):
    response = await client.put("/payout-account", json=dict.fromkeys(BANK_ACCOUNT, ""))

    assert response.json()["fieldErrors"].keys() == BANK_ACCOUNT.keys()


@pytest.mark.parametrize(
    ("provider_status", "delay", "expected"),
    [
        (PayoutAccountStatus.VERIFIED, timedelta(minutes=1), "verified"),
        (PayoutAccountStatus.REJECTED, timedelta(minutes=1), "rejected"),
        (PayoutAccountStatus.PENDING, timedelta(days=6), "pending"),
        (PayoutAccountStatus.PENDING, timedelta(days=8), "rejected"),
    ],
)
async def test_pending_account_follows_the_provider_for_7_days(
    client, fakes, runtime, clock, run_tasks, provider_status, delay, expected
):
    await fakes.payout.set_funding_account_status("priya@okaxis", PayoutAccountStatus.PENDING)
    await client.put("/payout-account", json=UPI_ACCOUNT)
    await fakes.payout.set_funding_account_status("priya@okaxis", provider_status)
    clock.advance_time(delay)

    await enqueue_pending_payout_accounts(runtime)
    await run_tasks()

    assert (await get_account(client))["status"] == expected


class TestProviderOutage:
    @pytest.fixture
    def providers(self, providers):
        transport = httpx.MockTransport(lambda request: httpx.Response(502))
        http_client = httpx.AsyncClient(base_url="https://gateway.test", transport=transport)
        return replace(providers, payout=HttpPayoutProvider(http_client))

    async def test_linking_reports_the_outage_and_saves_nothing(self, client):
        response = await client.put("/payout-account", json=UPI_ACCOUNT)

        assert response.status_code == 503
        assert await get_account(client) is None
