"""Builders of import files, and shortcuts through the import's steps."""

from io import BytesIO

from openpyxl import Workbook

from sotto.imports.fields import recognize_columns
from sotto.imports.files import read_table
from sotto.imports.importer import ImportOptions
from sotto.imports.service import apply_plan, plan_import


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_source(importer, source):
    """Read CSV text, CSV bytes or a Workbook."""
    if isinstance(source, Workbook):
        return read_table(BytesIO(serialize_workbook(source)), "export.xlsx", importer.fields)
    content = source.encode() if isinstance(source, str) else source
    return read_table(BytesIO(content), "export.csv", importer.fields)


def plan_source(session, importer, source, **options):
    table = read_source(importer, source)
    mapping = recognize_columns(table.headers, importer.fields)
    return plan_import(session, importer, table, ImportOptions(mapping, **options), for_update=True)


def import_source(session, importer, source, **options):
    plan = plan_source(session, importer, source, **options)
    apply_plan(session, importer, plan)
    session.commit()
    session.expire_all()
    return plan


def list_rejections(plan):
    return [f"{row.row_number}: {row.reason}" for row in plan.rejected]
