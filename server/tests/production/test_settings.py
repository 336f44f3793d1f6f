import ssl
import subprocess
import sys

import pytest

from saakh.providers.kannel import KannelSettings
from saakh.providers.smtp import SmtpSettings
from saakh.providers.task_queue import create_celery
from saakh.settings import Settings, SettingsError, load_settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/saakh_missing",
    "REDIS_URL": "redis://127.0.0.1",
    "REDIS_KEY_PREFIX": "saakh_test_settings:",
    "PUBLIC_URL": "https://saakh.example",
    "SESSION_SECRET": "3f9c1b7e5a2d8046c9e1f7b3a5d20864",
    "HMAC_SECRET": "a41d6c08e7f2935b1c8e4a70d6f3b925",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "hello@saakh.example",
}
EXIT_TIMEOUT_SECONDS = 120


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_random_secret_of_32_characters_is_accepted():
    secret = load_settings(Settings).session_secret

    assert secret.get_secret_value() == VALID_ENVIRONMENT["SESSION_SECRET"]


@pytest.mark.parametrize(
    ("settings_class", "name"), [(Settings, "HMAC_SECRET"), (SmtpSettings, "SMTP_HOST")]
)
def test_empty_variable_counts_as_missing(monkeypatch, settings_class, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SettingsError, match=f"^{name} is not set$"):
        load_settings(settings_class)


@pytest.mark.parametrize(
    ("settings_class", "name", "value"),
    [
        (Settings, "SESSION_SECRET", VALID_ENVIRONMENT["SESSION_SECRET"][:31]),
        (Settings, "HMAC_SECRET", "changeme" * 8),
        (Settings, "DATABASE_URL", "saakh:password@127.0.0.1/saakh"),
        (Settings, "DATABASE_POOL_SIZE", "-1"),
        (KannelSettings, "KANNEL_WEBHOOK_SECRET", "x" * 64),
    ],
)
def test_error_names_the_variable_and_not_its_value(monkeypatch, settings_class, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=f"{name}: ") as error:
        load_settings(settings_class)

    assert value not in str(error.value)


def test_broker_verifies_the_certificate_of_a_tls_redis_url(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "rediss://127.0.0.1")

    connection = create_celery(load_settings(Settings)).connection_for_write()

    assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}


@pytest.mark.parametrize(
    "command", ["uvicorn saakh.main:app --port 0", "celery --app saakh.main:worker worker"]
)
def test_process_refuses_to_start_without_a_secret(monkeypatch, command):
    monkeypatch.delenv("SESSION_SECRET")

    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        capture_output=True,
        text=True,
        timeout=EXIT_TIMEOUT_SECONDS,
    )

    assert result.stderr == "Invalid settings: SESSION_SECRET is not set\n"
    assert result.returncode == 3
