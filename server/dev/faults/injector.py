"""The faults. Each one touches only this run's processes, database and Redis key prefix."""

import asyncio
from collections.abc import Mapping, Sequence
from contextlib import suppress
from itertools import cycle

from dev.fakes import Fakes
from dev.fakes.payout import PayoutBehavior
from dev.fakes.sms import SmsBehavior
from dev.polling import wait_until
from dev.processes import ServerProcess
from dev.services import terminate_database_connections
from saakh.settings import Settings

DROPPED_SMS_RESPONSE_COUNT = 10


class FaultInjector:
    def __init__(
        self,
        settings: Settings,
        fakes: Fakes,
        apis_by_url: Mapping[str, ServerProcess],
        workers: Sequence[ServerProcess],
    ) -> None:
        self.faults = [
            self.kill_api,
            self.kill_worker,
            self.delete_redis_keys,
            self.terminate_database_connections,
            self.drop_provider_responses,
        ]
        self._settings = settings
        self._fakes = fakes
        self._apis = cycle(apis_by_url.items())
        self._workers = cycle(workers)

    async def wait_for_texts(self, text_count: int) -> None:
        """Return once the workers have submitted `text_count` more texts, or after a timeout."""
        expected_count = await self._fakes.store.count_records("sms") + text_count

        async def has_expected_count() -> bool:
            return await self._fakes.store.count_records("sms") >= expected_count

        with suppress(TimeoutError):
            await wait_until(has_expected_count)

    async def kill_api(self) -> None:
        api_url, api = next(self._apis)
        api.kill_and_restart_process()
        await asyncio.to_thread(api.wait_until_ready, api_url)

    async def kill_worker(self) -> None:
        next(self._workers).kill_and_restart_process()

    async def delete_redis_keys(self) -> None:
        store = self._fakes.store
        async for key in store.redis.scan_iter(f"{self._settings.redis_key_prefix}*", count=1000):
            # The fakes' keys stand for the gateways' own records, which are not in Saakh's Redis.
            if not key.startswith(store.build_key("")):
                await store.redis.delete(key)

    async def terminate_database_connections(self) -> None:
        await asyncio.to_thread(terminate_database_connections, self._settings)

    async def drop_provider_responses(self) -> None:
        await self._fakes.payout.set_behavior(PayoutBehavior.LOSE_RESPONSE)
        await self._fakes.sms.set_behavior(SmsBehavior.LOSE_RESPONSE)
        await self.wait_for_texts(DROPPED_SMS_RESPONSE_COUNT)
        await self._fakes.sms.set_behavior(SmsBehavior.ACCEPT)
        await self._fakes.payout.set_behavior(PayoutBehavior.PAY)
