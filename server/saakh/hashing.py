import hmac

from saakh.settings import Settings


def compute_hmac(settings: Settings, value: str) -> bytes:
    """Return a keyed digest, for a value that must be matched but not stored."""
    return hmac.digest(settings.hmac_secret.get_secret_value().encode(), value.encode(), "sha256")
