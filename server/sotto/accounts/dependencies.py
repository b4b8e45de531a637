from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sotto.accounts.errors import UnauthenticatedError
from sotto.accounts.models import User
from sotto.accounts.sign_in import SignInService
from sotto.accounts.tokens import authenticate_and_lock_user, authenticate_token
from sotto.database import DatabaseDependency, SessionDependency

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_bearer_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthenticatedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(token: BearerToken, session: SessionDependency) -> User:
    return authenticate_token(session, token).user


def lock_current_user(token: BearerToken, session: SessionDependency) -> User:
    return authenticate_and_lock_user(session, token).user


def get_optional_user(credentials: BearerCredentials, session: SessionDependency) -> User | None:
    return get_current_user(credentials.credentials, session) if credentials else None


async def get_secret_key(request: Request) -> str:
    secret_key: str = request.app.state.settings.secret_key
    return secret_key


SecretKey = Annotated[str, Depends(get_secret_key)]


async def get_sign_in_service(
    request: Request, database: DatabaseDependency, secret_key: SecretKey
) -> SignInService:
    return SignInService(
        database,
        mailer=request.app.state.mailer,
        secret_key=secret_key,
        client_address=request.client.host if request.client else "",
    )


CurrentUser = Annotated[User, Depends(get_current_user)]
LockedUser = Annotated[User, Depends(lock_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
SignInServiceDependency = Annotated[SignInService, Depends(get_sign_in_service)]
