"""The staff list, and each editor's own password."""

from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from sqlalchemy import delete, select
from wtforms import PasswordField
from wtforms.validators import EqualTo, InputRequired

from sotto.admin.context import ContextDependency, RequestContext
from sotto.admin.fields.form import AdminForm
from sotto.admin.models import StaffAccount
from sotto.admin.section import NavigationEntry, NavigationGroup, Section
from sotto.admin.staff import service
from sotto.admin.staff.middleware import SESSION_TOKEN_KEY
from sotto.admin.staff.sign_in import THROTTLE_WINDOW
from sotto.database import DatabaseDependency, SessionDependency
from sotto.passwords import MIN_PASSWORD_LENGTH, InvalidPasswordError, verify_password
from sotto.rate_limits.service import RateLimit
from sotto.web.forms import FormDependency
from sotto.web.rendering import redirect_to, set_flash

STAFF_URL = "/admin/staff"
PASSWORD_CHANGE_LIMIT = RateLimit("staff_password_change", 10, THROTTLE_WINDOW)

router = APIRouter(prefix="/staff")
section = Section(router, [NavigationEntry("Staff", STAFF_URL, "people", NavigationGroup.MUSEUM)])


class PasswordForm(AdminForm):
    current_password = PasswordField(
        "Current password", [InputRequired("Enter your current password.")]
    )
    new_password = PasswordField(
        "New password",
        [InputRequired("Enter a new password.")],
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
    )
    repeated_password = PasswordField(
        "Repeat new password", [EqualTo("new_password", "The two passwords are different.")]
    )


@router.get("")
def show_staff(context: ContextDependency) -> Response:
    return _render_staff_page(context, PasswordForm(), HTTPStatus.OK)


@router.post("/password")
def change_own_password(
    form_text: FormDependency, database: DatabaseDependency, context: ContextDependency
) -> Response:
    request, session = context.request, context.session
    account = session.get_one(StaffAccount, request.state.staff.id)
    form = PasswordForm(form_text)
    if not form.validate():
        return _render_staff_page(context, form, HTTPStatus.UNPROCESSABLE_ENTITY)
    PASSWORD_CHANGE_LIMIT.record_attempt(database, account.id)
    if not verify_password(form.current_password.data, account.password_hash):
        form.current_password.errors.append("That is not your current password.")
        return _render_staff_page(context, form, HTTPStatus.UNPROCESSABLE_ENTITY)
    try:
        service.change_password(session, account, form.new_password.data)
    except InvalidPasswordError as error:
        form.new_password.errors.append(error.message)
        return _render_staff_page(context, form, error.status_code)
    request.session[SESSION_TOKEN_KEY] = service.start_session(session, account)
    set_flash(request, "Your password is changed, and your other browsers are signed out.")
    return redirect_to(STAFF_URL)


@router.post("/{account_id}/delete")
def delete_account(request: Request, account_id: str, session: SessionDependency) -> Response:
    if account_id == request.state.staff.id:
        set_flash(request, "You cannot remove your own account. Ask a colleague.", "error")
    else:
        session.execute(delete(StaffAccount).filter_by(id=account_id))
        set_flash(request, "The account is removed and signed out everywhere.")
    return redirect_to(STAFF_URL)


def _render_staff_page(context: RequestContext, form: PasswordForm, status_code: int) -> Response:
    accounts = context.session.scalars(select(StaffAccount).order_by(StaffAccount.email)).all()
    return context.render_page(
        "admin/staff/accounts.html", {"accounts": accounts, "form": form}, status_code
    )
