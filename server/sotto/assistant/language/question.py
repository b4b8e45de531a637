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
from sotto.assistant.language.words import normalize_text, split_words

CLAUSE_BOUNDARY_PATTERN = re.compile(r"[,;?!]|\.(?!\d)|\s[-–—]\s|\b(?:so|but|because)\b", re.I)
# "I was wondering whether ..." starts a question in the middle of a clause.
INDIRECT_QUESTION_PATTERN = re.compile(
    r"\b(?:wonder(?:ing|ed)?|know|ask|check|find out|tell me|make sure) "
    r"(?=(?:if|whether|that|wh(?:at|ere|en|ich|o)|how)\b)"
)
INTERROGATIVE_PATTERN = re.compile(
    r"(?:and )?(?:wh(?:at|ere|en|ich|o|y)s?|hows?|is|are|am|do|does|can|could|will|would|may"
    r"|should|any\w*)\b"
)
SETTING_PREPOSITION = "(?:in|inside|into|at|near|by|to|from|for|on)(?: the)?"
LOST_OBJECT_PATTERN = re.compile(r"\b(?:lost|misplaced|dropped|left) (?:my|our|his|her|an?) (.*)")
BACKGROUND_TERM_WEIGHT = 0.12
# A question is not declined for being wordy.
MAX_UNCOVERED_BACKGROUND_WEIGHT = 0.24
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
        background_weight = BACKGROUND_TERM_WEIGHT * len(key_terms & self.background_terms)
        minor_weight = MINOR_TERM_WEIGHT * len(terms - key_terms)
        return (
            len(key_terms - self.background_terms)
            + min(background_weight, MAX_UNCOVERED_BACKGROUND_WEIGHT)
            + min(minor_weight, MAX_UNCOVERED_MINOR_WEIGHT)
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
        names = {normalize_text(name).removeprefix("the ") for name in location_names}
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
        verbatim_terms = extract_terms(" ".join(clauses))
        statement_terms = _find_statement_terms(clauses, terms | verbatim_terms)
        return Question(
            now=now,
            words=split_words(message),
            terms=terms,
            verbatim_terms=verbatim_terms,
            background_terms=statement_terms | _find_incidental_terms(text, terms),
            setting_terms=extract_terms(" ".join(self._setting_pattern.findall(text))),
            dates=sorted(dates),
            level=level,
            duration_min=duration_min,
        )


def _extract_generalized_terms(text: str) -> frozenset[str]:
    """Return the terms of `text`, with a word such as "child" in place of each quantity."""
    text, _ = quantities.extract_level(text)
    text, _ = quantities.extract_duration_min(text)
    return extract_terms(quantities.replace_ages_and_party_sizes(text))


def _find_incidental_terms(text: str, terms: frozenset[str]) -> frozenset[str]:
    """Return the terms that qualify the subject. Without another key term, they are the subject."""
    if select_key_terms(terms) <= INCIDENTAL_TERMS | ASPECT_TERMS:
        return frozenset()
    return INCIDENTAL_TERMS | extract_terms(" ".join(LOST_OBJECT_PATTERN.findall(text)))


def _find_statement_terms(clauses: list[str], terms: frozenset[str]) -> frozenset[str]:
    """Return those of `terms` that occur only in a statement beside an interrogative clause."""
    interrogative_clauses = list(filter(None, map(_find_interrogative_part, clauses)))
    interrogative_text = " ".join(interrogative_clauses)
    interrogative_terms = _extract_generalized_terms(interrogative_text)
    # In "I want to hire a room, how much is it?" the statement holds the subject.
    key_terms = select_key_terms(interrogative_terms)
    is_about_aspects = bool(key_terms) and key_terms <= ASPECT_TERMS
    refers_to_statement = is_about_aspects and PRONOUN_PATTERN.search(interrogative_text)
    if not interrogative_clauses or refers_to_statement:
        return frozenset()
    return terms - interrogative_terms


def _find_interrogative_part(clause: str) -> str:
    """Return the end of `clause` that asks something, or "" if it is a statement."""
    if INTERROGATIVE_PATTERN.match(clause):
        return clause
    match = INDIRECT_QUESTION_PATTERN.search(clause)
    return clause[match.end() :] if match else ""
