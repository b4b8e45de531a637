from http import HTTPStatus

from sotto.errors import SottoError


class InvalidMediaError(SottoError):
    """The file cannot be converted. Staff read the message beside the upload field."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_media"


class StorageFullError(SottoError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE
    code = "storage_full"

    def __init__(self) -> None:
        super().__init__(
            "The server has no room for more files. "
            "Ask the person who runs it to free some space, then try again."
        )
