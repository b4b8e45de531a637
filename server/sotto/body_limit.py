"""The size limit of request bodies.

Starlette's own middleware answers in plain text. This one raises where the body is read, so the
API answers with its error shape and the HTML applications with an error page.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_REQUEST_BODY_BYTES = 256 * 1024
BODY_LIMIT_SCOPE_KEY = "sotto.max_body_bytes"


def set_body_limit(scope: Scope, max_body_bytes: int) -> None:
    """Replace MAX_REQUEST_BODY_BYTES for one request, before its body is read."""
    scope[BODY_LIMIT_SCOPE_KEY] = max_body_bytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_body_size(scope, int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            # A chunked request declares no length.
            received_byte_count += len(message.get("body", b""))
            _check_body_size(scope, received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _check_body_size(scope: Scope, byte_count: int) -> None:
    max_body_bytes = scope.get(BODY_LIMIT_SCOPE_KEY, MAX_REQUEST_BODY_BYTES)
    if byte_count > max_body_bytes:
        # FastAPI's body parser turns every other exception type into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_body_bytes} bytes."
        )
