"""The `sotto` command."""

import typer

from sotto.cli.migrate import migrate
from sotto.cli.serve import serve

# Tracebacks must not print local variables, which may hold passwords.
cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(serve)
cli.command()(migrate)
