"""The form that maps columns. Its values travel in the query string to the later steps."""

from textwrap import shorten

from openpyxl.utils import get_column_letter
from starlette.datastructures import QueryParams
from wtforms import BooleanField, SelectField
from wtforms.form import BaseForm
from wtforms.validators import DataRequired

from sotto.imports.dates import DateOrder
from sotto.imports.fields import ImportField, recognize_columns
from sotto.imports.importer import Importer, ImportOptions
from sotto.imports.table import Table

MAX_HEADER_LENGTH = 60
DATE_ORDER_CHOICES = [
    ("", "Work it out from the file"),
    (DateOrder.DAY_FIRST.value, "Day first: 01/02/2030 is 1 February"),
    (DateOrder.MONTH_FIRST.value, "Month first: 01/02/2030 is 2 January"),
]


def list_column_names(table: Table) -> list[str]:
    return [
        f"{get_column_letter(number)} · {shorten(header, MAX_HEADER_LENGTH, placeholder='…')}"
        if header
        else f"{get_column_letter(number)} · No heading"
        for number, header in enumerate(table.headers, start=1)
    ]


def build_options_form(importer: Importer, table: Table, query: QueryParams) -> BaseForm:
    """Return the form with the choices in `query`, or else with the recognised columns."""
    column_choices = [(str(index), name) for index, name in enumerate(list_column_names(table))]
    fields = {field.name: _define_column_field(field, column_choices) for field in importer.fields}
    if importer.date_field_name:
        fields["date_order"] = SelectField("Date order", choices=DATE_ORDER_CHOICES, default="")
    if importer.is_publishable:
        fields["should_publish"] = BooleanField(
            "Publish every artwork in the file",
            description="Otherwise new artworks are saved as drafts, which visitors can’t see.",
        )
    form = BaseForm(fields)
    if importer.key_field.name in query:
        form.process(query)
    else:
        mapping = recognize_columns(table.headers, importer.fields)
        form.process(data={name: str(index) for name, index in mapping.items()})
    return form


def read_options(importer: Importer, form: BaseForm) -> ImportOptions:
    values = form.data
    return ImportOptions(
        mapping={
            field.name: int(values[field.name]) for field in importer.fields if values[field.name]
        },
        should_publish=values.get("should_publish", False),
        date_order=DateOrder(values["date_order"]) if values.get("date_order") else None,
    )


def _define_column_field(field: ImportField, column_choices: list[tuple[str, str]]) -> SelectField:
    if field.is_required:
        message = f"Choose the column that holds the {field.label.lower()}."
        return SelectField(
            field.label,
            [DataRequired(message)],
            choices=[("", "Choose a column"), *column_choices],
            default="",
        )
    return SelectField(field.label, choices=[("", "Don’t import"), *column_choices], default="")
