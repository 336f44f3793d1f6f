from random import Random

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE
from dev.seed.account import ACCOUNT_AGE_DAYS
from dev.seed.batch import SeedBatch, SeedRow
from saakh.models.contact import Contact, ContactSource

FIXED_PHONES = {
    "Anita Kulkarni": "+919876543210",
    CUSTOMER_NAME: CUSTOMER_PHONE,
    # A landline.
    "Dev Joshi": "+912025531234",
}


def generate_mobile_number(random_seed: str) -> str:
    return f"+9198{Random(random_seed).randrange(10**8):08}"


def get_or_add_contact(batch: SeedBatch, name: str) -> SeedRow:
    for contact in batch.get_rows(Contact):
        if contact["name"] == name:
            return contact
    return batch.add_row(
        Contact,
        name=name,
        phone=FIXED_PHONES.get(name) or generate_mobile_number(name),
        source=ContactSource.PHONE,
        created_at=batch.get_timestamp(ACCOUNT_AGE_DAYS),
    )
