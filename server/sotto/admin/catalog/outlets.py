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

TYPE_LABELS = {OutletType.CAFE: "Café", OutletType.RESTAURANT: "Restaurant", OutletType.SHOP: "Shop"}


class OutletForm(RecordForm):
    name = define_text_field("Name", is_required=True)
    type = define_enum_field("Type", TYPE_LABELS)
    description = define_prose_field("Description")
    hours = define_text_field("Hours", description="For example: Daily 10:00 to 17:00")
    booking_note = define_text_field("Booking note", is_nullable=True)
    image = MediaField("Picture", UploadKind.IMAGE)
    image_alt_text = define_alt_text_field()
    pin = PinField(PinCategory.OUTLET)


class OutletResource(PinnedResource[Outlet]):
    model = Outlet
    slug = "outlets"
    singular_name = "outlet"
    plural_name = "Dine & Shop"
    description = "Restaurants, cafés and shops."
    icon = "cafe"
    form_class = OutletForm
    form_template = "admin/catalog/outlet.html"
    search_columns = (Outlet.name, Outlet.description)
    column_headings = ("Hours", "Place")

    def get_title(self, record: Outlet) -> str:
        return record.name

    def select_records(self) -> Select[Outlet]:
        return (
            select(Outlet)
            .options(joinedload(Outlet.image), joinedload(Outlet.pin))
            .order_by(Outlet.name, Outlet.id)
        )

    def describe_row(self, context: RequestContext, record: Outlet) -> Row:
        return Row(TYPE_LABELS[record.type], [record.hours, describe_pin(record.pin)], record.image)

    def list_missing(self, record: Outlet) -> list[str]:
        return list_absent({"its hours": record.hours, "a map pin": record.pin})


section = build_resource_section(OutletResource(), NavigationGroup.CONTENT)
