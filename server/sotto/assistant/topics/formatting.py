"""Sentence parts and links that several topics use."""

import re
from collections.abc import Iterable
from datetime import date
from textwrap import shorten

from sotto.assistant.schemas import LinkedScreen, ScreenLink

MAX_EXCERPT_LENGTH = 300
MAX_LIST_LENGTH = 8


def format_date(day: date, today: date) -> str:
    year = "" if day.year == today.year else f" {day.year}"
    return f"{day:%A} {day.day} {day:%B}{year}"


def join_sentences(*sentences: str | None) -> str:
    """Join the sentences that are present, and end each with a full stop if it has none."""
    texts = filter(None, (sentence and sentence.strip() for sentence in sentences))
    return " ".join(text if text[-1] in ".!?…”" else f"{text}." for text in texts)


def format_list(heading: str, items: Iterable[str]) -> str:
    lines = [f"• {item}" for item in items]
    if len(lines) > MAX_LIST_LENGTH:
        lines[MAX_LIST_LENGTH:] = [f"…and {len(lines) - MAX_LIST_LENGTH} more."]
    return "\n".join([f"{heading}:", *lines])


def format_excerpt(text: str) -> str:
    """Return the opening sentences of `text` that fit in MAX_EXCERPT_LENGTH."""
    excerpt = shorten(text.split("\n")[0], MAX_EXCERPT_LENGTH, placeholder="…")
    whole_sentences = re.match(r".*[.!?](?= |$)", excerpt)
    return whole_sentences[0] if whole_sentences else excerpt


def build_link(screen: LinkedScreen, record_id: str | None = None) -> ScreenLink:
    return ScreenLink(screen=screen, id=record_id)
