from dataclasses import replace

import pytest
from sqlalchemy import select, update

from dev.factory import CUSTOMER_PHONE
from saakh.hashing import compute_hmac
from saakh.links import build_referrer_page_url
from saakh.models.payout import PaymentMethod, Payout, PayoutStatus
from saakh.models.sms import OptOut, OutboundSms
from saakh.referrer_pages.notices import notify_referrer_of_payment

BODY_WITHOUT_LINK = (
    "Priya Deshmukh has paid you Rs 500 for your referral. Thank you! Ref 700412345678."
)


@pytest.fixture
async def page(factory, rep):
    return await factory.create_referrer_page(rep)


@pytest.fixture
def create_payout(factory, rep, page):
    async def create_payout(**referral_values):
        request = await factory.create_request(rep)
        defaults = {"request_id": request.id, "referrer_page_id": page.id}
        referral = await factory.create_referral(rep, **defaults | referral_values)
        return await factory.create_payout(referral)

    return create_payout


async def record_payment(runtime, payout, method=PaymentMethod.PROVIDER, reference="700412345678"):
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            update(Payout)
            .where(Payout.id == payout.id)
            .values(
                status=PayoutStatus.PAID, paid_at=runtime.now, method=method, provider_ref=reference
            )
            .returning(Payout)
        )
        await notify_referrer_of_payment(transaction, result.one())


async def list_notices(runtime):
    statement = select(OutboundSms.recipient, OutboundSms.body).filter_by(status="queued")
    return (await runtime.execute(statement)).all()


async def test_number_that_received_the_request_gets_the_page_link(runtime, create_payout, page):
    await record_payment(runtime, await create_payout())

    page_url = build_referrer_page_url(runtime.settings, page.token)
    expected_body = f"{BODY_WITHOUT_LINK} Details: {page_url}"
    assert await list_notices(runtime) == [(CUSTOMER_PHONE, expected_body)]


async def test_other_number_gets_no_page_link(runtime, create_payout):
    await record_payment(runtime, await create_payout(referrer_phone="+919876543210"))

    assert await list_notices(runtime) == [("+919876543210", BODY_WITHOUT_LINK)]


async def test_referral_added_by_hand_gets_no_page_link(runtime, create_payout):
    await record_payment(runtime, await create_payout(request_id=None, referrer_page_id=None))

    assert await list_notices(runtime) == [(CUSTOMER_PHONE, BODY_WITHOUT_LINK)]


async def test_revoked_page_is_not_linked(runtime, client, create_payout):
    payout = await create_payout()
    await client.delete(f"/referrals/{payout.referral_id}/referrer-page")

    await record_payment(runtime, payout)

    assert await list_notices(runtime) == [(CUSTOMER_PHONE, BODY_WITHOUT_LINK)]


async def test_repeated_transfer_result_sends_one_notice(runtime, create_payout):
    payout = await create_payout()

    await record_payment(runtime, payout)
    await record_payment(runtime, payout)

    assert len(await list_notices(runtime)) == 1


async def test_corrected_manual_record_sends_one_notice(runtime, create_payout):
    payout = await create_payout()

    await record_payment(runtime, payout, PaymentMethod.CASH, reference=None)
    await record_payment(runtime, payout, PaymentMethod.UPI_APP)

    assert len(await list_notices(runtime)) == 1


async def test_second_transfer_of_a_payout_sends_its_own_notice(runtime, create_payout):
    payout = await create_payout()

    await record_payment(runtime, payout, reference="700400000001")
    await record_payment(runtime, payout, reference="700400000002")

    assert len(await list_notices(runtime)) == 2


async def test_opted_out_referrer_gets_no_notice(runtime, factory, settings, create_payout):
    await factory.insert_row(OptOut, phone_hmac=compute_hmac(settings, CUSTOMER_PHONE))

    await record_payment(runtime, await create_payout())

    assert await list_notices(runtime) == []


async def test_no_notice_is_sent_past_the_daily_limit(runtime, settings, create_payout):
    settings.sms_daily_limit = 0

    await record_payment(runtime, await create_payout())

    assert await list_notices(runtime) == []


class TestWithoutSmsProvider:
    @pytest.fixture
    def providers(self, providers):
        return replace(providers, sms=None)

    async def test_payment_is_recorded_without_a_notice(self, runtime, create_payout):
        await record_payment(runtime, await create_payout())

        assert await list_notices(runtime) == []
