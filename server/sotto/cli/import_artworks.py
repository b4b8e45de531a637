from typing import Annotated

import typer

from sotto.cli.import_runner import ColumnOption, DryRunOption, FileArgument, run_import
from sotto.imports.artworks import ArtworkImporter


def import_artworks(
    file: FileArgument,
    should_publish: Annotated[
        bool,
        typer.Option("--publish", help="Publish every artwork in the file."),
    ] = False,
    is_dry_run: DryRunOption = False,
    column_assignments: ColumnOption = None,
) -> None:
    """Add or update artworks by accession number. One rejected row cancels the whole import."""
    run_import(
        ArtworkImporter(),
        file,
        column_assignments or [],
        is_dry_run=is_dry_run,
        should_publish=should_publish,
    )
