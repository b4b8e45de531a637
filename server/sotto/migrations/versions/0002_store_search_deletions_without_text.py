"""Store search deletions without their text"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # These rows have the deleted text, and an unkeyed hash from which it could be guessed.
    op.execute("DELETE FROM search_entries WHERE is_deleted")
    op.alter_column("search_entries", "query", existing_type=sa.String(length=200), nullable=True)
    op.drop_column("search_entries", "is_deleted")
