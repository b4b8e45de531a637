import re
import unicodedata

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.comments.models import FilteredWord

# Combining accents and invisible format characters.
IGNORED_CATEGORIES = ("Mn", "Cf")
# Chinese, Japanese and Thai have no spaces between words, so each character is a token.
UNSPACED_CHARACTERS = r"\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff"
TOKEN_PATTERN = re.compile(rf"[{UNSPACED_CHARACTERS}]|[^\W_{UNSPACED_CHARACTERS}]+")


def normalize_words(text: str) -> str:
    """Return the words of `text` without case, accents or punctuation, joined by spaces."""
    characters = unicodedata.normalize("NFKD", text).casefold()
    plain_text = "".join(
        character
        for character in characters
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return " ".join(TOKEN_PATTERN.findall(plain_text))


def contains_filtered_word(session: Session, text: str) -> bool:
    """Match whole words only, so that filtering "ass" still allows "Picasso"."""
    padded_words = f" {normalize_words(text)} "
    filtered_words = session.scalars(select(FilteredWord.text))
    return any(f" {normalize_words(word)} " in padded_words for word in filtered_words)
