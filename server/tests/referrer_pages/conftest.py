import pytest

from tests.pages import HYBRID_OFFER, REFERRAL_FIELDS, submit_form


@pytest.fixture
def browser_client(anonymous_client):
    anonymous_client.follow_redirects = True
    return anonymous_client


@pytest.fixture
def submit_referral(browser_client, factory, rep):
    """Answer a new referral request, and return the response of its referrer page."""

    async def submit_referral(**fields):
        request_row = await factory.create_request(rep, type="referral", **HYBRID_OFFER)
        return await submit_form(browser_client, request_row, REFERRAL_FIELDS | fields)

    return submit_referral
