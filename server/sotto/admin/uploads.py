"""Uploads into the media pipeline. A form then refers to the resulting asset by its id."""

import shutil
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import PlainTextResponse
from starlette.datastructures import UploadFile

from sotto.catalog.revision import lock_catalog
from sotto.database import DatabaseDependency
from sotto.errors import SottoError
from sotto.media.errors import InvalidMediaError
from sotto.media.models import MediaAsset, MediaKind
from sotto.media.service import import_floor_image, import_image, import_recording, merge_asset
from sotto.media.storage import create_staging_directory, delete_abandoned_staging_directories
from sotto.web.forms import UploadDependency
from sotto.web.rendering import render_page

router = APIRouter()


class UploadKind(StrEnum):
    IMAGE = "image"
    FLOOR = "floor"
    RECORDING = "recording"


@dataclass(frozen=True)
class UploadRule:
    import_file: Callable[[Path, Path], MediaAsset]
    media_kinds: tuple[MediaKind, ...]
    format_names: str
    accepted_extensions: str
    max_megabytes: int

    @property
    def max_bytes(self) -> int:
        return self.max_megabytes * 1_000_000

    @property
    def too_large_message(self) -> str:
        return f"This file is too large. Use one of at most {self.max_megabytes:,} MB."


IMAGE_FORMAT_NAMES = "JPEG, PNG, TIFF or WebP"
IMAGE_EXTENSIONS = ".jpg,.jpeg,.png,.tif,.tiff,.webp"
UPLOAD_RULES = {
    UploadKind.IMAGE: UploadRule(
        import_image, (MediaKind.IMAGE,), IMAGE_FORMAT_NAMES, IMAGE_EXTENSIONS, max_megabytes=250
    ),
    UploadKind.FLOOR: UploadRule(
        import_floor_image,
        (MediaKind.FLOOR,),
        IMAGE_FORMAT_NAMES,
        IMAGE_EXTENSIONS,
        max_megabytes=250,
    ),
    UploadKind.RECORDING: UploadRule(
        import_recording,
        (MediaKind.AUDIO, MediaKind.VIDEO),
        "WAV, MP3, M4A, MP4 or MOV",
        ".wav,.mp3,.m4a,.mp4,.mov",
        max_megabytes=1000,
    ),
}


@router.post("/uploads/{upload_kind}")
def upload_media(
    request: Request,
    upload_kind: UploadKind,
    upload: UploadDependency,
    database: DatabaseDependency,
) -> Response:
    """Answer with the asset's preview, or with a sentence that says why the file was refused."""
    media_directory = request.app.state.settings.media_directory
    try:
        asset = _import_upload(upload, UPLOAD_RULES[upload_kind], media_directory)
    except SottoError as error:
        return PlainTextResponse(error.message, error.status_code)
    # Converting a video takes minutes, so the transaction begins only now.
    with database.session_factory.begin() as session:
        lock_catalog(session)
        merge_asset(session, asset)
    values = {"asset": asset}
    return render_page(request, "admin/records/media_preview.html", values, HTTPStatus.CREATED)


def _import_upload(upload: UploadFile | None, rule: UploadRule, directory: Path) -> MediaAsset:
    if upload is None:
        raise InvalidMediaError("Choose a file.")
    if (upload.size or 0) > rule.max_bytes:
        raise InvalidMediaError(rule.too_large_message)
    delete_abandoned_staging_directories(directory)
    with create_staging_directory(directory) as staging_directory:
        source_path = staging_directory / "source"
        with source_path.open("wb") as source_file:
            shutil.copyfileobj(upload.file, source_file)
        return rule.import_file(source_path, directory)
