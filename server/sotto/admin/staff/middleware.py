from urllib.parse import urlencode

from fastapi import Request
from sqlalchemy.exc import OperationalError
from starlette.types import ASGIApp, Receive, Scope, Send

from sotto.admin.models import StaffAccount
from sotto.admin.staff.service import resume_session
from sotto.body_limit import set_body_limit
from sotto.database import run_in_transaction
from sotto.web.error_pages import render_database_error_page
from sotto.web.rendering import redirect_to

SESSION_TOKEN_KEY = "token"
SIGN_IN_PATH = "/admin/sign-in"
STATIC_PATH_PREFIX = "/admin/static/"


class RequireStaffMiddleware:
    """Sends everyone but staff to the sign-in page, and sets `request.state.staff`.

    As middleware it covers every route without being named, and answers before a body is read.
    Only staff get `max_body_bytes`; other requests keep the API's small limit.
    """

    def __init__(self, app: ASGIApp, max_body_bytes: int) -> None:
        self.app = app
        self.max_body_bytes = max_body_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = await self._choose_responder(Request(scope))
        await responder(scope, receive, send)

    async def _choose_responder(self, request: Request) -> ASGIApp:
        path = request.scope["path"]
        if path == SIGN_IN_PATH or path.startswith(STATIC_PATH_PREFIX):
            return self.app
        try:
            account = await _authenticate_request(request)
        # The application's exception handlers do not cover middleware.
        except OperationalError as error:
            return render_database_error_page(request, error)
        if account is None:
            return redirect_to(_build_sign_in_url(request))
        request.state.staff = account
        request.state.error_template = "admin/error.html"
        set_body_limit(request.scope, self.max_body_bytes)
        return self.app


def _build_sign_in_url(request: Request) -> str:
    if request.method != "GET":
        return SIGN_IN_PATH
    path, query = request.scope["path"], request.scope["query_string"].decode("latin-1")
    return f"{SIGN_IN_PATH}?{urlencode({'next': f'{path}?{query}' if query else path})}"


async def _authenticate_request(request: Request) -> StaffAccount | None:
    token = request.session.get(SESSION_TOKEN_KEY)
    if token is None:
        return None
    return await run_in_transaction(
        request.app.state.database, lambda session: resume_session(session, token)
    )
