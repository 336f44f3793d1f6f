"""Development entry point: the real API and worker, with fake providers."""

from dev.api import create_dev_app
from dev.fakes import Fakes
from dev.settings import DevSettings
from saakh.providers.clock import SystemClock
from saakh.providers.task_queue import CeleryTaskQueue
from saakh.worker import create_worker

settings = DevSettings()
fakes = Fakes(settings)
providers = fakes.build_providers(SystemClock(), CeleryTaskQueue(settings))

app = create_dev_app(settings, providers, fakes)
worker = create_worker(settings, providers)
