import asyncio

from fastapi.concurrency import run_in_threadpool

from sotto.catalog.revision import get_revision
from sotto.database import Database


class RevisionReader:
    """Lets concurrent requests share one query for the revision, which is most of their cost.

    A request joins only a query that has not yet started, so it sees every edit that committed
    before it arrived.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._query_lock = asyncio.Lock()
        self._next_query: asyncio.Task[str] | None = None

    async def read_revision(self) -> str:
        self._next_query = self._next_query or asyncio.create_task(self._run_next_query())
        # One cancelled request must not cancel the query of the others.
        return await asyncio.shield(self._next_query)

    async def _run_next_query(self) -> str:
        async with self._query_lock:
            self._next_query = None
            async with self._database.reserve_transaction_slot():
                return await run_in_threadpool(self._query_revision)

    def _query_revision(self) -> str:
        # A session would add a COMMIT and the ORM's overhead.
        with self._database.engine.connect() as connection:
            return get_revision(connection)
