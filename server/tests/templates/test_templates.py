import pytest

from saakh.templates.starters import create_starter_templates

TEMPLATE = {"type": "endorsement", "title": "After a visit", "body": "Hi {first_name}: {link}"}


@pytest.fixture
async def template_url(client):
    response = await client.post("/templates", json=TEMPLATE)
    return f"/templates/{response.json()['id']}"


@pytest.fixture
async def starters(client, runtime, rep):
    async with runtime.begin() as transaction:
        await create_starter_templates(transaction, rep.id, rep.name)
    return (await client.get("/templates")).json()["items"]


async def list_titles(client):
    return [template["title"] for template in (await client.get("/templates")).json()["items"]]


def test_new_rep_has_one_starter_per_type(starters):
    assert sorted(starter["type"] for starter in starters) == ["endorsement", "referral"]


def test_starters_name_the_rep(starters):
    assert ["Priya Deshmukh" in starter["body"] for starter in starters] == [True, True]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("body", "Hi {first_name}", "Add {link} to the message, so that they can open your form."),
        ("body", "{link}" + "a" * 475, "Use at most 480 characters. This has 481."),
        ("title", "a" * 61, "Use at most 60 characters. This has 61."),
        ("title", " ", "Give the template a name."),
    ],
)
async def test_invalid_template_is_refused(client, field, value, expected):
    response = await client.post("/templates", json={**TEMPLATE, field: value})

    assert response.json()["fieldErrors"] == {field: expected}


async def test_edited_template_is_listed_first(client, template_url):
    await client.post("/templates", json={**TEMPLATE, "title": "Newer"})

    await client.put(template_url, json={**TEMPLATE, "title": "Edited"})

    assert await list_titles(client) == ["Edited", "Newer"]


async def test_delete_removes_the_template(client, template_url):
    await client.delete(template_url)

    assert await list_titles(client) == []


@pytest.mark.usefixtures("template_url")
async def test_list_omits_templates_of_other_reps(create_client, other_rep):
    assert await list_titles(await create_client(other_rep)) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_template_of_another_rep_is_not_found(create_client, other_rep, template_url, method):
    other_client = await create_client(other_rep)

    response = await other_client.request(method, template_url, json=TEMPLATE)

    assert response.status_code == 404
