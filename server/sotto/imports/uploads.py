"""Storage of an uploaded table until its import is applied, cancelled or abandoned."""

import json
import zlib
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sotto.imports.models import MAX_FILE_NAME_LENGTH, ImportUpload
from sotto.imports.table import Row, Table
from sotto.orm import get_utc_now

UPLOAD_LIFETIME = timedelta(hours=24)


def create_upload(
    session: Session, importer_name: str, file_name: str, table: Table
) -> ImportUpload:
    session.execute(
        delete(ImportUpload).where(ImportUpload.created_at <= get_utc_now() - UPLOAD_LIFETIME)
    )
    serialized_table = json.dumps([table.headers, table.rows, table.sheet_name])
    upload = ImportUpload(
        importer_name=importer_name,
        file_name=file_name[-MAX_FILE_NAME_LENGTH:],
        compressed_table=zlib.compress(serialized_table.encode()),
    )
    session.add(upload)
    session.flush()
    return upload


def find_upload(session: Session, upload_id: str) -> ImportUpload | None:
    return session.scalar(
        select(ImportUpload).where(
            ImportUpload.id == upload_id, ImportUpload.created_at > get_utc_now() - UPLOAD_LIFETIME
        )
    )


def delete_upload(session: Session, upload_id: str) -> None:
    session.execute(delete(ImportUpload).where(ImportUpload.id == upload_id))


def load_table(upload: ImportUpload) -> Table:
    headers, rows, sheet_name = json.loads(zlib.decompress(upload.compressed_table))
    return Table(headers, [Row(*row) for row in rows], sheet_name)
