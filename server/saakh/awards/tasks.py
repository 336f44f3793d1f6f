from saakh.task_registry import TaskRegistry

registry = TaskRegistry()
