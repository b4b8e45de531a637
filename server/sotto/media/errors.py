from http import HTTPStatus

from sotto.errors import SottoError


class InvalidMediaError(SottoError):
    """The file cannot be converted. Staff read the message beside the upload field."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_media"
