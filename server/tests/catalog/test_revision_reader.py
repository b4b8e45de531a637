import asyncio
from threading import Event

from sqlalchemy import event

from sotto.catalog.revision import get_revision
from sotto.catalog.revision_reader import RevisionReader
from tests.factories import build_artwork


def test_concurrent_requests_share_one_query(database):
    reader, statements = RevisionReader(database), []
    event.listen(database.engine, "before_cursor_execute", lambda *call: statements.append(call))

    async def read_concurrently():
        await asyncio.gather(*(reader.read_revision() for _ in range(5)))

    asyncio.run(read_concurrently())

    assert len(statements) == 1


def test_request_after_an_edit_does_not_join_a_query_from_before_it(database, session, save):
    reader, has_queried, may_return = RevisionReader(database), Event(), Event()

    @event.listens_for(database.engine, "after_cursor_execute", once=True)
    def delay_first_query(*_):
        has_queried.set()
        may_return.wait()

    async def read_around_an_edit():
        earlier_read = asyncio.create_task(reader.read_revision())
        await asyncio.to_thread(has_queried.wait)
        save(build_artwork())
        asyncio.get_running_loop().call_soon(may_return.set)
        revision = await reader.read_revision()
        await earlier_read
        return revision

    assert asyncio.run(read_around_an_edit()) == get_revision(session)
