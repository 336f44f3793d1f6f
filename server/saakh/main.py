"""Production entry point: `uvicorn saakh.main:app` and `celery --app saakh.main:worker`."""

from saakh.api import create_app
from saakh.providers import Providers
from saakh.providers.clock import SystemClock
from saakh.providers.http_directory import DirectorySettings, create_directory_provider
from saakh.providers.http_payout import PayoutGatewaySettings, create_payout_provider
from saakh.providers.kannel import create_sms_provider
from saakh.providers.smtp import SmtpEmailProvider, SmtpSettings
from saakh.providers.task_queue import CeleryTaskQueue
from saakh.settings import Settings
from saakh.worker import create_worker

settings = Settings()
providers = Providers(
    clock=SystemClock(),
    task_queue=CeleryTaskQueue(settings),
    email=SmtpEmailProvider(SmtpSettings()),
    sms=create_sms_provider(),
    payout=create_payout_provider(PayoutGatewaySettings()),
    directory=create_directory_provider(DirectorySettings()),
)

app = create_app(settings, providers)
worker = create_worker(settings, providers)
