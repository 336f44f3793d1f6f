"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from saakh.error_handlers import ErrorBody, register_error_handlers
from saakh.events.hub import EventHub
from saakh.middleware.body_limit import BodyLimitMiddleware
from saakh.middleware.request_log import RequestLogMiddleware
from saakh.middleware.security_headers import SecurityHeadersMiddleware
from saakh.providers import Providers
from saakh.routers import ROUTERS
from saakh.runtime import Runtime
from saakh.settings import Settings


class SaakhApi(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # Middleware from add_middleware never sees the response to an unhandled error.
        return RequestLogMiddleware(SecurityHeadersMiddleware(super().build_middleware_stack()))


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    runtime = Runtime(settings, providers)
    event_hub = EventHub(runtime.redis, runtime.event_channel)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with event_hub.run_in_background():
            yield
        await runtime.close()

    app = SaakhApi(
        title="Saakh API",
        version=version("saakh"),
        lifespan=manage_lifespan,
        # The interactive documentation pages load scripts from another host.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "503": {"model": ErrorBody}},
    )
    app.state.runtime = runtime
    app.state.event_hub = event_hub
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=3)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
