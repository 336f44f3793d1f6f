from typing import Protocol


class EmailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class EmailProvider(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None: ...
