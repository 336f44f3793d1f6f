"""FastAPI dependencies that hand the runtime and a transaction to routes.

Dependencies that most requests use call each other directly, because FastAPI takes far longer to
resolve a nested dependency than Python takes to call it.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from saakh.runtime import Runtime, Transaction


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[Transaction]:
    runtime = await get_runtime(connection)
    async with runtime.begin() as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
TransactionDep = Annotated[Transaction, Depends(begin_transaction, scope="function")]
