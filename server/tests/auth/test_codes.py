import asyncio
import re
from dataclasses import replace
from datetime import timedelta

import pytest

from saakh.providers.email import EmailDeliveryError

EMAIL = "priya@example.com"


@pytest.fixture
def request_code(anonymous_client, fakes):
    async def request_code(email=EMAIL):
        await anonymous_client.post("/auth/start", json={"email": email})
        emails = await fakes.email.list_emails()
        return re.search(r"\d{6}", emails[-1]["body"])[0]

    return request_code


@pytest.fixture
def fail_attempts(request_code, clock):
    async def fail_attempts(client, attempt_count):
        for _ in range(attempt_count // 5):
            clock.advance_time(timedelta(minutes=15))
            incorrect_code = alter_code(await request_code())
            for _ in range(5):
                await submit_code(client, incorrect_code)

    return fail_attempts


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/code", json={"email": email, "code": code})


def alter_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_emailed_code_returns_a_working_token(anonymous_client, request_code):
    token = (await submit_code(anonymous_client, await request_code())).json()["token"]

    response = await anonymous_client.get("/contacts", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_address_ignores_case_and_spaces(anonymous_client, request_code, factory):
    rep = await factory.create_rep(email=EMAIL)

    response = await submit_code(anonymous_client, await request_code(" Priya@Example.COM "))

    assert response.json()["repId"] == str(rep.id)


async def test_code_pasted_with_a_space_is_accepted(anonymous_client, request_code):
    code = await request_code()

    response = await submit_code(anonymous_client, f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_start_answers_the_same_for_known_and_unknown_addresses(anonymous_client, rep):
    known = await anonymous_client.post("/auth/start", json={"email": rep.email})
    unknown = await anonymous_client.post("/auth/start", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_single_use_under_concurrent_submissions(anonymous_client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(submit_code(anonymous_client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_ten_minutes(anonymous_client, request_code, clock):
    code = await request_code()
    clock.advance_time(timedelta(minutes=10))

    response = await submit_code(anonymous_client, code)

    assert response.json()["code"] == "expired_code"


async def test_code_of_another_address_is_refused(anonymous_client, request_code):
    response = await submit_code(anonymous_client, await request_code("arjun@example.com"))

    assert response.status_code == 422


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(
    anonymous_client, request_code, failure_count, expected_status
):
    code = await request_code()
    for _ in range(failure_count):
        await submit_code(anonymous_client, alter_code(code))

    response = await submit_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_sixth_code_in_an_hour_is_refused(anonymous_client, request_code):
    for _ in range(5):
        await request_code()

    response = await anonymous_client.post("/auth/start", json={"email": EMAIL})

    assert response.json()["code"] == "code_limit"


async def test_ip_address_is_limited_to_200_codes_an_hour(anonymous_client):
    for index in range(200):
        await anonymous_client.post("/auth/start", json={"email": f"rep{index}@example.com"})

    response = await anonymous_client.post("/auth/start", json={"email": EMAIL})

    assert response.json()["code"] == "code_limit"


async def test_20_failures_lock_the_address_for_that_ip_address(
    anonymous_client, request_code, fail_attempts
):
    await fail_attempts(anonymous_client, 20)

    response = await submit_code(anonymous_client, await request_code())

    assert response.json()["code"] == "sign_in_locked"


async def test_20_failures_do_not_lock_another_ip_address(
    anonymous_client, create_client, request_code, fail_attempts
):
    await fail_attempts(await create_client(ip_address="127.0.0.2"), 20)

    response = await submit_code(anonymous_client, await request_code())

    assert response.status_code == 200


async def test_100_failures_lock_the_address_for_every_ip_address(
    anonymous_client, create_client, request_code, fail_attempts
):
    for index in range(5):
        await fail_attempts(await create_client(ip_address=f"127.0.1.{index}"), 20)

    response = await submit_code(anonymous_client, await request_code())

    assert response.json()["code"] == "sign_in_locked"


class FailingEmailProvider:
    async def send_email(self, recipient, subject, body):
        raise EmailDeliveryError


class TestMailServerOutage:
    @pytest.fixture
    def providers(self, providers):
        return replace(providers, email=FailingEmailProvider())

    async def test_undelivered_codes_do_not_count_toward_the_limit(self, anonymous_client):
        for _ in range(6):
            response = await anonymous_client.post("/auth/start", json={"email": EMAIL})

        assert response.json()["code"] == "email_unavailable"
