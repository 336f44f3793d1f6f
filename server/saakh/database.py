"""PostgreSQL connection pools."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class ConnectionPool:
    def __init__(self, database_url: str, size: int, isolation_level: IsolationLevel) -> None:
        self.engine = create_async_engine(
            build_driver_url(database_url),
            isolation_level=isolation_level,
            pool_size=size,
            max_overflow=0,
            # Parameters hold tokens and phone numbers, which must stay out of logged errors.
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        # The engine's queue lets a new caller overtake waiting ones, which inflates tail
        # latency. The semaphore serves callers in arrival order.
        self._semaphore = asyncio.Semaphore(size)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        async with self._semaphore, self.engine.connect() as connection:
            yield connection
