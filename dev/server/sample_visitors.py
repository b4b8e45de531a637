"""The test logins, and invented visitors with their comments."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.server.logins import read_test_login
from sotto.accounts.models import Membership, MembershipTier, User
from sotto.comments.models import Comment, CommentReport, FilteredWord, ReportReason
from sotto.orm import get_utc_now
from sotto.passwords import hash_password

MEMBER_NAME = "Amara Okafor"
# Artwork id, author, age in hours, body.
SAMPLE_COMMENTS = [
    ("red-sails-at-evening", "Inês", 3, "The red is far deeper in the room than on any postcard."),
    (
        "red-sails-at-evening",
        "Tom Hallam",
        27,
        "My grandfather mended sails on this quay. He said you could smell the tan bark on them "
        "before you saw the boats come in.",
    ),
    ("red-sails-at-evening", MEMBER_NAME, 120, "I come back to this one on every visit."),
    ("the-stilt-village", "Wei Ling", 8, "This is just how my grandmother described her village."),
    ("the-stilt-village", "Jonas K.", 75, "Take the bench opposite and give it five minutes."),
    ("running-for-home", "Tom Hallam", 50, "Listen to the audio stop first, then look again."),
    ("lantern-night", "Priya", 20, "My six-year-old tried to count the lanterns. Twice."),
    ("seven-bells", "Jonas K.", 200, "I never got abstract painting until I heard this stop."),
    ("lily-pond-full-moon", "Inês", 30, "To think that she painted all of these in the dark."),
    ("two-carp-one-petal", "Wei Ling", 96, "So few strokes, yet you feel the water move."),
    ("the-harbourmasters-cat", "Priya", 12, "Found him at last! Worth the search."),
]
REPORTED_COMMENT = ("regatta", "Bargain Prints", 5, "Cheap prints of this one! Ask me for prices.")
FILTERED_WORDS = ["casino", "free followers"]


def load_sample_visitors(session: Session) -> None:
    users = {
        "Sam Rivera": _build_test_user("Sam Rivera", *read_test_login("visitor")),
        MEMBER_NAME: _build_test_user(MEMBER_NAME, *read_test_login("member")),
    }
    comments = [_build_comment(users, *sample) for sample in SAMPLE_COMMENTS]
    reported_comment = _build_comment(users, *REPORTED_COMMENT)
    session.add_all([*users.values(), *comments, reported_comment])
    session.flush()

    session.add(
        CommentReport(
            user_id=users["Priya"].id, comment_id=reported_comment.id, reason=ReportReason.SPAM
        )
    )
    session.add_all(FilteredWord(text=text) for text in FILTERED_WORDS)
    session.add_all(
        [
            _build_membership(users[MEMBER_NAME], MembershipTier.PATRON, "P-001926", 300),
            _build_membership(users["Tom Hallam"], MembershipTier.FRIEND, "F-004417", 45),
            _build_membership(users["Inês"], MembershipTier.FRIEND, "F-003082", -20),
        ]
    )


def _build_test_user(display_name: str, email: str, password: str) -> User:
    return User(email=email, display_name=display_name, password_hash=hash_password(password))


def _build_comment(
    users: dict[str, User], artwork_id: str, author_name: str, age_hours: int, body: str
) -> Comment:
    """Add the author to `users` if absent."""
    if author_name not in users:
        users[author_name] = User(email=f"guest{len(users)}@example.com", display_name=author_name)
    return Comment(
        id=str(uuid4()),
        artwork_id=artwork_id,
        author=users[author_name],
        body=body,
        created_at=get_utc_now() - timedelta(hours=age_hours),
    )


def _build_membership(
    user: User, tier: MembershipTier, member_no: str, remaining_days: int
) -> Membership:
    expires_on = get_utc_now().date() + timedelta(days=remaining_days)
    return Membership(email=user.email, tier=tier, member_no=member_no, expires_on=expires_on)
