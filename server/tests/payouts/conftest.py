from datetime import timedelta

import pytest

from saakh.payouts.tasks import reconcile_payouts


class PayoutClient:
    """Calls the routes of one payout."""

    def __init__(self, client, row):
        self.id = row.id
        self.path = f"/payouts/{row.id}"
        self._client = client

    async def get_detail(self):
        return (await self._client.get(self.path)).json()

    async def get_status(self):
        return (await self.get_detail())["status"]

    async def start_payment(self):
        return await self._client.post(f"{self.path}/pay")

    async def retry_payment(self, failed_attempt_number=1):
        body = {"failedAttemptNumber": failed_attempt_number}
        return await self._client.post(f"{self.path}/pay", json=body)

    async def update_upi_id(self, upi_id="farhan@ybl"):
        return await self._client.put(f"{self.path}/upi-id", json={"upiId": upi_id})

    async def cancel_payout(self):
        return await self._client.put(f"{self.path}/cancellation")

    async def restore_payout(self):
        return await self._client.delete(f"{self.path}/cancellation")

    async def record_manual_payment(self, method="cash", reference=None):
        body = {"method": method, "reference": reference}
        return await self._client.put(f"{self.path}/manual-payment", json=body)

    async def undo_manual_payment(self):
        return await self._client.delete(f"{self.path}/manual-payment")


@pytest.fixture
async def referral(factory, rep):
    return await factory.create_referral(
        rep, mode="hybrid", referral_amount=50_000, sale_amount=200_000
    )


@pytest.fixture
def create_payout_client(client, factory):
    async def create_payout_client(referral, **values):
        return PayoutClient(client, await factory.create_payout(referral, **values))

    return create_payout_client


@pytest.fixture
async def payout(client, create_payout_client, referral):
    """A due payout of ₹500, whose rep has linked a payout account."""
    await client.put("/payout-account", json={"upiId": "priya@okaxis"})
    return await create_payout_client(referral)


@pytest.fixture
def attempt_payment(payout, fakes, run_tasks):
    async def attempt_payment(behavior):
        """Pay `payout` while the provider has `behavior`, then restore the default behavior."""
        default_behavior = await fakes.payout.get_behavior()
        await fakes.payout.set_behavior(behavior)
        await payout.start_payment()
        await run_tasks()
        await fakes.payout.set_behavior(default_behavior)

    return attempt_payment


@pytest.fixture
def run_reconciliation(runtime, clock, run_tasks):
    async def run_reconciliation(delay=timedelta(minutes=20)):
        clock.advance_time(delay)
        await reconcile_payouts(runtime)
        await run_tasks()

    return run_reconciliation
