"""Starts and stops API, worker and beat subprocesses on loopback, over scratch storage."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Self

import httpx

from dev.services import delete_storage, prepare_storage, replace_database_name
from dev.settings import DevSettings
from saakh.settings import Settings

LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.2


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def build_loopback_url(port: int) -> str:
    return f"http://{LOOPBACK_HOST}:{port}"


@contextmanager
def create_scratch_storage(
    purpose: str, prepare: Callable[[Settings], None] = prepare_storage
) -> Iterator[DevSettings]:
    """Yield settings for a new database and a Redis key prefix, and delete both on exit."""
    name = f"saakh_{purpose}_{os.getpid()}"
    database_url = replace_database_name(DevSettings().database_url, name)
    settings = DevSettings(database_url=database_url, redis_key_prefix=f"{name}:")
    prepare(settings)
    try:
        yield settings
    finally:
        delete_storage(settings)


def build_storage_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }


class ServerProcess:
    """Starts on construction, in the directory of `log_path`. Leaving its context stops it."""

    def __init__(
        self, command: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.log_path = log_path
        self._command = command
        self._environment = environment
        self._process = self._spawn_process()

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop_process()

    @property
    def pid(self) -> int:
        return self._process.pid

    def stop_process(self) -> int:
        """Request a graceful shutdown, force one after a timeout, and return the exit status."""
        self._process.terminate()
        with suppress(subprocess.TimeoutExpired):
            self._process.wait(STOP_TIMEOUT_SECONDS)
        return self._kill_process_group()

    def kill_and_restart_process(self) -> None:
        self._kill_process_group()
        self._process = self._spawn_process()

    def wait_until_ready(self, api_url: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        with httpx.Client(base_url=api_url, trust_env=False) as client:
            while self._process.poll() is None and time.monotonic() < deadline:
                with suppress(httpx.TransportError):
                    if client.get("/ready").is_success:
                        return
                time.sleep(POLL_INTERVAL_SECONDS)
        raise RuntimeError(f"api_url={api_url} is not ready:\n{self.log_path.read_text()}")

    def _spawn_process(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("a") as log_file:
            return subprocess.Popen(
                self._command,
                cwd=self.log_path.parent,
                env={**os.environ, **self._environment},
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                # A process group of its own lets one SIGKILL reach a worker's pool processes too.
                process_group=0,
            )

    def _kill_process_group(self) -> int:
        if self._process.poll() is None:
            os.killpg(self.pid, signal.SIGKILL)
        return self._process.wait()


@dataclass(frozen=True)
class ProcessLauncher:
    """Runs the `app` and `worker` of the module `entry_point`. `options` are command-line flags."""

    environment: Mapping[str, str]
    log_directory: Path
    entry_point: str = "dev.load_test_main"
    python_path: str = sys.executable

    def start_api(self, port: int, *options: str) -> ServerProcess:
        address = ["--host", LOOPBACK_HOST, "--port", str(port)]
        arguments = ["uvicorn", f"{self.entry_point}:app", *address, *options]
        return self._start_module(f"api-{port}", arguments)

    def start_worker(self, name: str, *options: str, concurrency: int = 2) -> ServerProcess:
        return self._start_celery(name, ["worker", "--concurrency", str(concurrency), *options])

    def start_beat(self, *options: str) -> ServerProcess:
        return self._start_celery("beat", ["beat", *options])

    def _start_celery(self, name: str, arguments: Sequence[str]) -> ServerProcess:
        application = ["--app", f"{self.entry_point}:worker"]
        return self._start_module(name, ["celery", "--quiet", *application, *arguments])

    def _start_module(self, name: str, arguments: Sequence[str]) -> ServerProcess:
        command = [self.python_path, "-m", *arguments]
        return ServerProcess(command, self.environment, self.log_directory / f"{name}.log")
