"""Errors as pages, for people who reach the server with a browser."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from saakh.public_pages.rendering import render_page


class PageRoute(APIRoute):
    """Marks a route whose errors are rendered as HTML."""


def create_page_router(prefix: str) -> APIRouter:
    return APIRouter(prefix=prefix, route_class=PageRoute, include_in_schema=False)


def is_page_request(request: Request) -> bool:
    """Return True for a page's route, and for a browser's request that matches no route."""
    route = request.scope.get("route")
    if route is None:
        return "text/html" in request.headers.get("Accept", "")
    return isinstance(route, PageRoute)


def render_error_page(request: Request, status_code: int, message: str) -> HTMLResponse:
    context = {"status_code": status_code, "message": message}
    return render_page(request.app.state.runtime.settings, "error.html", context, status_code)
