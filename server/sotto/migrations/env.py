import os
from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import create_engine

import sotto
from sotto.orm import Base, UtcDateTime, ValidatedJson


def import_domain_models() -> None:
    for path in Path(sotto.__file__).parent.glob("*/models.py"):
        import_module(f"sotto.{path.parent.name}.models")


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render our column types as their storage types, so that migrations never import them."""
    if isinstance(item, ValidatedJson):
        return "sa.JSON()"
    if not isinstance(item, UtcDateTime):
        return False
    autogen_context.imports.add("from sqlalchemy.dialects import mysql")
    return "mysql.DATETIME(fsp=6)"


import_domain_models()
engine = context.config.attributes.get("engine") or create_engine(os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
