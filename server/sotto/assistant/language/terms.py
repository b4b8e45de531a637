"""Reduces text to weighted terms: stems, with each group of synonyms replaced by one term."""

import math
import re
from collections.abc import Iterable
from functools import lru_cache

import Stemmer  # type: ignore[import-not-found]

from sotto.assistant.language.words import normalize_text, read_word_list, split_words

MINOR_TERM_WEIGHT = 0.08
ASPECT_TERM_WEIGHT = 0.6
# These can be asked about anything, so they say less about the topic than other terms.
ASPECT_TERMS = frozenset({"price", "open", "book", "borrow", "buy"})
# These often only set the scene, as in "my son needs the toilet".
INCIDENTAL_TERMS = frozenset({"child", "artwork", "exhibit", "app", "phone"})
NUMBERED_ROOM_PATTERN = re.compile(r"\b(?:gallery|room) (?:number |no )?(\d{1,3})\b")


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A Stemmer must not be shared between threads.
    stem: str = Stemmer.Stemmer("english", 0).stemWord(word)
    return stem


def _load_synonyms() -> dict[tuple[str, ...], list[str]]:
    replacements_by_phrase = {}
    for line in read_word_list("synonyms"):
        replacement, phrases = line.split(":")
        for phrase in phrases.split(","):
            stems = tuple(map(stem_word, split_words(phrase)))
            replacements_by_phrase[stems] = list(map(stem_word, split_words(replacement)))
    return replacements_by_phrase


def _load_stems(word_list_name: str) -> frozenset[str]:
    return frozenset(map(stem_word, " ".join(read_word_list(word_list_name)).split()))


REPLACEMENTS_BY_PHRASE = _load_synonyms()
MAX_PHRASE_LENGTH = max(map(len, REPLACEMENTS_BY_PHRASE))
STOP_TERMS = _load_stems("stop_words")
MINOR_TERMS = _load_stems("minor_words")


@lru_cache(maxsize=5000)
def extract_terms(text: str) -> frozenset[str]:
    words = NUMBERED_ROOM_PATTERN.sub(r"room\1", normalize_text(text)).split()
    stems = tuple(map(stem_word, words))
    terms: set[str] = set()
    while stems:
        phrase = _find_leading_phrase(stems)
        terms.update(REPLACEMENTS_BY_PHRASE.get(phrase, phrase))
        stems = stems[len(phrase) :]
    return frozenset(terms - STOP_TERMS)


def _find_leading_phrase(stems: tuple[str, ...]) -> tuple[str, ...]:
    for length in range(min(MAX_PHRASE_LENGTH, len(stems)), 1, -1):
        if stems[:length] in REPLACEMENTS_BY_PHRASE:
            return stems[:length]
    return stems[:1]


def is_minor_term(term: str) -> bool:
    return term in MINOR_TERMS or term[0].isdigit() or len(term) == 1


def get_term_weight(term: str) -> float:
    if is_minor_term(term):
        return MINOR_TERM_WEIGHT
    return ASPECT_TERM_WEIGHT if term in ASPECT_TERMS else 1


def sum_term_weights(terms: Iterable[str]) -> float:
    # The rounding of sum depends on the order of a set, which differs between processes.
    return math.fsum(map(get_term_weight, terms))


def select_key_terms(terms: frozenset[str]) -> frozenset[str]:
    return frozenset(term for term in terms if not is_minor_term(term))


def contains_terms(terms: frozenset[str], text: str) -> bool:
    return extract_terms(text) <= terms
