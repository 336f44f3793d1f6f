"""Collects a feature's background tasks, as APIRouter collects its routes."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID

from saakh.runtime import Runtime

RowTask = Callable[[Runtime, UUID], Coroutine[Any, Any, None]]
PeriodicTask = Callable[[Runtime], Coroutine[Any, Any, None]]


@dataclass(frozen=True)
class TaskRegistry:
    # A row task may be delivered more than once, so it claims its row before it acts.
    row_tasks: dict[str, RowTask] = field(default_factory=dict)
    periodic_tasks: dict[PeriodicTask, timedelta] = field(default_factory=dict)
