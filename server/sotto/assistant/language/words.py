import re
import unicodedata
from importlib.resources import files

APOSTROPHE_OR_ACCENT_PATTERN = re.compile("['’‘`\u0300-\u036f]")
CURRENCY_SIGN_PATTERN = re.compile("[£$€]")
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or apostrophes."""
    folded_text = APOSTROPHE_OR_ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return WORD_PATTERN.findall(CURRENCY_SIGN_PATTERN.sub(" price ", folded_text.casefold()))


def normalize_text(text: str) -> str:
    """Return the result of `split_words`, joined by spaces."""
    return " ".join(split_words(text))


def read_word_list(name: str) -> list[str]:
    """Return the lines of word_lists/`name`.txt, without comments."""
    text = (files(__package__) / "word_lists" / f"{name}.txt").read_text(encoding="utf-8")
    return [line for line in text.splitlines() if line and not line.startswith("#")]
