"""Everything that the assistant knows at one revision, on one museum date."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.assistant.artwork_index import ArtworkIndex
from sotto.assistant.knowledge_service import Answer
from sotto.assistant.language.question import Question, QuestionParser
from sotto.assistant.language.spelling import SpellingCorrector
from sotto.assistant.models import FaqEntry
from sotto.assistant.topic_matching import TopicIndex, find_match
from sotto.assistant.topics.artworks import ARTWORK_CONTEXT, find_artwork_candidates
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.conversation import build_referral, list_conversation_topics
from sotto.assistant.topics.faq import list_faq_topics
from sotto.assistant.topics.hours import list_hours_topics
from sotto.assistant.topics.listings import list_listing_topics
from sotto.assistant.topics.locations import list_location_topics
from sotto.assistant.topics.tours import list_tour_topics
from sotto.sync.catalog_builder import build_catalog_without_artworks
from sotto.sync.published_records import load_published_records

MIN_ARTWORK_SCORE_MARGIN = 0.1


class KnowledgeBase:
    def __init__(
        self, content: VisibleContent, faq_entries: list[FaqEntry], artwork_index: ArtworkIndex
    ) -> None:
        self._content = content
        # Artworks have their own index, so that their titles never outnumber other candidates.
        self._artwork_index = artwork_index
        visit_topics = [
            *list_faq_topics(faq_entries),
            *list_hours_topics(content),
            *list_location_topics(content),
            *list_listing_topics(content),
            *list_tour_topics(content),
            *list_conversation_topics(content),
        ]
        self._visit_index = TopicIndex(visit_topics)
        texts = [text for topic in visit_topics for text in (*topic.phrasings, topic.context)]
        spelling_corrector = SpellingCorrector([*texts, ARTWORK_CONTEXT], artwork_index.vocabulary)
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
        visit_match = find_match(self._visit_index.find_candidates(question), question)
        verbatim_question = replace(question, terms=question.verbatim_terms)
        artwork_match = find_match(
            find_artwork_candidates(self._content, self._artwork_index, verbatim_question),
            verbatim_question,
            min_partial_match_term_count=2,
        )
        matches = [match for match in (visit_match, artwork_match) if match]
        if len(matches) == 2 and matches[1].score > matches[0].score + MIN_ARTWORK_SCORE_MARGIN:
            matches.reverse()
        answers = (match.topic.answer_question(question) for match in matches)
        return next(filter(None, answers), None)


def load_knowledge_base(
    session: Session, artwork_index: ArtworkIndex, now: datetime
) -> KnowledgeBase:
    """Bring `artwork_index` up to date, and index everything else anew."""
    records = load_published_records(session)
    artwork_index.apply_changes(session, records)
    content = VisibleContent(build_catalog_without_artworks(session, records), now)
    faq_entries = session.scalars(
        select(FaqEntry).where(FaqEntry.is_published).order_by(FaqEntry.id)
    )
    return KnowledgeBase(content, list(faq_entries), artwork_index)
