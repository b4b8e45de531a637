"""Finds the topic of a question. BM25 proposes candidates, and coverage accepts or rejects them.

A BM25 score only ranks: "swimming pool hours" still ranks the opening hours first. Coverage, the
weighted share of the question's terms that a topic contains, tells whether the topic answers it.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from sotto.assistant.knowledge_service import Answer
from sotto.assistant.language.question import Question
from sotto.assistant.language.terms import (
    ASPECT_TERMS,
    INCIDENTAL_TERMS,
    extract_terms,
    select_key_terms,
    sum_term_weights,
)
from sotto.assistant.term_index import TermIndex

CANDIDATE_PHRASING_COUNT = 150
MIN_COVERAGE = 0.7
# Many unrelated phrasings contain these.
UNSPECIFIC_TERMS = ASPECT_TERMS | {"artwork", "child"}
# How much the closest phrasing counts in the ranking, where coverage counts 1.
PHRASING_SIMILARITY_WEIGHT = 0.4


@dataclass(frozen=True)
class Topic:
    phrasings: Sequence[str]
    """Each one names the topic by itself."""
    context: str
    """Further words that the answer accounts for, but that do not name the topic."""
    answer_question: Callable[[Question], Answer | None]


@dataclass(frozen=True)
class Match:
    topic: Topic
    coverage: float
    similarity: float
    """The similarity of the closest phrasing that the question contains, or 0 if there is none."""
    phrasing_terms: frozenset[str]
    all_terms: frozenset[str]

    @property
    def is_partial(self) -> bool:
        return self.similarity == 0

    @property
    def score(self) -> float:
        return self.coverage + PHRASING_SIMILARITY_WEIGHT * self.similarity


class TopicIndex:
    def __init__(self, topics: list[Topic]) -> None:
        self._topics_by_phrasing_index: list[Topic] = []
        self._phrasing_index = TermIndex[int]()
        for topic in topics:
            for terms in filter(None, map(extract_terms, topic.phrasings)):
                self._phrasing_index.add_document(len(self._topics_by_phrasing_index), terms)
                self._topics_by_phrasing_index.append(topic)

    def find_candidates(self, question: Question) -> list[Topic]:
        indexes = self._phrasing_index.find_keys(question.terms, CANDIDATE_PHRASING_COUNT)
        topics = (self._topics_by_phrasing_index[index] for index in indexes)
        return list({id(topic): topic for topic in topics}.values())


def find_match(
    candidates: list[Topic], question: Question, min_partial_match_term_count: int = 1
) -> Match | None:
    """Return the best acceptable match. Of equal ones, the earlier candidate wins."""
    matches = [_compare_topic(topic, question) for topic in candidates]
    return max(
        (match for match in matches if not match.is_partial and match.coverage >= MIN_COVERAGE),
        key=lambda match: match.score,
        default=None,
    ) or _find_partial_match(matches, question, min_partial_match_term_count)


def _find_partial_match(
    matches: list[Match], question: Question, min_term_count: int
) -> Match | None:
    """Without a whole phrasing, accept a topic only if no other contains every key term."""
    key_terms = select_key_terms(question.terms)
    is_specific = bool(key_terms - ASPECT_TERMS - INCIDENTAL_TERMS)
    if not is_specific or len(key_terms) < min_term_count:
        return None
    complete_matches = [match for match in matches if _is_named_in_part(match, key_terms)]
    best_matches = [
        match for match in complete_matches if key_terms <= match.phrasing_terms
    ] or complete_matches
    return best_matches[0] if len(best_matches) == 1 else None


def _is_named_in_part(match: Match, key_terms: frozenset[str]) -> bool:
    if len(key_terms) == 1:
        # One word of a longer phrasing is more likely a coincidence than an abbreviation.
        phrasings = (select_key_terms(extract_terms(text)) for text in match.topic.phrasings)
        return any(key_terms <= terms and len(terms) <= 2 for terms in phrasings)
    return key_terms <= match.all_terms and bool(
        key_terms & match.phrasing_terms - UNSPECIFIC_TERMS
    )


def _select_required_terms(phrasing_terms: frozenset[str]) -> frozenset[str]:
    """Return the key terms, or all terms if the key terms alone would match too many questions."""
    key_terms = select_key_terms(phrasing_terms)
    return phrasing_terms if key_terms <= INCIDENTAL_TERMS else key_terms


def _compare_topic(topic: Topic, question: Question) -> Match:
    phrasings = [terms for terms in map(extract_terms, topic.phrasings) if terms]
    phrasing_terms = frozenset().union(*phrasings)
    all_terms = phrasing_terms | extract_terms(topic.context)
    covered_weight = sum_term_weights(question.terms & all_terms)
    uncovered_weight = question.sum_uncovered_weights(question.terms - all_terms)
    similarities = (
        sum_term_weights(terms & question.terms) / sum_term_weights(terms | question.terms)
        for terms in phrasings
        if _select_required_terms(terms) <= question.terms
    )
    return Match(
        topic=topic,
        coverage=covered_weight / (covered_weight + uncovered_weight),
        similarity=max(similarities, default=0),
        phrasing_terms=phrasing_terms,
        all_terms=all_terms,
    )
