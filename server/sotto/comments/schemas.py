from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sotto.comments.models import CommentStatus, ReportReason
from sotto.schemas import ApiModel


class NewComment(ApiModel):
    id: UUID
    body: str


class ArtworkComment(ApiModel):
    id: str
    artwork_id: str
    user_id: Annotated[str | None, Field(description="Null if the account was deleted.")]
    display_name: str
    body: str
    created_at: datetime
    status: CommentStatus


class CommentPage(ApiModel):
    comments: list[ArtworkComment]
    next_cursor: str | None


class NewCommentReport(ApiModel):
    reason: ReportReason = ReportReason.OTHER


class BlockedUser(ApiModel):
    user_id: str
    display_name: str


class BlockList(ApiModel):
    blocks: list[BlockedUser]
