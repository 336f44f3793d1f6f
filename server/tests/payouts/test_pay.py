from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.factory import CUSTOMER_PHONE
from dev.fakes.payout import PayoutBehavior
from saakh.models.activity import Activity
from saakh.models.payout_account import PayoutAccountStatus


async def test_pay_responds_with_a_processing_payout(payout):
    response = await payout.start_payment()

    assert response.json()["status"] == "processing"


async def test_worker_records_the_providers_payment(payout, attempt_payment):
    await attempt_payment(PayoutBehavior.PAY)

    detail = await payout.get_detail()
    assert (detail["status"], detail["method"]) == ("paid", "provider")
    assert len(detail["providerRef"]) == 12
    assert detail["paidAt"] is not None


async def test_payment_texts_the_referrer_once(attempt_payment, run_reconciliation, fakes):
    await attempt_payment(PayoutBehavior.PAY)
    await run_reconciliation()

    [sms] = await fakes.sms.list_sms(CUSTOMER_PHONE)
    assert "Rs 500" in sms["body"]


@pytest.mark.parametrize(
    ("behavior", "expected"),
    [
        (PayoutBehavior.PAY, ("payout_paid", "₹500 paid to Farhan Shaikh")),
        (PayoutBehavior.FAIL, ("payout_failed", "₹500 to Farhan Shaikh failed")),
    ],
)
async def test_result_is_added_to_activity(attempt_payment, runtime, behavior, expected):
    await attempt_payment(behavior)

    assert expected in (await runtime.execute(select(Activity.kind, Activity.title))).all()


@pytest.mark.parametrize("behavior", [PayoutBehavior.PAY, PayoutBehavior.FAIL])
async def test_delayed_duplicate_of_pay_starts_nothing(payout, attempt_payment, behavior):
    await attempt_payment(behavior)
    expected = await payout.get_detail()

    assert (await payout.start_payment()).json() == expected


async def test_delayed_duplicate_of_a_retry_starts_nothing(payout, fakes, run_tasks):
    await fakes.payout.set_behavior(PayoutBehavior.FAIL)
    for start_attempt in (payout.start_payment, payout.retry_payment):
        await start_attempt()
        await run_tasks()

    detail = (await payout.retry_payment(failed_attempt_number=1)).json()

    assert (detail["status"], detail["attemptNumber"]) == ("failed", 2)


async def test_retry_pays_the_corrected_upi_id(payout, fakes, run_tasks):
    await fakes.payout.set_behavior(PayoutBehavior.FAIL, "farhan@okbank")
    await payout.start_payment()
    await run_tasks()

    await payout.update_upi_id("farhan@ybl")
    await payout.retry_payment()
    await run_tasks()

    attempts = (await payout.get_detail())["attempts"]
    assert [(attempt["payeeUpi"], attempt["status"]) for attempt in attempts] == [
        ("farhan@ybl", "paid"),
        ("farhan@okbank", "failed"),
    ]


async def test_pay_without_a_payout_account_is_refused(payout, client):
    await client.delete("/payout-account")

    assert (await payout.start_payment()).json()["code"] == "payout_account_not_verified"


@pytest.mark.parametrize("status", [PayoutAccountStatus.PENDING, PayoutAccountStatus.REJECTED])
async def test_pay_from_an_unverified_account_is_refused(payout, client, fakes, status):
    await fakes.payout.set_funding_account_status("unproven@ybl", status)
    await client.put("/payout-account", json={"upiId": "unproven@ybl"})

    assert (await payout.start_payment()).json()["code"] == "payout_account_not_verified"


async def test_pay_without_a_upi_id_is_refused(payout, create_payout_client, referral):
    sale_payout = await create_payout_client(referral, kind="sale", payee_upi=None)

    assert (await sale_payout.start_payment()).json()["code"] == "missing_upi_id"


async def test_pay_of_a_cancelled_payout_is_refused(payout):
    await payout.cancel_payout()

    assert (await payout.start_payment()).json()["code"] == "payout_cancelled"


class TestWithoutProvider:
    @pytest.fixture
    def providers(self, providers):
        return replace(providers, payout=None)

    async def test_pay_is_refused(self, payout):
        assert (await payout.start_payment()).json()["code"] == "payouts_not_configured"

    async def test_manual_payment_is_recorded(self, payout):
        assert (await payout.record_manual_payment()).json()["status"] == "paid"
