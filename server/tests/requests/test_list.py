import pytest


async def list_requests(client):
    return (await client.get("/requests")).json()["items"]


@pytest.mark.parametrize(
    ("timestamp_columns", "expected"),
    [
        ([], "sent"),
        (["opened_at"], "opened"),
        (["opened_at", "completed_at"], "completed"),
        (["opened_at", "expires_at"], "expired"),
        (["completed_at", "expires_at"], "completed"),
    ],
)
async def test_status_follows_the_timestamps(
    client, factory, rep, runtime, timestamp_columns, expected
):
    await factory.create_request(rep, **dict.fromkeys(timestamp_columns, runtime.now))

    [request] = await list_requests(client)

    assert request["status"] == expected


async def test_opened_link_overrides_an_unknown_send_result(client, factory, rep, runtime):
    sms = await factory.create_sms(rep, status="failed", failure_reason="unknown_result")
    await factory.create_request(rep, sms_id=sms.id, opened_at=runtime.now)

    [request] = await list_requests(client)

    assert (request["status"], request["reason"]) == ("opened", None)


async def test_newest_request_is_listed_first(client, factory, rep):
    for name in ["Older", "Newer"]:
        await factory.create_request(rep, recipient_name=name)

    assert [request["name"] for request in await list_requests(client)] == ["Newer", "Older"]


async def test_list_omits_requests_of_other_reps(client, factory, other_rep):
    await factory.create_request(other_rep)

    assert await list_requests(client) == []
