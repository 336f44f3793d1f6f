"""Each test gets empty tables, its own fakes, and a client signed in as `rep`."""

from contextlib import AsyncExitStack
from functools import partial

import hypothesis
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.api import create_dev_app
from dev.factory import Factory
from dev.fakes import Fakes
from dev.fakes.clock import FakeClock
from dev.fakes.task_queue import FakeTaskQueue
from dev.processes import create_scratch_storage
from dev.services import delete_redis_keys
from saakh.auth.sessions import create_session
from saakh.models.base import Base

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")

DELETE_ALL_ROWS = text(
    ";".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))
)


@pytest.fixture(scope="session")
def storage_settings():
    try:
        with create_scratch_storage("test") as settings:
            yield settings
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def settings(storage_settings):
    """A copy that a test may modify."""
    yield storage_settings.model_copy(deep=True)
    delete_redis_keys(storage_settings)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
async def fakes(settings):
    fakes = Fakes(settings)
    yield fakes
    await fakes.store.redis.aclose()


@pytest.fixture
def providers(fakes, clock, task_queue):
    """Override this fixture, with dataclasses.replace, to test another provider or None."""
    return fakes.build_providers(clock, task_queue)


@pytest.fixture
async def app(settings, providers, fakes):
    app = create_dev_app(settings, providers, fakes)
    async with app.router.lifespan_context(app):
        async with app.state.runtime.begin() as transaction:
            await transaction.execute(DELETE_ALL_ROWS)
        yield app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def run_tasks(task_queue, runtime):
    return partial(task_queue.run_tasks, runtime)


@pytest.fixture
def factory(runtime):
    return Factory(runtime)


@pytest.fixture
async def create_client(app, runtime, settings):
    async with AsyncExitStack() as exit_stack:

        async def create_client(rep=None, ip_address="127.0.0.1"):
            transport = ASGITransport(app, client=(ip_address, 50000))
            client = AsyncClient(transport=transport, base_url=settings.public_url)
            if rep:
                async with runtime.begin() as transaction:
                    session = await create_session(transaction, rep.id)
                client.headers["Authorization"] = f"Bearer {session.token}"
            return await exit_stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def rep(factory):
    return await factory.create_rep()


@pytest.fixture
async def other_rep(factory):
    return await factory.create_rep(name="Arjun Menon")


@pytest.fixture
async def client(create_client, rep):
    return await create_client(rep)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()
