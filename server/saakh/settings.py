"""Server settings. Each field is read from the environment variable of the same name."""

from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
Secret = Annotated[SecretStr, Field(min_length=32)]
# A SHA-256 digest as keytool and the Play Console print it.
Fingerprint = Annotated[str, Field(pattern="^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]
Fingerprints = Annotated[list[Fingerprint], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    database_pool_size: int = 5
    redis_url: str
    redis_key_prefix: str = "saakh:"
    public_url: BaseUrl

    session_secret: Secret
    # Changing hmac_secret orphans stored opt-outs and conversation routes.
    hmac_secret: Secret

    sms_request_sender: str = "SAAKH"
    sms_conversation_numbers: CommaSeparated = []
    sms_allowed_regions: CommaSeparated = ["IN"]
    sms_daily_limit: int = 500

    # Defaults to the host of public_url. Changing the domain invalidates every passkey.
    passkey_domain: str | None = None
    application_id: str = "com.saakh.app"
    android_certificate_fingerprints: Fingerprints = []
    apple_team_id: str | None = None

    @property
    def passkey_rp_id(self) -> str:
        return self.passkey_domain or str(urlsplit(self.public_url).hostname)

    @property
    def passkey_web_origins(self) -> list[str]:
        """The iOS app reports its associated domain as a web origin."""
        return [f"https://{self.passkey_rp_id}"]
