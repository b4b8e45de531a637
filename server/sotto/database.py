"""Connections, migrations and the one transaction of each request."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

import anyio
from alembic import command
from alembic.config import Config
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session, sessionmaker

MAX_CONCURRENT_TRANSACTIONS = 10
CONNECT_TIMEOUT_SEC = 5

ResultT = TypeVar("ResultT")


class Database:
    def __init__(self, url: str) -> None:
        # A request may hold a second connection for a counter that commits on its own.
        self.engine = create_engine(
            url,
            pool_size=2 * MAX_CONCURRENT_TRANSACTIONS,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={"charset": "utf8mb4", "connect_timeout": CONNECT_TIMEOUT_SEC},
        )
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)
        # Requests wait here and not in the pool. There they would occupy every worker thread,
        # and the requests that hold a connection could never finish.
        self.transaction_semaphore = anyio.Semaphore(MAX_CONCURRENT_TRANSACTIONS)


def migrate_database(engine: Engine) -> None:
    config = Config()
    config.set_main_option("script_location", "sotto:migrations")
    config.attributes["engine"] = engine
    command.upgrade(config, "head")


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


DatabaseDependency = Annotated[Database, Depends(get_database)]


async def open_transaction(database: DatabaseDependency) -> AsyncIterator[Session]:
    async with (
        database.transaction_semaphore,
        contextmanager_in_threadpool(database.session_factory.begin()) as session,
    ):
        yield session


# The "function" scope commits before the response is sent, so a success is never reported early.
SessionDependency = Annotated[Session, Depends(open_transaction, scope="function")]


async def run_in_transaction(
    database: Database, operation: Callable[[Session], ResultT]
) -> ResultT:
    """Run `operation` in a transaction of its own.

    This is for routes that wait for something slow. One transaction for the whole request would
    hold a connection meanwhile, and a few such requests would block every other route.
    """

    def run_operation() -> ResultT:
        with database.session_factory.begin() as session:
            return operation(session)

    async with database.transaction_semaphore:
        return await run_in_threadpool(run_operation)
