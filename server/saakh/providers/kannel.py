"""Sends texts through Kannel's sendsms interface. sms/kannel_webhooks.py is the inbound half."""

import hmac
import os
from http import HTTPStatus
from urllib.parse import quote, urlencode
from uuid import UUID

import httpx
import structlog
from pydantic import SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from saakh.providers.sms import SmsGatewayUnavailableError, SmsRejectedError, SmsResultUnknownError
from saakh.settings import BaseUrl, EnvironmentSettings, Secret, load_settings

TIMEOUT_SECONDS = 10
WEBHOOK_PATH = "/webhooks/kannel"
ALL_RECEIPTS_MASK = "31"
GSM_7_CODING = "0"
UCS_2_CODING = "2"
GSM_7_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà^{}\\[~]|€"
)

logger = structlog.get_logger()


class KannelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    url: BaseUrl
    username: str
    password: SecretStr
    # The API's address as smsbox reaches it.
    webhook_base_url: BaseUrl
    webhook_secret: Secret
    dlt_entity_id: str | None = None
    dlt_template_id: str | None = None

    @field_validator("webhook_secret")
    @classmethod
    def require_url_safe_secret(cls, secret: SecretStr) -> SecretStr:
        # Kannel would expand a percent-encoded character in a URL as one of its placeholders.
        if quote(secret.get_secret_value()) != secret.get_secret_value():
            raise ValueError("KANNEL_WEBHOOK_SECRET must need no percent-encoding in a URL")
        return secret


class KannelSmsProvider:
    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings
        # A reused connection that smsbox has closed would turn into an unknown result.
        self._client = httpx.AsyncClient(
            base_url=settings.url,
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_keepalive_connections=0),
        )

    async def send_sms(self, sms_id: UUID, sender: str, recipient: str, body: str) -> None:
        # The POST form of sendsms keeps the password, number and text out of logged URLs.
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": self._settings.username,
            "X-Kannel-Password": self._settings.password.get_secret_value(),
            "X-Kannel-From": sender,
            "X-Kannel-To": recipient,
            "X-Kannel-Coding": GSM_7_CODING if GSM_7_CHARACTERS.issuperset(body) else UCS_2_CODING,
            "X-Kannel-DLR-Mask": ALL_RECEIPTS_MASK,
            "X-Kannel-DLR-Url": self._build_receipt_url(sms_id),
            **self._build_dlt_headers(),
        }
        try:
            response = await self._client.post("/cgi-bin/sendsms", headers=headers, content=body)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            logger.warning("kannel_unreachable", error_type=type(error).__name__)
            raise SmsGatewayUnavailableError from error
        except httpx.TransportError as error:
            raise SmsResultUnknownError from error

        if response.is_success:
            return
        logger.warning("kannel_refused_sms", status_code=response.status_code)
        if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
            raise SmsGatewayUnavailableError
        if response.is_server_error:
            raise SmsResultUnknownError
        raise SmsRejectedError

    def is_webhook_secret(self, secret: str) -> bool:
        expected_secret = self._settings.webhook_secret.get_secret_value()
        return hmac.compare_digest(secret.encode(), expected_secret.encode())

    def _build_receipt_url(self, sms_id: UUID) -> str:
        """Kannel's response has no message id, so the URL carries ours. Kannel fills in %d."""
        secret = self._settings.webhook_secret.get_secret_value()
        webhook_url = f"{self._settings.webhook_base_url}{WEBHOOK_PATH}/receipt"
        return f"{webhook_url}?secret={secret}&sms_id={sms_id}&receipt_type=%d"

    def _build_dlt_headers(self) -> dict[str, str]:
        tlvs = self._settings.model_dump(
            include={"dlt_entity_id", "dlt_template_id"}, exclude_none=True
        )
        return {"X-Kannel-Meta-Data": f"?smpp?{urlencode(tlvs)}"} if tlvs else {}


def create_sms_provider() -> KannelSmsProvider | None:
    if not os.environ.get("KANNEL_URL"):
        return None
    return KannelSmsProvider(load_settings(KannelSettings))
