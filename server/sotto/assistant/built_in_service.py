"""Answers from the published catalogue and FAQ, which each worker keeps an index of."""

import anyio
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from sotto.assistant.artwork_index import ArtworkIndex
from sotto.assistant.knowledge_base import KnowledgeBase, load_knowledge_base
from sotto.assistant.knowledge_service import Answer
from sotto.catalog.revision import get_revision
from sotto.database import Database, run_in_transaction
from sotto.orm import get_utc_now


class BuiltInKnowledgeService:
    def __init__(self) -> None:
        self._artwork_index = ArtworkIndex()
        self._knowledge_base: KnowledgeBase | None = None
        # The artwork index changes in place, so one request at a time may use it. The others wait
        # here without a connection or a thread.
        self._lock = anyio.Lock()

    async def warm_up(self, database: Database) -> None:
        async with self._lock:
            await run_in_transaction(database, self._reload_knowledge_base)

    async def answer_question(self, database: Database, message: str) -> Answer:
        revision = await run_in_transaction(database, get_revision)
        async with self._lock:
            knowledge_base = self._knowledge_base
            if not (knowledge_base and knowledge_base.is_current(revision, get_utc_now())):
                knowledge_base = await run_in_transaction(database, self._reload_knowledge_base)
            return await run_in_threadpool(knowledge_base.answer_question, message, get_utc_now())

    def _reload_knowledge_base(self, session: Session) -> KnowledgeBase:
        # If loading fails, the old knowledge base may no longer agree with the artwork index.
        self._knowledge_base = None
        self._knowledge_base = load_knowledge_base(session, self._artwork_index, get_utc_now())
        return self._knowledge_base
