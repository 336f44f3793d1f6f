from saakh.validation.phone import normalize_phone


def normalize_sms_address(address: str) -> str:
    """Return a phone number in E.164, and a short code or alphanumeric sender id unchanged."""
    # Operators often omit the "+" of an international number.
    return normalize_phone(address) or normalize_phone(f"+{address}") or address
