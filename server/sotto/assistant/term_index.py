"""An inverted index with BM25 ranking. Unlike that of bm25s, it can change in place."""

import heapq
import math
from collections import defaultdict
from typing import Generic, TypeVar

# The usual values of BM25's k1 and b.
TERM_SATURATION = 1.5
LENGTH_NORMALIZATION = 0.75

KeyT = TypeVar("KeyT", int, str)


class TermIndex(Generic[KeyT]):
    """A document is a set of terms, so each term's frequency is 1."""

    def __init__(self) -> None:
        self._keys_by_term: dict[str, set[KeyT]] = {}
        self._lengths_by_key: dict[KeyT, int] = {}
        self._total_length = 0

    def add_document(self, key: KeyT, terms: frozenset[str]) -> None:
        self._lengths_by_key[key] = len(terms)
        self._total_length += len(terms)
        for term in terms:
            self._keys_by_term.setdefault(term, set()).add(key)

    def remove_document(self, key: KeyT, terms: frozenset[str]) -> None:
        """`terms` must be those that `key` was added with."""
        self._total_length -= self._lengths_by_key.pop(key)
        for term in terms:
            self._keys_by_term[term].remove(key)
            if not self._keys_by_term[term]:
                del self._keys_by_term[term]

    def find_keys(self, terms: frozenset[str], max_count: int) -> list[KeyT]:
        """Return the documents with any of `terms`: the best first, and ties by ascending key."""
        document_count = len(self._lengths_by_key)
        weights_by_key: dict[KeyT, float] = defaultdict(float)
        # Rounding depends on the order of addition, and a set's order differs between processes.
        for term in sorted(terms):
            keys = self._keys_by_term.get(term, set())
            inverse_frequency = math.log((document_count + 1) / (len(keys) + 0.5))
            for key in keys:
                weights_by_key[key] += inverse_frequency

        def compute_score(key: KeyT) -> float:
            relative_length = self._lengths_by_key[key] * document_count / self._total_length
            length_factor = 1 + LENGTH_NORMALIZATION * (relative_length - 1)
            return weights_by_key[key] / (1 + TERM_SATURATION * length_factor)

        return heapq.nsmallest(
            max_count, weights_by_key, key=lambda key: (-compute_score(key), key)
        )
