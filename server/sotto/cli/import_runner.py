"""The steps and options that both import commands share."""

import sys
from functools import partial
from io import TextIOWrapper
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress
from sqlalchemy.exc import DBAPIError

from sotto.cli.startup import connect_migrated_database
from sotto.imports.dates import DateOrder
from sotto.imports.errors import ImportFileError
from sotto.imports.fields import ColumnMapping, find_column_index, recognize_columns
from sotto.imports.files import read_table
from sotto.imports.importer import Importer, ImportOptions
from sotto.imports.plan import ImportPlan, PlannedRow, format_value
from sotto.imports.service import apply_plan, plan_import
from sotto.imports.table import Table

FileArgument = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="A CSV (UTF-8) or XLSX file.")
]
DryRunOption = Annotated[
    bool, typer.Option("--dry-run", help="Print each addition and change, and save nothing.")
]
ColumnOption = Annotated[
    list[str] | None,
    typer.Option(
        "--column",
        metavar="FIELD=HEADER",
        help="Read FIELD from the column HEADER, or skip it if HEADER is empty. Repeatable.",
    ),
]


def run_import(
    importer: Importer,
    path: Path,
    column_assignments: list[str],
    *,
    is_dry_run: bool,
    should_publish: bool = False,
    date_order: DateOrder | None = None,
) -> None:
    database = connect_migrated_database()
    try:
        with _create_progress() as progress, database.session_factory.begin() as session:
            reading_task = progress.add_task("Reading", total=None)
            with path.open("rb") as file:
                table = read_table(file, path.name, importer.fields)
            progress.update(reading_task, total=len(table.rows), completed=len(table.rows))
            mapping = _build_mapping(importer, table, column_assignments)
            checking_task = progress.add_task("Checking", total=len(table.rows))
            plan = plan_import(
                session,
                importer,
                table,
                ImportOptions(mapping, should_publish, date_order),
                for_update=not is_dry_run,
                report_progress=partial(progress.advance, checking_task),
            )
            if plan.write_count and not plan.rejected and not is_dry_run:
                saving_task = progress.add_task("Saving", total=plan.write_count)
                apply_plan(session, importer, plan, partial(progress.advance, saving_task))
    except ImportFileError as error:
        sys.exit(f"{path}: {error.message}")
    except DBAPIError as error:
        sys.exit(f"The import failed with a database error: {error.orig}")
    _print_mapping(importer, table, mapping)
    if is_dry_run:
        _print_preview(importer, plan)
    _print_outcome(plan, is_dry_run)


def _create_progress() -> Progress:
    console = Console(stderr=True)
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    return Progress(*columns, console=console, disable=not console.is_terminal)


def _build_mapping(importer: Importer, table: Table, assignments: list[str]) -> ColumnMapping:
    mapping = recognize_columns(table.headers, importer.fields)
    field_names = [field.name for field in importer.fields]
    header_list = f"The file’s headers are {', '.join(map(repr, table.headers))}."
    for assignment in assignments:
        name, separator, header = assignment.partition("=")
        if not separator or name not in field_names:
            raise ImportFileError(
                f"--column must be FIELD=HEADER with FIELD one of {', '.join(field_names)}, "
                f"got {assignment!r}."
            )
        if not header:
            mapping.pop(name, None)
        elif (index := find_column_index(table.headers, [header])) is not None:
            mapping[name] = index
        else:
            raise ImportFileError(f"No column has the header {header!r}. {header_list}")
    if importer.key_field.name not in mapping:
        raise ImportFileError(
            f"No column was recognised as “{importer.key_field.label}”. Name it with "
            f"--column {importer.key_field.name}=HEADER. {header_list}"
        )
    return mapping


def _print_mapping(importer: Importer, table: Table, mapping: ColumnMapping) -> None:
    if table.sheet_name:
        print(f"Sheet: {table.sheet_name!r}", file=sys.stderr)
    for field in importer.fields:
        header = repr(table.headers[mapping[field.name]]) if field.name in mapping else "no column"
        print(f"{field.name}: {header}", file=sys.stderr)


def _print_preview(importer: Importer, plan: ImportPlan) -> None:
    # A scheduled job's locale may be ASCII, which cannot encode every title.
    if isinstance(sys.stdout, TextIOWrapper):
        sys.stdout.reconfigure(errors="backslashreplace")
    for row in plan.added:
        texts = (format_value(row.record[field.name]) for field in importer.fields)
        print(f"Add {' | '.join(texts)}")
    for row in plan.changed:
        print(f"Change {row.key}: {_describe_differences(row)}")


def _describe_differences(row: PlannedRow) -> str:
    return "; ".join(
        f"{difference.label} “{difference.old_text}” to “{difference.new_text}”"
        for difference in row.differences
    )


def _print_outcome(plan: ImportPlan, is_dry_run: bool) -> None:
    for row in plan.rejected:
        print(f"Row {row.row_number}: {row.reason}", file=sys.stderr)
    if plan.rejected:
        sys.exit(f"Nothing was imported. Rejected rows: {len(plan.rejected):,}.")
    print(f"Dry run, nothing saved: {plan.format_counts()}" if is_dry_run else plan.format_counts())
