"""Everything that the assistant knows at one revision, on one museum date."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.assistant.knowledge_service import Answer
from sotto.assistant.language.question import Question, QuestionParser
from sotto.assistant.language.spelling import SpellingCorrector
from sotto.assistant.models import FaqEntry
from sotto.assistant.topic_index import Topic, TopicIndex
from sotto.assistant.topics.artworks import list_artwork_topics
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.conversation import build_referral, list_conversation_topics
from sotto.assistant.topics.faq import list_faq_topics
from sotto.assistant.topics.hours import list_hours_topics
from sotto.assistant.topics.listings import list_listing_topics
from sotto.assistant.topics.locations import list_location_topics
from sotto.assistant.topics.tours import list_tour_topics
from sotto.sync.catalog_builder import build_catalog

MIN_ARTWORK_SCORE_MARGIN = 0.1


class KnowledgeBase:
    def __init__(self, content: VisibleContent, faq_entries: list[FaqEntry]) -> None:
        self._content = content
        visit_topics = [
            *list_faq_topics(faq_entries),
            *list_hours_topics(content),
            *list_location_topics(content),
            *list_listing_topics(content),
            *list_tour_topics(content),
            *list_conversation_topics(content),
        ]
        artwork_topics = list_artwork_topics(content)
        # Artworks have their own index, so that their titles never outnumber other candidates.
        self._visit_index = TopicIndex(visit_topics)
        self._artwork_index = TopicIndex(artwork_topics, min_partial_match_term_count=2)
        spelling_corrector = SpellingCorrector(
            _list_texts(visit_topics), _list_texts(artwork_topics)
        )
        self._question_parser = QuestionParser(
            spelling_corrector, content.dates_by_holiday, content.list_location_names()
        )

    def is_current(self, revision: str, now: datetime) -> bool:
        today = now.astimezone(self._content.zone).date()
        return (revision, today) == (self._content.revision, self._content.today)

    def answer_question(self, message: str, now: datetime) -> Answer:
        question = self._question_parser.parse_message(message, now.astimezone(self._content.zone))
        return self._find_answer(question) or replace(
            build_referral(self._content), is_declined=True
        )

    def _find_answer(self, question: Question) -> Answer | None:
        """Prefer the visit topic, unless an artwork or artist matches clearly better."""
        visit_match = self._visit_index.find_match(question)
        artwork_match = self._artwork_index.find_match(
            replace(question, terms=question.verbatim_terms)
        )
        matches = [match for match in (visit_match, artwork_match) if match]
        if len(matches) == 2 and matches[1].score > matches[0].score + MIN_ARTWORK_SCORE_MARGIN:
            matches.reverse()
        answers = (match.topic.answer_question(question) for match in matches)
        return next(filter(None, answers), None)


def _list_texts(topics: list[Topic]) -> list[str]:
    return [text for topic in topics for text in (*topic.phrasings, topic.context)]


def load_knowledge_base(session: Session, now: datetime) -> KnowledgeBase:
    faq_entries = session.scalars(
        select(FaqEntry).where(FaqEntry.is_published).order_by(FaqEntry.id)
    )
    return KnowledgeBase(
        faq_entries=list(faq_entries), content=VisibleContent(build_catalog(session), now)
    )
