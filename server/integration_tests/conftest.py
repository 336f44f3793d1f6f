import pytest
from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, build_loopback_url, find_free_port
from integration_tests.kannel_gateway import KannelGateway


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.response = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.response


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname=LOOPBACK_HOST, port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
async def gateway(tmp_path, api_port):
    gateway = KannelGateway(tmp_path, build_loopback_url(api_port))
    async with gateway.run_processes():
        yield gateway
