from datetime import timedelta

import pytest

from saakh.models.message import Conversation, Message
from saakh.models.rep import Photo


async def get_home(client):
    return (await client.get("/home")).json()


async def list_tasks(client, field="kind"):
    return [task[field] for task in (await get_home(client))["pendingTasks"]]


async def list_completed_steps(client):
    return [step for step, is_done in (await get_home(client))["setupProgress"].items() if is_done]


async def create_reply(factory, referral, unread_count=1):
    message = await factory.insert_row(Message, referral_id=referral.id, direction="in", body="Ok")
    await factory.insert_row(
        Conversation,
        referral_id=referral.id,
        rep_id=referral.rep_id,
        last_message_id=message.id,
        last_message_at=message.created_at,
        unread_count=unread_count,
    )


async def create_task_of_each_kind(factory, rep, now):
    await create_reply(factory, await factory.create_referral(rep, status="contacted"))
    await factory.create_referral(rep, follow_up_at=now)
    await factory.create_payout(await factory.create_referral(rep))


async def test_new_rep_has_an_empty_summary(client):
    assert await get_home(client) == {
        "endorsementCount": 0,
        "averageRating": None,
        "openReferralCount": 0,
        "duePayoutCount": 0,
        "pendingTasks": [],
        "setupProgress": {
            "hasPhoto": False,
            "hasReward": False,
            "hasEndorsementRequest": False,
            "hasReferralRequest": False,
        },
    }


async def test_summary_omits_data_of_other_reps(client, factory, other_rep, clock):
    expected_summary = await get_home(client)

    await factory.create_endorsement(other_rep)
    await create_task_of_each_kind(factory, other_rep, clock.get_now())

    assert await get_home(client) == expected_summary


async def test_rating_covers_only_visible_endorsements(client, factory, rep):
    await factory.create_endorsement(rep, rating=5)
    await factory.create_endorsement(rep, rating=4)
    await factory.create_endorsement(rep, rating=1, visible=False)

    home = await get_home(client)

    assert (home["endorsementCount"], home["averageRating"]) == (2, 4.5)


async def test_new_and_contacted_referrals_count_as_open(client, factory, rep):
    for status in ["new", "contacted", "sold", "lost"]:
        await factory.create_referral(rep, status=status)

    assert (await get_home(client))["openReferralCount"] == 2


async def test_due_and_failed_payouts_count_as_due(client, factory, rep):
    for status in ["due", "failed", "processing", "paid", "cancelled"]:
        await factory.create_payout(await factory.create_referral(rep), status=status)

    assert (await get_home(client))["duePayoutCount"] == 2


async def test_tasks_are_ordered_by_priority(client, factory, rep, clock):
    await create_task_of_each_kind(factory, rep, clock.get_now())

    assert await list_tasks(client) == ["unread_reply", "due_follow_up", "new_lead", "due_payout"]


async def test_only_the_latest_three_tasks_of_a_kind_are_listed(client, factory, rep):
    for lead_name in ["Kabir", "Meera", "Sana", "Rohan"]:
        await factory.create_referral(rep, lead_name=lead_name)

    assert await list_tasks(client, "leadName") == ["Rohan", "Sana", "Meera"]


async def test_read_reply_is_not_a_task(client, factory, rep):
    referral = await factory.create_referral(rep, status="contacted")
    await create_reply(factory, referral, unread_count=0)

    assert await list_tasks(client) == []


async def test_new_lead_with_a_future_follow_up_is_not_a_task(client, factory, rep, clock):
    await factory.create_referral(rep, follow_up_at=clock.get_now() + timedelta(hours=1))

    assert await list_tasks(client) == []


async def test_follow_up_of_a_closed_referral_is_not_a_task(client, factory, rep, clock):
    await factory.create_referral(rep, status="lost", follow_up_at=clock.get_now())

    assert await list_tasks(client) == []


async def test_payout_task_describes_the_unpaid_payout(client, factory, rep):
    referral = await factory.create_referral(rep, status="sold")
    await factory.create_payout(referral, status="paid")
    await factory.create_payout(referral, kind="sale", amount=200_000, status="failed")

    assert await list_tasks(client, "payout") == [
        {"kind": "sale", "status": "failed", "amount": 200_000}
    ]


@pytest.mark.parametrize(
    ("request_type", "expected_step"),
    [("endorsement", "hasEndorsementRequest"), ("referral", "hasReferralRequest")],
)
async def test_request_completes_its_setup_step(client, factory, rep, request_type, expected_step):
    await factory.create_request(rep, type=request_type)

    assert await list_completed_steps(client) == [expected_step]


async def test_photo_completes_its_setup_step(client, factory, rep):
    await factory.insert_row(Photo, rep_id=rep.id, content=b"jpeg")

    assert await list_completed_steps(client) == ["hasPhoto"]


async def test_reward_completes_its_setup_step(client):
    offer = {"mode": "on_sale", "referralAmount": 0, "saleAmount": 200_000}
    await client.put("/payout-settings", json=offer)

    assert await list_completed_steps(client) == ["hasReward"]
