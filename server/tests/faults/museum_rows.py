"""Rows in every table that a route reads."""

from sotto.accounts.models import Favourite, Unlock, User
from sotto.assistant.models import FaqEntry, UnansweredQuestion
from sotto.catalog.models import Artwork, Exhibition, MapPin, Tour
from sotto.comments.models import CommentReport, FilteredWord, ReportReason, UserBlock
from sotto.orm import get_utc_now
from tests.factories import (
    build_artwork,
    build_asset,
    build_catalog,
    build_floor,
    build_stop,
)
from tests.visitors import build_comment, build_membership

FIRST_ID = "1"


def save_museum_rows(session, visitor, number):
    """Save one row of each kind with the id `number`, and add children to the rows of FIRST_ID."""
    record_id, now = str(number), get_utc_now()
    session.add(build_floor(level=number))
    session.flush()
    session.add_all(build_catalog(record_id, f"Tides {number}"))
    author, stopped_user = (
        User(id=record_id, email=f"author{number}@example.com", display_name="Ben"),
        User(email=f"stopped{number}@example.com", display_name="Cy", can_comment=False),
    )
    session.add_all([author, stopped_user])
    session.flush()

    first_artwork, first_pin = session.get(Artwork, FIRST_ID), session.get(MapPin, FIRST_ID)
    exclusive_artwork = build_artwork(
        exclusive=True,
        exhibition=session.get(Exhibition, FIRST_ID),
        pin=first_pin,
        image=build_asset(),
    )
    comment = build_comment(first_artwork, stopped_user)
    comment.id = record_id
    session.add_all([exclusive_artwork, comment])
    first_tour = session.get(Tour, FIRST_ID)
    first_tour.stops.append(build_stop(order=number + 1, artwork=exclusive_artwork, pin=first_pin))
    session.flush()

    session.add_all(
        [
            Favourite(user_id=visitor.id, artwork_id=record_id, is_saved=True, changed_at=now),
            Unlock(user_id=visitor.id, artwork_id=exclusive_artwork.id, unlocked_at=now),
            UserBlock(user_id=visitor.id, blocked_user_id=author.id),
            CommentReport(user_id=author.id, comment_id=comment.id, reason=ReportReason.SPAM),
            FilteredWord(id=record_id, text=f"casino{number}"),
            build_membership(id=record_id, email=author.email),
            FaqEntry(id=record_id, question=f"How {number}?", answer="Yes.", is_published=True),
            UnansweredQuestion(id=record_id, text=f"Why {number}?", last_asked_on=now.date()),
        ]
    )
    session.commit()
