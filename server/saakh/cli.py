"""Commands for the operator of a Saakh server."""

import asyncio
import sys
from argparse import ArgumentParser, Namespace
from uuid import UUID

from saakh.formatting import format_rupees
from saakh.migrations import migrate_database
from saakh.models.payout import TransferStatus
from saakh.payouts.resolution import (
    PayoutNotResolvableError,
    list_unresolved_attempts,
    resolve_payout,
)
from saakh.providers.payout import TransferResult, build_idempotency_key
from saakh.runtime import Runtime
from saakh.settings import DatabaseSettings, SettingsError, load_settings


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="saakh", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database at DATABASE_URL")

    list_parser = commands.add_parser(
        "list_unresolved_payouts", help="list the payouts that have been processing for 7 days"
    )
    list_parser.set_defaults(handler=print_unresolved_payouts)

    resolve_parser = commands.add_parser(
        "resolve_payout", help="settle an unresolved payout as the bank's statement shows it"
    )
    resolve_parser.set_defaults(handler=settle_unresolved_payout)
    resolve_parser.add_argument("payout_id", type=UUID)
    outcome = resolve_parser.add_mutually_exclusive_group(required=True)
    outcome.add_argument("--paid", dest="reference", help="the money arrived, with this reference")
    outcome.add_argument("--failed", action="store_true", help="no money moved; allow a retry")
    return parser


async def print_unresolved_payouts(runtime: Runtime, arguments: Namespace) -> None:
    for attempt in await list_unresolved_attempts(runtime):
        print(
            f"payout_id={attempt.payout_id}",
            f"key={build_idempotency_key(attempt.payout_id, attempt.attempt_number)}",
            f"rupees={format_rupees(attempt.amount, symbol='')}",
            f"started_at={attempt.created_at.isoformat(timespec='seconds')}",
        )


async def settle_unresolved_payout(runtime: Runtime, arguments: Namespace) -> None:
    status = TransferStatus.FAILED if arguments.failed else TransferStatus.PAID
    result = TransferResult(status=status, reference=arguments.reference)
    async with runtime.begin() as transaction:
        await resolve_payout(transaction, arguments.payout_id, result)
    print(f"payout_id={arguments.payout_id} status={status}")


async def run_handler(arguments: Namespace) -> None:
    # Importing the entry point requires every setting, and `migrate` needs only DATABASE_URL.
    from saakh.main import providers, settings

    runtime = Runtime(settings, providers)
    try:
        await arguments.handler(runtime, arguments)
    finally:
        await runtime.close()


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        if arguments.command == "migrate":
            migrate_database(load_settings(DatabaseSettings).database_url)
        else:
            asyncio.run(run_handler(arguments))
    except (PayoutNotResolvableError, SettingsError) as error:
        sys.exit(str(error))
