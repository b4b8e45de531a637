from collections.abc import Callable

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sotto.imports.errors import ImportFileError
from sotto.imports.importer import Importer, ImportOptions, Record
from sotto.imports.plan import ImportPlan, PlannedRow, ProgressCallback, build_plan
from sotto.imports.table import Table

WRITE_BATCH_SIZE = 2000


def _ignore_progress(row_count: int) -> None:
    pass


def plan_import(
    session: Session,
    importer: Importer,
    table: Table,
    options: ImportOptions,
    *,
    for_update: bool = False,
    report_progress: ProgressCallback = _ignore_progress,
) -> ImportPlan:
    """Compare `table` with the database. A plan that will be applied needs `for_update`."""
    stored_records = importer.load_records(session, for_update)
    return build_plan(importer, table, options, stored_records, report_progress)


def apply_plan(
    session: Session,
    importer: Importer,
    plan: ImportPlan,
    report_progress: ProgressCallback = _ignore_progress,
) -> None:
    """Write every row of `plan`, or raise ImportFileError and write none."""

    def write_rows(rows: list[PlannedRow], write: Callable[[Session, list[Record]], None]) -> None:
        for start in range(0, len(rows), WRITE_BATCH_SIZE):
            records = [row.record for row in rows[start : start + WRITE_BATCH_SIZE]]
            write(session, records)
            report_progress(len(records))

    if plan.rejected:
        raise ImportFileError("Nothing was imported. Correct the rejected rows and try again.")
    try:
        with session.begin_nested():
            write_rows(plan.changed, importer.update_records)
            write_rows(plan.added, importer.insert_records)
    except IntegrityError as error:
        raise ImportFileError(
            "Nothing was imported, because a row clashed with a record that was saved at the "
            "same time. Try again."
        ) from error
