"""Entry point for benchmarks and fault injection: fake providers, with production's logging."""

from dev.main import app, worker
from saakh.logs import configure_logging

__all__ = ["app", "worker"]

configure_logging()
