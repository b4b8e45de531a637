from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.catalog.codes import generate_artwork_code
from sotto.catalog.models import LONG_TEXT_LENGTH, MAX_PROSE_LENGTH, SHORT_TEXT_LENGTH, Artwork
from sotto.catalog.revision import lock_catalog
from sotto.imports.errors import RowError
from sotto.imports.fields import ImportField
from sotto.imports.importer import Importer, ImportOptions, Record

ARTWORK_FIELDS = (
    ImportField(
        "accession_number",
        "Accession number",
        # "ID" and "Object ID" are absent: they are database keys, not what a label shows.
        (
            *("accession number", "accession no", "accession num", "accession", "acc no"),
            *("object number", "object no", "inventory number", "inventory no", "inv no"),
            *("registration number", "museum number", "main reference number"),
            *("identification number", "id number", "catalogue number", "catalog number"),
        ),
        SHORT_TEXT_LENGTH,
        is_required=True,
        is_identifier=True,
    ),
    ImportField(
        "title",
        "Title",
        ("title", "object title", "artwork title", "primary title", "main title", "titles"),
        LONG_TEXT_LENGTH,
    ),
    ImportField(
        "artist",
        "Artist",
        (
            *("artist", "artists", "artist name", "artist display name", "artist/maker"),
            *("maker", "makers", "primary maker", "creator", "creators", "attribution"),
        ),
        LONG_TEXT_LENGTH,
    ),
    ImportField(
        "year",
        "Year",
        (
            *("display date", "date display", "date text", "object date", "creation date"),
            *("date created", "date made", "production date", "dated", "year", "date"),
        ),
        SHORT_TEXT_LENGTH,
    ),
    ImportField(
        "medium",
        "Medium",
        (
            *("medium", "medium display", "media", "materials and techniques"),
            *("materials", "material", "technique"),
        ),
        LONG_TEXT_LENGTH,
    ),
    ImportField(
        "body",
        "Text",
        ("label text", "wall text", "public description", "description", "text", "body"),
        MAX_PROSE_LENGTH,
        is_multiline=True,
    ),
)


class ArtworkImporter(Importer):
    name = "artworks"
    model = Artwork
    fields = ARTWORK_FIELDS
    is_publishable = True

    def get_label(self, attribute_name: str) -> str:
        return (
            "Published" if attribute_name == "is_published" else super().get_label(attribute_name)
        )

    def build_record(self, values: Record, stored: Record | None, options: ImportOptions) -> Record:
        if stored is None:
            self.require_column("title", options)
            if "title" not in values:
                raise RowError("A new artwork needs a title. Write “Untitled” if it has none.")
            empty_values = {field.name: "" for field in self.fields}
            return empty_values | values | {"is_published": options.should_publish}
        # An app-only work is published from its own page, which checks that it has a picture.
        should_publish = options.should_publish and not stored["exclusive"]
        return stored | values | {"is_published": stored["is_published"] or should_publish}

    def load_records(self, session: Session, for_update: bool) -> list[Record]:
        columns = (getattr(Artwork, field.name) for field in self.fields)
        query = select(
            Artwork.id, Artwork.qr_code, Artwork.exclusive, Artwork.is_published, *columns
        ).where(Artwork.accession_number.is_not(None))
        if for_update:
            lock_catalog(session)
            query = query.with_for_update()
        return [dict(row) for row in session.execute(query).mappings()]

    def insert_records(self, session: Session, records: list[Record]) -> None:
        super().insert_records(
            session,
            [record | {"qr_code": generate_artwork_code(is_exclusive=False)} for record in records],
        )
