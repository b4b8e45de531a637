"""Answers from the published catalogue and FAQ, which each worker indexes once per revision."""

from functools import partial

import anyio
from fastapi.concurrency import run_in_threadpool

from sotto.assistant.knowledge_base import KnowledgeBase, load_knowledge_base
from sotto.assistant.knowledge_service import Answer
from sotto.catalog.revision import get_revision
from sotto.database import Database, run_in_transaction
from sotto.orm import get_utc_now


class BuiltInKnowledgeService:
    def __init__(self) -> None:
        self._knowledge_base: KnowledgeBase | None = None
        # Requests wait here without a connection or a thread while one of them builds.
        self._build_lock = anyio.Lock()

    async def answer_question(self, database: Database, message: str) -> Answer:
        async with self._build_lock:
            now = get_utc_now()
            revision = await run_in_transaction(database, get_revision)
            if not (self._knowledge_base and self._knowledge_base.is_current(revision, now)):
                self._knowledge_base = await run_in_transaction(
                    database, partial(load_knowledge_base, now=now)
                )
            knowledge_base = self._knowledge_base
        return await run_in_threadpool(knowledge_base.answer_question, message, now)
