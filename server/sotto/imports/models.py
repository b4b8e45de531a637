from datetime import datetime

from sqlalchemy import String
from sqlalchemy.dialects.mysql import LONGBLOB
from sqlalchemy.orm import Mapped, mapped_column

from sotto.orm import Base, define_exact_string, generate_id, get_utc_now

MAX_FILE_NAME_LENGTH = 255


class ImportUpload(Base):
    """An uploaded table between the steps of an import, each of which any worker may serve."""

    __tablename__ = "import_uploads"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True, default=generate_id)
    importer_name: Mapped[str] = mapped_column(define_exact_string())
    file_name: Mapped[str] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    compressed_table: Mapped[bytes] = mapped_column(LONGBLOB)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
