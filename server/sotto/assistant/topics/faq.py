from sotto.assistant.knowledge_service import build_answer
from sotto.assistant.models import FaqEntry
from sotto.assistant.topic_matching import Topic


def list_faq_topics(entries: list[FaqEntry]) -> list[Topic]:
    return [_build_faq_topic(entry) for entry in entries]


def _build_faq_topic(entry: FaqEntry) -> Topic:
    answer = build_answer(entry.answer)
    return Topic([entry.question, *entry.alternative_phrasings], entry.answer, lambda _: answer)
