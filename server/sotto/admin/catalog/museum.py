from collections.abc import Mapping
from datetime import date
from typing import Any
from zoneinfo import available_timezones
from urllib.parse import urlsplit
import re

from fastapi import APIRouter, Response
from sqlalchemy import ColumnElement, Select, and_, func, not_, or_, select
from sqlalchemy.orm import joinedload, selectinload
from sqlalchemy.orm.attributes import set_committed_value
from wtforms import BooleanField, Field, FieldList, SelectField
from wtforms.validators import DataRequired, Length, ValidationError

from sotto.accounts.models import Favourite, Unlock
from sotto.admin.catalog.resource import PinnedResource, build_attention_item, find_usages, list_absent
from sotto.admin.context import ContextDependency, RequestContext, WriteContextDependency, format_date
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.hours import HoursExceptionForm, WeekForm
from sotto.admin.fields.position import PinField, PositionForm, describe_floor, describe_pin
from sotto.admin.fields.quiz import QuizForm
from sotto.admin.fields.related import MediaField, ReferenceField, define_alt_text_field
from sotto.admin.fields.scalars import MuseumTimeField, define_date_field, define_enum_field, define_integer_field
from sotto.admin.fields.stop_order import StopOrderField
from sotto.admin.fields.text import define_prose_field, define_text_field, validate_email
from sotto.admin.fields.values import ValueField
from sotto.admin.paging import count_rows
from sotto.admin.records.editing import RecordEditor
from sotto.admin.records.resource import ListFilter, Resource, Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import AttentionItem, Link, NavigationEntry, NavigationGroup, Section
from sotto.admin.uploads import UploadKind
from sotto.admin.wording import format_count, join_phrases
from sotto.catalog.codes import generate_artwork_code
from sotto.catalog.enums import ExhibitionKind, FacilityType, OutletType, PinCategory, TourCategory
from sotto.catalog.models import FLOOR_LEVELS, LONG_TEXT_LENGTH, Artwork, Event, Exhibition, MapFloor, MapPin, Museum, Outlet, Stop, Tour
from sotto.catalog.pins import PIN_REFERENCE_COLUMNS, STANDALONE_PIN_CATEGORIES, release_pin
from sotto.comments.models import Comment, CommentStatus
from sotto.media.service import create_silhouette
from sotto.web.forms import FormDependency, FormText

MAX_HOURS_EXCEPTIONS = 100
WEB_ADDRESS = re.compile(r"https?://[^\s/]+\S*")
# Names without a region, and those in Etc, are aliases or fixed offsets.
TIME_ZONES = ["UTC", *sorted(name for name in available_timezones() if re.match(r"(?!Etc)\w+/", name))]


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
    privacy_url = define_text_field("Link to the privacy policy", LONG_TEXT_LENGTH, is_nullable=True)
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
        link = Link("Enter the name, time zone and hours", self.url, "The app says you are closed.")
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
