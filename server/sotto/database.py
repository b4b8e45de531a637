"""Connections, migrations and the one transaction of each request."""

import math
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

import anyio
from alembic import command
from alembic.config import Config
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy import Connection, Engine, create_engine, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session, sessionmaker

MAX_CONCURRENT_TRANSACTIONS = 10
CONNECT_TIMEOUT_SEC = 5
# Imports write in batches, so no statement of a request comes near this.
REQUEST_TIMEOUT_SEC = 10

ResultT = TypeVar("ResultT")


class Database:
    def __init__(self, url: str, timeout_sec: float | None = None) -> None:
        """`timeout_sec` bounds each wait for MySQL or for a free transaction slot.

        Commands pass None, because one statement of a migration may take minutes.
        """
        self._timeout_sec = timeout_sec
        # A request may hold a second connection for a counter that commits on its own.
        self.engine = create_engine(
            url,
            pool_size=2 * MAX_CONCURRENT_TRANSACTIONS,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args=_build_connect_arguments(timeout_sec),
        )
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._transaction_semaphore = anyio.Semaphore(MAX_CONCURRENT_TRANSACTIONS)

    @asynccontextmanager
    async def reserve_transaction_slot(self) -> AsyncIterator[None]:
        """Wait without a thread until fewer than MAX_CONCURRENT_TRANSACTIONS are open.

        Requests that waited in the connection pool would occupy every worker thread, and those
        that hold a connection could never finish.
        """
        with anyio.move_on_after(self._timeout_sec) as wait_scope:
            await self._transaction_semaphore.acquire()
        if wait_scope.cancelled_caught:
            # Every handler of a database outage catches this type.
            cause = TimeoutError(f"No transaction slot became free within {self._timeout_sec} s.")
            raise OperationalError(statement=None, params=None, orig=cause)
        try:
            yield
        finally:
            self._transaction_semaphore.release()


def _build_connect_arguments(timeout_sec: float | None) -> dict[str, object]:
    arguments: dict[str, object] = {"charset": "utf8mb4", "connect_timeout": CONNECT_TIMEOUT_SEC}
    if timeout_sec is None:
        return arguments
    return arguments | {
        "read_timeout": timeout_sec,
        "write_timeout": timeout_sec,
        # MySQL ends a wait for a row lock before the read timeout would close the connection.
        "init_command": f"SET innodb_lock_wait_timeout = {math.ceil(timeout_sec / 2)}",
    }


def begin_read_committed(executor: Session | Connection) -> None:
    """Give the transaction that starts next the isolation level READ COMMITTED.

    SQLAlchemy's `isolation_level` option sets and resets the level outside its error handling, so
    an outage at those moments would raise the driver's exception and not OperationalError.
    """
    executor.execute(text("SET TRANSACTION ISOLATION LEVEL READ COMMITTED"))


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
        database.reserve_transaction_slot(),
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

    async with database.reserve_transaction_slot():
        return await run_in_threadpool(run_operation)
