"""The media pipeline.

Each function converts a source file, stores the result in `media_directory`, and returns an
asset that belongs to no session yet. Pass it to `merge_asset`, since equal content has one id.
"""

from pathlib import Path

import av
from PIL import Image
from sqlalchemy.orm import Session

from sotto.media import images
from sotto.media.audio import convert_audio
from sotto.media.containers import read_duration_sec
from sotto.media.errors import InvalidMediaError
from sotto.media.models import MediaAsset, MediaKind
from sotto.media.storage import create_staging_directory, store_file
from sotto.media.video import convert_video, extract_poster, has_video_stream


def merge_asset(session: Session, asset: MediaAsset) -> MediaAsset:
    """Add `asset`, or restart the retention period of the stored one with its id."""
    stored_asset = session.merge(asset)
    stored_asset.unused_since = None
    return stored_asset


def import_image(source_path: Path, media_directory: Path) -> MediaAsset:
    return _store_image(images.decode_image(source_path), media_directory)


def import_floor_image(source_path: Path, media_directory: Path) -> MediaAsset:
    image = images.shrink_image(images.decode_image(source_path), images.MAX_FLOOR_SIDE)
    content = images.encode_png(image)
    return MediaAsset(
        id=store_file(media_directory, content, "png"),
        kind=MediaKind.FLOOR,
        byte_count=len(content),
        width=image.width,
        height=image.height,
    )


def create_silhouette(image_asset: MediaAsset, media_directory: Path) -> MediaAsset:
    image = images.decode_image(media_directory / image_asset.id)
    return _store_image(images.draw_silhouette(image), media_directory)


def import_recording(source_path: Path, media_directory: Path) -> MediaAsset:
    """Import audio or video, whichever the file holds."""
    try:
        with create_staging_directory(media_directory) as staging_directory:
            output_path = staging_directory / "output.mp4"
            if has_video_stream(source_path):
                convert_video(source_path, output_path)
                asset = _store_recording(output_path, MediaKind.VIDEO, media_directory)
                asset.poster = _store_image(extract_poster(output_path), media_directory)
                return asset
            convert_audio(source_path, output_path)
            return _store_recording(output_path, MediaKind.AUDIO, media_directory)
    except av.FFmpegError as error:
        raise InvalidMediaError(
            "This file is damaged or is not a recording. Use a WAV, MP3, M4A, MP4 or MOV file."
        ) from error


def _store_image(source_image: Image.Image, media_directory: Path) -> MediaAsset:
    image = images.shrink_image(source_image, images.MAX_IMAGE_SIDE)
    content = images.encode_webp(image)
    thumbnail_content = images.encode_webp(images.shrink_image(image, images.MAX_THUMBNAIL_SIDE))
    return MediaAsset(
        id=store_file(media_directory, content, "webp"),
        kind=MediaKind.IMAGE,
        byte_count=len(content),
        width=image.width,
        height=image.height,
        thumbnail_file_name=store_file(media_directory, thumbnail_content, "webp"),
        thumbnail_byte_count=len(thumbnail_content),
    )


def _store_recording(path: Path, kind: MediaKind, media_directory: Path) -> MediaAsset:
    content = path.read_bytes()
    return MediaAsset(
        id=store_file(media_directory, content, "mp4" if kind == MediaKind.VIDEO else "m4a"),
        kind=kind,
        byte_count=len(content),
        duration_sec=read_duration_sec(path),
    )
