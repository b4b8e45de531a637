# mypy: allow-subclassing-any
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute
from wtforms import Form

from sotto.admin.context import RequestContext
from sotto.web.forms import FormText


class AdminForm(Form):
    """The typed base of the back office's forms. WTForms ships no annotations."""


class RecordForm(AdminForm):
    """The form of one record, new or stored. Its fields reach the request by `meta.context`."""

    def __init__(
        self, context: RequestContext, record: Any, form_text: FormText | None = None
    ) -> None:
        self.context = context
        self.record = record
        super().__init__(form_text, obj=record, meta={"context": context})

    def find_duplicate(self, column: InstrumentedAttribute[Any], value: object) -> Any:
        """Return another record that has `value` in the unique `column`, or None."""
        record = self.context.session.scalar(select(column.class_).where(column == value))
        return None if record is self.record else record
