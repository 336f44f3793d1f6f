from typing import Protocol


class DirectoryProvider(Protocol):
    """The company review directory."""
