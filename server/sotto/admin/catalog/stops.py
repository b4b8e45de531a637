from collections.abc import Mapping

from sqlalchemy import Select, String, cast, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload
from sqlalchemy.orm.attributes import set_committed_value
from wtforms import Field
from wtforms.validators import DataRequired, ValidationError

from sotto.admin.catalog.resource import PinnedResource, build_attention_item, list_absent
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import PinField, describe_pin
from sotto.admin.fields.quiz import QuizForm
from sotto.admin.fields.related import MediaField, ReferenceField, define_alt_text_field
from sotto.admin.fields.scalars import define_integer_field
from sotto.admin.fields.text import define_prose_field, define_text_field
from sotto.admin.fields.values import ValueField
from sotto.admin.records.resource import ListFilter, Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import AttentionItem, Link, NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.enums import PinCategory
from sotto.catalog.models import Artwork, Stop, Tour
from sotto.media.models import MediaAsset

# The app's keypad takes up to five digits.
LABEL_NUMBERS = range(1, 100_000)
TIMELINE_YEARS = range(1, 2200)


class StopForm(RecordForm):
    title = define_text_field("Title", is_required=True)
    label_number = define_integer_field(
        "Stop number",
        LABEL_NUMBERS,
        is_required=True,
        description="Visitors type it on the app’s keypad.",
    )
    tour = ReferenceField("Tour", Tour, "/admin/tours", validators=[DataRequired("Choose a tour.")])
    artwork = ReferenceField(
        "Artwork",
        Artwork,
        "/admin/artworks",
        excluded_filter="app-only",
        description="App-only works are not listed, because they cannot have a stop.",
    )
    media = MediaField("Recording", UploadKind.RECORDING)
    transcript = define_prose_field("Transcript", "For visitors who read instead of listening.")
    image = MediaField(
        "Picture",
        UploadKind.IMAGE,
        description="Without one, the app shows the artwork, the video or the tour’s cover.",
    )
    image_alt_text = define_alt_text_field()
    pin = PinField(PinCategory.STOP)
    quiz_question = ValueField(QuizForm, "Question for kids")
    timeline_year = define_integer_field("Year on the timeline", TIMELINE_YEARS, is_required=False)
    historic_image = MediaField(
        "Historic picture",
        UploadKind.IMAGE,
        description="Visitors compare it with the stop’s picture, so frame both alike.",
    )
    historic_image_alt_text = define_alt_text_field("Historic picture description")

    def validate_label_number(self, field: Field) -> None:
        if duplicate := self.find_duplicate(Stop.label_number, field.data):
            raise ValidationError(
                f"“{duplicate.title}” in {duplicate.tour.title} already has this number."
            )

    def validate_artwork(self, field: Field) -> None:
        if field.data and field.data.exclusive:
            raise ValidationError(
                "This is an app-only work. A stop would let visitors open it without its code."
            )


class StopResource(PinnedResource[Stop]):
    model = Stop
    slug = "stops"
    singular_name = "stop"
    plural_name = "Stops"
    description = "The stops of every tour. To change their order, open the tour."
    icon = "play-circle"
    form_class = StopForm
    form_template = "admin/catalog/stop.html"
    search_columns = (Stop.title, cast(Stop.label_number, String), Tour.title)
    column_headings = ("Recording", "Place")

    def get_title(self, record: Stop) -> str:
        return record.title

    def get_parent_link(self, record: Stop) -> Link:
        if record.tour_id is None:
            return super().get_parent_link(record)
        return Link(record.tour.title, f"/admin/tours/{record.tour_id}")

    def select_records(self) -> Select[Stop]:
        return (
            select(Stop)
            .join(Stop.tour)
            .options(contains_eager(Stop.tour), joinedload(Stop.image), joinedload(Stop.pin))
            .options(joinedload(Stop.media).joinedload(MediaAsset.poster))
            .options(selectinload(Stop.artwork).joinedload(Artwork.image))
            .order_by(Stop.label_number)
        )

    def describe_row(self, context: RequestContext, record: Stop) -> Row:
        artwork_image = record.artwork.image if record.artwork else None
        poster = record.media.poster if record.media else None
        return Row(
            f"Stop {record.label_number} · {record.tour.title}",
            [_describe_recording(record.media), describe_pin(record.pin)],
            record.image or artwork_image or poster,
        )

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        return {
            **super().build_filters(context),
            "no-pin": ListFilter("No pin", Stop.pin_id.is_(None)),
            "no-transcript": ListFilter("No transcript", Stop.transcript == ""),
        }

    def list_attention_items(self, context: RequestContext) -> list[AttentionItem]:
        return [
            build_attention_item(context, self, "no-pin", "Stops without a pin"),
            build_attention_item(context, self, "no-transcript", "Stops without a transcript"),
        ]

    def build_record(self, context: RequestContext) -> Stop:
        tour = context.session.get(Tour, context.request.query_params.get("tour", ""))
        stop = Stop(label_number=_suggest_label_number(context, tour))
        if tour:
            stop.tour_id = tour.id
            # Assigning would add the unsaved stop to the tour's stops.
            set_committed_value(stop, "tour", tour)
        return stop

    def apply_form(self, context: RequestContext, form: RecordForm, record: Stop) -> str | None:
        tour = form["tour"].data
        if record.order is None or tour.id != record.tour_id:
            record.order = max((stop.order for stop in tour.stops), default=0) + 1
        return super().apply_form(context, form, record)

    def list_missing(self, record: Stop) -> list[str]:
        return list_absent({"a recording": record.media})


def _describe_recording(media: MediaAsset | None) -> str:
    if media is None:
        return "No recording"
    minutes, seconds = divmod(media.duration_sec, 60)
    return f"{media.kind.capitalize()}, {minutes}:{seconds:02}"


def _suggest_label_number(context: RequestContext, tour: Tour | None) -> int | None:
    """Return the first free number after those of `tour`, or after all if it has no stops."""
    used_numbers = set(context.session.scalars(select(Stop.label_number)))
    tour_numbers = [stop.label_number for stop in tour.stops] if tour else []
    last_number = max(tour_numbers or used_numbers, default=0)
    candidates = range(last_number + 1, LABEL_NUMBERS.stop)
    return next((number for number in candidates if number not in used_numbers), None)


stop_resource = StopResource()
section = build_resource_section(stop_resource, NavigationGroup.CONTENT)
