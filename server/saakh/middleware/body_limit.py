"""Request size limits. FastAPI's own max_body_size answers in plain text that names no limit."""

from http import HTTPStatus
from typing import NamedTuple

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BodyLimit(NamedTuple):
    max_bytes: int
    message: str


DEFAULT_LIMIT = BodyLimit(256 * 1024, "That is too much to send at once. The limit is 256 kB.")
LIMITS_BY_PATH = {
    "/profile/photo": BodyLimit(5 * 1024 * 1024, "That photo is too large. The limit is 5 MB."),
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        limit = LIMITS_BY_PATH.get(scope["path"], DEFAULT_LIMIT)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            declared_bytes = int(Headers(scope=scope).get("content-length", 0))
            if max(declared_bytes, received_bytes) > limit.max_bytes:
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, limit.message)
            return message

        return await self.app(scope, receive_within_limit, send)
