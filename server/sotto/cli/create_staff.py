import sys
from typing import Annotated

import typer

from sotto.admin.staff.service import change_password, create_account, find_account
from sotto.cli.startup import connect_migrated_database
from sotto.email_addresses import InvalidEmailError, normalize_email
from sotto.passwords import InvalidPasswordError


def create_staff(
    email: Annotated[str, typer.Argument(help="The address that this person signs in with.")],
    reset_password: Annotated[
        bool, typer.Option("--reset-password", help="Give an existing account a new password.")
    ] = False,
) -> None:
    """Create a back-office account. Asks for its password."""
    try:
        email = normalize_email(email)
    except InvalidEmailError:
        sys.exit(f"{email!r} is not an email address.")
    database = connect_migrated_database()
    with database.session_factory.begin() as session:
        account = find_account(session, email)
        if account and not reset_password:
            sys.exit(f"{email} already has an account. Add --reset-password to set a new password.")
        if reset_password and not account:
            sys.exit(f"{email} has no account. Omit --reset-password to create one.")
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
        try:
            if account:
                change_password(session, account, password)
            else:
                create_account(session, email, password)
        except InvalidPasswordError as error:
            sys.exit(error.message)
    print(f"{email} can now sign in at /admin.")
