import re
from zoneinfo import available_timezones

from fastapi import APIRouter, Response
from wtforms import Field, FieldList, SelectField
from wtforms.validators import ValidationError

from sotto.admin.context import (
    ContextDependency,
    RequestContext,
    WriteContextDependency,
    format_date,
)
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.hours import HoursExceptionForm, WeekForm
from sotto.admin.fields.related import MediaField, define_alt_text_field
from sotto.admin.fields.text import define_text_field, validate_email
from sotto.admin.fields.values import ValueField
from sotto.admin.records.editing import RecordEditor
from sotto.admin.records.resource import Resource
from sotto.admin.section import AttentionItem, Link, NavigationEntry, NavigationGroup, Section
from sotto.admin.uploads import UploadKind
from sotto.catalog.models import LONG_TEXT_LENGTH, Museum
from sotto.web.forms import FormDependency

MAX_HOURS_EXCEPTIONS = 100
WEB_ADDRESS = re.compile(r"https?://[^\s/]+\S*")
# Names without a region, and those in Etc, are aliases or fixed offsets.
TIME_ZONES = [
    "UTC",
    *sorted(name for name in available_timezones() if re.match(r"(?!Etc)\w+/", name)),
]


class MuseumForm(RecordForm):
    name = define_text_field("Name", is_required=True)
    time_zone = SelectField(
        "Time zone",
        choices=TIME_ZONES,
        description="Set it before you add events: changing it shifts their times.",
    )
    notice = define_text_field(
        "Notice",
        LONG_TEXT_LENGTH,
        is_nullable=True,
        row_count=2,
        description="Shown on the app’s home screen until you empty it.",
    )
    wing_a_name = define_text_field("Name of wing A", is_nullable=True)
    wing_b_name = define_text_field("Name of wing B", is_nullable=True)
    address = define_text_field("Address", is_nullable=True)
    contact_email = define_text_field("Email", is_nullable=True, validators=[validate_email])
    contact_phone = define_text_field("Phone", is_nullable=True)
    privacy_url = define_text_field(
        "Link to the privacy policy", LONG_TEXT_LENGTH, is_nullable=True
    )
    image = MediaField("Picture", UploadKind.IMAGE, description="It leads the app’s home screen.")
    image_alt_text = define_alt_text_field()
    weekly_hours = ValueField(WeekForm, "Opening hours")
    hours_exceptions = FieldList(ValueField(HoursExceptionForm), "Special days", min_entries=1)

    def validate_privacy_url(self, field: Field) -> None:
        if field.data and not WEB_ADDRESS.fullmatch(field.data):
            raise ValidationError("Enter a web address that starts with https://.")

    def validate_hours_exceptions(self, field: Field) -> None:
        dates = [entry.date.data for entry in field if entry.date.data]
        if len(dates) > MAX_HOURS_EXCEPTIONS:
            raise ValidationError(f"List at most {MAX_HOURS_EXCEPTIONS} days. Remove past ones.")
        if repeated_date := next((day for day in dates if dates.count(day) > 1), None):
            raise ValidationError(f"{format_date(repeated_date)} is listed twice.")


class MuseumResource(Resource[Museum]):
    """The one museum, which has a form but no list."""

    model = Museum
    slug = "museum"
    singular_name = "museum"
    plural_name = "Details and hours"
    icon = "business"
    form_class = MuseumForm
    form_template = "admin/catalog/museum.html"

    def get_record_url(self, record: Museum) -> str:
        return self.url

    def apply_form(self, context: RequestContext, form: RecordForm, record: Museum) -> str | None:
        form.populate_obj(record)
        exceptions = filter(None, record.hours_exceptions)
        record.hours_exceptions = sorted(exceptions, key=lambda exception: exception.date)
        return None

    def list_attention_items(self, context: RequestContext) -> list[AttentionItem]:
        if context.museum.weekly_hours:
            return []
        link = Link(
            "Enter the name, time zone and hours", self.url, "Until then, the app shows no hours."
        )
        return [AttentionItem("No opening hours", self.icon, 1, self.url, [link])]


resource = MuseumResource()
router = APIRouter(prefix="/museum")
section = Section(
    router,
    [NavigationEntry(resource.plural_name, resource.url, resource.icon, NavigationGroup.MUSEUM)],
    resource.list_attention_items,
)


@router.get("")
def show_museum(context: ContextDependency) -> Response:
    return RecordEditor(context, resource, context.museum).show_form()


@router.post("")
def update_museum(context: WriteContextDependency, form_text: FormDependency) -> Response:
    return RecordEditor(context, resource, context.museum).submit_form(form_text)
