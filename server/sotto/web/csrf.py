import secrets
from http import HTTPStatus

from fastapi import Request

from sotto.errors import SottoError
from sotto.web.forms import read_form_text

CSRF_TOKEN_NAME = "csrf_token"


class InvalidCsrfTokenError(SottoError):
    status_code = HTTPStatus.FORBIDDEN
    code = "invalid_csrf_token"


def get_csrf_token(request: Request) -> str:
    token: str = request.session.setdefault(CSRF_TOKEN_NAME, secrets.token_urlsafe())
    return token


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    submitted_token = (await read_form_text(request)).get(CSRF_TOKEN_NAME, "")
    if not secrets.compare_digest(submitted_token.encode(), get_csrf_token(request).encode()):
        raise InvalidCsrfTokenError("The form's csrf_token does not match the session's.")
