"""What the clients of the payout gateway and the directory have in common."""

import httpx
from pydantic import SecretStr

from saakh.settings import BaseUrl, EnvironmentSettings, SettingsError


class HttpServiceSettings(EnvironmentSettings):
    url: BaseUrl | None = None
    api_key: SecretStr | None = None


def create_http_client(
    settings: HttpServiceSettings, transport: httpx.AsyncBaseTransport | None
) -> httpx.AsyncClient | None:
    """Return None if the service is not configured.

    The client has no timeout, because that of httpx limits each read and not the whole call.
    Wrap each call in asyncio.timeout.
    """
    if settings.url is None:
        return None
    if settings.api_key is None:
        prefix = settings.model_config["env_prefix"]
        raise SettingsError(f"{prefix}API_KEY is required when {prefix}URL is set")
    headers = {"Authorization": f"Bearer {settings.api_key.get_secret_value()}"}
    return httpx.AsyncClient(
        base_url=settings.url, headers=headers, timeout=None, transport=transport
    )
