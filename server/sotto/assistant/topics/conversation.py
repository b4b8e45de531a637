"""Greetings, and the reply to a question that has no answer."""

from sotto.assistant.knowledge_service import Answer, build_answer
from sotto.assistant.language.terms import contains_terms, extract_terms
from sotto.assistant.schemas import LinkedScreen
from sotto.assistant.topic_matching import Topic
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.formatting import build_link
from sotto.catalog.enums import PinCategory


def list_conversation_topics(content: VisibleContent) -> list[Topic]:
    greeting = build_answer(
        f"Hello, and welcome to {content.museum.name}. Ask me about opening hours, what’s on, "
        "tours, artworks or where to find something."
    )
    farewell = build_answer("You’re welcome. Enjoy your visit.")
    return [
        Topic(["hello", "help"], "need", lambda _: greeting),
        Topic(["thanks", "goodbye"], "great much help lot", lambda _: farewell),
    ]


def build_referral(content: VisibleContent) -> Answer:
    apology = "Sorry, I don’t have an answer to that."
    for pin in content.pins_by_id.values():
        is_desk = contains_terms(extract_terms(pin.name), "information desk")
        if is_desk and pin.category == PinCategory.VENUE:
            return build_answer(
                f"{apology} The information desk on Floor {pin.level} can help.",
                build_link(LinkedScreen.PIN, pin.id),
            )
    return build_answer(f"{apology} The information desk can help.")
