"""Server settings. Each field is read from the environment variable of the same name."""

from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, Field, PositiveInt, SecretStr, ValidationError
from pydantic_core import ErrorDetails, PydanticCustomError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
# Catches a secret that was padded or repeated to reach the length.
MIN_SECRET_DISTINCT_CHARACTERS = 10

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class SettingsError(ValueError):
    """Its message is one line that names the environment variables, and never their values."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = [describe_invalid_variable(prefix, details) for details in error.errors()]
        raise SettingsError("; ".join(problems)) from None


def describe_invalid_variable(prefix: str, details: ErrorDetails) -> str:
    name = f"{prefix}{details['loc'][0]}".upper()
    return f"{name} is not set" if details["type"] == "missing" else f"{name}: {details['msg']}"


def require_strong_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise PydanticCustomError(
            "weak_secret",
            "must be at least {min_length} random characters, as from `openssl rand -hex 32`",
            {"min_length": MIN_SECRET_LENGTH},
        )
    return secret


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
Secret = Annotated[SecretStr, AfterValidator(require_strong_secret)]
# A SHA-256 digest as keytool and the Play Console print it.
Fingerprint = Annotated[str, Field(pattern="^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]
Fingerprints = Annotated[list[Fingerprint], NoDecode, BeforeValidator(split_comma_separated)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations need."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")


class Settings(DatabaseSettings):
    database_pool_size: PositiveInt = 5
    redis_url: str = Field(pattern="^rediss?://")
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
