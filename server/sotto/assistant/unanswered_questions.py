"""Keeps the questions that the assistant declined, for staff to turn into FAQ entries."""

import re
from datetime import date, timedelta
from hashlib import sha256

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from sotto.assistant.language.words import normalize_text
from sotto.assistant.models import UnansweredQuestion
from sotto.assistant.schemas import MAX_MESSAGE_LENGTH
from sotto.orm import get_utc_now

RETENTION_PERIOD = timedelta(days=90)
MAX_QUESTION_COUNT = 20_000
# Email addresses, and runs of six or more digits: phone, card and member numbers.
IDENTIFIER_PATTERN = re.compile(r"\S+@\S+|\+?\d(?:[ ()-]{0,2}\d){5,}")


def record_question(session: Session, message: str) -> None:
    printable_text = "".join(character if character.isprintable() else " " for character in message)
    text = " ".join(IDENTIFIER_PATTERN.sub("[removed]", printable_text).split())
    if not text:
        return
    today = get_utc_now().date()
    upsert = insert(UnansweredQuestion).values(
        id=sha256((normalize_text(text) or text).encode()).hexdigest(),
        text=text[:MAX_MESSAGE_LENGTH],
        last_asked_on=today,
    )
    session.execute(
        upsert.on_duplicate_key_update(
            ask_count=UnansweredQuestion.ask_count + 1, last_asked_on=today
        )
    )


def select_retained_questions() -> Select[UnansweredQuestion]:
    """Select the questions within RETENTION_PERIOD, the most asked first."""
    return (
        select(UnansweredQuestion)
        .where(UnansweredQuestion.last_asked_on >= _get_cutoff_date())
        .order_by(
            UnansweredQuestion.ask_count.desc(),
            UnansweredQuestion.last_asked_on.desc(),
            UnansweredQuestion.id,
        )
    )


def _get_cutoff_date() -> date:
    return get_utc_now().date() - RETENTION_PERIOD


def delete_expired_questions(session: Session) -> None:
    """Delete questions past RETENTION_PERIOD, and the least asked beyond MAX_QUESTION_COUNT."""
    select_ids = select(UnansweredQuestion.id)
    ids = list(
        session.scalars(select_ids.where(UnansweredQuestion.last_asked_on < _get_cutoff_date()))
    )
    row_count = session.execute(select(func.count(UnansweredQuestion.id))).scalar_one()
    if not ids and row_count > MAX_QUESTION_COUNT:
        least_asked = select_ids.order_by(
            UnansweredQuestion.ask_count, UnansweredQuestion.last_asked_on
        )
        ids = list(session.scalars(least_asked.limit(row_count - MAX_QUESTION_COUNT)))
    # A delete by date would take gap locks, and deadlock with concurrent inserts.
    if ids:
        session.execute(delete(UnansweredQuestion).where(UnansweredQuestion.id.in_(ids)))
