"""The API's one error shape, and the handlers that map exceptions to it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from sotto.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    retry_after_sec: int | None = None


class SottoError(Exception):
    """Base of every expected failure. Clients branch on `code`, so it never changes."""

    status_code = HTTPStatus.BAD_REQUEST
    code = "bad_request"

    def __init__(self, message: str, retry_after_sec: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_sec = retry_after_sec


class NotFoundError(SottoError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidRequestError(SottoError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class DatabaseUnavailableError(SottoError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


def build_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(SottoError)
    async def handle_sotto_error(request: Request, error: SottoError) -> JSONResponse:
        body = ErrorResponse(
            code=error.code, message=error.message, retry_after_sec=error.retry_after_sec
        )
        headers = {"Retry-After": str(error.retry_after_sec)} if error.retry_after_sec else None
        return build_error_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected input is omitted, because it may be a password.
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return await handle_sotto_error(
            request, InvalidRequestError(f"{location}: {first_error['msg']}")
        )

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.orig)
        return await handle_sotto_error(
            request, DatabaseUnavailableError("The database is unavailable.", retry_after_sec=5)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=f"http_{error.status_code}", message=error.detail)
        return build_error_response(error.status_code, body, error.headers)
