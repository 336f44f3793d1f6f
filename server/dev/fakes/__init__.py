from dev.fakes.directory import FakeDirectoryProvider
from dev.fakes.email import FakeEmailProvider
from dev.fakes.payout import FakePayoutProvider
from dev.fakes.sms import FakeSmsProvider
from dev.fakes.store import FakeStore
from saakh.providers import Providers
from saakh.providers.clock import Clock
from saakh.providers.task_queue import TaskQueue
from saakh.settings import Settings


class Fakes:
    def __init__(self, settings: Settings) -> None:
        self.store = FakeStore(settings)
        self.email = FakeEmailProvider(self.store)
        self.sms = FakeSmsProvider(self.store)
        self.payout = FakePayoutProvider(self.store)
        self.directory = FakeDirectoryProvider(self.store)

    def build_providers(self, clock: Clock, task_queue: TaskQueue) -> Providers:
        return Providers(clock, task_queue, self.email, self.sms, self.payout, self.directory)
