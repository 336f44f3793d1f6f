import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factory import CUSTOMER_PHONE
from saakh.models.referral import Referral
from saakh.models.request import Request
from tests.pages import REFERRAL_FIELDS, get_text, list_texts

SECOND_REFERRAL = REFERRAL_FIELDS | {"lead_name": "Rohan Mehta", "lead_phone": "98765 43210"}


@pytest.fixture
async def page_url(submit_referral):
    return (await submit_referral()).url


async def revoke_page(client, runtime):
    referral_id = (await runtime.execute(select(Referral.id))).scalar_one()
    return await client.delete(f"/referrals/{referral_id}/referrer-page")


async def get_request_of_form(runtime, form):
    statement = select(Request).filter_by(token=form.url.params["token"])
    return (await runtime.execute(statement)).one()


async def test_repeat_form_shows_the_current_offer(browser_client, client, page_url):
    offer = {"mode": "on_referral", "referralAmount": 75_000, "saleAmount": 0}
    await client.put("/payout-settings", json=offer)

    form = await browser_client.post(page_url)

    assert list_texts(form, ".rewards li") == ["₹750 when you refer"]


async def test_repeat_referral_joins_the_same_page(browser_client, page_url):
    form = await browser_client.post(page_url)

    response = await browser_client.post(form.url, data=SECOND_REFERRAL)

    assert response.url == page_url
    assert list_texts(response, "h2") == ["Your referral of Rohan", "Your referral of Sana"]


async def test_repeat_request_has_the_referrer_page_channel(browser_client, runtime, page_url):
    request_row = await get_request_of_form(runtime, await browser_client.post(page_url))

    assert (request_row.delivery_channel, request_row.sms_id) == ("referrer_page", None)


async def test_repeat_request_of_a_forwarded_link_keeps_the_original_recipient(
    browser_client, runtime, submit_referral
):
    page = await submit_referral(referrer_phone="98765 43210")

    request_row = await get_request_of_form(runtime, await browser_client.post(page.url))

    assert request_row.recipient_phone == CUSTOMER_PHONE


async def test_form_token_does_not_open_the_page(browser_client, page_url):
    form = await browser_client.post(page_url)

    assert (await browser_client.get("/referrer", params=form.url.params)).status_code == 404


async def test_at_most_10_concurrent_repeat_requests_are_accepted(browser_client, page_url):
    responses = await asyncio.gather(*(browser_client.post(page_url) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [200] * 10 + [429] * 2


async def test_daily_limit_resets_after_a_day(browser_client, clock, page_url):
    for _ in range(10):
        await browser_client.post(page_url)
    clock.advance_time(timedelta(days=1))

    assert (await browser_client.post(page_url)).status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(("day_count", "expected_status"), [(179, 200), (180, 410)])
async def test_page_works_for_180_days(
    browser_client, clock, page_url, method, day_count, expected_status
):
    clock.advance_time(timedelta(days=day_count))

    assert (await browser_client.request(method, page_url)).status_code == expected_status


async def test_repeat_form_expires_with_its_page(browser_client, clock, page_url):
    clock.advance_time(timedelta(days=179))
    form = await browser_client.post(page_url)
    clock.advance_time(timedelta(days=1))

    assert (await browser_client.get(form.url)).status_code == 410


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_revoked_page_shows_as_expired(browser_client, client, runtime, page_url, method):
    await revoke_page(client, runtime)

    response = await browser_client.request(method, page_url)

    assert get_text(response, "h1") == "This link has expired"


async def test_revocation_expires_an_open_repeat_form(browser_client, client, runtime, page_url):
    form = await browser_client.post(page_url)
    await revoke_page(client, runtime)

    assert (await browser_client.post(form.url, data=SECOND_REFERRAL)).status_code == 410


@pytest.mark.usefixtures("page_url")
async def test_revocation_by_another_rep_returns_404(create_client, other_rep, runtime):
    response = await revoke_page(await create_client(other_rep), runtime)

    assert response.status_code == 404
