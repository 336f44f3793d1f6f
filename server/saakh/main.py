"""Production entry point: `uvicorn saakh.main:app` and `celery --app saakh.main:worker`."""

import sys

from uvicorn.config import STARTUP_FAILURE

from saakh.api import create_app
from saakh.logs import configure_logging
from saakh.providers import Providers
from saakh.providers.clock import SystemClock
from saakh.providers.http_directory import DirectorySettings, create_directory_provider
from saakh.providers.http_payout import PayoutGatewaySettings, create_payout_provider
from saakh.providers.kannel import create_sms_provider
from saakh.providers.smtp import SmtpEmailProvider, SmtpSettings
from saakh.providers.task_queue import CeleryTaskQueue
from saakh.settings import Settings, SettingsError, load_settings
from saakh.worker import create_worker

configure_logging()

try:
    settings = load_settings(Settings)
    providers = Providers(
        clock=SystemClock(),
        task_queue=CeleryTaskQueue(settings),
        email=SmtpEmailProvider(load_settings(SmtpSettings)),
        sms=create_sms_provider(),
        payout=create_payout_provider(load_settings(PayoutGatewaySettings)),
        directory=create_directory_provider(load_settings(DirectorySettings)),
    )
except SettingsError as error:
    print(f"Invalid settings: {error}", file=sys.stderr)
    # After any other exit status, `uvicorn --workers` restarts the process forever.
    sys.exit(STARTUP_FAILURE)

app = create_app(settings, providers)
worker = create_worker(settings, providers)
