from http import HTTPStatus

from email_validator import EmailNotValidError, validate_email

from sotto.errors import SottoError

MAX_EMAIL_LENGTH = 254


class InvalidEmailError(SottoError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_email"

    def __init__(self) -> None:
        super().__init__("Enter an email address such as name@example.com.")


def normalize_email(text: str) -> str:
    """Return the one spelling under which an address is stored and compared."""
    address = text.strip().lower()
    # The validator's running time grows quadratically with the length.
    if len(address) > MAX_EMAIL_LENGTH:
        raise InvalidEmailError
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise InvalidEmailError from error
