from sqlalchemy.orm import Session

from sotto.sync.artwork_changes import load_artwork_changes
from sotto.sync.catalog_builder import build_catalog_without_artworks
from sotto.sync.published_records import load_published_records


class CatalogSerializer:
    """Keeps the JSON of each artwork between calls, so that only changed ones are serialised."""

    def __init__(self) -> None:
        self._artwork_lines_by_id: dict[str, bytes] = {}
        self._fingerprints_by_id: dict[str, str] = {}

    def serialize_catalog(self, session: Session) -> bytes:
        """Return JSON with one artwork on each line, so that a delta skips the unchanged ones."""
        records = load_published_records(session)
        changes = load_artwork_changes(session, records, self._fingerprints_by_id)
        lines_by_id = self._artwork_lines_by_id | {
            artwork.id: artwork.model_dump_json().encode() for artwork in changes.changed_artworks
        }
        self._artwork_lines_by_id = {
            artwork_id: lines_by_id[artwork_id] for artwork_id in sorted(changes.fingerprints_by_id)
        }
        self._fingerprints_by_id = changes.fingerprints_by_id

        catalog = build_catalog_without_artworks(session, records)
        open_object = catalog.model_dump_json(exclude={"artworks"}).removesuffix("}").encode()
        artwork_lines = b",\n".join(self._artwork_lines_by_id.values())
        return b'%b,"artworks":[\n%b\n]}' % (open_object, artwork_lines)
