"""Real sockets on loopback, for clients that cannot use httpx's ASGI transport."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn
from httpx import AsyncClient

from dev.processes import LOOPBACK_HOST

TIMEOUT_SECONDS = 30


@asynccontextmanager
async def serve_app(app, port=0):
    """Serve `app`, whose lifespan the caller runs, and yield its host:port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK_HOST, port)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


def create_live_client(api_url):
    return AsyncClient(base_url=api_url, timeout=TIMEOUT_SECONDS, trust_env=False)
