"""Staff accounts and their sessions. Sessions are stored, so that they can be revoked."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sotto.accounts.tokens import hash_token
from sotto.admin.models import StaffAccount, StaffSession
from sotto.email_addresses import normalize_email
from sotto.orm import get_utc_now
from sotto.passwords import hash_password, validate_new_password

SESSION_IDLE_TIMEOUT = timedelta(hours=12)


def find_account(session: Session, email: str) -> StaffAccount | None:
    return session.scalar(select(StaffAccount).filter_by(email=normalize_email(email)))


def create_account(session: Session, email: str, password: str) -> StaffAccount:
    validate_new_password(password)
    account = StaffAccount(email=normalize_email(email), password_hash=hash_password(password))
    session.add(account)
    session.flush()
    return account


def change_password(session: Session, account: StaffAccount, password: str) -> None:
    """Replace the password, and end every session of `account`."""
    validate_new_password(password)
    account.password_hash = hash_password(password)
    session.execute(delete(StaffSession).filter_by(account_id=account.id))


def start_session(session: Session, account: StaffAccount) -> str:
    """Return the token of a new session. Only its hash is stored."""
    token = secrets.token_urlsafe()
    expires_at = get_utc_now() + SESSION_IDLE_TIMEOUT
    session.add(StaffSession(token_hash=hash_token(token), account=account, expires_at=expires_at))
    return token


def resume_session(session: Session, token: str) -> StaffAccount | None:
    """Return the account of `token` and postpone its timeout, or None if it is not valid."""
    staff_session = session.get(
        StaffSession, hash_token(token), with_for_update={"of": StaffSession}
    )
    if staff_session is None or staff_session.expires_at <= get_utc_now():
        return None
    staff_session.expires_at = get_utc_now() + SESSION_IDLE_TIMEOUT
    return staff_session.account


def end_session(session: Session, token: str) -> None:
    session.execute(delete(StaffSession).filter_by(token_hash=hash_token(token)))
