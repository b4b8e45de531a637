from fastapi import FastAPI, Request, Response

from sotto.accounts.errors import UnauthenticatedError
from sotto.web.app import mount_web_app
from sotto.web.rendering import redirect_to
from sotto.website import account, sign_in
from sotto.website.browser_session import BASE_URL, SESSION_LIFETIME, SIGN_IN_URL


def mount_website(app: FastAPI) -> None:
    web_app = mount_web_app(
        app,
        BASE_URL,
        cookie_name="sotto_account",
        cookie_lifetime=SESSION_LIFETIME,
        static_packages=["sotto.website"],
    )
    web_app.include_router(sign_in.router)
    web_app.include_router(account.router)

    @web_app.exception_handler(UnauthenticatedError)
    async def redirect_to_sign_in(request: Request, error: UnauthenticatedError) -> Response:
        return redirect_to(SIGN_IN_URL)
