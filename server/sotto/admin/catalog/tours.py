from collections.abc import Mapping

from sqlalchemy import Select, and_, not_, or_, select
from sqlalchemy.orm import joinedload, selectinload

from sotto.admin.catalog.exhibitions import has_exhibition_ended
from sotto.admin.catalog.resource import build_attention_item, list_absent
from sotto.admin.catalog.stops import stop_resource
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.related import MediaField, ReferenceField, define_alt_text_field
from sotto.admin.fields.scalars import define_enum_field
from sotto.admin.fields.stop_order import StopOrderField
from sotto.admin.fields.text import define_prose_field, define_text_field
from sotto.admin.records.resource import ListFilter, Resource, Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import AttentionItem, NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.enums import ExhibitionKind, TourCategory
from sotto.catalog.models import Exhibition, Stop, Tour
from sotto.web.forms import FormText
from sotto.wording import format_count

CATEGORY_LABELS = {
    TourCategory.DISPLAY: "Long-term display",
    TourCategory.SPECIAL: "Special exhibition",
    TourCategory.BUILDING: "Building history",
    TourCategory.KIDS: "Kids",
}


class TourForm(RecordForm):
    title = define_text_field("Title", is_required=True)
    category = define_enum_field("Category", CATEGORY_LABELS)
    summary = define_prose_field("Summary")
    exhibition = ReferenceField(
        "Exhibition",
        Exhibition,
        "/admin/exhibitions",
        description="The app lists the tour only while its exhibition is on show.",
    )
    image = MediaField("Cover picture", UploadKind.IMAGE)
    image_alt_text = define_alt_text_field()
    stops = StopOrderField("Order of the stops")

    def __init__(
        self, context: RequestContext, record: Tour, form_text: FormText | None = None
    ) -> None:
        super().__init__(context, record, form_text)
        if record.is_published:
            self.exhibition.excluded_filter = "drafts"


class TourResource(Resource[Tour]):
    model = Tour
    slug = "tours"
    singular_name = "tour"
    plural_name = "Tours"
    description = "Audio tours, each a series of stops."
    icon = "headset"
    form_class = TourForm
    form_template = "admin/catalog/tour.html"
    search_columns = (Tour.title, Tour.summary)
    column_headings = ("Stops", "Exhibition")

    def get_title(self, record: Tour) -> str:
        return record.title

    def select_records(self) -> Select[Tour]:
        return (
            select(Tour)
            .options(joinedload(Tour.image), joinedload(Tour.exhibition), selectinload(Tour.stops))
            .order_by(Tour.title, Tour.id)
        )

    def describe_row(self, context: RequestContext, record: Tour) -> Row:
        exhibition_title = record.exhibition.title if record.exhibition else ""
        cells = [format_count(len(record.stops), "stop"), exhibition_title]
        return Row(CATEGORY_LABELS[record.category], cells, record.image)

    def has_ended(self, context: RequestContext, record: Tour) -> bool:
        exhibition = record.exhibition
        return exhibition is not None and has_exhibition_ended(exhibition, context.today)

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        is_withheld = or_(
            not_(Tour.stops.any(Stop.is_published)),
            Tour.exhibition.has(not_(Exhibition.is_published)),
        )
        hidden = ListFilter("Not in the app", and_(Tour.is_published, is_withheld))
        return {**super().build_filters(context), "hidden": hidden}

    def list_attention_items(self, context: RequestContext) -> list[AttentionItem]:
        return [build_attention_item(context, self, "hidden", "Published tours not in the app")]

    def build_record(self, context: RequestContext) -> Tour:
        exhibition_id = context.request.query_params.get("exhibition", "")
        exhibition = context.session.get(Exhibition, exhibition_id)
        if exhibition is None:
            return Tour()
        is_special = exhibition.kind == ExhibitionKind.SPECIAL
        return Tour(
            title=exhibition.title,
            category=TourCategory.SPECIAL if is_special else TourCategory.DISPLAY,
            exhibition=exhibition,
            image=exhibition.image,
            image_alt_text=exhibition.image_alt_text,
        )

    def list_missing(self, record: Tour) -> list[str]:
        has_draft_exhibition = record.exhibition and not record.exhibition.is_published
        return list_absent(
            {
                "a cover picture": record.image,
                "a published stop": any(stop.is_published for stop in record.stops),
                "its exhibition to be published": not has_draft_exhibition,
            }
        )

    def describe_stops(self, context: RequestContext, record: Tour) -> dict[str, Row]:
        """Return the row of each stop by its id, loaded in one query."""
        stops = context.session.scalars(stop_resource.select_records().where(Tour.id == record.id))
        return {stop.id: stop_resource.describe_row(context, stop) for stop in stops}

    def list_dependents(self, context: RequestContext, record: Tour) -> list[str]:
        return [f"Stop {stop.label_number}, {stop.title}" for stop in record.stops]

    def delete_record(self, context: RequestContext, record: Tour) -> None:
        for stop in record.stops:
            stop_resource.delete_record(context, stop)
        super().delete_record(context, record)


section = build_resource_section(TourResource(), NavigationGroup.CONTENT)
