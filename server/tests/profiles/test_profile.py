import asyncio

import pytest

from saakh.models.company import CompanyLink, CompanyLinkStatus

PRIYA = {"name": "Priya Deshmukh", "title": "Solar consultant", "bio": "Rooftops in Pune."}


async def get_profile(client):
    return (await client.get("/profile")).json()


async def create_company_link(factory, rep, status):
    await factory.insert_row(
        CompanyLink,
        rep_id=rep.id,
        company_id="suryoday",
        company_name="Suryoday Solar",
        directory_review_url="https://directory.example/suryoday",
        status=status,
    )


async def test_new_rep_has_no_name_and_no_public_page(new_client):
    profile = await get_profile(new_client)

    assert (profile["name"], profile["publicUrl"]) == ("", None)


async def test_saved_fields_are_returned(new_client):
    await new_client.put("/profile", json=PRIYA)

    assert (await get_profile(new_client)).items() >= PRIYA.items()


async def test_bio_of_501_characters_is_refused_with_its_length(new_client):
    response = await new_client.put("/profile", json={**PRIYA, "bio": "a" * 501})

    assert response.json()["fieldErrors"] == {"bio": "Use at most 500 characters. This has 501."}


async def test_refused_profile_saves_nothing(new_client):
    expected = await get_profile(new_client)

    await new_client.put("/profile", json={**PRIYA, "bio": "a" * 501})

    assert await get_profile(new_client) == expected


async def test_crlf_and_an_emoji_each_count_as_one_character(client):
    response = await client.put("/profile", json={**PRIYA, "bio": "a" * 498 + "\r\n😀"})

    assert response.json()["bio"] == "a" * 498 + "\n😀"


async def test_blank_name_is_refused(client):
    response = await client.put("/profile", json={**PRIYA, "name": "  "})

    assert response.json()["fieldErrors"] == {"name": "Enter a name."}


async def test_markup_in_a_name_is_stored_as_text(client):
    response = await client.put("/profile", json={**PRIYA, "name": "<b>Asha</b>"})

    assert response.json()["name"] == "<b>Asha</b>"


async def test_public_phone_is_stored_in_e164(client):
    response = await client.put("/profile", json={**PRIYA, "publicPhone": "098765 43210"})

    assert response.json()["publicPhone"] == "+919876543210"


async def test_blank_social_link_removes_the_saved_one(client):
    await client.put("/profile", json={**PRIYA, "instagramUrl": "@sample.rep"})

    response = await client.put("/profile", json={**PRIYA, "instagramUrl": ""})

    assert response.json()["instagramUrl"] is None


@pytest.mark.parametrize("field", ["instagramUrl", "facebookUrl", "linkedinUrl"])
async def test_script_url_is_refused_beside_its_field(client, field):
    response = await client.put("/profile", json={**PRIYA, field: "javascript:alert(1)"})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_saving_leaves_other_reps_unchanged(client, create_client, other_rep):
    await client.put("/profile", json=PRIYA)

    assert (await get_profile(await create_client(other_rep)))["name"] == other_rep.name


async def test_connected_company_is_named(client, factory, rep):
    await create_company_link(factory, rep, CompanyLinkStatus.CONNECTED)

    assert (await get_profile(client))["companyName"] == "Suryoday Solar"


@pytest.mark.parametrize("status", [CompanyLinkStatus.PENDING, CompanyLinkStatus.REJECTED])
async def test_unconnected_company_is_not_named(client, factory, rep, status):
    await create_company_link(factory, rep, status)

    assert (await get_profile(client))["companyName"] is None


async def test_only_the_first_save_creates_starter_templates(new_client):
    await asyncio.gather(*[new_client.put("/profile", json=PRIYA) for _ in range(3)])

    templates = (await new_client.get("/templates")).json()["items"]
    assert sorted(template["type"] for template in templates) == ["endorsement", "referral"]
