from datetime import datetime

from sqlalchemy.dialects.mysql import LONGBLOB
from sqlalchemy.orm import Mapped, mapped_column

from sotto.orm import Base, define_exact_string


class CatalogSnapshot(Base):
    """The /sync body of one revision. Earlier snapshots are the bases of deltas."""

    __tablename__ = "catalog_snapshots"

    revision: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    gzip_body: Mapped[bytes] = mapped_column(LONGBLOB)
    created_at: Mapped[datetime] = mapped_column(index=True)
