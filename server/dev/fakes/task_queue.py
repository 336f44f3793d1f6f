from uuid import UUID

from saakh.runtime import Runtime
from saakh.worker import ROW_TASKS


class FakeTaskQueue:
    """Holds enqueued tasks until run_tasks runs them in this process."""

    def __init__(self) -> None:
        self.pending_tasks: list[tuple[str, UUID]] = []

    async def enqueue_task(self, task_name: str, row_ids: list[UUID]) -> None:
        self.pending_tasks.extend((task_name, row_id) for row_id in row_ids)

    async def run_tasks(self, runtime: Runtime) -> None:
        while self.pending_tasks:
            task_name, row_id = self.pending_tasks.pop(0)
            await ROW_TASKS[task_name](runtime, row_id)
