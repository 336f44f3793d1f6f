"""One-time sign-in codes and their rate limits."""

import hmac
import secrets
from dataclasses import asdict, dataclass
from datetime import timedelta

from sqlalchemy import delete, func, insert, select, update

from saakh.auth.errors import CodeLimitError, ExpiredCodeError, SignInLockedError
from saakh.hashing import compute_hmac
from saakh.models.auth import SignInCode, SignInFailure
from saakh.runtime import Transaction

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

CODE_WINDOW = timedelta(hours=1)
MAX_CODES_PER_EMAIL = 5
MAX_CODES_PER_IP_ADDRESS = 200

FAILURE_WINDOW = timedelta(days=1)
MAX_FAILURES_PER_EMAIL_AND_IP_ADDRESS = 20
MAX_FAILURES_PER_EMAIL = 100


@dataclass(frozen=True)
class SignInClient:
    email_hmac: bytes
    ip_address_hmac: bytes


async def lock_email(transaction: Transaction, client: SignInClient) -> None:
    # Serializes concurrent calls for one address, which could otherwise all pass a limit check.
    lock_key = int.from_bytes(client.email_hmac[:8], signed=True)
    await transaction.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def issue_code(transaction: Transaction, client: SignInClient) -> str:
    await lock_email(transaction, client)
    await check_code_limits(transaction, client)
    code = f"{secrets.randbelow(1_000_000):06d}"
    await transaction.execute(
        insert(SignInCode).values(
            **asdict(client),
            code_hmac=compute_hmac(transaction.settings, code),
            created_at=transaction.now,
        )
    )
    return code


async def discard_code(transaction: Transaction, client: SignInClient, code: str) -> None:
    """Delete a code that was never delivered, so that it counts toward no limit."""
    await transaction.execute(
        delete(SignInCode).where(
            SignInCode.email_hmac == client.email_hmac,
            SignInCode.code_hmac == compute_hmac(transaction.settings, code),
        )
    )


async def consume_code(transaction: Transaction, client: SignInClient, code: str) -> bool:
    """Return False for a wrong `code`; the caller must commit the attempt before it raises."""
    await lock_email(transaction, client)
    await check_failure_limits(transaction, client)
    result = await transaction.execute(
        select(SignInCode)
        .where(
            SignInCode.email_hmac == client.email_hmac,
            SignInCode.created_at > transaction.now - CODE_LIFETIME,
        )
        .order_by(SignInCode.created_at.desc())
    )
    latest = result.first()
    if latest is None or latest.consumed_at or latest.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise ExpiredCodeError

    update_latest = update(SignInCode).where(SignInCode.id == latest.id)
    if hmac.compare_digest(latest.code_hmac, compute_hmac(transaction.settings, code)):
        await transaction.execute(update_latest.values(consumed_at=transaction.now))
        return True
    await transaction.execute(update_latest.values(attempt_count=latest.attempt_count + 1))
    await transaction.execute(
        insert(SignInFailure).values(**asdict(client), created_at=transaction.now)
    )
    return False


async def check_code_limits(transaction: Transaction, client: SignInClient) -> None:
    has_email = SignInCode.email_hmac == client.email_hmac
    has_ip_address = SignInCode.ip_address_hmac == client.ip_address_hmac
    result = await transaction.execute(
        select(func.count().filter(has_email), func.count().filter(has_ip_address)).where(
            has_email | has_ip_address, SignInCode.created_at > transaction.now - CODE_WINDOW
        )
    )
    email_count, ip_address_count = result.one()
    if email_count >= MAX_CODES_PER_EMAIL or ip_address_count >= MAX_CODES_PER_IP_ADDRESS:
        raise CodeLimitError


async def check_failure_limits(transaction: Transaction, client: SignInClient) -> None:
    has_ip_address = SignInFailure.ip_address_hmac == client.ip_address_hmac
    result = await transaction.execute(
        select(func.count(), func.count().filter(has_ip_address)).where(
            SignInFailure.email_hmac == client.email_hmac,
            SignInFailure.created_at > transaction.now - FAILURE_WINDOW,
        )
    )
    email_count, pair_count = result.one()
    if email_count >= MAX_FAILURES_PER_EMAIL or pair_count >= MAX_FAILURES_PER_EMAIL_AND_IP_ADDRESS:
        raise SignInLockedError
