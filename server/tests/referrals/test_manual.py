import pytest
from sqlalchemy import select

from saakh.models.activity import Activity


@pytest.fixture
async def contact(factory, rep):
    return await factory.create_contact(rep)


async def add_referral(client, contact, **fields):
    lead = {"leadName": "Rohan Mehta", "leadPhone": "98111 22233"}
    return await client.post(
        "/referrals", json={"referrerContactId": str(contact.id), **lead, **fields}
    )


async def test_manual_referral_credits_the_contact(client, contact):
    detail = (await add_referral(client, contact)).json()

    assert (detail["referrerName"], detail["referrerPhone"]) == (contact.name, contact.phone)


async def test_manual_referral_has_no_request(client, contact):
    response = await add_referral(client, contact)

    assert response.json()["requestId"] is None


async def test_manual_referral_pays_the_current_offer(client, contact):
    offer = {"mode": "on_referral", "referralAmount": 75_000, "saleAmount": 0}
    await client.put("/payout-settings", json=offer)

    response = await add_referral(client, contact)

    assert [payout["amount"] for payout in response.json()["payouts"]] == [75_000]


async def test_manual_referral_does_not_notify_the_rep(client, contact, runtime):
    await add_referral(client, contact)

    assert (await runtime.execute(select(Activity.id))).all() == []


async def test_nameless_contact_is_credited_by_number(client, factory, rep):
    contact = await factory.create_contact(rep, name="")

    response = await add_referral(client, contact)

    assert response.json()["referrerName"] == "+91 91234 56789"


async def test_repeated_entry_returns_the_stored_referral(client, contact):
    first = await add_referral(client, contact)
    second = await add_referral(client, contact)

    assert second.json()["id"] == first.json()["id"]


async def test_same_lead_from_another_contact_is_a_duplicate(client, contact, factory, rep):
    await add_referral(client, contact)
    other_contact = await factory.create_contact(rep, phone="+919876543210")

    response = await add_referral(client, other_contact)

    assert response.json()["warnings"] == ["duplicate"]


async def test_invalid_fields_are_each_reported(client, contact):
    response = await add_referral(
        client, contact, leadName=" ", leadPhone="12345", referrerUpi="farhan@gmail.com"
    )

    assert set(response.json()["fieldErrors"]) == {"leadName", "leadPhone", "referrerUpi"}


async def test_contact_of_another_rep_cannot_be_credited(client, factory, other_rep):
    response = await add_referral(client, await factory.create_contact(other_rep))

    assert response.status_code == 404
