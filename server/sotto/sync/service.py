"""Builds and compresses each /sync body once per revision."""

import gzip
import json
from dataclasses import dataclass

import anyio
from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from sotto.catalog.revision import get_revision
from sotto.database import Database, run_in_transaction
from sotto.orm import get_utc_now
from sotto.sync.catalog_serializer import CatalogSerializer
from sotto.sync.delta import compute_delta
from sotto.sync.models import CatalogSnapshot

RETAINED_SNAPSHOT_COUNT = 100
GZIP_LEVEL = 6


@dataclass(frozen=True)
class SyncBody:
    revision: str
    gzip_content: bytes


class SyncBodyCache:
    """One worker's copy of the current revision's bodies. MySQL holds the bases of deltas."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._serializer = CatalogSerializer()
        self._bodies: dict[tuple[str, str | None], SyncBody] = {}
        # Phones ask together after an edit, and only the first of them should build. The others
        # wait here without a connection or a thread, so that other routes keep answering.
        self._build_lock = anyio.Lock()

    async def get_body(self, revision: str, base_revision: str | None) -> SyncBody:
        """Return the delta from `base_revision`, or the full catalogue if that is unknown.

        The body is for `revision`, or for a later one if staff have published meanwhile.
        """
        key = (revision, base_revision)
        if cached_body := self._bodies.get(key):
            return cached_body
        async with self._build_lock:
            if cached_body := self._bodies.get(key):
                return cached_body
            return await run_in_transaction(
                self._database, lambda session: self._build_body(session, base_revision)
            )

    def _build_body(self, session: Session, base_revision: str | None) -> SyncBody:
        revision = get_revision(session)
        if (revision, None) not in self._bodies:
            snapshot = gzip.compress(self._serializer.serialize_catalog(session), GZIP_LEVEL)
            _store_snapshot(session, revision, snapshot)
            self._bodies = {(revision, None): SyncBody(revision, snapshot)}
        full_body = self._bodies[revision, None]
        key = (revision, base_revision)
        if key not in self._bodies and (base_snapshot := _load_snapshot(session, base_revision)):
            delta = _build_delta_body(base_snapshot, full_body.gzip_content)
            self._bodies[key] = SyncBody(revision, delta)
        return self._bodies.get(key, full_body)


def _load_snapshot(session: Session, revision: str | None) -> bytes | None:
    return session.scalar(select(CatalogSnapshot.gzip_body).filter_by(revision=revision))


def _store_snapshot(session: Session, revision: str, body: bytes) -> None:
    if session.scalar(select(CatalogSnapshot.revision).filter_by(revision=revision)):
        return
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


def _build_delta_body(base_body: bytes, current_body: bytes) -> bytes:
    delta = compute_delta(gzip.decompress(base_body), gzip.decompress(current_body))
    return gzip.compress(json.dumps(delta, separators=(",", ":")).encode(), GZIP_LEVEL)
