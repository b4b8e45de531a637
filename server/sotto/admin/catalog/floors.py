from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload
from wtforms import SelectField
from wtforms.validators import DataRequired

from sotto.admin.catalog.resource import find_usages
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import describe_floor
from sotto.admin.fields.related import MediaField
from sotto.admin.fields.text import define_text_field
from sotto.admin.paging import count_rows
from sotto.admin.records.resource import Resource
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import AttentionItem, Link, NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.models import FLOOR_LEVELS, MapFloor, MapPin
from sotto.web.forms import FormText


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
