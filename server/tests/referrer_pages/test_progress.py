from datetime import UTC, datetime

import pytest

from tests.pages import HYBRID_OFFER, REFERRAL_FIELDS, get_text, list_texts

JANUARY_4 = datetime(2027, 1, 4, tzinfo=UTC)
PAID = {"status": "paid", "paid_at": JANUARY_4}


@pytest.fixture
async def page(factory, rep):
    return await factory.create_referrer_page(rep)


@pytest.fixture
def create_referral(factory, rep, page):
    defaults = HYBRID_OFFER | {"referrer_page_id": page.id}
    return lambda **values: factory.create_referral(rep, **defaults | values)


@pytest.fixture
def open_page(anonymous_client, page):
    return lambda: anonymous_client.get("/referrer", params={"token": page.token})


async def test_submitted_form_leads_to_a_page_with_the_rewards(submit_referral):
    response = await submit_referral()

    assert get_text(response, "header") == "Thank you, Farhan ₹500 earned ₹2,000 more if Sana buys"


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({}, id="duplicate"),
        pytest.param({"lead_phone": REFERRAL_FIELDS["referrer_phone"]}, id="self_referred"),
        pytest.param({"lead_phone": "9812345678", "referrer_phone": "9876543210"}, id="forwarded"),
    ],
)
async def test_page_is_identical_for_a_referral_with_a_warning(submit_referral, fields):
    page_without_warning = await submit_referral()

    assert (await submit_referral(**fields)).text == page_without_warning.text


async def test_page_omits_other_referrals_with_the_same_referrer_phone(submit_referral):
    await submit_referral()

    response = await submit_referral(lead_name="Rohan Mehta")

    assert list_texts(response, "h2") == ["Your referral of Rohan"]


async def test_page_omits_notes_numbers_and_the_full_upi_id(open_page, factory, create_referral):
    referral = await create_referral(note="Call after 6", rep_note="Wants a discount")
    await factory.create_payout(referral)

    html = (await open_page()).raise_for_status().text

    private_values = (referral.note, referral.rep_note, referral.lead_phone, referral.referrer_upi)
    assert [value for value in private_values if value in html] == []


@pytest.mark.parametrize(
    ("payout_values", "expected_step"),
    [
        ({"status": "due"}, "₹500 to be paid to fa••••@okbank"),
        ({"status": "failed"}, "₹500 to be paid to fa••••@okbank"),
        ({"status": "due", "payee_upi": None}, "₹500 to be paid"),
        ({"status": "cancelled"}, "₹500 reward cancelled"),
        (PAID | {"method": "cash"}, "₹500 paid in cash 4 Jan 2027"),
        (
            PAID | {"method": "provider", "provider_ref": "700412345678"},
            "₹500 paid to fa••••@okbank 4 Jan 2027 · Reference 700412345678",
        ),
    ],
)
async def test_timeline_describes_the_payout(
    open_page, factory, create_referral, payout_values, expected_step
):
    await factory.create_payout(await create_referral(), **payout_values)

    assert expected_step in list_texts(await open_page(), ".timeline li")


@pytest.mark.parametrize(
    ("referral_values", "expected_steps"),
    [
        ({"status": "new"}, ["Priya will get in touch", "₹2,000 when the sale closes"]),
        (
            {"status": "contacted", "contacted_at": JANUARY_4},
            ["Priya got in touch", "₹2,000 when the sale closes"],
        ),
        ({"status": "sold", "sold_at": JANUARY_4}, ["The sale closed"]),
        ({"status": "lost"}, ["No sale this time"]),
    ],
)
async def test_timeline_describes_the_referral_status(
    open_page, create_referral, referral_values, expected_steps
):
    await create_referral(**referral_values)

    assert list_texts(await open_page(), ".step-title") == ["Referral received", *expected_steps]


async def test_header_totals_the_payouts_of_all_referrals(open_page, factory, create_referral):
    for payout_values in (PAID, PAID, {"status": "processing"}, {"status": "cancelled"}):
        await factory.create_payout(await create_referral(status="lost"), **payout_values)

    header = get_text(await open_page(), "header")

    assert header == "Thank you, Farhan ₹1,000 paid ₹500 still to be paid"


async def test_header_without_a_reward_names_no_amount(open_page, create_referral):
    await create_referral(mode="on_referral", referral_amount=0)

    assert get_text(await open_page(), "header") == "Thank you, Farhan Referral sent"
