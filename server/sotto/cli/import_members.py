from typing import Annotated

import typer

from sotto.cli.import_runner import ColumnOption, DryRunOption, FileArgument, run_import
from sotto.imports.dates import DateOrder
from sotto.imports.members import MemberImporter


def import_members(
    file: FileArgument,
    date_order: Annotated[
        DateOrder | None, typer.Option(help="How to read an ambiguous date such as 01/02/2030.")
    ] = None,
    is_dry_run: DryRunOption = False,
    column_assignments: ColumnOption = None,
) -> None:
    """Add or update memberships by email. One rejected row cancels the whole import."""
    run_import(
        MemberImporter(),
        file,
        column_assignments or [],
        is_dry_run=is_dry_run,
        date_order=date_order,
    )
