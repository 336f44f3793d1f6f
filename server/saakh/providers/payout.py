from typing import Protocol


class PayoutProvider(Protocol):
    """Transfers money from a funding account to a UPI ID."""
