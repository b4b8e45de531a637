"""The catalogue's revision, which every transaction that writes a catalogue record renews.

Session events do this, so that no writer can forget it. A revision is random and not a counter,
so a restored backup never issues one that a phone has already seen with other content.
"""

import time
from itertools import chain

from pymysql.constants import ER
from sqlalchemy import Connection, event, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import ORMExecuteState, Session

from sotto.catalog.models import CatalogRecord, CatalogState
from sotto.orm import generate_id

EMPTY_CATALOG_REVISION = "empty"
LOCK_TIMEOUT_SEC = 50


def get_revision(executor: Session | Connection) -> str:
    return executor.scalar(select(CatalogState.revision)) or EMPTY_CATALOG_REVISION


def renew_revision(session: Session) -> None:
    revision = generate_id()
    upsert = insert(CatalogState).values(id=1, revision=revision)
    session.connection().execute(upsert.on_duplicate_key_update(revision=revision))


def lock_catalog(session: Session) -> None:
    """Wait for every other catalogue writer, and block them until this transaction ends.

    Call it before the transaction's first read, which then sees all that they committed.
    """
    upsert = insert(CatalogState).values(id=1, revision=EMPTY_CATALOG_REVISION)
    # A request's wait for a row lock ends after a few seconds, and an import holds this one longer.
    deadline = time.monotonic() + LOCK_TIMEOUT_SEC
    while True:
        try:
            session.connection().execute(upsert.on_duplicate_key_update(id=1))
            return
        except OperationalError as error:
            is_lock_timeout = error.orig and error.orig.args[0] == ER.LOCK_WAIT_TIMEOUT
            if not is_lock_timeout or time.monotonic() > deadline:
                raise


@event.listens_for(Session, "before_flush")
def renew_revision_on_flush(session: Session, *_: object) -> None:
    changed_records = chain(session.new, session.dirty, session.deleted)
    if any(isinstance(record, CatalogRecord) for record in changed_records):
        renew_revision(session)


@event.listens_for(Session, "do_orm_execute")
def renew_revision_on_bulk_write(state: ORMExecuteState) -> None:
    is_write = state.is_insert or state.is_update or state.is_delete
    if is_write and state.bind_mapper and issubclass(state.bind_mapper.class_, CatalogRecord):
        renew_revision(state.session)
