import sys
from typing import Annotated

import typer
from rich.filesize import decimal

from sotto.cli.startup import connect_migrated_database, load_media_directory
from sotto.media.cleanup import RETENTION_PERIOD, delete_unused_assets
from sotto.media.models import MediaAsset
from sotto.wording import format_count


def delete_unused_media(
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the totals, and change nothing.")
    ] = False,
) -> None:
    """Mark the uploads that no record uses, and delete those marked at least 30 days ago."""
    media_directory = load_media_directory()
    if not media_directory.is_dir():
        sys.exit(f"MEDIA_DIRECTORY {media_directory} is not a directory.")
    database = connect_migrated_database()
    result = delete_unused_assets(database, media_directory, is_dry_run=is_dry_run)
    print(f"{'Would delete' if is_dry_run else 'Deleted'}: {_format_total(result.expired_assets)}")
    print(
        f"Kept until unused for {RETENTION_PERIOD.days} days: "
        f"{_format_total(result.retained_assets)}"
    )


def _format_total(assets: list[MediaAsset]) -> str:
    byte_count = sum(asset.byte_count + asset.thumbnail_byte_count for asset in assets)
    return f"{format_count(len(assets), 'upload')}, {decimal(byte_count)}"
