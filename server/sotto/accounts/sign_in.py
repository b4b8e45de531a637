"""Credential checks, for the API and the website.

These open their own short transactions: a failed attempt must be committed, and no connection
may be held while a mail is sent or a password is hashed.
"""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.accounts import codes
from sotto.accounts.errors import CurrentPasswordError, InvalidCodeError, InvalidCredentialsError
from sotto.accounts.models import AccessToken, SignInCode, User
from sotto.accounts.profiles import DEFAULT_DISPLAY_NAME, build_profile
from sotto.accounts.schemas import SignInResult
from sotto.accounts.thread_pools import MAIL_THREADS, SIGN_IN_THREADS, run_in_threads
from sotto.accounts.tokens import (
    APP_TOKEN_LIFETIME,
    authenticate_and_lock_user,
    authenticate_token,
    issue_token,
    revoke_other_tokens,
)
from sotto.catalog.service import get_museum
from sotto.database import Database, begin_read_committed
from sotto.email_addresses import normalize_email
from sotto.expired_rows import delete_expired_rows
from sotto.mail.mailer import Mailer, MailUnavailableError
from sotto.orm import get_utc_now
from sotto.passwords import hash_password, validate_new_password, verify_password
from sotto.rate_limits.service import RateLimit

CODE_REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", 5, timedelta(minutes=15))
CODE_ATTEMPTS_PER_EMAIL = RateLimit("code_attempts_per_email", 10, timedelta(hours=1))
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password_attempts_per_email", 10, timedelta(minutes=15))
# A thousand visitors share one address on museum Wi-Fi.
CODE_REQUESTS_PER_ADDRESS = RateLimit("code_requests_per_address", 2000, timedelta(minutes=15))
ATTEMPTS_PER_ADDRESS = RateLimit("sign_in_attempts_per_address", 5000, timedelta(minutes=15))

PASSWORD_RESET_PERIOD = timedelta(minutes=30)


def is_current_password_required(access_token: AccessToken) -> bool:
    """Signing in by code is the way to reset a forgotten password."""
    is_reset_allowed = (
        access_token.is_issued_for_code
        and get_utc_now() < access_token.created_at + PASSWORD_RESET_PERIOD
    )
    return access_token.user.password_hash is not None and not is_reset_allowed


@dataclass(frozen=True)
class SignInService:
    database: Database
    mailer: Mailer
    secret_key: str
    client_address: str

    @run_in_threads(MAIL_THREADS)
    def send_code(self, email: str) -> str:
        """Mail a new code, and return the normalised `email`."""
        email = normalize_email(email)
        CODE_REQUESTS_PER_EMAIL.record_attempt(self.database, email)
        CODE_REQUESTS_PER_ADDRESS.record_attempt(self.database, self.client_address)
        with self.database.session_factory() as session:
            museum_name = get_museum(session).name
        code = codes.generate_code()
        try:
            self.mailer.send_mail(email, *codes.compose_code_mail(museum_name, code))
        except MailUnavailableError:
            CODE_REQUESTS_PER_EMAIL.refund_attempt(self.database, email)
            raise
        # Stored after sending, so that a failed mail leaves the previous code valid.
        with self.database.session_factory.begin() as session:
            codes.store_code(session, email, codes.hash_code(self.secret_key, email, code))
        delete_expired_rows(self.database, SignInCode.email, SignInCode.expires_at)
        return email

    @run_in_threads(SIGN_IN_THREADS)
    def sign_in_with_code(
        self, email: str, code: str, token_lifetime: timedelta = APP_TOKEN_LIFETIME
    ) -> SignInResult:
        email = normalize_email(email)
        self._record_attempt(CODE_ATTEMPTS_PER_EMAIL, email)
        code_hash = codes.hash_code(self.secret_key, email, code)
        with self.database.session_factory() as session:
            # Gap locks would make the sign-ups of different emails deadlock.
            begin_read_committed(session)
            if not codes.consume_code(session, email, code_hash):
                session.commit()
                raise InvalidCodeError
            existing_user = session.scalar(select(User).filter_by(email=email).with_for_update())
            user = existing_user or User(email=email, display_name=DEFAULT_DISPLAY_NAME)
            result = _start_session(session, user, token_lifetime, is_issued_for_code=True)
            session.commit()
        self._finish_sign_in(CODE_ATTEMPTS_PER_EMAIL, email)
        return result

    @run_in_threads(SIGN_IN_THREADS)
    def sign_in_with_password(
        self, email: str, password: str, token_lifetime: timedelta = APP_TOKEN_LIFETIME
    ) -> SignInResult:
        email = normalize_email(email)
        self._record_attempt(PASSWORD_ATTEMPTS_PER_EMAIL, email)
        with self.database.session_factory() as session:
            password_hash = session.scalar(select(User.password_hash).filter_by(email=email))
        if not verify_password(password, password_hash):
            raise InvalidCredentialsError
        with self.database.session_factory.begin() as session:
            user = session.scalar(select(User).filter_by(email=email).with_for_update())
            # The account may have been deleted, or its password changed, during the hashing.
            if user is None or user.password_hash != password_hash:
                raise InvalidCredentialsError
            result = _start_session(session, user, token_lifetime, is_issued_for_code=False)
        self._finish_sign_in(PASSWORD_ATTEMPTS_PER_EMAIL, email)
        return result

    @run_in_threads(SIGN_IN_THREADS)
    def change_password(self, token: str, password: str, current_password: str | None) -> None:
        with self.database.session_factory() as session:
            access_token = authenticate_token(session, token)
        user = access_token.user
        validate_new_password(password)
        if is_current_password_required(access_token):
            self._record_attempt(PASSWORD_ATTEMPTS_PER_EMAIL, user.email)
            if not verify_password(current_password or "", user.password_hash):
                raise CurrentPasswordError
        password_hash = hash_password(password)
        with self.database.session_factory.begin() as session:
            access_token = authenticate_and_lock_user(session, token)
            access_token.user.password_hash = password_hash
            revoke_other_tokens(session, access_token)
        PASSWORD_ATTEMPTS_PER_EMAIL.reset_attempts(self.database, user.email)

    def _record_attempt(self, email_limit: RateLimit, email: str) -> None:
        # Counted before the check, so that parallel guesses cannot exceed the limit.
        email_limit.record_attempt(self.database, email)
        ATTEMPTS_PER_ADDRESS.record_attempt(self.database, self.client_address)

    def _finish_sign_in(self, email_limit: RateLimit, email: str) -> None:
        email_limit.reset_attempts(self.database, email)
        delete_expired_rows(self.database, AccessToken.token_hash, AccessToken.expires_at)


def _start_session(
    session: Session, user: User, token_lifetime: timedelta, *, is_issued_for_code: bool
) -> SignInResult:
    is_new_account = user not in session
    token = issue_token(session, user, token_lifetime, is_issued_for_code=is_issued_for_code)
    session.flush()
    return SignInResult(
        token=token, user=build_profile(session, user), is_new_account=is_new_account
    )
