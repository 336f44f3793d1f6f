import pytest

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE, LEAD_NAME, LEAD_PHONE
from saakh.models.request import RequestType
from saakh.offers.schemas import Offer
from saakh.referrals.creation import create_referral
from saakh.referrals.schemas import ReferralSubmission

SUBMISSION = {
    "referrer_name": CUSTOMER_NAME,
    "referrer_phone": CUSTOMER_PHONE,
    "referrer_upi": "farhan@okbank",
    "lead_name": LEAD_NAME,
    "lead_phone": LEAD_PHONE,
}


@pytest.fixture
def submit_referral(runtime, factory, rep):
    """Answers a new request whose offer is ₹500 for the referral and ₹2,000 for the sale."""

    async def submit_referral(*, rep=rep, mode="hybrid", contact_id=None, **fields):
        request = await factory.create_request(
            rep, type=RequestType.REFERRAL, contact_id=contact_id
        )
        submission = ReferralSubmission(**SUBMISSION | fields)
        offer = Offer(mode=mode, referral_amount=50_000, sale_amount=200_000)
        async with runtime.begin() as transaction:
            return await create_referral(
                transaction, rep.id, submission, offer, request_row=request
            )

    return submit_referral


@pytest.fixture
def get_detail(client):
    async def get_detail(referral):
        return (await client.get(f"/referrals/{referral.id}")).json()

    return get_detail


@pytest.fixture
def set_status(client):
    async def set_status(referral, status):
        return await client.put(f"/referrals/{referral.id}/status", json={"status": status})

    return set_status
