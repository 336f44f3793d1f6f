from datetime import timedelta

from sqlalchemy import delete

from saakh.auth.codes import CODE_WINDOW, FAILURE_WINDOW
from saakh.models.auth import RepSession, SignInCode, SignInFailure
from saakh.models.passkey import PasskeyChallenge
from saakh.runtime import Runtime
from saakh.task_registry import TaskRegistry


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        now = transaction.now
        for statement in (
            delete(RepSession).where(RepSession.expires_at <= now),
            delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now),
            # Codes and failures stay for as long as the rate limits count them.
            delete(SignInCode).where(SignInCode.created_at <= now - CODE_WINDOW),
            delete(SignInFailure).where(SignInFailure.created_at <= now - FAILURE_WINDOW),
        ):
            await transaction.execute(statement)


registry = TaskRegistry(periodic_tasks={delete_expired_credentials: timedelta(hours=1)})
