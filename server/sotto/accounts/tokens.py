"""Access tokens. They have 256 random bits, so a fast unsalted hash protects them."""

import secrets
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from sotto.accounts.errors import UnauthenticatedError
from sotto.accounts.models import AccessToken, User
from sotto.database import begin_read_committed
from sotto.orm import get_utc_now

APP_TOKEN_LIFETIME = timedelta(days=365)


def issue_token(
    session: Session, user: User, lifetime: timedelta, *, is_issued_for_code: bool
) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        AccessToken(
            token_hash=hash_token(token),
            user=user,
            is_issued_for_code=is_issued_for_code,
            expires_at=get_utc_now() + lifetime,
        )
    )
    return token


def authenticate_token(session: Session, token: str) -> AccessToken:
    access_token = session.scalar(
        select(AccessToken)
        .where(AccessToken.token_hash == hash_token(token), AccessToken.expires_at > get_utc_now())
        .options(joinedload(AccessToken.user, innerjoin=True))
    )
    if access_token is None:
        raise UnauthenticatedError
    return access_token


def authenticate_and_lock_user(session: Session, token: str) -> AccessToken:
    """Authenticate, and make the user's other writes wait until this transaction ends.

    This must be the first use of `session`. READ COMMITTED lets it see what the previous holder
    of the lock wrote, and takes no gap locks, on which different users' inserts would deadlock.
    """
    begin_read_committed(session)
    user_id = authenticate_token(session, token).user_id
    session.get(User, user_id, with_for_update=True, populate_existing=True)
    # The previous holder may have revoked the token or deleted the account.
    return authenticate_token(session, token)


def revoke_token(session: Session, token: str) -> None:
    session.execute(delete(AccessToken).filter_by(token_hash=hash_token(token)))


def revoke_other_tokens(session: Session, access_token: AccessToken) -> None:
    session.execute(
        delete(AccessToken).where(
            AccessToken.user_id == access_token.user_id,
            AccessToken.token_hash != access_token.token_hash,
        )
    )


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
