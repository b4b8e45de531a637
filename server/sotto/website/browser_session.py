"""The session cookie holds an ordinary access token, so the API's revocation rules apply."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from sotto.accounts.errors import UnauthenticatedError
from sotto.accounts.models import AccessToken, User
from sotto.accounts.tokens import authenticate_and_lock_user, authenticate_token
from sotto.database import SessionDependency

BASE_URL = "/account"
OVERVIEW_URL = f"{BASE_URL}/"
SIGN_IN_URL = f"{BASE_URL}/sign-in"
SESSION_LIFETIME = timedelta(hours=12)

TOKEN_KEY = "token"
PENDING_EMAIL_KEY = "pending_email"
RETURN_URL_KEY = "return_url"


async def get_cookie_token(request: Request) -> str:
    token: str | None = request.session.get(TOKEN_KEY)
    if token is None:
        raise UnauthenticatedError
    return token


CookieToken = Annotated[str, Depends(get_cookie_token)]


def get_access_token(token: CookieToken, session: SessionDependency) -> AccessToken:
    return authenticate_token(session, token)


def lock_browser_user(token: CookieToken, session: SessionDependency) -> User:
    return authenticate_and_lock_user(session, token).user


BrowserAccessToken = Annotated[AccessToken, Depends(get_access_token)]
LockedBrowserUser = Annotated[User, Depends(lock_browser_user)]
