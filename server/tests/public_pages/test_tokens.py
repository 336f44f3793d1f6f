import asyncio
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from saakh.errors import NotFoundError
from saakh.links import TOKEN_ALPHABET, TOKEN_LENGTH
from saakh.models.request import Request
from saakh.public_pages.dependencies import TOKEN_PATTERN, extract_identifier
from tests.pages import ENDORSEMENT_FIELDS, REFERRAL_FIELDS, get_text, open_form, submit_form

VALID_FIELDS = ENDORSEMENT_FIELDS | REFERRAL_FIELDS


@pytest.fixture(params=["endorsement", "referral"])
async def request_row(request, factory, rep):
    return await factory.create_request(rep, type=request.param)


async def reload_request(runtime, request_row):
    return (await runtime.execute(select(Request).filter_by(id=request_row.id))).one()


async def report_opened(client, request_row):
    return await client.post("/form/opened", params={"token": request_row.token})


@given(st.text(TOKEN_ALPHABET, min_size=TOKEN_LENGTH, max_size=TOKEN_LENGTH), st.text(".,!) ।"))
def test_punctuation_after_a_token_is_ignored(token, punctuation):
    assert extract_identifier(TOKEN_PATTERN, token + punctuation) == token


@given(st.text(TOKEN_ALPHABET, max_size=40).filter(lambda text: len(text) != TOKEN_LENGTH))
def test_token_of_another_length_is_refused(text):
    with pytest.raises(NotFoundError):
        extract_identifier(TOKEN_PATTERN, text)


async def test_link_preview_leaves_the_request_unchanged(anonymous_client, runtime, request_row):
    await open_form(anonymous_client, request_row)

    assert await reload_request(runtime, request_row) == request_row


async def test_form_is_not_cached_indexed_or_sent_as_a_referrer(anonymous_client, request_row):
    headers = (await open_form(anonymous_client, request_row)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "same-origin"


async def test_form_markup_omits_the_token_and_recipient_phone(anonymous_client, request_row):
    response = await open_form(anonymous_client, request_row)

    assert request_row.token not in response.text
    assert request_row.recipient_phone.removeprefix("+91") not in response.text.replace(" ", "")


async def test_interaction_marks_the_request_opened(anonymous_client, runtime, request_row):
    await report_opened(anonymous_client, request_row)

    assert (await reload_request(runtime, request_row)).opened_at is not None


async def test_later_interaction_keeps_the_first_time(anonymous_client, runtime, factory, rep):
    request_row = await factory.create_request(rep, opened_at=runtime.now - timedelta(days=1))

    await report_opened(anonymous_client, request_row)

    assert await reload_request(runtime, request_row) == request_row


async def test_submission_without_the_script_marks_the_request_opened(
    anonymous_client, runtime, request_row
):
    await submit_form(anonymous_client, request_row, VALID_FIELDS)

    assert (await reload_request(runtime, request_row)).opened_at is not None


async def test_invalid_submission_leaves_the_token_usable(anonymous_client, request_row):
    await submit_form(anonymous_client, request_row, {})

    assert (await open_form(anonymous_client, request_row)).status_code == 200


async def test_second_submission_shows_already_received(anonymous_client, request_row):
    await submit_form(anonymous_client, request_row, VALID_FIELDS)

    response = await submit_form(anonymous_client, request_row, VALID_FIELDS)

    assert (response.status_code, get_text(response, "h1")) == (409, "Already received")


async def test_one_of_several_concurrent_submissions_is_accepted(anonymous_client, request_row):
    responses = await asyncio.gather(
        *(submit_form(anonymous_client, request_row, VALID_FIELDS) for _ in range(4))
    )

    assert [response.status_code for response in responses].count(409) == 3


async def test_form_opens_until_30_days_have_passed(anonymous_client, clock, request_row):
    clock.advance_time(timedelta(days=30, minutes=-1))

    assert (await open_form(anonymous_client, request_row)).status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_token_expires_after_30_days(anonymous_client, clock, request_row, method):
    clock.advance_time(timedelta(days=30))

    response = await anonymous_client.request(
        method, "/form", params={"token": request_row.token}, data=VALID_FIELDS
    )

    assert (response.status_code, get_text(response, "h1")) == (410, "This link has expired")


async def test_used_token_shows_already_received_after_30_days(
    anonymous_client, clock, request_row
):
    await submit_form(anonymous_client, request_row, VALID_FIELDS)
    clock.advance_time(timedelta(days=30))

    assert get_text(await open_form(anonymous_client, request_row), "h1") == "Already received"
