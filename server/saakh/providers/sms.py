from typing import Protocol
from uuid import UUID


class SmsRejectedError(Exception):
    """The gateway refused the text, and would refuse it again."""


class SmsGatewayUnavailableError(Exception):
    """The gateway definitely did not accept the text, so it is safe to submit it again."""


class SmsResultUnknownError(Exception):
    """The gateway may have accepted the text, so it must not be submitted again."""


class SmsProvider(Protocol):
    async def send_sms(self, sms_id: UUID, sender: str, recipient: str, body: str) -> None:
        """Return once the gateway accepts the text. Delivery receipts name `sms_id`."""
