"""Every route that needs a token answers 401 `unauthenticated` without a live one.

Every 429 carries `retryAfterSec`.
"""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sotto.accounts import codes, favourites, profiles, schemas, tokens, unlocks
from sotto.accounts.dependencies import (
    BearerToken,
    CurrentUser,
    LockedUser,
    SecretKey,
    SignInServiceDependency,
)
from sotto.accounts.search_history import merge_search_history
from sotto.database import SessionDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/code/request")
async def request_code(
    body: schemas.CodeRequest, service: SignInServiceDependency
) -> schemas.CodeRequestResult:
    """Mail a six-digit code, which replaces any earlier one. The email needs no account.

    Errors: 422 `invalid_email`, 429 `rate_limited`, 503 `mail_unavailable`.
    """
    await service.send_code(body.email)
    return schemas.CodeRequestResult(
        expires_in_sec=codes.CODE_LIFETIME.seconds, resend_after_sec=codes.RESEND_DELAY_SEC
    )


@router.post("/auth/code/verify")
async def verify_code(
    body: schemas.CodeVerification, service: SignInServiceDependency
) -> schemas.SignInResult:
    """Sign in. An email without an account gets one, with the display name "Visitor".

    Errors: 400 `invalid_code` (wrong, expired, used, or after 5 wrong tries),
    422 `invalid_email`, 429 `rate_limited`.
    """
    return await service.sign_in_with_code(body.email, body.code)


@router.post("/auth/password")
async def verify_password(
    body: schemas.PasswordCredentials, service: SignInServiceDependency
) -> schemas.SignInResult:
    """Sign in.

    Errors: 400 `invalid_credentials` (also without an account or a password),
    422 `invalid_email`, 429 `rate_limited`.
    """
    return await service.sign_in_with_password(body.email, body.password)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(token: BearerToken, _: LockedUser, session: SessionDependency) -> None:
    """Revoke the request's token."""
    tokens.revoke_token(session, token)


@router.get("/me")
def get_profile(user: CurrentUser, session: SessionDependency) -> schemas.Profile:
    return profiles.build_profile(session, user)


@router.patch("/me")
def update_profile(
    body: schemas.ProfileUpdate, user: LockedUser, session: SessionDependency
) -> schemas.Profile:
    """Set the display name: 1 to 40 code points after trimming.

    Errors: 422 `display_name_length`, 422 `display_name_not_allowed` (an email or a filtered word).
    """
    profiles.rename_user(session, user, body.display_name)
    return profiles.build_profile(session, user)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def set_password(
    body: schemas.PasswordUpdate, token: BearerToken, service: SignInServiceDependency
) -> None:
    """Set a password of 8 to 128 code points, and revoke the user's other tokens.

    `currentPassword` is required, unless there is none or the token was issued for a code in the
    last 30 minutes.

    Errors: 403 `current_password_incorrect` (also if missing), 422 `password_length`,
    422 `password_too_common`, 429 `rate_limited`.
    """
    await service.change_password(token, body.password, body.current_password)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: LockedUser,
    session: SessionDependency,
    should_delete_comments: Annotated[bool, Query(alias="deleteComments")] = False,
) -> None:
    """Delete the account and unlink its membership. Comments that stay become anonymous."""
    profiles.delete_user(session, user, should_delete_comments=should_delete_comments)


@router.get("/favourites")
def list_favourites(user: CurrentUser, session: SessionDependency) -> schemas.FavouriteList:
    """List the favourites, newest first, without drafts and locked works."""
    return schemas.FavouriteList(favourites=favourites.list_saved_artworks(session, user))


@router.put("/favourites")
def change_favourites(
    body: schemas.FavouriteChanges, user: LockedUser, session: SessionDependency
) -> schemas.FavouriteList:
    """Apply the changes, and list the favourites. Unknown artworks are skipped.

    The latest `changedAt` of an artwork wins, so a request can be repeated.
    """
    favourites.apply_favourite_changes(session, user, body.changes)
    return list_favourites(user, session)


@router.put("/unlocks")
def merge_unlocks(
    body: schemas.UnlockProofs, user: LockedUser, session: SessionDependency
) -> schemas.UnlockList:
    """Add the works that the codes unlock, and list every unlock. Unknown codes are skipped."""
    unlocks.add_unlocks(session, user, body.unlocks)
    return schemas.UnlockList(unlocks=unlocks.list_unlocked_artworks(session, user))


@router.put("/search-history")
def sync_search_history(
    body: schemas.SearchHistory, user: LockedUser, session: SessionDependency, secret_key: SecretKey
) -> schemas.SearchEntryList:
    """Merge the device's history, and list the newest 20 entries, which replace the device's.

    Queries are compared in lower case. The latest change to a query wins; a deletion wins a tie.
    Empty queries and those above 200 code points are skipped.
    """
    return schemas.SearchEntryList(entries=merge_search_history(session, user, body, secret_key))
