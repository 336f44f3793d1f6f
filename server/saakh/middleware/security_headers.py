"""Adds each security header that a response has not set itself, as public pages do."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_HEADERS = [
    (b"cache-control", b"no-store"),
    (b"content-security-policy", b"frame-ancestors 'none'"),
    (b"referrer-policy", b"no-referrer"),
    (b"strict-transport-security", b"max-age=31536000"),
    (b"x-content-type-options", b"nosniff"),
]


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                names = {name for name, _ in message["headers"]}
                missing_headers = [header for header in DEFAULT_HEADERS if header[0] not in names]
                message["headers"] = [*message["headers"], *missing_headers]
            await send(message)

        await self.app(scope, receive, send_with_headers)
