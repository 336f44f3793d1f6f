import pytest


async def list_referrals(client, **params):
    return (await client.get("/referrals", params=params)).json()["items"]


async def list_lead_names(client, **params):
    return [referral["leadName"] for referral in await list_referrals(client, **params)]


async def test_newest_referral_is_first(client, factory, rep):
    await factory.create_referral(rep, lead_name="Kabir")
    await factory.create_referral(rep, lead_name="Rohan")

    assert await list_lead_names(client) == ["Rohan", "Kabir"]


async def test_list_omits_referrals_of_other_reps(client, factory, other_rep):
    await factory.create_referral(other_rep)

    assert await list_referrals(client) == []


@pytest.mark.parametrize(
    ("status_filter", "expected_statuses"), [("sold", ["sold"]), ("open", ["contacted", "new"])]
)
async def test_list_is_filtered_by_status(client, factory, rep, status_filter, expected_statuses):
    for status in ["new", "contacted", "sold", "lost"]:
        await factory.create_referral(rep, status=status)

    referrals = await list_referrals(client, status=status_filter)

    assert [referral["status"] for referral in referrals] == expected_statuses


@pytest.mark.parametrize(
    "search_text",
    ["  sana   NAIR ", "farhan", "099887 76655", "+91 99887-76655", "७६६५५", "91234 567"],
)
async def test_search_matches_names_and_numbers_as_typed(client, factory, rep, search_text):
    await factory.create_referral(rep)
    await factory.create_referral(
        rep,
        lead_name="Rohan Mehta",
        lead_phone="+919811122233",
        referrer_name="Anita Kulkarni",
        referrer_phone="+919876543210",
    )

    assert await list_lead_names(client, q=search_text) == ["Sana Nair"]


async def test_search_matches_a_devanagari_name(client, factory, rep):
    await factory.create_referral(rep)
    await factory.create_referral(rep, lead_name="मीरा जोशी")

    assert await list_lead_names(client, q="जोशी") == ["मीरा जोशी"]


@pytest.mark.parametrize("search_text", ["%", "S_na", "\\"])
async def test_search_has_no_wildcards(client, factory, rep, search_text):
    await factory.create_referral(rep)

    assert await list_referrals(client, q=search_text) == []


async def test_search_with_a_nul_character_is_refused(client):
    response = await client.get("/referrals", params={"q": "Sana\x00"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("sale_payout_status", "expected_totals"),
    [
        ("due", (200_000, 0, 50_000)),
        ("processing", (0, 200_000, 50_000)),
        ("failed", (200_000, 0, 50_000)),
        ("paid", (0, 0, 250_000)),
        ("cancelled", (0, 0, 50_000)),
    ],
)
async def test_row_totals_its_payouts(client, factory, rep, sale_payout_status, expected_totals):
    referral = await factory.create_referral(rep)
    await factory.create_payout(referral, amount=50_000, status="paid")
    await factory.create_payout(referral, kind="sale", amount=200_000, status=sale_payout_status)

    [row] = await list_referrals(client)

    assert (row["dueAmount"], row["processingAmount"], row["paidAmount"]) == expected_totals


@pytest.mark.parametrize("flag", ["is_duplicate", "is_self_referred", "is_forwarded"])
async def test_row_reports_a_warning(client, factory, rep, flag):
    await factory.create_referral(rep, **{flag: True})

    [row] = await list_referrals(client)

    assert row["hasWarning"] is True
