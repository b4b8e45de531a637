from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload
from wtforms import Field
from wtforms.validators import ValidationError

from sotto.admin.catalog.resource import PinnedResource, list_absent
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import PinField, describe_pin
from sotto.admin.fields.related import MediaField, define_alt_text_field
from sotto.admin.fields.scalars import MuseumTimeField
from sotto.admin.fields.text import define_prose_field, define_text_field
from sotto.admin.records.resource import Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.enums import PinCategory
from sotto.catalog.models import Event
from sotto.orm import get_utc_now


class EventForm(RecordForm):
    title = define_text_field("Title", is_required=True)
    description = define_prose_field("Description")
    starts_at = MuseumTimeField("Starts")
    ends_at = MuseumTimeField("Ends")
    price_note = define_text_field("Price note", is_nullable=True)
    image = MediaField("Picture", UploadKind.IMAGE)
    image_alt_text = define_alt_text_field()
    # A venue pin is always on the map, where it would reveal a draft and outlive the event.
    location_pin = PinField(PinCategory.STOP)

    def validate_ends_at(self, field: Field) -> None:
        if field.data and self.starts_at.data and field.data <= self.starts_at.data:
            raise ValidationError("The event must end after it starts.")


class EventResource(PinnedResource[Event]):
    model = Event
    slug = "events"
    singular_name = "event"
    plural_name = "Events"
    description = "Talks, workshops and late openings, listed under What’s On."
    icon = "calendar"
    form_class = EventForm
    form_template = "admin/catalog/event.html"
    search_columns = (Event.title, Event.description)
    column_headings = ("Starts", "Place")

    def get_title(self, record: Event) -> str:
        return record.title

    def select_records(self) -> Select[Event]:
        return (
            select(Event)
            .options(joinedload(Event.image), joinedload(Event.location_pin))
            .order_by(Event.starts_at.desc(), Event.id)
        )

    def describe_row(self, context: RequestContext, record: Event) -> Row:
        cells = [context.format_time(record.starts_at), describe_pin(record.location_pin)]
        return Row(record.price_note or "", cells, record.image)

    def has_ended(self, context: RequestContext, record: Event) -> bool:
        return record.ends_at <= get_utc_now()

    def list_missing(self, record: Event) -> list[str]:
        return list_absent({"a description": record.description, "a map pin": record.location_pin})


section = build_resource_section(EventResource(), NavigationGroup.CONTENT)
