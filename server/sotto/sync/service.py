"""Builds and compresses each /sync body once per revision."""

import gzip
import json
from threading import Lock

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from sotto.orm import get_utc_now
from sotto.sync.catalog_builder import build_catalog
from sotto.sync.delta import compute_delta
from sotto.sync.models import CatalogSnapshot

RETAINED_SNAPSHOT_COUNT = 100
GZIP_LEVEL = 6


class SyncBodyCache:
    """One worker's copy of the current revision's bodies. MySQL holds the shared snapshots."""

    def __init__(self) -> None:
        self._bodies: dict[tuple[str, str | None], bytes] = {}
        # Phones ask together after an edit, and only the first of them should build.
        self._build_lock = Lock()

    def get_gzip_body(self, session: Session, revision: str, base_revision: str | None) -> bytes:
        """Return the delta from `base_revision`, or the full catalogue if that is unknown."""
        if cached_body := self._bodies.get((revision, base_revision)):
            return cached_body
        with self._build_lock:
            if (revision, None) not in self._bodies:
                self._bodies = {(revision, None): _load_or_store_snapshot(session, revision)}
            full_body = self._bodies[revision, None]
            key = (revision, base_revision)
            if key not in self._bodies and (base_body := _load_snapshot(session, base_revision)):
                self._bodies[key] = _build_delta_body(base_body, full_body)
            return self._bodies.get(key, full_body)


def _load_snapshot(session: Session, revision: str | None) -> bytes | None:
    return session.scalar(select(CatalogSnapshot.gzip_body).filter_by(revision=revision))


def _load_or_store_snapshot(session: Session, revision: str) -> bytes:
    if stored_body := _load_snapshot(session, revision):
        return stored_body
    body = gzip.compress(build_catalog(session).model_dump_json().encode(), GZIP_LEVEL)
    # IGNORE: another worker may have stored the same revision meanwhile.
    session.execute(
        insert(CatalogSnapshot)
        .values(revision=revision, gzip_body=body, created_at=get_utc_now())
        .prefix_with("IGNORE")
    )
    expired_revisions = session.scalars(
        select(CatalogSnapshot.revision)
        .order_by(CatalogSnapshot.created_at.desc())
        .offset(RETAINED_SNAPSHOT_COUNT)
    ).all()
    session.execute(delete(CatalogSnapshot).where(CatalogSnapshot.revision.in_(expired_revisions)))
    return body


def _build_delta_body(base_body: bytes, current_body: bytes) -> bytes:
    delta = compute_delta(
        json.loads(gzip.decompress(base_body)), json.loads(gzip.decompress(current_body))
    )
    return gzip.compress(json.dumps(delta, separators=(",", ":")).encode(), GZIP_LEVEL)
