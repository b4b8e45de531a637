"""Rules for text that visitors type."""

import re

# Exactly what JavaScript's String.prototype.trim removes, so that the app counts as we do.
# str.strip differs: it keeps U+FEFF, and removes U+001C to U+001F and U+0085.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# A lone surrogate has no UTF-8 encoding, and NUL ends a string in native text views.
INVALID_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def clean_text(text: str) -> str:
    """Trim `text` and replace each invalid character with U+FFFD, which keeps the length."""
    return INVALID_CHARACTER_PATTERN.sub("\ufffd", text).strip(JAVASCRIPT_WHITESPACE)


def clean_line(text: str) -> str:
    """Clean `text` and collapse each run of whitespace, including line breaks, to one space."""
    return " ".join(clean_text(text).split())
