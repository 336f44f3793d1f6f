import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.endorsements.summary import compute_average_rating


@pytest.mark.parametrize(
    ("counts_by_rating", "expected"),
    [({5: 1, 4: 3}, 4.3), ({5: 7, 4: 13}, 4.4), ({5: 1, 4: 2}, 4.3), ({5: 19, 4: 1}, 5.0)],
)
def test_average_is_rounded_half_up_to_one_decimal(counts_by_rating, expected):
    assert compute_average_rating(counts_by_rating) == expected


@given(st.dictionaries(st.integers(1, 5), st.integers(1, 10_000), min_size=1))
def test_average_lies_between_the_lowest_and_highest_rating(counts_by_rating):
    average = compute_average_rating(counts_by_rating)

    assert min(counts_by_rating) <= average <= max(counts_by_rating)


async def test_summary_without_endorsements_has_no_average(client):
    summary = (await client.get("/endorsements/summary")).json()

    assert (summary["count"], summary["average"]) == (0, None)


async def test_breakdown_lists_every_rating_from_highest_to_lowest(client, factory, rep):
    for rating in (5, 5, 3):
        await factory.create_endorsement(rep, rating=rating)

    breakdown = (await client.get("/endorsements/summary")).json()["breakdown"]

    counts = [(row["rating"], row["count"]) for row in breakdown]
    assert counts == [(5, 2), (4, 0), (3, 1), (2, 0), (1, 0)]


async def test_summary_omits_hidden_endorsements(client, factory, rep):
    await factory.create_endorsement(rep, rating=5)
    await factory.create_endorsement(rep, rating=1, visible=False)

    summary = (await client.get("/endorsements/summary")).json()

    assert (summary["count"], summary["average"]) == (1, 5.0)


async def test_summary_omits_endorsements_of_other_reps(client, factory, other_rep):
    await factory.create_endorsement(other_rep)

    assert (await client.get("/endorsements/summary")).json()["count"] == 0
