"""The readable last segment of a public profile's URL."""

import secrets

from slugify import slugify
from sqlalchemy.dialects.postgresql import insert

from saakh.models.rep import ReservedSlug
from saakh.profiles.devanagari import respell_devanagari
from saakh.runtime import Transaction

MAX_BASE_LENGTH = 40
FALLBACK_BASE = "rep"

INSERT_SLUG = insert(ReservedSlug).on_conflict_do_nothing().returning(ReservedSlug.slug)


def build_base_slug(name: str) -> str:
    slug = slugify(
        respell_devanagari(name), max_length=MAX_BASE_LENGTH, word_boundary=True, save_order=True
    )
    return slug or FALLBACK_BASE


async def reserve_slug(transaction: Transaction, name: str) -> str:
    """Reserve the slug of `name`, with a numeric suffix if any rep has ever had it."""
    slug = base_slug = build_base_slug(name)
    min_suffix = 10
    while (await transaction.execute(INSERT_SLUG, {"slug": slug})).first() is None:
        # Each conflict adds a digit, so even a common name needs few attempts.
        slug = f"{base_slug}-{min_suffix + secrets.randbelow(9 * min_suffix)}"
        min_suffix *= 10
    return slug
