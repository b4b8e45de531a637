import errno
import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from hashlib import sha256
from pathlib import Path
from tempfile import TemporaryDirectory

from sotto.media.errors import StorageFullError

CONTENT_HASH_LENGTH = 32
STAGING_PREFIX = ".staging-"
# Longer than any conversion, so that no worker deletes the files of a running one.
STAGING_LIFETIME = timedelta(days=1)


@contextmanager
def report_full_disk() -> Iterator[None]:
    """Raise StorageFullError in place of the operating system's error for a full disk."""
    try:
        yield
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError from error
        raise


@contextmanager
def create_staging_directory(media_directory: Path) -> Iterator[Path]:
    """Provide a directory for unfinished files, which is never served."""
    with report_full_disk(), TemporaryDirectory(dir=media_directory, prefix=STAGING_PREFIX) as name:
        yield Path(name)


def delete_abandoned_staging_directories(media_directory: Path) -> None:
    """Delete the unfinished files of killed workers."""
    for directory in media_directory.glob(f"{STAGING_PREFIX}*"):
        # Another worker may delete the directory first.
        with suppress(FileNotFoundError):
            if not _is_recent(directory):
                shutil.rmtree(directory)


def delete_file_unless_recent(path: Path) -> None:
    """A recent file may belong to an upload of the same content, whose row is not committed yet."""
    with suppress(FileNotFoundError):
        if not _is_recent(path):
            path.unlink()


def store_file(media_directory: Path, content: bytes, extension: str) -> str:
    """Write `content` under its hash and return the file name. A partial file is never visible."""
    file_name = f"{sha256(content).hexdigest()[:CONTENT_HASH_LENGTH]}.{extension}"
    with create_staging_directory(media_directory) as staging_directory:
        staged_path = staging_directory / file_name
        with staged_path.open("wb") as staged_file:
            staged_file.write(content)
            staged_file.flush()
            os.fsync(staged_file.fileno())
        staged_path.replace(media_directory / file_name)
    return file_name


def _is_recent(path: Path) -> bool:
    return time.time() - path.stat().st_mtime < STAGING_LIFETIME.total_seconds()
