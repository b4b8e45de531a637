from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from sotto.admin.catalog.resource import PinnedResource, list_absent
from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.fields.position import PinField, describe_pin
from sotto.admin.fields.related import MediaField, define_alt_text_field
from sotto.admin.fields.scalars import define_enum_field
from sotto.admin.fields.text import define_prose_field, define_text_field
from sotto.admin.records.resource import Row
from sotto.admin.records.routes import build_resource_section
from sotto.admin.section import NavigationGroup
from sotto.admin.uploads import UploadKind
from sotto.catalog.enums import OutletType, PinCategory
from sotto.catalog.models import Outlet

TYPE_LABELS = {
    OutletType.CAFE: "Café",
    OutletType.RESTAURANT: "Restaurant",
    OutletType.SHOP: "Shop",
}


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
