"""The catalogue's revision, which changes in the same transaction as any catalogue record.

Session events do this, so that no writer can forget it. A revision is random and not a counter,
so a restored backup never issues one that a phone has already seen with other content.
"""

from itertools import chain

from sqlalchemy import event, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import ORMExecuteState, Session

from sotto.catalog.models import CatalogRecord, CatalogState
from sotto.orm import generate_id

EMPTY_CATALOG_REVISION = "empty"


def get_revision(session: Session) -> str:
    return session.scalar(select(CatalogState.revision)) or EMPTY_CATALOG_REVISION


def renew_revision(session: Session) -> None:
    revision = generate_id()
    upsert = insert(CatalogState).values(id=1, revision=revision)
    session.connection().execute(upsert.on_duplicate_key_update(revision=revision))


def lock_catalog(session: Session) -> None:
    """Wait for every other catalogue writer, and block them until this transaction ends.

    Call it before the transaction's first read, which then sees all that they committed.
    """
    upsert = insert(CatalogState).values(id=1, revision=EMPTY_CATALOG_REVISION)
    session.connection().execute(upsert.on_duplicate_key_update(id=1))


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
