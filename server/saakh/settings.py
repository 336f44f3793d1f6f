"""Server settings. Each field is read from the environment variable of the same name."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
Secret = Annotated[SecretStr, Field(min_length=32)]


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
