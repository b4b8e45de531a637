"""The base of both HTML applications: the back office and the website's account pages."""

from collections.abc import Sequence
from datetime import timedelta

from fastapi import Depends, FastAPI, Response
from starlette.middleware import Middleware
from starlette.middleware.sessions import SessionMiddleware
from starlette.staticfiles import StaticFiles

from sotto.web.csrf import verify_csrf_token
from sotto.web.error_pages import register_error_pages
from sotto.web.rendering import redirect_to
from sotto.web.security_headers import SecurityHeadersMiddleware


def mount_web_app(
    parent_app: FastAPI,
    path: str,
    cookie_name: str,
    cookie_lifetime: timedelta,
    middleware: Sequence[Middleware] = (),
    static_packages: Sequence[str] = (),
) -> FastAPI:
    """Mount and return an application whose every form submission needs the CSRF token.

    `middleware` runs with `request.session` available. The `static` directory of each package in
    `static_packages` is served together with this package's, at `path`/static.
    """
    secret_key = parent_app.state.settings.secret_key
    web_app = FastAPI(
        openapi_url=None,
        dependencies=[Depends(verify_csrf_token)],
        middleware=[
            Middleware(SecurityHeadersMiddleware),
            Middleware(
                SessionMiddleware,
                # One application's cookie must never verify in another.
                secret_key=f"{cookie_name}:{secret_key}",
                session_cookie=cookie_name,
                max_age=int(cookie_lifetime.total_seconds()),
                path=path,
                https_only=True,
            ),
            *middleware,
        ],
    )
    web_app.state = parent_app.state
    register_error_pages(web_app)
    static_directories = [(package, "static") for package in (*static_packages, "sotto.web")]
    web_app.mount("/static", StaticFiles(packages=[*static_directories]))

    # The mount matches only addresses that continue with a slash.
    @parent_app.get(path, include_in_schema=False)
    async def open_start_page() -> Response:
        return redirect_to(f"{path}/")

    parent_app.mount(path, web_app)
    return web_app
