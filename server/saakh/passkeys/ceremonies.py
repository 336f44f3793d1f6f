"""The steps that registration and authentication share."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, insert
from webauthn.helpers import bytes_to_base64url, parse_client_data_json
from webauthn.helpers.exceptions import WebAuthnException

from saakh.models.passkey import PasskeyChallenge
from saakh.passkeys.errors import ExpiredChallengeError, InvalidPasskeyError
from saakh.runtime import Transaction
from saakh.settings import Settings

CHALLENGE_LIFETIME = timedelta(minutes=5)
CEREMONY_TIMEOUT_MILLISECONDS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)

logger = structlog.get_logger()


async def issue_challenge(transaction: Transaction, rep_id: UUID | None) -> bytes:
    challenge = secrets.token_bytes(32)
    await transaction.execute(
        insert(PasskeyChallenge).values(
            challenge=challenge, rep_id=rep_id, expires_at=transaction.now + CHALLENGE_LIFETIME
        )
    )
    return challenge


async def consume_challenge(
    transaction: Transaction, client_data_json: bytes, rep_id: UUID | None
) -> bytes:
    """Delete and return the challenge that `client_data_json` answers.

    Synced passkeys always report sign count 0, so only this deletion prevents a replay.
    """
    result = await transaction.execute(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.challenge == parse_client_data_json(client_data_json).challenge,
            PasskeyChallenge.rep_id.is_not_distinct_from(rep_id),
            PasskeyChallenge.expires_at > transaction.now,
        )
        .returning(PasskeyChallenge.challenge)
    )
    challenge: bytes | None = result.scalar()
    if challenge is None:
        raise ExpiredChallengeError
    return challenge


def list_expected_origins(settings: Settings) -> list[str]:
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [*settings.passkey_web_origins, *android_origins]


@contextmanager
def translate_webauthn_errors() -> Iterator[None]:
    try:
        yield
    # py_webauthn lets a ValueError escape when userHandle is not base64url.
    except (WebAuthnException, ValueError) as error:
        logger.warning("passkey_refused", reason=str(error))
        raise InvalidPasskeyError from error
