import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

DEFAULT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

ResultT = TypeVar("ResultT")


async def wait_until(
    get_result: Callable[[], Awaitable[ResultT]], timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> ResultT:
    """Await get_result() repeatedly, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
