from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sotto.orm import Base, define_exact_string

MEDIA_URL_PREFIX = "/media"


class MediaKind(StrEnum):
    IMAGE = "image"
    FLOOR = "floor"
    AUDIO = "audio"
    VIDEO = "video"


class MediaAsset(Base):
    """An immutable converted file. Its id is its content-addressed name in MEDIA_DIRECTORY."""

    __tablename__ = "media_assets"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    kind: Mapped[MediaKind]
    byte_count: Mapped[int]
    width: Mapped[int] = mapped_column(default=0)
    height: Mapped[int] = mapped_column(default=0)
    duration_sec: Mapped[int] = mapped_column(default=0)
    thumbnail_file_name: Mapped[str | None] = mapped_column(define_exact_string())
    thumbnail_byte_count: Mapped[int] = mapped_column(default=0)
    poster_id: Mapped[str | None] = mapped_column(ForeignKey("media_assets.id"))
    # Set by sotto.media.cleanup when it finds no reference, and cleared by any new use.
    unused_since: Mapped[datetime | None]

    poster: Mapped["MediaAsset | None"] = relationship(remote_side=id)

    @property
    def file_names(self) -> set[str]:
        return {self.id, self.thumbnail_file_name or self.id}

    @property
    def url(self) -> str:
        return f"{MEDIA_URL_PREFIX}/{self.id}"

    @property
    def thumbnail_url(self) -> str:
        return f"{MEDIA_URL_PREFIX}/{self.thumbnail_file_name or self.id}"
