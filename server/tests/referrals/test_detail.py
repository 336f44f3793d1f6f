from datetime import timedelta

import pytest

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE
from saakh.links import generate_token
from saakh.models.referrer_page import ReferrerPage


@pytest.fixture
def create_referral_with_page(factory, rep, clock):
    async def create_referral_with_page(**page_values):
        expires_at = clock.get_now() + timedelta(days=1)
        page = await factory.insert_row(
            ReferrerPage,
            rep_id=rep.id,
            token=generate_token(),
            expires_at=expires_at,
            **page_values,
        )
        return await factory.create_referral(rep, referrer_page_id=page.id)

    return create_referral_with_page


async def test_detail_has_the_offer_snapshot(submit_referral, get_detail):
    detail = await get_detail(await submit_referral())

    assert detail["offerSnapshot"] == {
        "mode": "hybrid",
        "referralAmount": 50_000,
        "saleAmount": 200_000,
    }


async def test_forwarded_referral_names_the_recipient_of_the_request(submit_referral, get_detail):
    referral = await submit_referral(referrer_name="Anita", referrer_phone="+919876543210")

    detail = await get_detail(referral)

    assert detail["sourceRequest"]["recipientName"] == CUSTOMER_NAME


async def test_referral_names_the_contact_of_its_request(submit_referral, get_detail, factory, rep):
    contact = await factory.create_contact(rep)

    detail = await get_detail(await submit_referral(contact_id=contact.id))

    assert detail["referrerContactId"] == str(contact.id)


async def test_editing_the_contact_changes_no_attribution(
    submit_referral, get_detail, client, factory, rep
):
    contact = await factory.create_contact(rep)
    referral = await submit_referral(contact_id=contact.id)
    expected_detail = await get_detail(referral)

    await client.put(f"/contacts/{contact.id}", json={"name": "Anita", "phone": "9876543210"})

    assert await get_detail(referral) == expected_detail


async def test_deleting_the_contact_keeps_the_referrer(
    submit_referral, get_detail, client, factory, rep
):
    contact = await factory.create_contact(rep)
    referral = await submit_referral(contact_id=contact.id)

    await client.delete(f"/contacts/{contact.id}")

    detail = await get_detail(referral)
    assert (detail["referrerName"], detail["referrerPhone"]) == (CUSTOMER_NAME, CUSTOMER_PHONE)


async def test_active_referrer_page_is_reported(create_referral_with_page, get_detail):
    detail = await get_detail(await create_referral_with_page())

    assert detail["hasReferrerPage"] is True


async def test_revoked_referrer_page_is_not_reported(create_referral_with_page, get_detail, clock):
    detail = await get_detail(await create_referral_with_page(revoked_at=clock.get_now()))

    assert detail["hasReferrerPage"] is False


async def test_expired_referrer_page_is_not_reported(create_referral_with_page, get_detail, clock):
    referral = await create_referral_with_page()

    clock.advance_time(timedelta(days=2))

    assert (await get_detail(referral))["hasReferrerPage"] is False


async def test_referral_of_another_rep_is_not_found(client, factory, other_rep):
    referral = await factory.create_referral(other_rep)

    response = await client.get(f"/referrals/{referral.id}")

    assert response.status_code == 404
