from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from dev.fakes.payout import PayoutBehavior
from saakh.models.activity import Activity
from saakh.models.payout import Payout, PayoutAttempt, TransferStatus
from saakh.models.rep import Rep
from saakh.payouts.settlement import settle_attempt
from saakh.payouts.tasks import claim_attempt, fetch_transfer_result
from saakh.providers.payout import TransferResult


@pytest.fixture
async def claimed_attempt(payout, runtime, task_queue):
    """An attempt whose worker was killed after it took the lease."""
    await payout.start_payment()
    _, attempt_id = task_queue.pending_tasks.pop()
    async with runtime.begin() as transaction:
        return await claim_attempt(transaction, attempt_id)


UNKNOWN_RESULTS = [
    PayoutBehavior.LOSE_RESPONSE,
    PayoutBehavior.LOSE_REQUEST,
    PayoutBehavior.STAY_PENDING,
]


@pytest.mark.parametrize("behavior", UNKNOWN_RESULTS)
async def test_unknown_result_stays_processing_and_allows_no_retry(
    payout, attempt_payment, behavior
):
    await attempt_payment(behavior)

    detail = (await payout.retry_payment()).json()

    assert (detail["status"], detail["attemptNumber"]) == ("processing", 1)


@pytest.mark.parametrize("behavior", UNKNOWN_RESULTS)
async def test_unknown_result_reconciles_to_one_transfer(
    payout, attempt_payment, run_reconciliation, fakes, behavior
):
    await attempt_payment(behavior)

    await run_reconciliation()

    assert await payout.get_status() == "paid"
    assert len(await fakes.payout.list_transfers()) == 1


async def test_lost_task_is_requeued(payout, task_queue, run_reconciliation):
    await payout.start_payment()
    task_queue.pending_tasks.clear()

    await run_reconciliation()

    assert await payout.get_status() == "paid"


async def test_leased_attempt_is_not_processed_again(claimed_attempt, run_reconciliation, fakes):
    await run_reconciliation(timedelta(seconds=30))

    assert await fakes.payout.list_transfers() == []


async def test_worker_killed_before_submitting_is_recovered(
    payout, claimed_attempt, run_reconciliation
):
    await run_reconciliation()

    assert await payout.get_status() == "paid"


async def test_worker_killed_after_submitting_leaves_one_transfer(
    payout, claimed_attempt, run_reconciliation, fakes
):
    await fetch_transfer_result(fakes.payout, claimed_attempt)

    await run_reconciliation()

    assert await payout.get_status() == "paid"
    assert len(await fakes.payout.list_transfers()) == 1


async def test_expired_key_is_not_resubmitted(payout, attempt_payment, run_reconciliation, fakes):
    await attempt_payment(PayoutBehavior.LOSE_REQUEST)

    await run_reconciliation(timedelta(days=7))

    assert await payout.get_status() == "processing"
    assert await fakes.payout.list_transfers() == []


async def test_expired_key_is_still_queried(payout, attempt_payment, run_reconciliation):
    await attempt_payment(PayoutBehavior.STAY_PENDING)

    await run_reconciliation(timedelta(days=8))

    assert await payout.get_status() == "paid"


async def test_paid_transfer_is_no_longer_queried_after_the_reversal_window(
    attempt_payment, run_reconciliation, runtime
):
    await attempt_payment(PayoutBehavior.PAY)

    await run_reconciliation(timedelta(days=8))

    assert (await runtime.execute(select(PayoutAttempt.next_check_at))).scalar_one() is None


class TestReversal:
    @pytest.fixture(autouse=True)
    async def paid_detail(self, payout, attempt_payment):
        await attempt_payment(PayoutBehavior.REVERSE)
        return await payout.get_detail()

    async def test_paid_payout_becomes_failed(self, payout, run_reconciliation):
        await run_reconciliation()

        detail = await payout.get_detail()
        assert (detail["status"], detail["failureReason"]) == ("failed", "reversed")
        assert detail["paidAt"] is None

    async def test_attempt_keeps_the_payment_record(self, payout, paid_detail, run_reconciliation):
        await run_reconciliation()

        [attempt] = (await payout.get_detail())["attempts"]
        assert attempt["providerRef"] == paid_detail["providerRef"]
        assert attempt["paidAt"] == paid_detail["paidAt"]

    async def test_rep_is_notified(self, run_reconciliation, runtime):
        await run_reconciliation()

        assert "payout_reversed" in (await runtime.execute(select(Activity.kind))).scalars()

    async def test_retry_pays_again(self, payout, run_reconciliation, run_tasks):
        await run_reconciliation()

        await payout.retry_payment()
        await run_tasks()

        assert await payout.get_status() == "paid"

    async def test_outdated_paid_result_is_ignored(self, payout, run_reconciliation, runtime):
        attempt = (await runtime.execute(select(PayoutAttempt))).one()
        await run_reconciliation()

        async with runtime.begin() as transaction:
            await settle_attempt(transaction, attempt, TransferResult(status=TransferStatus.PAID))

        assert await payout.get_status() == "failed"

    async def test_record_of_a_deleted_rep_is_corrected(self, run_reconciliation, runtime):
        async with runtime.begin() as transaction:
            await transaction.execute(delete(Rep))

        await run_reconciliation()

        assert (await runtime.execute(select(Payout.status))).scalar_one() == "failed"
