"""Record since when a media asset is unused"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("media_assets", sa.Column("unused_since", mysql.DATETIME(fsp=6), nullable=True))
