import asyncio

import pytest
from sqlalchemy import select

from saakh.models.payout import Payout, PayoutAttempt, PayoutStatus, TransferStatus


@pytest.fixture
def create_payout(factory, rep):
    async def create_payout(status, **values):
        referral = await factory.create_referral(rep)
        return await factory.create_payout(referral, status=status, **values)

    return create_payout


async def get_summary(client):
    return (await client.get("/account/deletion-summary")).json()


async def test_summary_ignores_payouts_of_other_reps(create_client, other_rep, create_payout):
    await create_payout(PayoutStatus.DUE)
    await create_payout(PayoutStatus.PROCESSING)

    summary = await get_summary(await create_client(other_rep))

    assert summary == {"unpaidAmount": 0, "hasProcessingPayout": False}


async def test_summary_totals_due_and_failed_payouts(client, create_payout):
    await create_payout(PayoutStatus.DUE, amount=50_000)
    await create_payout(PayoutStatus.FAILED, amount=200_000)
    await create_payout(PayoutStatus.PAID)
    await create_payout(PayoutStatus.CANCELLED)

    assert (await get_summary(client))["unpaidAmount"] == 250_000


async def test_deletion_is_refused_while_a_payout_is_processing(client, create_payout):
    await create_payout(PayoutStatus.PROCESSING)

    response = await client.delete("/account")

    assert response.json()["code"] == "payout_processing"
    assert (await get_summary(client))["hasProcessingPayout"]


async def test_only_one_of_a_concurrent_payment_and_deletion_succeeds(client, create_payout):
    await client.put("/payout-account", json={"upiId": "priya@okaxis"})
    payout = await create_payout(PayoutStatus.DUE)

    payment, deletion = await asyncio.gather(
        client.post(f"/payouts/{payout.id}/pay"), client.delete("/account")
    )

    assert payment.is_success != deletion.is_success


async def test_deletion_revokes_the_sessions_of_other_phones(client, create_client, rep):
    second_client = await create_client(rep)

    await client.delete("/account")

    assert (await second_client.get("/contacts")).status_code == 401


async def test_only_paid_payouts_remain_with_their_payer_and_payee(client, runtime, create_payout):
    for status in set(PayoutStatus) - {PayoutStatus.PROCESSING}:
        await create_payout(status)

    await client.delete("/account")

    result = await runtime.execute(select(Payout.status, Payout.payer_name, Payout.payee_name))
    assert result.all() == [("paid", "Priya Deshmukh", "Farhan Shaikh")]


async def test_paid_payout_loses_the_upi_id_of_its_failed_attempt(
    client, runtime, factory, create_payout
):
    payout = await create_payout(PayoutStatus.PAID, previous_upi="mistyped@okbank")
    attempts = [("mistyped@okbank", TransferStatus.FAILED), (payout.payee_upi, TransferStatus.PAID)]
    for attempt_number, (payee_upi, status) in enumerate(attempts, start=1):
        await factory.insert_row(
            PayoutAttempt,
            payout_id=payout.id,
            attempt_number=attempt_number,
            funding_account_id="account-1",
            payee_upi=payee_upi,
            amount=payout.amount,
            status=status,
        )

    await client.delete("/account")

    statement = select(Payout.previous_upi, PayoutAttempt.payee_upi).join(PayoutAttempt)
    assert (await runtime.execute(statement)).all() == [(None, payout.payee_upi)]
