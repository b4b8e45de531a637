"""The six-digit codes that prove ownership of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from sotto.accounts.models import SignInCode
from sotto.orm import get_utc_now

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS_PER_CODE = 5
RESEND_DELAY_SEC = 30


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def hash_code(secret_key: str, email: str, code: str) -> str:
    """Keyed, because whoever reads the table could try all million codes against a plain hash."""
    digits = "".join(filter(str.isdigit, code))
    return hmac.new(secret_key.encode(), f"{email}:{digits}".encode(), "sha256").hexdigest()


def store_code(session: Session, email: str, code_hash: str) -> None:
    """Replace any earlier code of `email`."""
    values = {
        "code_hash": code_hash,
        "failed_attempt_count": 0,
        "expires_at": get_utc_now() + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values)
    )


def consume_code(session: Session, email: str, code_hash: str) -> bool:
    """Delete the code if it matches, or count the failure. The caller commits in both cases."""
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_utc_now()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE
    ):
        return False
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.failed_attempt_count += 1
        return False
    session.delete(stored_code)
    return True


def compose_code_mail(museum_name: str, code: str) -> tuple[str, str]:
    """Return the subject and body, which are the same with and without an account."""
    subject = f"{code} is your Sotto sign-in code"
    body = (
        f"Your code is {code}\n\n"
        f"Enter it in the Sotto app or on the website within "
        f"{CODE_LIFETIME // timedelta(minutes=1)} minutes. We will never ask you to share it.\n\n"
        "If you didn’t ask for a code, you can ignore this email.\n\n"
        f"{museum_name}\n"
    )
    return subject, body
