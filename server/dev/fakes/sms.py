from enum import StrEnum, auto
from uuid import UUID

from dev.fakes.store import FakeStore
from saakh.providers.sms import SmsGatewayUnavailableError, SmsRejectedError, SmsResultUnknownError


class SmsBehavior(StrEnum):
    ACCEPT = auto()
    REJECT = auto()
    UNAVAILABLE = auto()
    LOSE_RESPONSE = auto()


class FakeSmsProvider:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    async def send_sms(self, sms_id: UUID, sender: str, recipient: str, body: str) -> None:
        behavior = await self.get_behavior()
        if behavior is SmsBehavior.REJECT:
            raise SmsRejectedError
        if behavior is SmsBehavior.UNAVAILABLE:
            raise SmsGatewayUnavailableError
        sms = {"id": str(sms_id), "from": sender, "to": recipient, "body": body}
        await self._store.append_record("sms", sms)
        if behavior is SmsBehavior.LOSE_RESPONSE:
            raise SmsResultUnknownError

    async def list_sms(self, recipient: str | None = None) -> list[dict[str, str]]:
        records = await self._store.list_records("sms")
        return [sms for sms in records if recipient in (None, sms["to"])]

    async def get_behavior(self) -> SmsBehavior:
        return SmsBehavior(await self._store.get_value("sms_behavior", SmsBehavior.ACCEPT))

    async def set_behavior(self, behavior: SmsBehavior) -> None:
        await self._store.set_value("sms_behavior", behavior)
