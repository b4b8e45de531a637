import errno
import os
from collections.abc import Iterator
from contextlib import contextmanager
from hashlib import sha256
from pathlib import Path
from tempfile import TemporaryDirectory

from sotto.media.errors import StorageFullError

CONTENT_HASH_LENGTH = 32


@contextmanager
def report_full_disk() -> Iterator[None]:
    """Raise StorageFullError in place of the operating system's error for a full disk."""
    try:
        yield
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError from error
        raise


@report_full_disk()
def store_file(media_directory: Path, content: bytes, extension: str) -> str:
    """Write `content` under its hash and return the file name. A partial file is never visible."""
    file_name = f"{sha256(content).hexdigest()[:CONTENT_HASH_LENGTH]}.{extension}"
    with TemporaryDirectory(dir=media_directory, prefix=".staging-") as staging_directory:
        staged_path = Path(staging_directory, file_name)
        with staged_path.open("wb") as staged_file:
            staged_file.write(content)
            staged_file.flush()
            os.fsync(staged_file.fileno())
        staged_path.replace(media_directory / file_name)
    return file_name
