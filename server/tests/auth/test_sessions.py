from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from saakh.auth.tasks import delete_expired_credentials
from saakh.models.auth import RepSession


async def test_sign_out_revokes_the_token(client):
    await client.delete("/auth/session")

    assert (await client.get("/contacts")).status_code == 401


async def test_sign_out_keeps_other_sessions(client, create_client, rep):
    second_client = await create_client(rep)

    await client.delete("/auth/session")

    assert (await second_client.get("/contacts")).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 401)])
async def test_session_lasts_90_days(client, clock, day_count, expected_status):
    clock.advance_time(timedelta(days=day_count))

    assert (await client.get("/contacts")).status_code == expected_status


async def test_token_signed_with_another_secret_is_refused(client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    other_key = jwt.Key.load("x" * 32, "HS256")
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, other_key)}"

    assert (await client.get("/contacts")).status_code == 401


async def test_cleanup_deletes_only_expired_sessions(create_client, rep, other_rep, clock, runtime):
    await create_client(rep)
    clock.advance_time(timedelta(days=90))
    await create_client(other_rep)

    await delete_expired_credentials(runtime)

    assert (await runtime.execute(select(RepSession.rep_id))).scalars().all() == [other_rep.id]
