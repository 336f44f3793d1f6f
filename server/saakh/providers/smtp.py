from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from saakh.providers.email import EmailDeliveryError
from saakh.settings import EnvironmentSettings

TIMEOUT_SECONDS = 10


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str


class SmtpEmailProvider:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        _, sender_address = parseaddr(settings.sender)
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.partition("@")[2])
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value(),
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailDeliveryError(f"host={settings.host}: {type(error).__name__}") from error
