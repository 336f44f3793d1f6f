import pytest
from sqlalchemy import select

from saakh.models.payout import Payout
from saakh.models.referral import Referral
from tests.pages import (
    HYBRID_OFFER,
    REFERRAL_FIELDS,
    get_text,
    list_attributes,
    list_texts,
    open_form,
    parse_page,
    submit_form,
)


@pytest.fixture
async def request_row(factory, rep):
    return await factory.create_request(rep, type="referral", **HYBRID_OFFER)


@pytest.mark.parametrize(
    ("mode", "expected_rewards"),
    [
        ("hybrid", ["₹500 when you refer", "₹2,000 more if they buy"]),
        ("on_referral", ["₹500 when you refer"]),
        ("on_sale", ["₹2,000 if they buy"]),
    ],
)
async def test_form_shows_the_offer_of_the_request(
    anonymous_client, factory, rep, mode, expected_rewards
):
    offer = HYBRID_OFFER | {"mode": mode}
    request_row = await factory.create_request(rep, type="referral", **offer)

    response = await open_form(anonymous_client, request_row)

    assert list_texts(response, ".rewards li") == expected_rewards


async def test_form_without_a_reward_asks_for_no_upi_id(anonymous_client, factory, rep):
    request_row = await factory.create_request(rep, type="referral")

    response = await open_form(anonymous_client, request_row)

    field_names = set(list_attributes(response, "form [name]", "name"))
    assert field_names == REFERRAL_FIELDS.keys() - {"referrer_upi"}


async def test_numbers_and_upi_id_are_stored_normalized(anonymous_client, runtime, request_row):
    await submit_form(anonymous_client, request_row, REFERRAL_FIELDS)

    statement = select(Referral.lead_phone, Referral.referrer_phone, Referral.referrer_upi)
    expected = ("+919988776655", "+919123456789", "farhan@okbank")
    assert (await runtime.execute(statement)).one() == expected


async def test_payout_uses_the_offer_of_the_request(anonymous_client, runtime, request_row):
    await submit_form(anonymous_client, request_row, REFERRAL_FIELDS)

    assert (await runtime.execute(select(Payout.amount))).scalar_one() == 50_000


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("lead_name", "", "Enter a name."),
        ("lead_phone", "+91 98123456789", "Enter one full phone number, like 98765 43210."),
        ("referrer_phone", "", "Enter one full phone number, like 98765 43210."),
        ("referrer_upi", "a@gmail.com", "Enter a UPI ID, like name@okaxis or 9876543210@ybl."),
    ],
)
async def test_invalid_field_shows_its_message(
    anonymous_client, request_row, field, value, expected_message
):
    response = await submit_form(anonymous_client, request_row, REFERRAL_FIELDS | {field: value})

    assert response.status_code == 422
    assert get_text(response, f"#{field}-description") == expected_message


async def test_invalid_submission_keeps_the_input(anonymous_client, request_row):
    fields = REFERRAL_FIELDS | {"lead_name": '"><b>Asha</b>', "lead_phone": "12345"}

    page = parse_page(await submit_form(anonymous_client, request_row, fields))

    controls = page.select("form [name]")
    assert {control["name"]: control.get("value", control.text) for control in controls} == fields
