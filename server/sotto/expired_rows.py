from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import InstrumentedAttribute

from sotto.database import Database, begin_read_committed
from sotto.orm import get_utc_now

BATCH_ROW_COUNT = 100


def delete_expired_rows(
    database: Database,
    primary_key: InstrumentedAttribute[str],
    expires_at: InstrumentedAttribute[datetime],
) -> None:
    """Delete one batch of expired rows, in a transaction of its own.

    Whoever inserts a row calls this, so that a table stays small without a scheduled job.
    """
    expired_keys = select(primary_key).where(expires_at <= get_utc_now()).limit(BATCH_ROW_COUNT)
    # Without gap locks and without waiting for locked rows, this cannot deadlock with a request.
    with database.engine.begin() as connection:
        begin_read_committed(connection)
        keys = connection.scalars(expired_keys.with_for_update(skip_locked=True)).all()
        if keys:
            connection.execute(delete(primary_key.class_).where(primary_key.in_(keys)))
