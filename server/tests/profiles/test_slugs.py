import asyncio
import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.profiles.slugs import MAX_BASE_LENGTH, build_base_slug

DEVANAGARI_TEXT = st.text(st.characters(min_codepoint=0x0900, max_codepoint=0x097F), max_size=80)


async def save_name(client, name):
    response = await client.put("/profile", json={"name": name})
    return response.json()["publicUrl"].rpartition("/reps/")[2]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Priya Deshmukh", "priya-deshmukh"),
        ("José D'Souza", "jose-d-souza"),
        ("प्रिया देशमुख", "priya-deshmukh"),
        ("राहुल शर्मा", "rahul-sharma"),
        ("संजय सिंह", "sanjay-singh"),
        ("अनिता कुलकर्णी", "anita-kulkarni"),
        ("फ़रहान शेख़", "farhan-shekh"),
        ("शंभू भटनागर", "shambhu-bhatnagar"),
        ("Chetan जोशी", "chetan-joshi"),
        ("😀", "rep"),
    ],
)
def test_slug_reads_like_the_name(name, expected):
    assert build_base_slug(name) == expected


@given(st.text(max_size=80) | DEVANAGARI_TEXT)
def test_any_name_gives_a_short_url_safe_slug(name):
    assert re.fullmatch(f"[a-z0-9-]{{1,{MAX_BASE_LENGTH}}}", build_base_slug(name))


async def test_first_save_assigns_the_slug_of_the_name(new_client):
    assert await save_name(new_client, "Asha Rao") == "asha-rao"


async def test_change_of_name_keeps_the_slug(new_client):
    await save_name(new_client, "Asha Rao")

    assert await save_name(new_client, "Asha Menon") == "asha-rao"


async def test_concurrent_namesakes_get_distinct_slugs(create_new_client):
    clients = [await create_new_client() for _ in range(4)]

    slugs = await asyncio.gather(*[save_name(client, "Asha Rao") for client in clients])

    assert len(set(slugs)) == 4


async def test_slug_of_a_deleted_account_is_not_reused(new_client, create_new_client):
    await save_name(new_client, "Asha Rao")
    (await new_client.delete("/account")).raise_for_status()

    slug = await save_name(await create_new_client(), "Asha Rao")

    assert re.fullmatch(r"asha-rao-\d\d", slug)
