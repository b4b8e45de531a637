import re
import unicodedata

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sotto.accounts.errors import DisplayNameLengthError, DisplayNameNotAllowedError
from sotto.accounts.models import MAX_DISPLAY_NAME_LENGTH, Membership, MembershipTier, User
from sotto.accounts.schemas import MembershipDetails, Profile
from sotto.comments.deletion import delete_user_content
from sotto.comments.word_filter import contains_filtered_word
from sotto.user_text import clean_line

DEFAULT_DISPLAY_NAME = "Visitor"
EMAIL_PATTERN = re.compile(r"\S@\S+\.\S")


def find_membership(session: Session, user: User) -> Membership | None:
    return session.scalar(
        select(Membership).where(
            Membership.email == user.email, Membership.tier != MembershipTier.NONE
        )
    )


def build_profile(session: Session, user: User) -> Profile:
    membership = find_membership(session, user)
    return Profile(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        created_at=user.created_at,
        has_password=user.password_hash is not None,
        membership=MembershipDetails.model_validate(membership) if membership else None,
    )


def rename_user(session: Session, user: User, display_name: str) -> None:
    display_name = clean_line(display_name)
    is_invisible = all(unicodedata.category(character)[0] in "CZ" for character in display_name)
    if is_invisible or len(display_name) > MAX_DISPLAY_NAME_LENGTH:
        raise DisplayNameLengthError(f"Use 1 to {MAX_DISPLAY_NAME_LENGTH} characters.")
    if EMAIL_PATTERN.search(display_name):
        raise DisplayNameNotAllowedError("Other visitors see this name, so don’t use an email.")
    if contains_filtered_word(session, display_name):
        raise DisplayNameNotAllowedError("That name isn’t allowed. Choose another.")
    user.display_name = display_name


def delete_user(session: Session, user: User, *, should_delete_comments: bool) -> None:
    """Delete the account. Foreign keys delete its other records and anonymise its comments."""
    delete_user_content(session, user, should_delete_comments=should_delete_comments)
    session.execute(
        update(Membership)
        .filter_by(email=user.email)
        .values(email=None, version=Membership.version + 1)
    )
    session.delete(user)
