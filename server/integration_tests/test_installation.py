"""Installs the server as docs/deployment.md describes, and runs it outside the checkout."""

import os
import secrets
import subprocess
import sys
from email import message_from_bytes, policy
from pathlib import Path
from zipfile import ZipFile

import pytest

from dev.processes import (
    LOOPBACK_HOST,
    ProcessLauncher,
    build_loopback_url,
    build_storage_environment,
    create_scratch_storage,
)
from dev.services import create_database
from tests.live_server import create_live_client, serve_app
from tests.main_flow import MainFlow
from tests.messages.helpers import FIRST_NUMBER
from tests.payouts.gateway import create_gateway

SERVER_DIRECTORY = Path(__file__).parents[1]
# pip clones the last commit, so this source lacks uncommitted changes.
GIT_URL = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"


class GatewayInboxes:
    def __init__(self, smtp_server, gateway):
        self._envelopes = smtp_server.handler.envelopes
        self._gateway = gateway

    async def list_email_bodies(self, recipient):
        return [
            message_from_bytes(envelope.content, policy=policy.default).get_content()
            for envelope in self._envelopes
            if recipient in envelope.rcpt_tos
        ]

    async def list_sms_bodies(self, recipient):
        texts = await self._gateway.list_sms()
        return [sms.content.decode() for sms in texts if sms.recipient == recipient]

    async def deliver_sms(self, sender, recipient, body):
        await self._gateway.deliver_sms(sender, recipient, body)


def run_command(*command, directory, **environment):
    subprocess.run(command, cwd=directory, env=os.environ | environment, check=True)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--format", "wheel", "--output", output_directory]
    run_command(*command, directory=SERVER_DIRECTORY)
    [wheel_path] = output_directory.iterdir()
    return wheel_path


@pytest.fixture(scope="module")
def virtual_environment(tmp_path_factory):
    """Has the runtime dependencies at the lock file's versions, and nothing else."""
    directory = tmp_path_factory.mktemp("venv")
    run_command(sys.executable, "-m", "venv", ".", directory=directory)
    command = ["poetry", "install", "--only", "main", "--no-root", "--compile"]
    run_command(*command, directory=SERVER_DIRECTORY, VIRTUAL_ENV=str(directory))
    return directory


@pytest.fixture(params=["wheel", "git"])
def installation(request, virtual_environment, wheel_path):
    source = wheel_path if request.param == "wheel" else GIT_URL
    command = ["bin/pip", "install", "--no-deps", "--force-reinstall", source]
    run_command(*command, directory=virtual_environment)
    return virtual_environment


@pytest.fixture
async def environment(api_port, smtp_server, gateway, fakes):
    """Every production setting, with an empty database."""
    async with serve_app(create_gateway(fakes.payout)) as payout_gateway_address:
        with create_scratch_storage("installation", prepare=create_database) as settings:
            yield build_storage_environment(settings) | {
                "PUBLIC_URL": build_loopback_url(api_port),
                "SESSION_SECRET": secrets.token_hex(),
                "HMAC_SECRET": secrets.token_hex(),
                "SMTP_HOST": LOOPBACK_HOST,
                "SMTP_PORT": str(smtp_server.port),
                "SMTP_SECURITY": "none",
                "SMTP_SENDER": "Saakh <hello@saakh.example>",
                "SMS_CONVERSATION_NUMBERS": FIRST_NUMBER,
                "KANNEL_URL": gateway.settings.url,
                "KANNEL_USERNAME": gateway.settings.username,
                "KANNEL_PASSWORD": gateway.settings.password.get_secret_value(),
                "KANNEL_WEBHOOK_BASE_URL": gateway.settings.webhook_base_url,
                "KANNEL_WEBHOOK_SECRET": gateway.settings.webhook_secret.get_secret_value(),
                "PAYOUT_GATEWAY_URL": f"http://{payout_gateway_address}",
                "PAYOUT_GATEWAY_API_KEY": secrets.token_hex(),
            }


def test_wheel_holds_exactly_the_files_of_the_saakh_package(wheel_path):
    expected = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "saakh").rglob("*")
        if path.is_file() and path.suffix != ".pyc"
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected


async def test_installed_server_runs_the_main_flow(
    installation, environment, api_port, smtp_server, gateway, fakes, tmp_path
):
    api_url = environment["PUBLIC_URL"]
    run_command("bin/saakh", "migrate", directory=installation, **environment)
    launcher = ProcessLauncher(environment, tmp_path, "saakh.main", f"{installation}/bin/python")

    with launcher.start_api(api_port) as api, launcher.start_worker("worker") as worker:
        api.wait_until_ready(api_url)
        async with create_live_client(api_url) as client:
            flow = MainFlow(client, GatewayInboxes(smtp_server, gateway))
            referral = await flow.run_steps()

    assert [payout["status"] for payout in referral["payouts"]] == ["paid", "paid"]
    transfers = await fakes.payout.list_transfers()
    assert [transfer["amount"] for transfer in transfers] == [50_000, 200_000]
    log = api.log_path.read_text() + worker.log_path.read_text()
    assert flow.find_leaking_lines(log) == []
    assert environment["KANNEL_WEBHOOK_SECRET"] not in log
