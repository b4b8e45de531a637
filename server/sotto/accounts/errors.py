"""The website shows these messages to visitors. The app has its own text for each `code`."""

from http import HTTPStatus

from sotto.errors import SottoError


class UnauthenticatedError(SottoError):
    """The only error with status 401, which makes the app ask for a new sign-in."""

    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"

    def __init__(self) -> None:
        super().__init__("The token is missing, expired or revoked.")


class InvalidCodeError(SottoError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("That code is wrong or has expired. Check it, or ask for a new one.")


class InvalidCredentialsError(SottoError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("That email and password don’t match. Try again, or use a code.")


class CurrentPasswordError(SottoError):
    status_code = HTTPStatus.FORBIDDEN
    code = "current_password_incorrect"

    def __init__(self) -> None:
        super().__init__("That isn’t your current password. To reset it, sign in with a code.")


class InvalidDisplayNameError(SottoError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class DisplayNameLengthError(InvalidDisplayNameError):
    code = "display_name_length"


class DisplayNameNotAllowedError(InvalidDisplayNameError):
    code = "display_name_not_allowed"
