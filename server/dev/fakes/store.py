import json
from typing import Any

from redis.asyncio import Redis

from saakh.settings import Settings


class FakeStore:
    """The fakes' state. It is in Redis, so that the API and the worker share it."""

    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url, decode_responses=True)
        self._key_prefix = f"{settings.redis_key_prefix}fake:"

    def build_key(self, name: str) -> str:
        return self._key_prefix + name

    async def append_record(self, name: str, record: dict[str, Any]) -> None:
        await self.redis.rpush(self.build_key(name), json.dumps(record))

    async def list_records(self, name: str) -> list[dict[str, Any]]:
        return [json.loads(item) for item in await self.redis.lrange(self.build_key(name), 0, -1)]

    async def count_records(self, name: str) -> int:
        return await self.redis.llen(self.build_key(name))

    async def set_value(self, name: str, value: str) -> None:
        await self.redis.set(self.build_key(name), value)

    async def get_value(self, name: str, default: str) -> str:
        return str(await self.redis.get(self.build_key(name)) or default)
