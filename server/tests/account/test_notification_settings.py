PATH = "/account/notification-settings"


async def test_unread_email_is_enabled_by_default(client):
    assert (await client.get(PATH)).json() == {"isUnreadEmailEnabled": True}


async def test_unread_email_can_be_disabled(client):
    await client.put(PATH, json={"isUnreadEmailEnabled": False})

    assert (await client.get(PATH)).json() == {"isUnreadEmailEnabled": False}


async def test_change_does_not_affect_other_reps(client, create_client, other_rep):
    other_client = await create_client(other_rep)

    await client.put(PATH, json={"isUnreadEmailEnabled": False})

    assert (await other_client.get(PATH)).json() == {"isUnreadEmailEnabled": True}
