ANITA = {"name": "Anita Kulkarni", "phone": "098765 43210"}


async def list_names(client):
    return [contact["name"] for contact in (await client.get("/contacts")).json()["items"]]


async def test_created_contact_has_an_e164_number(client):
    response = await client.post("/contacts", json=ANITA)

    assert response.json()["phone"] == "+919876543210"


async def test_blank_email_is_stored_as_null(client):
    response = await client.post("/contacts", json={**ANITA, "email": " "})

    assert response.json()["email"] is None


async def test_number_with_an_extra_digit_is_refused(client):
    response = await client.post("/contacts", json={**ANITA, "phone": "+91 98123456789"})

    assert response.json()["fieldErrors"] == {
        "phone": "Enter one full phone number, like 98765 43210."
    }


async def test_repeated_create_returns_the_stored_contact(client):
    first = await client.post("/contacts", json=ANITA)
    second = await client.post("/contacts", json={**ANITA, "phone": "+919876543210"})

    assert second.json() == first.json()


async def test_saved_number_under_another_name_is_refused(client):
    await client.post("/contacts", json=ANITA)

    response = await client.post("/contacts", json={**ANITA, "name": "Vikram Rao"})

    assert response.json()["code"] == "duplicate_contact"


async def test_list_is_sorted_by_name_ignoring_case(client, factory, rep):
    for index, name in enumerate(["Vikram", "anita", "Farhan"]):
        await factory.create_contact(rep, name=name, phone=f"+91987654321{index}")

    assert await list_names(client) == ["anita", "Farhan", "Vikram"]


async def test_list_omits_contacts_of_other_reps(client, factory, other_rep):
    await factory.create_contact(other_rep)

    assert await list_names(client) == []


async def test_update_changes_the_contact(client, factory, rep):
    contact = await factory.create_contact(rep)

    await client.put(f"/contacts/{contact.id}", json=ANITA)

    assert await list_names(client) == ["Anita Kulkarni"]


async def test_update_to_a_saved_number_is_refused(client, factory, rep):
    await client.post("/contacts", json=ANITA)
    contact = await factory.create_contact(rep)

    response = await client.put(f"/contacts/{contact.id}", json=ANITA)

    assert response.json()["code"] == "duplicate_contact"


async def test_delete_removes_the_contact(client, factory, rep):
    contact = await factory.create_contact(rep)

    await client.delete(f"/contacts/{contact.id}")

    assert await list_names(client) == []
