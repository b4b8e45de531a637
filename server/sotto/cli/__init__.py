"""The `sotto` command."""

import typer

from sotto.cli.create_staff import create_staff
from sotto.cli.delete_unused_media import delete_unused_media
from sotto.cli.import_artworks import import_artworks
from sotto.cli.import_members import import_members
from sotto.cli.migrate import migrate
from sotto.cli.serve import serve

# Tracebacks must not print local variables, which may hold passwords.
cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(serve)
cli.command()(migrate)
cli.command()(create_staff)
cli.command()(import_artworks)
cli.command()(import_members)
cli.command()(delete_unused_media)
