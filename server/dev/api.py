"""The production application, with the /dev routes added."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import Fakes
from dev.routes import console, demo_reps, directory, emails, payouts, sessions, sms, tokens
from saakh.api import create_app
from saakh.providers import Providers
from saakh.settings import Settings


def create_dev_app(settings: Settings, providers: Providers, fakes: Fakes) -> FastAPI:
    app = create_app(settings, providers)
    app.state.fakes = fakes
    for module in (console, demo_reps, directory, emails, payouts, sessions, sms, tokens):
        app.include_router(module.router, prefix="/dev", include_in_schema=False)
    # Metro serves the browser preview from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
