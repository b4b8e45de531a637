from collections.abc import Mapping
from datetime import date

from sqlalchemy import ColumnElement, Select, and_, not_, or_, select
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Field
from wtforms.validators import ValidationError

from sotto.admin.catalog.resource import (
    PinnedResource,
    build_attention_item,
    find_usages,
    list_absent,
)
from sotto.admin.context import RequestContext, format_date
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import PinField, describe_pin
from sotto.admin.fields.related import MediaField, define_alt_text_field
from sotto.admin.fields.scalars import define_date_field, define_enum_field
from sotto.admin.fields.text import define_prose_field, define_text_field
from sotto.admin.records.resource import ListFilter, Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import AttentionItem, Link, NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.enums import ExhibitionKind, PinCategory, TourCategory
from sotto.catalog.models import Artwork, Exhibition, Stop, Tour

KIND_LABELS = {
    ExhibitionKind.SPECIAL: "Special exhibition",
    ExhibitionKind.LONG_TERM: "Long-term display",
}


def build_on_show_condition(today: date) -> ColumnElement[bool]:
    has_not_ended = or_(Exhibition.end_date.is_(None), Exhibition.end_date >= today)
    return and_(Exhibition.is_published, Exhibition.start_date <= today, has_not_ended)


def has_exhibition_ended(exhibition: Exhibition, today: date) -> bool:
    return exhibition.end_date is not None and exhibition.end_date < today


class ExhibitionForm(RecordForm):
    title = define_text_field("Title", is_required=True)
    kind = define_enum_field("Kind", KIND_LABELS)
    summary = define_prose_field("Summary")
    start_date = define_date_field("First day", is_required=True)
    end_date = define_date_field("Last day", is_required=False, description="Empty means ongoing.")
    price_note = define_text_field("Price note", is_nullable=True)
    featured = BooleanField("Feature it on the app’s home screen")
    image = MediaField("Picture", UploadKind.IMAGE)
    image_alt_text = define_alt_text_field()
    pin = PinField(PinCategory.EXHIBITION)

    def validate_end_date(self, field: Field) -> None:
        if self.start_date.data and field.data < self.start_date.data:
            raise ValidationError("The last day cannot be before the first day.")


class ExhibitionResource(PinnedResource[Exhibition]):
    model = Exhibition
    slug = "exhibitions"
    singular_name = "exhibition"
    plural_name = "Exhibitions"
    description = "Long-term displays and special exhibitions. The app hides one once it has ended."
    icon = "easel"
    form_class = ExhibitionForm
    form_template = "admin/catalog/exhibition.html"
    search_columns = (Exhibition.title, Exhibition.summary)
    column_headings = ("Dates", "Place")

    def get_title(self, record: Exhibition) -> str:
        return record.title

    def select_records(self) -> Select[Exhibition]:
        return (
            select(Exhibition)
            .options(joinedload(Exhibition.image), joinedload(Exhibition.pin))
            .order_by(Exhibition.start_date.desc(), Exhibition.id)
        )

    def describe_row(self, context: RequestContext, record: Exhibition) -> Row:
        cells = [_describe_dates(record), describe_pin(record.pin)]
        return Row(KIND_LABELS[record.kind], cells, record.image)

    def has_ended(self, context: RequestContext, record: Exhibition) -> bool:
        return has_exhibition_ended(record, context.today)

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        has_tour = (
            select(Tour)
            .where(Tour.exhibition_id == Exhibition.id, Tour.category != TourCategory.KIDS)
            .where(Tour.is_published, Tour.stops.any(Stop.is_published))
            .exists()
        )
        lacks_tour = and_(build_on_show_condition(context.today), not_(has_tour))
        return {**super().build_filters(context), "no-tour": ListFilter("No tour", lacks_tour)}

    def list_attention_items(self, context: RequestContext) -> list[AttentionItem]:
        return [build_attention_item(context, self, "no-tour", "On show without a tour")]

    def list_missing(self, record: Exhibition) -> list[str]:
        return list_absent(
            {"a summary": record.summary, "a picture": record.image, "a map pin": record.pin}
        )

    def list_tours(self, context: RequestContext, record: Exhibition) -> list[Link]:
        return find_usages(context, Tour.exhibition_id, record.id)

    def list_usages(self, context: RequestContext, record: Exhibition) -> list[Link]:
        artworks = find_usages(context, Artwork.exhibition_id, record.id)
        return self.list_tours(context, record) + artworks


def _describe_dates(exhibition: Exhibition) -> str:
    if exhibition.end_date is None:
        return f"From {format_date(exhibition.start_date)}"
    dates = (exhibition.start_date, exhibition.end_date)
    return " – ".join(format_date(day).replace(" ", "\N{NO-BREAK SPACE}") for day in dates)


section = build_resource_section(ExhibitionResource(), NavigationGroup.CONTENT)
