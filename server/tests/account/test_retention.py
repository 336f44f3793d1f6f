"""Searches every table after a rep with months of history deletes the account."""

import pytest
from sqlalchemy import select, update

from dev.factory import CUSTOMER_PHONE, LEAD_NAME, LEAD_PHONE, REP_NAME
from dev.seed import seed_demo_rep
from saakh.auth.reps import lock_rep
from saakh.models.base import Base
from saakh.models.company import CompanyLinkStatus
from saakh.models.passkey import Passkey
from saakh.models.payout import Payout, PayoutStatus
from saakh.models.rep import Photo

EMAIL = "priya@example.com"
RETAINED_TABLES = {
    "conversation_routes",
    "opt_outs",
    "payout_attempts",
    "payouts",
    "reserved_slugs",
}
# These hold the directory's rules and the gateway's message ids, and nothing of any rep's.
GLOBAL_TABLES = {"award_rules", "inbound_sms"}


@pytest.fixture
async def rep(runtime):
    async with runtime.begin() as transaction:
        rep_id = await seed_demo_rep(transaction, EMAIL)
        # A processing payout would block the deletion.
        await transaction.execute(
            update(Payout)
            .where(Payout.status == PayoutStatus.PROCESSING)
            .values(status=PayoutStatus.FAILED)
        )
        return await lock_rep(transaction, rep_id)


@pytest.fixture(autouse=True)
async def add_unseeded_data(client, factory, rep, settings):
    await factory.insert_row(Photo, rep_id=rep.id, content=b"photo")
    await factory.insert_row(
        Passkey, rep_id=rep.id, name="Passkey", credential_id=b"id", public_key=b"key", sign_count=0
    )
    await client.post("/passkeys/options")
    await client.post("/auth/start", json={"email": EMAIL})
    await client.post("/auth/code", json={"email": EMAIL, "code": "000000"})
    opt_out = {"from": LEAD_PHONE, "to": settings.sms_conversation_numbers[0], "body": "STOP"}
    await client.post("/dev/sms-messages", json=opt_out)


@pytest.fixture
def delete_account(client, run_tasks):
    async def delete_account():
        (await client.delete("/account")).raise_for_status()
        await run_tasks()

    return delete_account


async def read_all_tables(runtime):
    return {
        table.name: {repr(tuple(row)) for row in await runtime.execute(select(table))}
        for table in Base.metadata.sorted_tables
    }


async def find_tables_containing(runtime, *texts):
    tables = await read_all_tables(runtime)
    return {name for name, rows in tables.items() for row in rows for text in texts if text in row}


async def test_only_the_retained_tables_keep_rows(runtime, delete_account):
    await delete_account()

    tables = await read_all_tables(runtime)
    assert {name for name, rows in tables.items() if rows} - GLOBAL_TABLES == RETAINED_TABLES


async def test_no_table_keeps_the_id_address_leads_or_phone_numbers(runtime, rep, delete_account):
    texts = [str(rep.id), EMAIL, rep.public_phone, LEAD_NAME, LEAD_PHONE, CUSTOMER_PHONE]
    assert await find_tables_containing(runtime, *texts) >= {"reps", "referrals", "contacts"}

    await delete_account()

    assert await find_tables_containing(runtime, *texts) == set()


async def test_name_of_the_rep_remains_only_as_a_payer(runtime, delete_account):
    await delete_account()

    assert await find_tables_containing(runtime, REP_NAME) == {"payouts"}


async def test_company_link_is_withdrawn_from_the_directory(client, fakes, delete_account):
    link_id = (await client.get("/company-link")).json()["id"]

    await delete_account()

    assert await fakes.directory.get_link_status(link_id) is CompanyLinkStatus.REJECTED


async def test_deletion_of_another_account_changes_no_row_of_this_one(
    runtime, factory, create_client
):
    expected = await read_all_tables(runtime)
    other_client = await create_client(await factory.create_rep())

    await other_client.delete("/account")

    assert await read_all_tables(runtime) == expected
