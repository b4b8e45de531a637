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

KIND_LABELS = {
    ExhibitionKind.SPECIAL: "Special exhibition",
    ExhibitionKind.LONG_TERM: "Long-term display",
}


def build_on_show_condition(today: date) -> ColumnElement[bool]:
    has_not_ended = or_(Exhibition.end_date.is_(None), Exhibition.end_date >= today)
    return and_(Exhibition.is_published, Exhibition.start_date <= today, has_not_ended)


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
        cells = [_describe_dates(record, context.today), describe_pin(record.pin)]
        return Row(KIND_LABELS[record.kind], cells, record.image)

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


def _describe_dates(exhibition: Exhibition, today: date) -> str:
    if exhibition.end_date is None:
        return f"From {format_date(exhibition.start_date)}"
    if exhibition.end_date < today:
        return f"Ended {format_date(exhibition.end_date)}"
    return f"{format_date(exhibition.start_date)} – {format_date(exhibition.end_date)}"


section = build_resource_section(ExhibitionResource(), NavigationGroup.CONTENT)
