from collections.abc import Mapping

from sqlalchemy import Select, func, select
from wtforms import Field, SelectField

from sotto.admin.catalog.resource import find_usages
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import PositionForm, get_wing_names
from sotto.admin.records.resource import ListFilter, Resource, Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import Link, NavigationGroup
from sotto.catalog.enums import FacilityType, PinCategory, Wing
from sotto.catalog.models import MapFloor, MapPin
from sotto.catalog.pins import PIN_REFERENCE_COLUMNS, STANDALONE_PIN_CATEGORIES

FACILITY_LABELS = {FacilityType.TOILET: "Toilets", FacilityType.LIFT: "Lift"}
CATEGORY_LABELS = {
    PinCategory.EXHIBITION: "Exhibition",
    PinCategory.OUTLET: "Dine & Shop",
    PinCategory.STOP: "Stop, artwork or event",
    PinCategory.VENUE: "Room or meeting point",
}


def describe_kind(pin: MapPin) -> str:
    return (
        FACILITY_LABELS[pin.facility_type] if pin.facility_type else CATEGORY_LABELS[pin.category]
    )


class PinForm(RecordForm, PositionForm):
    is_level_required = True

    facility_type = SelectField(
        "Marks",
        choices=[("", CATEGORY_LABELS[PinCategory.VENUE]), *FACILITY_LABELS.items()],
        coerce=lambda value: FacilityType(value) if value else None,
    )

    def validate_level(self, field: Field) -> None:
        if not self.floors:
            self.form_errors.append("Nothing was saved. Upload a floor plan first.")

    def check_combination(self) -> None:
        super().check_combination()
        if not self.name.data:
            self.name.errors.append("Fill in this field.")


class PinResource(Resource[MapPin]):
    model = MapPin
    slug = "pins"
    singular_name = "pin"
    plural_name = "Map pins"
    description = "Add toilets, lifts and rooms here. Everything else is pinned on its own page."
    icon = "location"
    form_class = PinForm
    form_template = "admin/catalog/pin.html"
    search_columns = (MapPin.name,)
    column_headings = ("Location",)

    def get_title(self, record: MapPin) -> str:
        return record.name

    def select_records(self) -> Select[MapPin]:
        return select(MapPin).order_by(MapPin.level, MapPin.name, MapPin.id)

    def describe_row(self, context: RequestContext, record: MapPin) -> Row:
        wing_name = get_wing_names(context.museum)[record.wing]
        return Row(describe_kind(record), [f"Floor {record.level}, {wing_name}"])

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
