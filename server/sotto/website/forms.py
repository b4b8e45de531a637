# mypy: allow-subclassing-any
"""The account services validate the values, so that the API and the website agree."""

import math
from http import HTTPStatus

from fastapi import Request, Response
from wtforms import BooleanField, EmailField, Form, PasswordField, StringField
from wtforms.validators import DataRequired, InputRequired

from sotto.accounts.errors import (
    CurrentPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
    InvalidDisplayNameError,
)
from sotto.email_addresses import InvalidEmailError
from sotto.errors import SottoError
from sotto.passwords import MIN_PASSWORD_LENGTH, InvalidPasswordError
from sotto.web.rendering import render_page
from sotto.wording import format_count

FIELD_NAMES_BY_ERROR = {
    InvalidEmailError: "email",
    InvalidCodeError: "code",
    InvalidCredentialsError: "password",
    InvalidPasswordError: "password",
    CurrentPasswordError: "current_password",
    InvalidDisplayNameError: "display_name",
}


class WebsiteForm(Form):
    _error_status = HTTPStatus.UNPROCESSABLE_ENTITY

    def add_error(self, error: SottoError) -> None:
        """Show `error` beside its field, or above the form if it concerns none."""
        self._error_status = error.status_code
        for error_class, field_name in FIELD_NAMES_BY_ERROR.items():
            if isinstance(error, error_class):
                self[field_name].errors = [error.message]
                return
        self.form_errors.append(describe_error(error))

    def render_page(self, request: Request, page_name: str, **values: object) -> Response:
        status_code = self._error_status if self.errors else HTTPStatus.OK
        context = {"form": self, **values}
        return render_page(request, f"website/{page_name}.html", context, status_code)


class EmailForm(WebsiteForm):
    email = EmailField("Email", [DataRequired("Enter your email.")])


class PasswordSignInForm(EmailForm):
    password = PasswordField("Password", [InputRequired("Enter your password.")])


class CodeForm(WebsiteForm):
    code = StringField("6-digit code", [DataRequired("Enter the code from the email.")])


class NameForm(WebsiteForm):
    display_name = StringField("Name", description="Other visitors see it beside your comments.")


class NewPasswordForm(WebsiteForm):
    current_password = PasswordField("Current password")
    password = PasswordField(
        "New password", description=f"At least {MIN_PASSWORD_LENGTH} characters."
    )


class DeletionForm(WebsiteForm):
    should_delete_comments = BooleanField("Delete my comments too")
    is_confirmed = BooleanField(
        "I understand that this can’t be undone", [DataRequired("Tick this box to go on.")]
    )


def describe_error(error: SottoError) -> str:
    if error.retry_after_sec is None:
        return error.message
    minute_count = math.ceil(error.retry_after_sec / 60)
    return f"Too many attempts. Try again in {format_count(minute_count, 'minute')}."
