"""Drives payouts and texts through two API processes and two workers while injecting faults."""

import argparse
import asyncio
import random
import signal
import sys
import tempfile
from collections import Counter
from collections.abc import Mapping, Sequence
from contextlib import ExitStack, suppress
from itertools import cycle
from pathlib import Path
from typing import Any

import httpx

from dev.fakes import Fakes
from dev.faults.audit import count_outcomes, count_unfinished_rows, count_violations
from dev.faults.injector import FaultInjector
from dev.faults.workload import Workload
from dev.polling import wait_until
from dev.processes import (
    ProcessLauncher,
    ServerProcess,
    build_loopback_url,
    build_storage_environment,
    create_scratch_storage,
    find_free_port,
)
from saakh.providers.clock import SystemClock
from saakh.providers.task_queue import CeleryTaskQueue
from saakh.runtime import Runtime
from saakh.settings import Settings

JOB_COUNT = 1000
JOBS_PER_FAULT = 25
MAX_TEXTS_BEFORE_FAULT = 10
REQUEST_TIMEOUT_SECONDS = 15
# Long enough for a lease to expire and for the periodic tasks to notice.
RECOVERY_TIMEOUT_SECONDS = 180
TOTAL_TIMEOUT_SECONDS = 900


async def run_jobs_with_faults(
    workload: Workload, injector: FaultInjector, generator: random.Random
) -> Counter[str]:
    jobs = generator.sample(workload.jobs, JOB_COUNT)
    fault_counts: Counter[str] = Counter()
    for index, inject_fault in zip(range(0, JOB_COUNT, JOBS_PER_FAULT), cycle(injector.faults)):
        async with asyncio.TaskGroup() as task_group:
            for job in jobs[index : index + JOBS_PER_FAULT]:
                task_group.create_task(workload.run_job(job))
            # Progress, and not a timer, triggers the fault, so it always interrupts work.
            await injector.wait_for_texts(generator.randint(1, MAX_TEXTS_BEFORE_FAULT))
            await inject_fault()
        fault_counts[inject_fault.__name__] += 1
    return fault_counts


async def wait_for_recovery(runtime: Runtime) -> None:
    async def is_recovered() -> bool:
        return await count_unfinished_rows(runtime) == 0

    # The audit reports the rows that remain after a timeout.
    with suppress(TimeoutError):
        await wait_until(is_recovered, RECOVERY_TIMEOUT_SECONDS)


def print_counts(title: str, counts: Mapping[Any, int]) -> None:
    print(title)
    for name in sorted(counts, key=str):
        print(f"{counts[name]:8}  {name}", flush=True)


async def run_scenario(
    settings: Settings,
    apis_by_url: Mapping[str, ServerProcess],
    workers: Sequence[ServerProcess],
    seed: int,
) -> dict[str, int]:
    """Return the count of each kind of violation."""
    fakes = Fakes(settings)
    runtime = Runtime(settings, fakes.build_providers(SystemClock(), CeleryTaskQueue(settings)))
    injector = FaultInjector(settings, fakes, apis_by_url, workers)
    async with (
        asyncio.timeout(TOTAL_TIMEOUT_SECONDS),
        httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        workload = Workload(client, list(apis_by_url))
        await workload.create_jobs(runtime, JOB_COUNT)
        # The faults would terminate this process's connections too. The pools reopen on use.
        await runtime.close()
        print_counts("Faults", await run_jobs_with_faults(workload, injector, random.Random(seed)))
        await wait_for_recovery(runtime)
        await workload.use_every_session()

    print_counts("Responses", workload.response_counts)
    print_counts("Outcomes", await count_outcomes(runtime, fakes))
    violation_counts = await count_violations(runtime, fakes, workload)
    await runtime.close()
    await fakes.store.redis.aclose()
    return violation_counts


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, default=0, help="varies job order and fault timing")
    seed = parser.parse_args().seed
    # SIGTERM then stops the subprocesses and deletes the scratch storage, as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    log_directory = Path(tempfile.mkdtemp(prefix="saakh-faults-"))
    print(f"Server logs: {log_directory}", flush=True)

    with create_scratch_storage("faults") as settings, ExitStack() as processes:
        launcher = ProcessLauncher(build_storage_environment(settings), log_directory)
        apis_by_url = {
            build_loopback_url(port): processes.enter_context(launcher.start_api(port))
            for port in (find_free_port(), find_free_port())
        }
        workers = [
            processes.enter_context(launcher.start_worker(name))
            for name in ("worker-1", "worker-2")
        ]
        processes.enter_context(launcher.start_beat())
        for api_url, api in apis_by_url.items():
            api.wait_until_ready(api_url)
        violation_counts = asyncio.run(run_scenario(settings, apis_by_url, workers, seed))

    print_counts("Violations", violation_counts)
    sys.exit(1 if any(violation_counts.values()) else 0)


if __name__ == "__main__":
    main()
