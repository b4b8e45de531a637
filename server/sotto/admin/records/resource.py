"""The description of one kind of record, from which its list, form and delete pages are built."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, ClassVar, Generic, Literal, TypeVar

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, inspect

from sotto.admin.context import RequestContext
from sotto.admin.fields.form import RecordForm
from sotto.admin.section import AttentionItem, Link
from sotto.media.models import MediaAsset
from sotto.orm import Base

RecordT = TypeVar("RecordT", bound=Base)


@dataclass(frozen=True)
class Row:
    """A record's line in a list. `cells` follows the resource's `column_headings`."""

    subtitle: str = ""
    cells: Sequence[str] = ()
    image: MediaAsset | None = None


@dataclass(frozen=True)
class Status:
    label: str
    category: Literal["success", "warning", "neutral"] = "neutral"


@dataclass(frozen=True)
class ListFilter:
    label: str
    condition: ColumnElement[bool]


class Resource(Generic[RecordT]):
    """`model` needs a `version` column. If it has `is_published`, records start as drafts."""

    model: type[RecordT]
    slug: ClassVar[str]
    singular_name: ClassVar[str]
    plural_name: ClassVar[str]
    description: ClassVar[str]
    icon: ClassVar[str]
    form_class: ClassVar[type[RecordForm]]
    search_columns: ClassVar[Sequence[SQLColumnExpression[Any]]]
    column_headings: ClassVar[Sequence[str]] = ()
    list_template: ClassVar[str] = "admin/records/list.html"
    form_template: ClassVar[str] = "admin/records/form.html"

    @property
    def url(self) -> str:
        return f"/admin/{self.slug}"

    @property
    def is_publishable(self) -> bool:
        return hasattr(self.model, "is_published")

    def get_record_url(self, record: RecordT) -> str:
        """Return the address of the record's form, whether it is stored or new."""
        identity = inspect(record).identity
        return f"{self.url}/{identity[0] if identity else 'new'}"

    def get_parent_link(self, record: RecordT) -> Link:
        return Link(self.plural_name, self.url)

    def get_title(self, record: RecordT) -> str:
        raise NotImplementedError

    def get_version(self, record: Any) -> str:
        """Return a value that changes whenever anything on the record's form is saved."""
        return str(record.version)

    def select_records(self) -> Select[RecordT]:
        """Select all records in a stable order, with what describe_row and list_missing read."""
        raise NotImplementedError

    def describe_row(self, context: RequestContext, record: RecordT) -> Row:
        return Row()

    def describe_status(self, context: RequestContext, record: Any) -> Status | None:
        """Return the record's badge, or None if records of this kind have none."""
        if not self.is_publishable:
            return None
        if not record.is_published:
            return Status("Draft")
        if self.list_missing(record):
            return Status("Incomplete", "warning")
        return (
            Status("Ended") if self.has_ended(context, record) else Status("Published", "success")
        )

    def has_ended(self, context: RequestContext, record: RecordT) -> bool:
        """Return whether the app hides the published `record` because its dates are past."""
        return False

    def build_filters(self, context: RequestContext) -> Mapping[str, ListFilter]:
        """Return the list's tabs, by the value of the `filter` query parameter."""
        if not self.is_publishable:
            return {}
        is_published = inspect(self.model).columns["is_published"]
        return {
            "published": ListFilter("Published", is_published.is_(True)),
            "drafts": ListFilter("Drafts", is_published.is_(False)),
        }

    def list_attention_items(self, context: RequestContext) -> list[AttentionItem]:
        return []

    def build_record(self, context: RequestContext) -> RecordT:
        """Return the unsaved record that fills an empty form."""
        return self.model()

    def apply_form(self, context: RequestContext, form: RecordForm, record: RecordT) -> str | None:
        """Copy the valid `form` to `record`. Return a warning for the editor, if there is one."""
        form.populate_obj(record)
        return None

    def list_missing(self, record: RecordT) -> list[str]:
        """Name what `record` needs before it can be published, such as "a map pin"."""
        return []

    def list_usages(self, context: RequestContext, record: RecordT) -> list[Link]:
        """Link to the records that prevent the deletion of `record`."""
        return []

    def list_dependents(self, context: RequestContext, record: RecordT) -> list[str]:
        """Name what is deleted together with `record`, such as "3 stops"."""
        return []

    def delete_record(self, context: RequestContext, record: RecordT) -> None:
        context.session.delete(record)
