from dataclasses import dataclass
from typing import Protocol

from sotto.assistant.schemas import MAX_REPLY_LENGTH, MAX_SCREEN_LINK_COUNT, ScreenLink
from sotto.database import Database


@dataclass(frozen=True)
class Answer:
    text: str
    links: tuple[ScreenLink, ...] = ()
    is_declined: bool = False


def build_answer(text: str, *links: ScreenLink) -> Answer:
    """Return an answer within the limits of AssistantReply, however long the content is."""
    return Answer(text[:MAX_REPLY_LENGTH], links[:MAX_SCREEN_LINK_COUNT])


class KnowledgeService(Protocol):
    async def warm_up(self, database: Database) -> None: ...

    async def answer_question(self, database: Database, message: str) -> Answer: ...
