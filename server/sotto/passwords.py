"""Password rules and hashing, shared by visitor and staff accounts."""

import gzip
import secrets
import unicodedata
from functools import cache
from http import HTTPStatus
from importlib.resources import files

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from sotto.errors import SottoError

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# OWASP's Argon2id parameters. The library's defaults need 64 MiB and four threads per sign-in.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


class InvalidPasswordError(SottoError):
    """A new password breaks a rule. Forms show `message` beside the field."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class PasswordLengthError(InvalidPasswordError):
    code = "password_length"


class CommonPasswordError(InvalidPasswordError):
    code = "password_too_common"


def validate_new_password(password: str) -> None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise PasswordLengthError(f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.")
    if password.strip().lower() in _load_common_passwords() or len(set(password)) == 1:
        raise CommonPasswordError("That password is too easy to guess. Choose another.")


def hash_password(password: str) -> str:
    return _hasher.hash(_encode_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches `password_hash`.

    Pass None for an unknown account: it takes as long, so that timing does not reveal accounts.
    """
    try:
        return _hasher.verify(password_hash or _get_dummy_hash(), _encode_password(password))
    except VerifyMismatchError:
        return False


def _encode_password(password: str) -> bytes:
    # Keyboards differ in whether they compose accents.
    return unicodedata.normalize("NFKC", password).encode(errors="surrogatepass")


@cache
def _get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


@cache
def _load_common_passwords() -> frozenset[str]:
    """Load the entries of 8 or more characters from Royce Williams's list, as Django ships it."""
    compressed_list = files("sotto").joinpath("common_passwords.txt.gz").read_bytes()
    return frozenset(gzip.decompress(compressed_list).decode().splitlines())
