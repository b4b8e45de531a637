"""Corrects typos, cautiously: turning "wine" into "wing" would give a wrong answer."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import groupby, pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sotto.assistant.language.days import CALENDAR_WORDS
from sotto.assistant.language.terms import stem_word
from sotto.assistant.language.words import read_word_list, split_words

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
    def __init__(self, preferred_texts: Iterable[str], other_texts: Iterable[str]) -> None:
        """A word of `other_texts` is a correction only if none of `preferred_texts` is."""
        word_list_lines = [line for name in WORD_LIST_NAMES for line in read_word_list(name)]
        self._known_stems: set[str] = set()
        self._dictionaries: list[dict[str, list[str]]] = []
        for texts in ([*CALENDAR_WORDS, *word_list_lines, *preferred_texts], other_texts):
            words_by_initial = defaultdict(list)
            for word in dict.fromkeys(split_words(" ".join(dict.fromkeys(texts)))):
                words_by_initial[word[0]].append(word)
                self._known_stems.add(stem_word(word))
            self._dictionaries.append(words_by_initial)

    def correct_word(self, word: str) -> str:
        if not word.isalpha() or stem_word(word) in self._known_stems:
            return word
        corrections = (
            correction
            for words_by_initial in self._dictionaries
            for typo in (word, word.removesuffix("s"))
            for correction in _list_corrections(typo, words_by_initial.get(word[0], []))
        )
        return next(corrections, word)


def _list_corrections(typo: str, words: list[str]) -> list[str]:
    candidates = process.extract(
        typo, words, scorer=OSA.distance, score_cutoff=MAX_EDIT_COUNT, limit=20
    )
    return [word for word, distance, _ in candidates if _is_likely_typo(typo, word, distance)]


def _is_likely_typo(word: str, candidate: str, distance: float) -> bool:
    if _collapse_repeated_letters(word) == _collapse_repeated_letters(candidate):
        return True
    if len(word) >= MIN_LENGTH_FOR_VOWEL_EDITS and _get_consonants(word) == _get_consonants(
        candidate
    ):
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
