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
from sotto.admin.fields.position import PinField, PositionForm, get_wing_names, describe_floor, describe_pin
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
from sotto.catalog.enums import ExhibitionKind, FacilityType, OutletType, PinCategory, TourCategory, Wing
from sotto.catalog.models import FLOOR_LEVELS, LONG_TEXT_LENGTH, Artwork, Event, Exhibition, MapFloor, MapPin, Museum, Outlet, Stop, Tour
from sotto.catalog.pins import PIN_REFERENCE_COLUMNS, STANDALONE_PIN_CATEGORIES, release_pin
from sotto.comments.models import Comment, CommentStatus
from sotto.media.service import create_silhouette
from sotto.web.forms import FormDependency, FormText

FACILITY_LABELS = {FacilityType.TOILET: "Toilets", FacilityType.LIFT: "Lift"}
CATEGORY_LABELS = {
    PinCategory.EXHIBITION: "Exhibition",
    PinCategory.OUTLET: "Dine & Shop",
    PinCategory.STOP: "Stop or artwork",
    PinCategory.VENUE: "Room or meeting point",
}


def describe_kind(pin: MapPin) -> str:
    return FACILITY_LABELS[pin.facility_type] if pin.facility_type else CATEGORY_LABELS[pin.category]


class PinForm(RecordForm, PositionForm):
    facility_type = SelectField(
        "Marks",
        choices=[("", CATEGORY_LABELS[PinCategory.VENUE]), *FACILITY_LABELS.items()],
        coerce=lambda value: FacilityType(value) if value else None,
    )

    def check_combination(self) -> None:
        super().check_combination()
        if self.level.data is None:
            self.level.errors.append("Choose a floor.")
        if not self.name.data:
            self.name.errors.append("Fill in this field.")


class PinResource(Resource[MapPin]):
    model = MapPin
    slug = "pins"
    singular_name = "pin"
    plural_name = "Map pins"
    description = (
        "Add toilets, lifts and rooms here. Listings, stops and artworks are pinned on their own pages."
    )
    icon = "location"
    form_class = PinForm
    form_template = "admin/catalog/pin.html"
    search_columns = (MapPin.name,)
    column_headings = ("Floor", "Wing")

    def get_title(self, record: MapPin) -> str:
        return record.name

    def select_records(self) -> Select[MapPin]:
        return select(MapPin).order_by(MapPin.level, MapPin.name, MapPin.id)

    def describe_row(self, context: RequestContext, record: MapPin) -> Row:
        wing_name = get_wing_names(context.museum)[record.wing]
        return Row(describe_kind(record), [f"Floor {record.level}", wing_name])

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        levels = context.session.scalars(select(MapFloor.level).order_by(MapFloor.level))
        return {str(level): ListFilter(f"Floor {level}", MapPin.level == level) for level in levels}

    def build_record(self, context: RequestContext) -> MapPin:
        first_level = context.session.scalar(select(func.min(MapFloor.level)))
        return MapPin(category=PinCategory.VENUE, level=first_level, wing=Wing.A)

    def is_standalone(self, record: MapPin) -> bool:
        return record.category in STANDALONE_PIN_CATEGORIES

    def apply_form(self, context: RequestContext, form: RecordForm, record: MapPin) -> str | None:
        form.populate_obj(record)
        if self.is_standalone(record):
            record.category = PinCategory.FACILITY if record.facility_type else PinCategory.VENUE
        else:
            record.facility_type = None
        return None

    def list_usages(self, context: RequestContext, record: MapPin) -> list[Link]:
        return [
            link
            for column in PIN_REFERENCE_COLUMNS
            for link in find_usages(context, column, record.id)
        ]


section = build_resource_section(PinResource(), NavigationGroup.MUSEUM)
