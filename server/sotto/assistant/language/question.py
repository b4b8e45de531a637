import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, datetime

from sotto.assistant.language import quantities
from sotto.assistant.language.days import extract_dates
from sotto.assistant.language.spelling import SpellingCorrector
from sotto.assistant.language.terms import (
    ASPECT_TERMS,
    INCIDENTAL_TERMS,
    MINOR_TERM_WEIGHT,
    extract_terms,
    select_key_terms,
)
from sotto.assistant.language.words import split_words

CLAUSE_BOUNDARY_PATTERN = re.compile(r"[,;?!]|\.(?!\d)|\s[-–—]\s|\b(?:so|but|because)\b", re.I)
INTERROGATIVE_PATTERN = re.compile(
    r"(?:and )?(?:wh(?:at|ere|en|ich|o|y)s?|hows?|is|are|am|do|does|can|could|will|would|may"
    r"|should|any\w*)\b"
)
SETTING_PREPOSITION = "(?:in|inside|into|at|near|by|to|from|for|on)(?: the)?"
LOST_OBJECT_PATTERN = re.compile(r"\b(?:lost|misplaced|dropped|left) (?:my|our|his|her|an?) (.*)")
BACKGROUND_TERM_WEIGHT = 0.12
# A question is not declined for being wordy.
MAX_UNCOVERED_MINOR_WEIGHT = 0.13
PRONOUN_PATTERN = re.compile(r"\b(?:it|that|one|them)\b")


@dataclass(frozen=True)
class Question:
    now: datetime
    """In the museum's time zone."""
    words: list[str]
    terms: frozenset[str]
    verbatim_terms: frozenset[str]
    """Also has the dates and quantities, which can be part of a title."""
    background_terms: frozenset[str]
    """Terms that an answer need not address, such as Leeds in "We're from Leeds, is it free?"."""
    setting_terms: frozenset[str]
    """Terms that say where in the museum, such as café in "Is there Wi-Fi in the café?"."""
    dates: list[date]
    level: int | None
    duration_min: int | None

    def sum_uncovered_weights(self, terms: frozenset[str]) -> float:
        """Return how much `terms` count against a topic that lacks them."""
        key_terms = select_key_terms(terms) - self.setting_terms
        return (
            len(key_terms - self.background_terms)
            + BACKGROUND_TERM_WEIGHT * len(key_terms & self.background_terms)
            + min(MINOR_TERM_WEIGHT * len(terms - key_terms), MAX_UNCOVERED_MINOR_WEIGHT)
        )


class QuestionParser:
    def __init__(
        self,
        spelling_corrector: SpellingCorrector,
        dates_by_holiday: Mapping[str, date],
        location_names: Iterable[str],
    ) -> None:
        self._spelling_corrector = spelling_corrector
        self._dates_by_holiday = dates_by_holiday
        names = {" ".join(split_words(name)).removeprefix("the ") for name in location_names}
        self._setting_pattern = re.compile(
            rf"\b{SETTING_PREPOSITION} ({'|'.join(sorted(names, reverse=True))})\b"
        )

    def parse_message(self, message: str, now: datetime) -> Question:
        clauses = [
            " ".join(map(self._spelling_corrector.correct_word, split_words(clause)))
            for clause in CLAUSE_BOUNDARY_PATTERN.split(message)
        ]
        text, level = quantities.extract_level(" ".join(filter(None, clauses)))
        text, dates = extract_dates(text, now.date(), self._dates_by_holiday)
        text, duration_min = quantities.extract_duration_min(text)
        terms = extract_terms(quantities.replace_ages_and_party_sizes(text))
        return Question(
            now=now,
            words=split_words(message),
            terms=terms,
            verbatim_terms=extract_terms(" ".join(clauses)),
            background_terms=_find_statement_terms(clauses) | _find_incidental_terms(text, terms),
            setting_terms=extract_terms(" ".join(self._setting_pattern.findall(text))),
            dates=sorted(dates),
            level=level,
            duration_min=duration_min,
        )


def _find_incidental_terms(text: str, terms: frozenset[str]) -> frozenset[str]:
    """Return the terms that qualify the subject. Without another key term, they are the subject."""
    if select_key_terms(terms) <= INCIDENTAL_TERMS | ASPECT_TERMS:
        return frozenset()
    return INCIDENTAL_TERMS | extract_terms(" ".join(LOST_OBJECT_PATTERN.findall(text)))


def _find_statement_terms(clauses: list[str]) -> frozenset[str]:
    """Return the terms that occur only in a statement beside an interrogative clause."""
    interrogative_clauses = list(filter(INTERROGATIVE_PATTERN.match, clauses))
    interrogative_text = " ".join(interrogative_clauses)
    interrogative_terms = extract_terms(interrogative_text)
    # In "I want to hire a room, how much is it?" the statement holds the subject.
    refers_to_statement = (
        PRONOUN_PATTERN.search(interrogative_text)
        and select_key_terms(interrogative_terms) <= ASPECT_TERMS
    )
    if not interrogative_clauses or refers_to_statement:
        return frozenset()
    statement_terms = extract_terms(" ".join(c for c in clauses if c not in interrogative_clauses))
    return statement_terms - interrogative_terms
