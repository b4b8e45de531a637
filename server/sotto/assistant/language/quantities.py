"""Finds floors, durations, ages and party sizes. Patterns match the output of split_words."""

import re

from sotto.catalog.models import FLOOR_LEVELS

CARDINALS = [
    *("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
    *("eleven", "twelve"),
]
ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth"]
NUMBERS_BY_WORD = {
    **{word: number for words in (CARDINALS, ORDINALS) for number, word in enumerate(words, 1)},
    **{"fifteen": 15, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "ninety": 90},
    **{"ground": FLOOR_LEVELS[0], "top": FLOOR_LEVELS[-1], "an": 1},
}
NUMBER = rf"(\d{{1,3}}|{'|'.join(NUMBERS_BY_WORD)})"
MAX_CHILD_AGE = 17
MIN_SENIOR_AGE = 60
MIN_GROUP_SIZE = 10

LEVEL_PATTERN = re.compile(
    rf"\b(?:(?:floor|level) {NUMBER}|{NUMBER}(?:st|nd|rd|th)? (?:floor|level))\b"
)
DURATION_PATTERN = re.compile(rf"\b(?:half (?:an )?hour|{NUMBER} ?(minute|min|hour|hr)s?)\b")
AGE_PATTERN = re.compile(
    rf"\b(?:{NUMBER} ?(?:(?:year|yr)s? olds?|yo|y o)"
    rf"|(?:aged?|ages|under|over|(?:son|daughter|child|he|she) is|im|i am) {NUMBER}s?"
    r"(?! ?(?:min|hour|hr|people)))\b"
)
PARTY_SIZE_PATTERN = re.compile(
    rf"\b(?:{NUMBER} (?:people|of us|adults|persons)|party of {NUMBER})\b"
)


def _parse_number(match: re.Match[str]) -> int:
    word = next(filter(None, match.groups()))
    return NUMBERS_BY_WORD.get(word) or int(word)


def extract_level(text: str) -> tuple[str, int | None]:
    match = LEVEL_PATTERN.search(text)
    return LEVEL_PATTERN.sub("floor", text), _parse_number(match) if match else None


def extract_duration_min(text: str) -> tuple[str, int | None]:
    match = DURATION_PATTERN.search(text)
    if match is None:
        return text, None
    unit_min = 60 if match[2] in ("hour", "hr") else 1
    duration_min = _parse_number(match) * unit_min if match[1] else 30
    return DURATION_PATTERN.sub("short", text), duration_min


def replace_ages_and_party_sizes(text: str) -> str:
    """Replace "6 year old" with "child", "over 65" with "senior" and "20 of us" with "group"."""

    def describe_age(match: re.Match[str]) -> str:
        age = _parse_number(match)
        if match[0].endswith(" an") or MAX_CHILD_AGE + 1 < age < MIN_SENIOR_AGE:
            return match[0]
        return "senior" if age >= MIN_SENIOR_AGE else "child"

    text = AGE_PATTERN.sub(describe_age, text)
    return PARTY_SIZE_PATTERN.sub(
        lambda match: "group" if _parse_number(match) >= MIN_GROUP_SIZE else "", text
    )
