"""HTML counterparts of the API's error responses."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from sotto.errors import SottoError
from sotto.web.rendering import render_page

logger = logging.getLogger(__name__)

DEFAULT_ERROR_TEXT = ("That did not work", "Go back, check what you entered and try again.")
ERROR_TEXT_BY_STATUS: dict[int, tuple[str, str]] = {
    HTTPStatus.FORBIDDEN: ("This page has expired", "Go back, reload the page and try again."),
    HTTPStatus.NOT_FOUND: ("Page not found", "It may have been deleted, or the link may be wrong."),
    HTTPStatus.CONFLICT: (
        "Someone else changed this",
        "Nothing was saved. Go back, reload the page and try again.",
    ),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: (
        "That is too large",
        "Go back, and choose a smaller file or shorten your text.",
    ),
    HTTPStatus.TOO_MANY_REQUESTS: ("Too many attempts", "Wait a few minutes, then try again."),
    HTTPStatus.INTERNAL_SERVER_ERROR: ("Something went wrong", "Go back and try again."),
    HTTPStatus.SERVICE_UNAVAILABLE: ("Temporarily unavailable", "Try again in a moment."),
    HTTPStatus.INSUFFICIENT_STORAGE: (
        "The server has no room for more files",
        "Ask the person who runs it to free some space, then try again.",
    ),
}


def render_error_page(request: Request, status_code: int) -> HTMLResponse:
    """Middleware may set `request.state.error_template` to add its application's navigation."""
    template_name = getattr(request.state, "error_template", "web/error.html")
    heading, advice = ERROR_TEXT_BY_STATUS.get(status_code, DEFAULT_ERROR_TEXT)
    context = {"heading": heading, "advice": advice}
    return render_page(request, template_name, context, status_code)


def render_database_error_page(request: Request, error: OperationalError) -> HTMLResponse:
    logger.error("Database operation failed: %s", error.orig)
    return render_error_page(request, HTTPStatus.SERVICE_UNAVAILABLE)


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SottoError)
    @app.exception_handler(HTTPException)
    async def handle_expected_error(
        request: Request, error: SottoError | HTTPException
    ) -> HTMLResponse:
        return render_error_page(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: Exception) -> HTMLResponse:
        return render_error_page(request, HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> HTMLResponse:
        return render_database_error_page(request, error)

    # Nobody receives this page. Without a handler, each cancelled upload would log a traceback.
    @app.exception_handler(ClientDisconnect)
    async def handle_disconnection(request: Request, error: Exception) -> HTMLResponse:
        return render_error_page(request, HTTPStatus.BAD_REQUEST)

    # Starlette raises the exception again afterwards, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> HTMLResponse:
        return render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)
