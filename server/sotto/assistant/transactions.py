from collections.abc import Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from sotto.database import Database, open_transaction

ResultT = TypeVar("ResultT")


async def run_in_transaction(
    database: Database, operation: Callable[[Session], ResultT]
) -> ResultT:
    """Run `operation` in a transaction of its own.

    One transaction for the whole request would hold a connection while the knowledge service
    works, and a few slow replies would then block every other route.
    """
    async with asynccontextmanager(open_transaction)(database) as session:
        return await run_in_threadpool(operation, session)
