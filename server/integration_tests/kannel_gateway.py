"""Runs Kannel's bearerbox, smsbox and fakesmsc (Debian's kannel and kannel-extras) on loopback."""

import asyncio
import re
import secrets
from collections import defaultdict
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from string import Template
from typing import NamedTuple
from urllib.parse import quote, unquote_to_bytes

from dev.polling import wait_until
from dev.processes import LOOPBACK_HOST, find_free_port
from saakh.providers.kannel import KannelSettings

BEARERBOX_PATH = Path("/usr/sbin/bearerbox")
SMSBOX_PATH = Path("/usr/sbin/smsbox")
FAKESMSC_PATH = Path("/usr/lib/kannel/test/fakesmsc")
CONFIG_TEMPLATE = Template(Path(__file__).with_name("kannel.conf").read_text())
PORT_NAMES = ("admin_port", "smsbox_port", "smsc_port", "sendsms_port")
# fakesmsc logs a whole text as "text BODY" or "ucs-2 DATA", and a segment as "udh UDH data DATA".
SEGMENT_LOG_LINE = re.compile(
    r"Got message \d+: <(\S+) (\S+) (?:udh (\S+) )?(text|ucs-2|data) (.*)>$", re.MULTILINE
)


class ReceivedSms(NamedTuple):
    sender: str
    recipient: str
    # UTF-8 for a GSM-7 text, otherwise UTF-16BE.
    content: bytes


def decode_log_field(field):
    return unquote_to_bytes(field.replace("+", " "))


class KannelGateway:
    """`settings` configures the adapter. The other methods act as the operator."""

    def __init__(self, directory, webhook_base_url):
        self.directory = directory
        self._ports = {name: find_free_port() for name in PORT_NAMES}
        self._fakesmsc = None
        self.settings = KannelSettings(
            url=f"http://{LOOPBACK_HOST}:{self._ports['sendsms_port']}",
            username="saakh",
            password=secrets.token_hex(),
            webhook_base_url=webhook_base_url,
            webhook_secret=secrets.token_hex(),
        )

    @asynccontextmanager
    async def run_processes(self):
        config_path = self._write_config()
        async with AsyncExitStack() as exit_stack:
            await exit_stack.enter_async_context(self._run_process(BEARERBOX_PATH, config_path))
            await self._wait_for_log_line("bearerbox", "Start-up done")
            await exit_stack.enter_async_context(self._run_process(SMSBOX_PATH, config_path))
            await self._wait_for_log_line("smsbox", "Connected to bearerbox")
            self._fakesmsc = await exit_stack.enter_async_context(
                self._run_process(
                    FAKESMSC_PATH, "-H", LOOPBACK_HOST, "-r", self._ports["smsc_port"]
                )
            )
            await self._wait_for_log_line("bearerbox", "Fakesmsc client connected")
            yield self

    async def deliver_sms(self, sender, recipient, body):
        """Inject an inbound text, in UCS-2 unless `body` is ASCII."""
        content = f"text {body}" if body.isascii() else f"ucs2 {quote(body, encoding='utf-16-be')}"
        self._fakesmsc.stdin.write(f"{sender} {recipient} {content}\n".encode())
        await self._fakesmsc.stdin.drain()

    async def list_sms(self):
        """Return the outgoing texts whose every segment has reached the operator."""
        texts = []
        segments_by_reference = defaultdict(dict)
        for match in SEGMENT_LOG_LINE.finditer(self.read_log("fakesmsc")):
            sender, recipient, header, coding, field = match.groups()
            content = field.encode() if coding == "text" else decode_log_field(field)
            if header:
                *_, reference, segment_count, segment_number = decode_log_field(header)
                segments = segments_by_reference[reference]
                segments[segment_number] = content
                if len(segments) < segment_count:
                    continue
                content = b"".join(segments[number] for number in sorted(segments))
            texts.append(ReceivedSms(sender, recipient, content))
        return texts

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text(encoding="utf-8", errors="replace")

    async def _wait_for_log_line(self, name, text):
        async def has_log_line():
            return text in self.read_log(name)

        await wait_until(has_log_line)

    def _write_config(self):
        (self.directory / "store").mkdir()
        (self.directory / "receipts").mkdir()
        config_path = self.directory / "kannel.conf"
        config_path.write_text(
            CONFIG_TEMPLATE.substitute(
                self._ports,
                directory=self.directory,
                username=self.settings.username,
                password=self.settings.password.get_secret_value(),
                webhook_base_url=self.settings.webhook_base_url,
                webhook_secret=self.settings.webhook_secret.get_secret_value(),
            )
        )
        return config_path

    @asynccontextmanager
    async def _run_process(self, executable_path, *arguments):
        with (self.directory / f"{executable_path.name}.log").open("w") as log_file:
            process = await asyncio.create_subprocess_exec(
                # fakesmsc polls stdin, so it never sends the buffered remainder of a long line.
                "stdbuf",
                "--input=0",
                executable_path,
                *map(str, arguments),
                stdin=asyncio.subprocess.PIPE,
                stdout=log_file,
                stderr=log_file,
            )
        try:
            yield process
        finally:
            if process.returncode is None:
                process.kill()
            await process.wait()
