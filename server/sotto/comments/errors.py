from http import HTTPStatus

from sotto.errors import InvalidRequestError, NotFoundError, SottoError
from sotto.rate_limits.service import RateLimitedError


class ArtworkNotFoundError(NotFoundError):
    code = "artwork_not_found"


class CommentNotFoundError(NotFoundError):
    code = "comment_not_found"


class CommentLengthError(InvalidRequestError):
    code = "comment_length"


class CommentTooSoonError(RateLimitedError):
    code = "comment_too_soon"


class FilteredWordError(SottoError):
    code = "comment_filtered"


class CommentingDisabledError(SottoError):
    status_code = HTTPStatus.FORBIDDEN
    code = "commenting_disabled"


class CommentIdConflictError(SottoError):
    status_code = HTTPStatus.CONFLICT
    code = "comment_id_conflict"


class SelfTargetError(SottoError):
    code = "self_target"
