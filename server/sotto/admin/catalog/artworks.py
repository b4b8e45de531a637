from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload
from wtforms import BooleanField, Field
from wtforms.validators import ValidationError

from sotto.accounts.models import Favourite, Unlock
from sotto.admin.catalog.resource import PinnedResource, find_usages, list_absent
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import PinField
from sotto.admin.fields.related import MediaField, ReferenceField, define_alt_text_field
from sotto.admin.fields.text import define_prose_field, define_text_field
from sotto.admin.paging import count_rows
from sotto.admin.records.resource import ListFilter, Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import Link, NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.codes import generate_artwork_code
from sotto.catalog.enums import PinCategory
from sotto.catalog.models import LONG_TEXT_LENGTH, Artwork, Exhibition, Stop
from sotto.comments.models import Comment, CommentStatus
from sotto.media.service import create_silhouette, merge_asset
from sotto.web.forms import FormText
from sotto.wording import format_count, join_phrases

REPRINT_WARNING = (
    "This work has a new code, and its old label no longer works. Print a new label and replace it."
)


class ArtworkForm(RecordForm):
    title = define_text_field("Title", LONG_TEXT_LENGTH, is_required=True)
    artist = define_text_field("Artist", LONG_TEXT_LENGTH)
    year = define_text_field("Year")
    accession_number = define_text_field("Accession number", is_nullable=True)
    medium = define_text_field("Medium", LONG_TEXT_LENGTH)
    body = define_prose_field("Text")
    exhibition = ReferenceField("Exhibition", Exhibition, "/admin/exhibitions")
    exclusive = BooleanField(
        "App-only work",
        description=(
            "Visitors see a silhouette until they scan its code in the galleries. "
            "Turning this on issues a new code, so the label must be printed again."
        ),
    )
    image = MediaField("Picture", UploadKind.IMAGE)
    image_alt_text = define_alt_text_field()
    pin = PinField(PinCategory.STOP)

    def __init__(
        self, context: RequestContext, record: Artwork, form_text: FormText | None = None
    ) -> None:
        super().__init__(context, record, form_text)
        self.stop_links = find_usages(context, Stop.artwork_id, record.id) if record.id else []
        if self.stop_links and not self.exclusive.data:
            self.exclusive.render_kw = {"disabled": True}
            self.exclusive.description = "A work that has a tour stop cannot be app-only."

    def validate_accession_number(self, field: Field) -> None:
        if field.data and (duplicate := self.find_duplicate(Artwork.accession_number, field.data)):
            raise ValidationError(f"“{duplicate.title}” already has this accession number.")

    def validate_exclusive(self, field: Field) -> None:
        if field.data and self.stop_links:
            titles = join_phrases([f"“{stop.label}”" for stop in self.stop_links])
            raise ValidationError(
                f"An app-only work cannot have a tour stop. First remove it from {titles}."
            )


class ArtworkResource(PinnedResource[Artwork]):
    model = Artwork
    slug = "artworks"
    singular_name = "artwork"
    plural_name = "Artworks"
    description = "The online collection. Every work has a code that visitors can scan or type."
    icon = "color-palette"
    form_class = ArtworkForm
    list_template = "admin/records/importable_list.html"
    form_template = "admin/catalog/artwork.html"
    search_columns = (Artwork.title, Artwork.artist, Artwork.accession_number, Artwork.qr_code)
    column_headings = ("Accession number", "Code")

    def get_title(self, record: Artwork) -> str:
        return record.title

    def select_records(self) -> Select[Artwork]:
        return (
            select(Artwork).options(selectinload(Artwork.image)).order_by(Artwork.title, Artwork.id)
        )

    def describe_row(self, context: RequestContext, record: Artwork) -> Row:
        parts = [record.artist, record.year, "App-only" if record.exclusive else ""]
        cells = [record.accession_number or "", record.qr_code]
        return Row(" · ".join(filter(None, parts)), cells, record.image)

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        app_only = ListFilter("App-only", Artwork.exclusive.is_(True))
        return {**super().build_filters(context), "app-only": app_only}

    def apply_form(self, context: RequestContext, form: RecordForm, record: Artwork) -> str | None:
        was_exclusive, previous_code = record.exclusive, record.qr_code
        form.populate_obj(record)
        record.silhouette = None
        if record.exclusive and record.image:
            media_directory = context.request.app.state.settings.media_directory
            silhouette = create_silhouette(record.image, media_directory)
            record.silhouette = merge_asset(context.session, silhouette)
        # Anyone may have read the previous code from the public catalogue.
        if previous_code is None or (record.exclusive and not was_exclusive):
            record.qr_code = generate_artwork_code(record.exclusive)
        return REPRINT_WARNING if previous_code not in (None, record.qr_code) else None

    def list_missing(self, record: Artwork) -> list[str]:
        return list_absent({"a picture": record.image}) if record.exclusive else []

    def list_usages(self, context: RequestContext, record: Artwork) -> list[Link]:
        return find_usages(context, Stop.artwork_id, record.id)

    def list_dependents(self, context: RequestContext, record: Artwork) -> list[str]:
        statements_by_noun: dict[str, Select[Any]] = {
            "favourite": select(Favourite).where(Favourite.is_saved),
            "comment": select(Comment).where(Comment.status != CommentStatus.DELETED),
            "unlock": select(Unlock),
        }
        return [
            f"{format_count(count, noun)} by visitors"
            for noun, statement in statements_by_noun.items()
            if (count := count_rows(context.session, statement.filter_by(artwork_id=record.id)))
        ]


section = build_resource_section(ArtworkResource(), NavigationGroup.CONTENT)
