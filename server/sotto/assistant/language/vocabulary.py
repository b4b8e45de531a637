from collections import Counter, defaultdict
from collections.abc import Mapping

from sotto.assistant.language.terms import stem_word
from sotto.assistant.language.words import split_words


class Vocabulary:
    """The words of some texts. They are counted, so that a word leaves with its last text."""

    def __init__(self) -> None:
        self._word_counts_by_initial: dict[str, Counter[str]] = defaultdict(Counter)
        self._word_counts_by_stem: Counter[str] = Counter()

    def add_text(self, text: str) -> None:
        for word in split_words(text):
            self._word_counts_by_initial[word[0]][word] += 1
            self._word_counts_by_stem[stem_word(word)] += 1

    def remove_text(self, text: str) -> None:
        for word in split_words(text):
            _decrement_count(self._word_counts_by_initial[word[0]], word)
            _decrement_count(self._word_counts_by_stem, stem_word(word))

    def contains_stem(self, stem: str) -> bool:
        return stem in self._word_counts_by_stem

    def get_word_counts(self, initial: str) -> Mapping[str, int]:
        return self._word_counts_by_initial.get(initial, {})


def _decrement_count(counts: Counter[str], key: str) -> None:
    counts[key] -= 1
    if counts[key] == 0:
        del counts[key]
