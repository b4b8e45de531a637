"""Deletion of the media that no record has used for RETENTION_PERIOD.

Phones with an older catalogue still request a replaced file, and an upload precedes the save of
its record. So one run only marks an unused asset, and a run after the period deletes it.
"""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.catalog.revision import lock_catalog
from sotto.database import Database
from sotto.media.models import MediaAsset
from sotto.media.storage import delete_file_unless_recent
from sotto.orm import Base, get_utc_now

RETENTION_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class CleanupResult:
    expired_assets: list[MediaAsset]
    retained_assets: list[MediaAsset]
    """Unused, but for less than RETENTION_PERIOD."""


def delete_unused_assets(
    database: Database, media_directory: Path, *, is_dry_run: bool
) -> CleanupResult:
    with database.session_factory() as session:
        lock_catalog(session)
        result = _mark_unused_assets(session)
        if is_dry_run:
            return result
        for asset in result.expired_assets:
            session.delete(asset)
        # One asset's thumbnail can be another asset's file, since equal content has one name.
        required_file_names = {
            name for asset in session.scalars(select(MediaAsset)) for name in asset.file_names
        }
        session.commit()
    # Files go after the commit, so that a failure never leaves a row without its file.
    for asset in result.expired_assets:
        for file_name in asset.file_names - required_file_names:
            delete_file_unless_recent(media_directory / file_name)
    return result


def _mark_unused_assets(session: Session) -> CleanupResult:
    now = get_utc_now()
    referenced_ids = _load_referenced_ids(session)
    result = CleanupResult([], [])
    for asset in session.scalars(select(MediaAsset)).all():
        if asset.id in referenced_ids:
            asset.unused_since = None
        elif asset.unused_since and now - asset.unused_since >= RETENTION_PERIOD:
            result.expired_assets.append(asset)
        else:
            asset.unused_since = asset.unused_since or now
            result.retained_assets.append(asset)
    return result


def _load_referenced_ids(session: Session) -> set[str]:
    """Follow every foreign key to MediaAsset, so that a new column needs no change here."""
    return {
        asset_id
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is MediaAsset.__table__
        for asset_id in session.scalars(select(foreign_key.parent).distinct())
    }
