from urllib.parse import urlencode

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from sotto.admin.models import StaffAccount
from sotto.admin.staff.service import resume_session
from sotto.database import Database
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
        self.public_app = app
        self.staff_app = RequestBodyLimitMiddleware(app, max_body_bytes)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope)
        path = scope["path"]
        if path == SIGN_IN_PATH or path.startswith(STATIC_PATH_PREFIX):
            await self.public_app(scope, receive, send)
        elif account := await _authenticate_request(request):
            request.state.staff = account
            await self.staff_app(scope, receive, send)
        else:
            query = f"?{urlencode({'next': path})}" if request.method == "GET" else ""
            await redirect_to(SIGN_IN_PATH + query)(scope, receive, send)


async def _authenticate_request(request: Request) -> StaffAccount | None:
    token = request.session.get(SESSION_TOKEN_KEY)
    if token is None:
        return None
    database: Database = request.app.state.database

    def load_account() -> StaffAccount | None:
        with database.session_factory.begin() as session:
            return resume_session(session, token)

    async with database.transaction_semaphore:
        return await run_in_threadpool(load_account)
