"""What the catalogue's resources share."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from sotto.admin.context import RequestContext
from sotto.admin.paging import count_rows
from sotto.admin.records.resource import RecordT, Resource
from sotto.admin.section import MAX_ATTENTION_LINKS, AttentionItem, Link
from sotto.catalog.models import Event, MapPin, Outlet
from sotto.catalog.pins import release_pin

MAX_USAGE_LINKS = 10


class PinnedResource(Resource[RecordT]):
    """A resource whose form also edits the record's pin."""

    def get_pin(self, record: Any) -> MapPin | None:
        pin: MapPin | None = record.location_pin if isinstance(record, Event) else record.pin
        return pin

    def get_version(self, record: Any) -> str:
        pin = self.get_pin(record)
        return f"{record.version}.{pin.version}" if pin else str(record.version)

    def delete_record(self, context: RequestContext, record: RecordT) -> None:
        release_pin(context.session, self.get_pin(record), record)
        super().delete_record(context, record)


def list_absent(requirements: dict[str, object]) -> list[str]:
    """Return the keys whose values are empty."""
    return [phrase for phrase, value in requirements.items() if not value]


def find_usages(
    context: RequestContext, column: InstrumentedAttribute[Any], value: object
) -> list[Link]:
    """Link to the records whose `column` holds `value`."""
    model: Any = column.class_
    kind = "Pin" if model is MapPin else model.__name__
    list_url = f"/admin/{kind.lower()}s"
    title_column = model.name if model in (MapPin, Outlet) else model.title
    statement = select(model.id, title_column).where(column == value).order_by(title_column)
    links = [
        Link(title, f"{list_url}/{record_id}", kind)
        for record_id, title in context.session.execute(statement.limit(MAX_USAGE_LINKS))
    ]
    remaining_count = count_rows(context.session, statement) - len(links)
    if remaining_count > 0:
        links.append(Link(f"And {remaining_count:,} more", list_url, f"{kind}s"))
    return links


def build_attention_item(
    context: RequestContext, resource: Resource[Any], filter_name: str, title: str
) -> AttentionItem:
    """Summarise one of the resource's list filters for the dashboard."""
    statement = resource.select_records().where(
        resource.build_filters(context)[filter_name].condition
    )
    links = [
        Link(
            resource.get_title(record),
            resource.get_record_url(record),
            resource.describe_row(context, record).subtitle,
        )
        for record in context.session.scalars(statement.limit(MAX_ATTENTION_LINKS))
    ]
    count = count_rows(context.session, statement)
    return AttentionItem(title, resource.icon, count, f"{resource.url}?filter={filter_name}", links)
