"""Corrects typos, cautiously: turning "wine" into "wing" would give a wrong answer."""

from collections.abc import Iterable, Mapping
from itertools import groupby, pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sotto.assistant.language.days import CALENDAR_WORDS
from sotto.assistant.language.terms import stem_word
from sotto.assistant.language.vocabulary import Vocabulary
from sotto.assistant.language.words import read_word_list

WORD_LIST_NAMES = ("synonyms", "stop_words", "minor_words")
MAX_EDIT_COUNT = 3
MIN_LENGTH_FOR_OMISSION = 5
MIN_LENGTH_FOR_ONE_EDIT = 6
MIN_LENGTH_FOR_VOWEL_EDITS = 8
MIN_LENGTH_FOR_TWO_EDITS = 9
KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm")
# Letters that sound alike, and neighbours on the keyboard.
CONFUSABLE_LETTER_GROUPS = [
    *("aeiouy", "ckq", "csz", "gj"),
    *("".join(pair) for row in KEYBOARD_ROWS for pair in pairwise(row)),
]
VOWEL_DELETIONS = str.maketrans("", "", "aeiou")


class SpellingCorrector:
    def __init__(self, preferred_texts: Iterable[str], other_vocabulary: Vocabulary) -> None:
        """A word of `other_vocabulary` is a correction only if none of `preferred_texts` is."""
        word_list_lines = [line for name in WORD_LIST_NAMES for line in read_word_list(name)]
        preferred_vocabulary = Vocabulary()
        for text in (*CALENDAR_WORDS, *word_list_lines, *preferred_texts):
            preferred_vocabulary.add_text(text)
        self._vocabularies = [preferred_vocabulary, other_vocabulary]

    def correct_word(self, word: str) -> str:
        stem = stem_word(word)
        if not word.isalpha() or any(item.contains_stem(stem) for item in self._vocabularies):
            return word
        corrections = (
            correction
            for vocabulary in self._vocabularies
            for typo in (word, word.removesuffix("s"))
            for correction in _list_corrections(typo, vocabulary.get_word_counts(word[0]))
        )
        return next(corrections, word)


def _list_corrections(typo: str, word_counts: Mapping[str, int]) -> list[str]:
    """Return the closest word first, and of equally close ones the most frequent."""
    candidates = process.extract(
        typo, list(word_counts), scorer=OSA.distance, score_cutoff=MAX_EDIT_COUNT, limit=None
    )
    ranked_corrections = sorted(
        (distance, -word_counts[word], word)
        for word, distance, _ in candidates
        if _is_likely_typo(typo, word, distance)
    )
    return [word for _, _, word in ranked_corrections]


def _is_likely_typo(word: str, candidate: str, distance: float) -> bool:
    if _collapse_repeated_letters(word) == _collapse_repeated_letters(candidate):
        return True
    has_same_consonants = _get_consonants(word) == _get_consonants(candidate)
    if has_same_consonants and len(word) >= MIN_LENGTH_FOR_VOWEL_EDITS:
        return True
    if distance == MAX_EDIT_COUNT:
        return False
    if distance == 2:
        return (
            max(len(word), len(candidate)) >= MIN_LENGTH_FOR_TWO_EDITS and word[-1] == candidate[-1]
        )
    is_transposition = sorted(word) == sorted(candidate)
    is_omission = MIN_LENGTH_FOR_OMISSION <= len(word) < len(candidate)
    if is_transposition or is_omission:
        return True
    is_insertion = len(word) > len(candidate)
    return len(word) >= MIN_LENGTH_FOR_ONE_EDIT and (
        is_insertion or _is_likely_substitution(word, candidate)
    )


def _is_likely_substitution(word: str, candidate: str) -> bool:
    letters = {
        letter
        for pair in zip(word, candidate, strict=False)
        if pair[0] != pair[1]
        for letter in pair
    }
    return any(letters <= set(group) for group in CONFUSABLE_LETTER_GROUPS)


def _get_consonants(word: str) -> str:
    return _collapse_repeated_letters(word).translate(VOWEL_DELETIONS)


def _collapse_repeated_letters(word: str) -> str:
    return "".join(letter for letter, _ in groupby(word))
