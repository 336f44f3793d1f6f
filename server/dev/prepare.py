"""Creates, migrates and seeds the development database, and prints the URLs to open."""

import argparse
import asyncio

from sqlalchemy import select

from dev.fakes.directory_data import AWARD_RULES
from dev.main import providers, settings
from dev.seed import seed_demo_rep
from dev.services import delete_storage, prepare_storage
from saakh.awards.rules import replace_award_rules
from saakh.links import build_profile_url
from saakh.models.rep import Rep
from saakh.runtime import Runtime

DEMO_EMAIL = "priya@example.com"


async def seed_database(runtime: Runtime) -> str:
    """Store the award rules and, unless she exists, the demo rep. Return her slug."""
    select_slug = select(Rep.slug).where(Rep.email == DEMO_EMAIL)
    async with runtime.begin() as transaction:
        await replace_award_rules(transaction, AWARD_RULES)
        if (await transaction.execute(select_slug)).first() is None:
            await seed_demo_rep(transaction, DEMO_EMAIL)
        slug: str = (await transaction.execute(select_slug)).scalar_one()
    return slug


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all existing data first")
    if parser.parse_args().reset:
        delete_storage(settings)
    prepare_storage(settings)

    runtime = Runtime(settings, providers)
    with asyncio.Runner() as runner:
        slug = runner.run(seed_database(runtime))
        runner.run(runtime.close())

    print(f"Preview, signed in as Priya:  {settings.preview_url}?email={DEMO_EMAIL}")
    print(f"Preview, signed out:          {settings.preview_url}")
    print(f"Priya's public page:          {build_profile_url(settings, slug)}")
    print(f"E-mails, texts and transfers: {settings.public_url}/dev")


if __name__ == "__main__":
    main()
