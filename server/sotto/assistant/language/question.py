import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime

from sotto.assistant.language import quantities
from sotto.assistant.language.days import extract_dates
from sotto.assistant.language.spelling import SpellingCorrector
from sotto.assistant.language.terms import extract_terms, sum_term_weights
from sotto.assistant.language.words import split_words

CLAUSE_BOUNDARY_PATTERN = re.compile(r"[,;?!]|\.(?!\d)|\s[-–—]\s|\b(?:so|but|because)\b", re.I)
INTERROGATIVE_PATTERN = re.compile(
    r"(?:and )?(?:wh(?:at|ere|en|ich|o|y)s?|hows?|is|are|am|do|does|can|could|will|would|may"
    r"|should|any\w*)\b"
)
BACKGROUND_WEIGHT_FACTOR = 0.25
# These often only set the scene: "my son needs the toilet", "is there Wi-Fi in the café".
INCIDENTAL_TERMS = extract_terms("child, artwork, exhibition, app")
SETTING_PATTERN = re.compile(r"\b(?:in|at|near|by|to|from) the (?:cafe|restaurant|shop)\b")


@dataclass(frozen=True)
class Question:
    now: datetime
    """In the museum's time zone."""
    words: list[str]
    terms: frozenset[str]
    background_terms: frozenset[str]
    """Terms that an answer need not address, such as Leeds in "We're from Leeds, is it free?"."""
    dates: list[date]
    level: int | None
    duration_min: int | None

    def sum_uncovered_weights(self, terms: frozenset[str]) -> float:
        background_weight = sum_term_weights(terms & self.background_terms)
        return (
            sum_term_weights(terms - self.background_terms)
            + BACKGROUND_WEIGHT_FACTOR * background_weight
        )


def parse_question(
    message: str,
    now: datetime,
    spelling_corrector: SpellingCorrector,
    dates_by_holiday: Mapping[str, date],
) -> Question:
    clauses = [
        " ".join(map(spelling_corrector.correct_word, split_words(clause)))
        for clause in CLAUSE_BOUNDARY_PATTERN.split(message)
    ]
    text, level = quantities.extract_level(" ".join(filter(None, clauses)))
    text, dates = extract_dates(text, now.date(), dates_by_holiday)
    text, duration_min = quantities.extract_duration_min(text)
    terms = extract_terms(quantities.replace_ages_and_party_sizes(text))
    return Question(
        now=now,
        words=split_words(message),
        terms=terms,
        background_terms=INCIDENTAL_TERMS
        | extract_terms(" ".join(SETTING_PATTERN.findall(text)))
        | _find_statement_terms(clauses, terms),
        dates=sorted(dates),
        level=level,
        duration_min=duration_min,
    )


def _find_statement_terms(clauses: list[str], terms: frozenset[str]) -> frozenset[str]:
    """Return the terms that occur only in a statement beside an interrogative clause."""
    interrogative_clauses = list(filter(INTERROGATIVE_PATTERN.match, clauses))
    if not interrogative_clauses:
        return frozenset()
    statement_terms = extract_terms(" ".join(c for c in clauses if c not in interrogative_clauses))
    return (terms & statement_terms) - extract_terms(" ".join(interrogative_clauses))
