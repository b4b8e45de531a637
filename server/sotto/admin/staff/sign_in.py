from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from wtforms import EmailField, PasswordField
from wtforms.validators import DataRequired, InputRequired

from sotto.admin.fields.form import AdminForm
from sotto.admin.fields.text import validate_email
from sotto.admin.models import StaffSession
from sotto.admin.staff import service
from sotto.admin.staff.middleware import SESSION_TOKEN_KEY, SIGN_IN_PATH
from sotto.database import DatabaseDependency, SessionDependency
from sotto.email_addresses import normalize_email
from sotto.expired_rows import delete_expired_rows
from sotto.passwords import verify_password
from sotto.rate_limits.service import RateLimit, RateLimitedError
from sotto.web.csrf import get_csrf_token
from sotto.web.forms import FormDependency
from sotto.web.rendering import redirect_to, render_page, set_flash

THROTTLE_WINDOW = timedelta(minutes=15)
# The tightest limit includes the address, so that one stranger cannot lock an editor out.
EMAIL_AND_ADDRESS_LIMIT = RateLimit("staff_sign_in", 10, THROTTLE_WINDOW)
ADDRESS_LIMIT = RateLimit("staff_sign_in_address", 50, THROTTLE_WINDOW)
EMAIL_LIMIT = RateLimit("staff_sign_in_email", 100, THROTTLE_WINDOW)

router = APIRouter()


class SignInForm(AdminForm):
    email = EmailField("Email", [DataRequired("Enter your email."), validate_email])
    password = PasswordField("Password", [InputRequired("Enter your password.")])


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return _render_sign_in(request, SignInForm(), HTTPStatus.OK)


@router.post("/sign-in")
def sign_in(
    request: Request,
    form_text: FormDependency,
    database: DatabaseDependency,
    session: SessionDependency,
) -> Response:
    form = SignInForm(form_text)
    if not form.validate():
        return _render_sign_in(request, form, HTTPStatus.UNPROCESSABLE_ENTITY)

    email = normalize_email(form.email.data)
    address = request.client.host if request.client else ""
    subjects_by_limit = {
        EMAIL_AND_ADDRESS_LIMIT: f"{email} {address}",
        ADDRESS_LIMIT: address,
        EMAIL_LIMIT: email,
    }
    try:
        for limit, subject in subjects_by_limit.items():
            limit.record_attempt(database, subject)
    except RateLimitedError as error:
        form.form_errors.append("Too many attempts. Wait 15 minutes, then try again.")
        return _render_sign_in(request, form, error.status_code)

    account = service.find_account(session, email)
    is_valid = verify_password(form.password.data, account.password_hash if account else None)
    if account is None or not is_valid:
        form.form_errors.append("That email or password is not right.")
        return _render_sign_in(request, form, HTTPStatus.UNPROCESSABLE_ENTITY)

    # A success is not counted, and does not erase anyone's failed guesses.
    for limit, subject in subjects_by_limit.items():
        limit.refund_attempt(database, subject)
    delete_expired_rows(database, StaffSession.token_hash, StaffSession.expires_at)
    # Clearing also replaces the CSRF token that was issued before signing in.
    request.session.clear()
    request.session[SESSION_TOKEN_KEY] = service.start_session(session, account)
    next_path = request.query_params.get("next", "")
    return redirect_to(next_path if next_path.startswith("/admin/") else "/admin/")


@router.get("/session")
async def get_session(request: Request) -> dict[str, str]:
    """Give an open page the current CSRF token, which every sign-in replaces."""
    return {"csrfToken": get_csrf_token(request)}


@router.get("/signed-in")
def show_signed_in(request: Request) -> Response:
    """End a sign-in that another tab, which holds unsaved work, has opened."""
    return render_page(request, "admin/staff/signed_in.html")


@router.post("/sign-out")
def sign_out(request: Request, session: SessionDependency) -> Response:
    service.end_session(session, request.session[SESSION_TOKEN_KEY])
    request.session.clear()
    set_flash(request, "You are signed out.")
    return redirect_to(SIGN_IN_PATH)


def _render_sign_in(request: Request, form: SignInForm, status_code: int) -> Response:
    return render_page(request, "admin/staff/sign_in.html", {"form": form}, status_code)
