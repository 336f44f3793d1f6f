"""Demo data: a solar consultant with six months of history."""

from uuid import UUID

from dev.seed.account import add_account_rows, insert_rep
from dev.seed.awards import add_awards
from dev.seed.batch import SeedBatch
from dev.seed.conversations import add_conversations
from dev.seed.endorsements import add_endorsements
from dev.seed.referrals import add_referrals
from dev.seed.requests import add_unanswered_requests
from saakh.runtime import Transaction


async def seed_demo_rep(transaction: Transaction, email: str) -> UUID:
    batch = SeedBatch(transaction, await insert_rep(transaction, email))
    add_account_rows(batch)
    add_endorsements(batch)
    add_referrals(batch)
    add_unanswered_requests(batch)
    add_conversations(batch)
    add_awards(batch)
    await batch.insert_rows()
    return batch.rep_id
