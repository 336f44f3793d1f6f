"""Public URLs and the tokens in them."""

import secrets
import string
from uuid import UUID

from saakh.settings import Settings

TOKEN_ALPHABET = string.ascii_letters + string.digits
TOKEN_LENGTH = 22


def generate_token() -> str:
    # One draw for the whole token, because secrets.choice makes a system call per character.
    base = len(TOKEN_ALPHABET)
    value = secrets.randbelow(base**TOKEN_LENGTH)
    return "".join(TOKEN_ALPHABET[value // base**index % base] for index in range(TOKEN_LENGTH))


# Tokens go in the query string, because Indian operators whitelist a link by the part before "?".
def build_form_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}/form?token={token}"


def build_referrer_page_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}/referrer?token={token}"


def build_profile_url(settings: Settings, slug: str) -> str:
    return f"{settings.public_url}/reps/{slug}"


def build_photo_url(settings: Settings, photo_id: UUID) -> str:
    return f"{settings.public_url}/photos/{photo_id}.jpg"
