from urllib.parse import urlsplit

from pydantic import SecretStr

from saakh.settings import BaseUrl, CommaSeparated, Secret, Settings


class DevSettings(Settings):
    """Settings with development defaults. The environment still overrides each one."""

    database_url: str = "postgresql://127.0.0.1/saakh_dev"
    redis_url: str = "redis://127.0.0.1:6379"
    redis_key_prefix: str = "saakh_dev:"
    public_url: BaseUrl = "http://localhost:8000"
    preview_url: BaseUrl = "http://localhost:8081/preview"
    session_secret: Secret = SecretStr("development-only-session-secret-0123456789")
    hmac_secret: Secret = SecretStr("development-only-hmac-secret-0123456789")
    sms_conversation_numbers: CommaSeparated = ["+919000000001", "+919000000002", "+919000000003"]  # noqa: RUF012

    @property
    def passkey_web_origins(self) -> list[str]:
        preview_url = urlsplit(self.preview_url)
        return [*super().passkey_web_origins, f"{preview_url.scheme}://{preview_url.netloc}"]
