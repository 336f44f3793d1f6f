"""Everything outside the process that an entry point hands to the server."""

from dataclasses import dataclass

from saakh.providers.clock import Clock
from saakh.providers.directory import DirectoryProvider
from saakh.providers.email import EmailProvider
from saakh.providers.payout import PayoutProvider
from saakh.providers.sms import SmsProvider
from saakh.providers.task_queue import TaskQueue


@dataclass(frozen=True)
class Providers:
    """A provider is None if the deployment has not configured it."""

    clock: Clock
    task_queue: TaskQueue
    email: EmailProvider
    sms: SmsProvider | None
    payout: PayoutProvider | None
    directory: DirectoryProvider | None
