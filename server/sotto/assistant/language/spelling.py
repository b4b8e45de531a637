"""Corrects typos, cautiously: turning "wine" into "wing" would give a wrong answer."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import groupby

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sotto.assistant.language.days import CALENDAR_WORDS
from sotto.assistant.language.terms import stem_word
from sotto.assistant.language.words import read_word_list, split_words

WORD_LIST_NAMES = ("synonyms", "stop_words", "minor_words")
MIN_LENGTH_FOR_OMISSION = 4
MIN_LENGTH_FOR_ONE_EDIT = 6
MIN_LENGTH_FOR_TWO_EDITS = 9


class SpellingCorrector:
    def __init__(self, texts: Iterable[str]) -> None:
        """Of two equally close corrections, the one that comes first in `texts` is chosen."""
        word_list_lines = [line for name in WORD_LIST_NAMES for line in read_word_list(name)]
        all_texts = dict.fromkeys([*CALENDAR_WORDS, *word_list_lines, *texts])
        words = dict.fromkeys(split_words(" ".join(all_texts)))
        self._known_stems = set(map(stem_word, words))
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in words:
            self._words_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        if not word.isalpha() or stem_word(word) in self._known_stems:
            return word
        return self._find_correction(word) or self._find_correction(word.removesuffix("s")) or word

    def _find_correction(self, word: str) -> str | None:
        candidates = process.extract(
            word,
            self._words_by_initial.get(word[:1], []),
            scorer=OSA.distance,
            score_cutoff=2,
            limit=20,
        )
        corrections = (
            candidate
            for candidate, distance, _ in candidates
            if _is_likely_typo(word, candidate, distance)
        )
        return next(corrections, None)


def _is_likely_typo(word: str, candidate: str, distance: float) -> bool:
    if _collapse_repeated_letters(word) == _collapse_repeated_letters(candidate):
        return True
    if distance == 2:
        return (
            max(len(word), len(candidate)) >= MIN_LENGTH_FOR_TWO_EDITS and word[-1] == candidate[-1]
        )
    is_transposition = sorted(word) == sorted(candidate)
    is_omission = MIN_LENGTH_FOR_OMISSION <= len(word) < len(candidate)
    return is_transposition or is_omission or len(word) >= MIN_LENGTH_FOR_ONE_EDIT


def _collapse_repeated_letters(word: str) -> str:
    return "".join(letter for letter, _ in groupby(word))
