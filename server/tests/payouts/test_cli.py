import os
import subprocess
import sys
from datetime import timedelta

import pytest
from sqlalchemy import NullPool, create_engine, inspect

from dev.fakes.payout import PayoutBehavior
from dev.services import connect_to_postgres, get_database_name, replace_database_name
from saakh.cli import build_parser
from saakh.database import build_driver_url
from saakh.payouts.resolution import PayoutNotResolvableError


@pytest.fixture
async def unresolved_payout(payout, attempt_payment, clock):
    await attempt_payment(PayoutBehavior.LOSE_REQUEST)
    clock.advance_time(timedelta(days=8))
    return payout


@pytest.fixture
def empty_database_url(settings):
    name = f"{get_database_name(settings.database_url)}_empty"
    with connect_to_postgres(settings.database_url) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        yield replace_database_name(settings.database_url, name)
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


async def run_command(runtime, command_line):
    arguments = build_parser().parse_args(command_line.split())
    await arguments.handler(runtime, arguments)


async def test_unresolved_payout_is_listed_with_its_key(unresolved_payout, runtime, capsys):
    await run_command(runtime, "list_unresolved_payouts")

    assert f"key={unresolved_payout.id.hex} rupees=500" in capsys.readouterr().out


async def test_resolving_as_paid_stores_the_reference(unresolved_payout, runtime):
    await run_command(runtime, f"resolve_payout {unresolved_payout.id} --paid 401234567890")

    detail = await unresolved_payout.get_detail()
    assert (detail["status"], detail["providerRef"]) == ("paid", "401234567890")


async def test_resolving_as_failed_allows_a_retry(unresolved_payout, runtime):
    await run_command(runtime, f"resolve_payout {unresolved_payout.id} --failed")

    assert (await unresolved_payout.retry_payment()).json()["attemptNumber"] == 2


async def test_recent_attempt_cannot_be_resolved(payout, attempt_payment, runtime):
    await attempt_payment(PayoutBehavior.LOSE_RESPONSE)

    with pytest.raises(PayoutNotResolvableError):
        await run_command(runtime, f"resolve_payout {payout.id} --failed")


def test_migrate_needs_only_the_database_url(empty_database_url):
    command = [sys.executable, "-c", "from saakh.cli import main; main()", "migrate"]

    subprocess.run(command, env=os.environ | {"DATABASE_URL": empty_database_url}, check=True)

    engine = create_engine(build_driver_url(empty_database_url), poolclass=NullPool)
    assert inspect(engine).has_table("payouts")
