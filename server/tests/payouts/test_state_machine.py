"""Runs generated sequences of taps, provider faults and worker runs against one payout."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from dev.fakes.payout import PayoutBehavior
from saakh.models.payout import Payout

# For each action, the status changes that it may cause.
REP_TRANSITIONS = {
    "start_payment": {("due", "processing")},
    "retry_payment": {("failed", "processing")},
    "cancel_payout": {("due", "cancelled"), ("failed", "cancelled")},
    "restore_payout": {("cancelled", "due"), ("cancelled", "failed")},
    "record_manual_payment": {("due", "paid"), ("failed", "paid")},
    "undo_manual_payment": {("paid", "due"), ("paid", "failed")},
    "update_upi_id": set(),
}
WORKER_TRANSITIONS = {("processing", "paid"), ("processing", "failed"), ("paid", "failed")}

actions = st.sampled_from(["start_payment", "retry_payment"]) | st.sampled_from([*REP_TRANSITIONS])
# Each step is a rep's action, then a worker run with that provider behavior, or with None no run.
steps = st.tuples(actions, st.sampled_from([*PayoutBehavior, None]))


async def assert_invariants(detail, fakes):
    transfers = await fakes.payout.list_transfers()
    transfer_count = sum(transfer["payoutId"] == detail["id"] for transfer in transfers)
    if detail["status"] == "processing":
        assert transfer_count <= 1
    else:
        assert transfer_count == (1 if detail["method"] == "provider" else 0)
    assert (detail["status"] == "paid") == (detail["paidAt"] is not None)
    assert len(detail["attempts"]) == detail["attemptNumber"]
    assert {attempt["status"] for attempt in detail["attempts"][1:]} <= {"failed", "reversed"}


@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(sequence=st.lists(steps, min_size=6, max_size=10))
async def test_no_sequence_pays_twice_or_loses_a_transfer(
    client, factory, rep, create_payout_client, fakes, run_reconciliation, runtime, sequence
):
    # Fixtures are shared by all examples.
    async with runtime.begin() as transaction:
        await transaction.execute(delete(Payout))
    await client.put("/payout-account", json={"upiId": "priya@okaxis"})
    payout = await create_payout_client(await factory.create_referral(rep))
    statuses = ["due"]

    async def assert_step(allowed_transitions):
        detail = await payout.get_detail()
        transition = (statuses[-1], detail["status"])
        assert transition[0] == transition[1] or transition in allowed_transitions
        await assert_invariants(detail, fakes)
        statuses.append(detail["status"])

    for action, behavior in [*sequence, ("update_upi_id", PayoutBehavior.PAY)]:
        assert (await getattr(payout, action)()).status_code in (200, 409)
        await assert_step(REP_TRANSITIONS[action])
        if behavior:
            await fakes.payout.set_behavior(behavior)
            await run_reconciliation()
            await assert_step(WORKER_TRANSITIONS)

    assert statuses[-1] != "processing"
