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


class EventForm(RecordForm):
    title = define_text_field("Title", is_required=True)
    description = define_prose_field("Description")
    starts_at = MuseumTimeField("Starts")
    ends_at = MuseumTimeField("Ends")
    price_note = define_text_field("Price note", is_nullable=True)
    image = MediaField("Picture", UploadKind.IMAGE)
    image_alt_text = define_alt_text_field()
    location_pin = PinField(PinCategory.VENUE)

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

    def list_missing(self, record: Event) -> list[str]:
        return list_absent({"a description": record.description, "a map pin": record.location_pin})


section = build_resource_section(EventResource(), NavigationGroup.CONTENT)
