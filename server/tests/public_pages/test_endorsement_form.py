import pytest
from sqlalchemy import select

from saakh.models.activity import Activity
from tests.pages import (
    DIRECTORY_REVIEW_URL,
    ENDORSEMENT_FIELDS,
    MAP_REVIEW_URL,
    create_company_link,
    get_text,
    list_attributes,
    open_form,
    submit_form,
)


@pytest.fixture
async def request_row(factory, rep):
    return await factory.create_request(rep)


@pytest.fixture
def submit_endorsement(anonymous_client, request_row):
    return lambda **fields: submit_form(anonymous_client, request_row, ENDORSEMENT_FIELDS | fields)


async def get_endorsement(client):
    (endorsement,) = (await client.get("/endorsements")).json()["items"]
    return endorsement


def list_review_urls(response):
    return list_attributes(response, "a[target=_blank]", "href")


async def test_form_names_the_rep(anonymous_client, request_row):
    response = await open_form(anonymous_client, request_row)

    assert get_text(response, "h1") == "How was working with Priya?"


async def test_form_prefills_the_recipient_name(anonymous_client, request_row):
    response = await open_form(anonymous_client, request_row)

    assert list_attributes(response, "#author_name", "value") == ["Farhan Shaikh"]


async def test_submission_appears_in_the_reps_list(client, submit_endorsement):
    await submit_endorsement()

    expected = {"authorName": "Anita Kulkarni", "rating": 5, "text": "Clear quote."}
    assert expected.items() <= (await get_endorsement(client)).items()


async def test_submission_is_recorded_as_activity(runtime, submit_endorsement):
    await submit_endorsement()

    title = (await runtime.execute(select(Activity.title))).scalar_one()
    assert title == "5-star endorsement from Anita Kulkarni"


async def test_text_length_counts_code_points_after_crlf_becomes_lf(client, submit_endorsement):
    await submit_endorsement(text="क" * 998 + "\r\n🙂")

    assert (await get_endorsement(client))["text"] == "क" * 998 + "\n🙂"


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("rating", "", "Choose from 1 to 5 stars."),
        ("rating", "0", "Choose from 1 to 5 stars."),
        ("rating", "6", "Choose from 1 to 5 stars."),
        ("rating", "4.5", "Choose from 1 to 5 stars."),
        ("text", " \r\n", "Write a few words."),
        ("text", "a" * 1001, "Use at most 1000 characters. This has 1001."),
        ("text", "a\x00b", "This has a hidden character that we can't save. Type it again."),
        ("author_name", " ", "Enter a name."),
    ],
)
async def test_invalid_field_shows_its_message(submit_endorsement, field, value, expected_message):
    response = await submit_endorsement(**{field: value})

    assert response.status_code == 422
    assert get_text(response, f"#{field}-description") == expected_message


async def test_invalid_submission_keeps_the_input(submit_endorsement):
    response = await submit_endorsement(rating="4", text="</textarea><b>Good</b>", author_name="")

    assert list_attributes(response, "[checked]", "value") == ["4"]
    assert get_text(response, "textarea") == "</textarea><b>Good</b>"


@pytest.mark.parametrize("rating", ["1", "3", "5"])
async def test_every_rating_gets_both_company_review_links(
    factory, rep, submit_endorsement, rating
):
    await create_company_link(factory, rep)

    response = await submit_endorsement(rating=rating)

    assert list_review_urls(response) == [DIRECTORY_REVIEW_URL, MAP_REVIEW_URL]


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_unconnected_company_gets_no_review_links(factory, rep, submit_endorsement, status):
    await create_company_link(factory, rep, status)

    assert list_review_urls(await submit_endorsement()) == []


@pytest.mark.parametrize(("status", "expected"), [("connected", True), ("pending", False)])
async def test_endorsement_records_whether_a_company_review_was_prompted(
    client, factory, rep, submit_endorsement, status, expected
):
    await create_company_link(factory, rep, status)

    await submit_endorsement()

    assert (await get_endorsement(client))["companyReviewPrompted"] is expected
