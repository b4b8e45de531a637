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


class FloorForm(RecordForm):
    level = SelectField("Level", coerce=int)
    name = define_text_field("Name", description="For example: Entrance, shop and café")
    image = MediaField(
        "Floor plan",
        UploadKind.FLOOR,
        validators=[DataRequired("Upload the floor plan.")],
        description="Pins keep their positions, so frame a replacement like the plan before it.",
    )

    def __init__(
        self, context: RequestContext, record: MapFloor, form_text: FormText | None = None
    ) -> None:
        super().__init__(context, record, form_text)
        levels = [record.level] if record.level else _list_free_levels(context)
        self.level.choices = [(level, f"Floor {level}") for level in levels]
        if not levels:
            self.level.description = f"All {len(FLOOR_LEVELS)} floors already have a plan."


class FloorResource(Resource[MapFloor]):
    model = MapFloor
    slug = "floors"
    singular_name = "floor"
    plural_name = "Floors"
    description = "The plans that make up the app’s map."
    icon = "layers"
    form_class = FloorForm
    list_template = "admin/catalog/floor_list.html"
    form_template = "admin/catalog/floor.html"
    search_columns = (MapFloor.name,)

    def get_title(self, record: MapFloor) -> str:
        return describe_floor(record)

    def select_records(self) -> Select[MapFloor]:
        return select(MapFloor).options(joinedload(MapFloor.image)).order_by(MapFloor.level)

    def can_add_floor(self, context: RequestContext) -> bool:
        return bool(_list_free_levels(context))

    def list_attention_items(self, context: RequestContext) -> list[AttentionItem]:
        if count_rows(context.session, select(MapFloor)):
            return []
        link = Link("Upload a floor plan", f"{self.url}/new", "Listings need a pin on a floor.")
        return [AttentionItem("The map is empty", self.icon, 1, self.url, [link])]

    def list_usages(self, context: RequestContext, record: MapFloor) -> list[Link]:
        return find_usages(context, MapPin.level, record.level)


def _list_free_levels(context: RequestContext) -> list[int]:
    used_levels = set(context.session.scalars(select(MapFloor.level)))
    return [level for level in FLOOR_LEVELS if level not in used_levels]


section = build_resource_section(FloorResource(), NavigationGroup.MUSEUM)
