from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Path, Query

from sotto.accounts.dependencies import CurrentUser, LockedUser, OptionalUser
from sotto.comments import blocks, schemas, service
from sotto.comments.listing import CURSOR_PATTERN, load_comment_page
from sotto.database import SessionDependency
from sotto.orm import MAX_ID_LENGTH

router = APIRouter(tags=["comments"])

ArtworkId = Annotated[str, Path(alias="artworkId", max_length=MAX_ID_LENGTH)]
CommentId = Annotated[str, Path(alias="commentId", max_length=MAX_ID_LENGTH)]
UserId = Annotated[str, Path(alias="userId", max_length=MAX_ID_LENGTH)]
# A header, because access logs record query strings.
ArtworkCode = Annotated[
    str | None,
    Header(
        alias="X-Artwork-Code",
        max_length=MAX_ID_LENGTH,
        description="The scanned code of an exclusive work that the account has not unlocked.",
    ),
]


@router.get("/artworks/{artworkId}/comments")
def list_comments(
    artwork_id: ArtworkId,
    user: OptionalUser,
    session: SessionDependency,
    artwork_code: ArtworkCode = None,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> schemas.CommentPage:
    """List 20 comments, newest first. Pass `nextCursor` as `cursor` for the next page.

    The token is optional. With one, the list includes the user's own hidden comments, and omits
    those that the user reported and those by blocked users.

    Errors: 404 `artwork_not_found` (also a draft or locked work).
    """
    service.check_artwork_access(session, artwork_id, user, artwork_code)
    return load_comment_page(session, artwork_id, user, cursor)


@router.post("/artworks/{artworkId}/comments", status_code=HTTPStatus.CREATED)
def post_comment(
    artwork_id: ArtworkId,
    body: schemas.NewComment,
    user: LockedUser,
    session: SessionDependency,
    artwork_code: ArtworkCode = None,
) -> schemas.ArtworkComment:
    """Post a comment. Repeating an `id` returns that comment as it is now, even if deleted.

    The body must have 1 to 500 code points after trimming: in JavaScript,
    `[...body.trim()].length`.

    Errors: 400 `comment_filtered`, 403 `commenting_disabled`, 404 `artwork_not_found`,
    409 `comment_id_conflict`, 422 `comment_length`, 429 `comment_too_soon` with `retryAfterSec`.
    """
    service.check_artwork_access(session, artwork_id, user, artwork_code)
    comment = service.add_comment(session, user, artwork_id, str(body.id), body.body)
    return schemas.ArtworkComment.model_validate(comment)


@router.delete("/comments/{commentId}", status_code=HTTPStatus.NO_CONTENT)
def delete_comment(comment_id: CommentId, user: LockedUser, session: SessionDependency) -> None:
    """Delete the user's own comment. The request can be repeated.

    Errors: 404 `comment_not_found` (also another user's comment).
    """
    service.delete_own_comment(session, user, comment_id)


@router.post("/comments/{commentId}/report", status_code=HTTPStatus.NO_CONTENT)
def report_comment(
    comment_id: CommentId,
    body: schemas.NewCommentReport,
    user: LockedUser,
    session: SessionDependency,
) -> None:
    """Report a comment to staff, and hide it from the reporter. The request can be repeated.

    Errors: 400 `self_target`, 404 `comment_not_found` (also a hidden or deleted comment).
    """
    service.add_report(session, user, comment_id, body.reason)


@router.get("/blocks")
def list_blocks(user: CurrentUser, session: SessionDependency) -> schemas.BlockList:
    return schemas.BlockList(blocks=blocks.list_blocked_users(session, user))


# Not LockedUser: two users who blocked each other at once would deadlock on the foreign keys.
@router.put("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
def block_user(blocked_user_id: UserId, user: CurrentUser, session: SessionDependency) -> None:
    """Hide a user's comments from the caller. An unknown user is skipped.

    Errors: 400 `self_target`.
    """
    blocks.add_block(session, user, blocked_user_id)


@router.delete("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
def unblock_user(blocked_user_id: UserId, user: CurrentUser, session: SessionDependency) -> None:
    blocks.remove_block(session, user, blocked_user_id)
