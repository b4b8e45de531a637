"""Creating an account and signing in. Both mail a code, so neither reveals an account."""

from fastapi import APIRouter, Request, Response

from sotto.accounts.dependencies import SignInServiceDependency
from sotto.accounts.schemas import SignInResult
from sotto.errors import SottoError
from sotto.web.forms import FormDependency
from sotto.web.rendering import redirect_to, set_flash
from sotto.website.browser_session import (
    BASE_URL,
    OVERVIEW_URL,
    PENDING_EMAIL_KEY,
    RETURN_URL_KEY,
    SESSION_LIFETIME,
    SIGN_IN_URL,
    TOKEN_KEY,
)
from sotto.website.forms import CodeForm, EmailForm, PasswordSignInForm, describe_error

CODE_URL = f"{BASE_URL}/code"
WELCOME_URL = f"{BASE_URL}/welcome"

router = APIRouter()


@router.get("/create")
@router.get("/sign-in")
async def show_email_form(request: Request) -> Response:
    return _render_email_form(request, EmailForm())


@router.post("/create")
@router.post("/sign-in")
async def send_code(
    request: Request, form_text: FormDependency, service: SignInServiceDependency
) -> Response:
    form = EmailForm(form_text)
    if not form.validate():
        return _render_email_form(request, form)
    try:
        request.session[PENDING_EMAIL_KEY] = await service.send_code(form.email.data)
    except SottoError as error:
        form.add_error(error)
        return _render_email_form(request, form)
    return redirect_to(CODE_URL)


@router.get("/code")
async def show_code_form(request: Request) -> Response:
    if not (email := request.session.get(PENDING_EMAIL_KEY)):
        return redirect_to(SIGN_IN_URL)
    return CodeForm().render_page(request, "code", email=email)


@router.post("/code")
async def verify_code(
    request: Request, form_text: FormDependency, service: SignInServiceDependency
) -> Response:
    if not (email := request.session.get(PENDING_EMAIL_KEY)):
        return redirect_to(SIGN_IN_URL)
    form = CodeForm(form_text)
    if form.validate():
        try:
            result = await service.sign_in_with_code(email, form.code.data, SESSION_LIFETIME)
            return _start_browser_session(request, result)
        except SottoError as error:
            form.add_error(error)
    return form.render_page(request, "code", email=email)


@router.post("/code/resend")
async def resend_code(request: Request, service: SignInServiceDependency) -> Response:
    if not (email := request.session.get(PENDING_EMAIL_KEY)):
        return redirect_to(SIGN_IN_URL)
    try:
        await service.send_code(email)
        set_flash(request, "We’ve sent a new code. The earlier one no longer works.")
    except SottoError as error:
        set_flash(request, describe_error(error), "error")
    return redirect_to(CODE_URL)


@router.get("/sign-in/password")
async def show_password_form(request: Request) -> Response:
    return PasswordSignInForm().render_page(request, "password_sign_in")


@router.post("/sign-in/password")
async def verify_password(
    request: Request, form_text: FormDependency, service: SignInServiceDependency
) -> Response:
    form = PasswordSignInForm(form_text)
    if form.validate():
        try:
            result = await service.sign_in_with_password(
                form.email.data, form.password.data, SESSION_LIFETIME
            )
            return _start_browser_session(request, result)
        except SottoError as error:
            form.add_error(error)
    return form.render_page(request, "password_sign_in")


def _render_email_form(request: Request, form: EmailForm) -> Response:
    return form.render_page(request, "email", is_creating=request.url.path.endswith("/create"))


def _start_browser_session(request: Request, result: SignInResult) -> Response:
    default_url = WELCOME_URL if result.is_new_account else OVERVIEW_URL
    return_url = request.session.get(RETURN_URL_KEY, default_url)
    # Clearing also replaces the CSRF token that was issued before signing in.
    request.session.clear()
    request.session[TOKEN_KEY] = result.token
    return redirect_to(return_url)
