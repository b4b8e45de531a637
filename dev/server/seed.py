from pathlib import Path

from sqlalchemy.orm import Session

from dev.server.sample_catalog import SampleCatalogLoader
from sotto.catalog.revision import EMPTY_CATALOG_REVISION, get_revision


def seed_empty_database(session: Session, media_directory: Path) -> None:
    if get_revision(session) != EMPTY_CATALOG_REVISION:
        return
    print("Loading the sample museum…", flush=True)
    SampleCatalogLoader(session, media_directory).load_catalog()
