"""The pages of a signed-in visitor, and the public deletion page that Google Play requires."""

from datetime import datetime
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request, Response

from sotto.accounts import profiles
from sotto.accounts.dependencies import SignInServiceDependency
from sotto.accounts.errors import (
    CurrentPasswordError,
    InvalidDisplayNameError,
    UnauthenticatedError,
)
from sotto.accounts.sign_in import is_current_password_required
from sotto.accounts.tokens import authenticate_token, revoke_token
from sotto.catalog.service import get_museum
from sotto.database import SessionDependency
from sotto.passwords import InvalidPasswordError
from sotto.rate_limits.service import RateLimitedError
from sotto.web.forms import FormDependency
from sotto.web.rendering import redirect_to, render_page, set_flash
from sotto.website.browser_session import (
    BASE_URL,
    OVERVIEW_URL,
    RETURN_URL_KEY,
    SIGN_IN_URL,
    TOKEN_KEY,
    BrowserAccessToken,
    CookieToken,
    LockedBrowserUser,
)
from sotto.website.forms import DeletionForm, NameForm, NewPasswordForm

router = APIRouter()


@router.get("/")
def show_overview(
    request: Request, access_token: BrowserAccessToken, session: SessionDependency
) -> Response:
    museum = get_museum(session)
    values = {
        "user": access_token.user,
        "museum": museum,
        "membership": profiles.find_membership(session, access_token.user),
        "today": datetime.now(ZoneInfo(museum.time_zone)).date(),
    }
    return render_page(request, "website/overview.html", values)


@router.get("/welcome")
def show_welcome(request: Request, _: BrowserAccessToken) -> Response:
    return NameForm().render_page(request, "name")


@router.get("/name")
def show_name_form(request: Request, access_token: BrowserAccessToken) -> Response:
    return NameForm(obj=access_token.user).render_page(request, "name")


@router.post("/welcome")
@router.post("/name")
def save_name(
    request: Request, form_text: FormDependency, user: LockedBrowserUser, session: SessionDependency
) -> Response:
    form = NameForm(form_text)
    try:
        profiles.rename_user(session, user, form.display_name.data or "")
    except InvalidDisplayNameError as error:
        form.add_error(error)
        return form.render_page(request, "name")
    set_flash(request, "Your name is saved.")
    return redirect_to(OVERVIEW_URL)


@router.get("/password")
def show_new_password_form(request: Request, access_token: BrowserAccessToken) -> Response:
    return NewPasswordForm().render_page(
        request, "new_password", needs_current_password=is_current_password_required(access_token)
    )


@router.post("/password")
async def save_password(
    request: Request,
    form_text: FormDependency,
    token: CookieToken,
    service: SignInServiceDependency,
) -> Response:
    form = NewPasswordForm(form_text)
    try:
        await service.change_password(token, form.password.data or "", form.current_password.data)
    except (InvalidPasswordError, CurrentPasswordError, RateLimitedError) as error:
        form.add_error(error)
        # The reset period may have ended since the form was shown without that field.
        needs_current_password = "current_password" in form_text or form.current_password.errors
        return form.render_page(
            request, "new_password", needs_current_password=needs_current_password
        )
    set_flash(request, "Your password is saved, and your other devices are signed out.")
    return redirect_to(OVERVIEW_URL)


@router.post("/sign-out")
def sign_out(
    request: Request, token: CookieToken, _: LockedBrowserUser, session: SessionDependency
) -> Response:
    revoke_token(session, token)
    return _end_browser_session(request, "You’re signed out.")


@router.get("/delete")
def show_deletion(request: Request, session: SessionDependency) -> Response:
    try:
        user = authenticate_token(session, request.session.get(TOKEN_KEY, "")).user
    except UnauthenticatedError:
        user = None
    return DeletionForm().render_page(request, "delete", user=user, museum=get_museum(session))


@router.get("/delete/sign-in")
async def sign_in_for_deletion(request: Request) -> Response:
    request.session[RETURN_URL_KEY] = f"{BASE_URL}/delete"
    return redirect_to(SIGN_IN_URL)


@router.post("/delete")
def delete_account(
    request: Request, form_text: FormDependency, user: LockedBrowserUser, session: SessionDependency
) -> Response:
    form = DeletionForm(form_text)
    if not form.validate():
        return form.render_page(request, "delete", user=user, museum=get_museum(session))
    profiles.delete_user(session, user, should_delete_comments=form.should_delete_comments.data)
    return _end_browser_session(request, "Your account has been deleted.")


def _end_browser_session(request: Request, message: str) -> Response:
    request.session.clear()
    set_flash(request, message)
    return redirect_to(SIGN_IN_URL)
