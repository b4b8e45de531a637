from pathlib import Path

from sqlalchemy.orm import Session

from dev.server.sample_catalog import SampleCatalogLoader
from dev.server.sample_faq import load_sample_faq
from dev.server.sample_staff import load_sample_staff
from dev.server.sample_visitors import load_sample_visitors
from sotto.catalog.revision import EMPTY_CATALOG_REVISION, get_revision


def seed_empty_database(session: Session, media_directory: Path) -> None:
    if get_revision(session) != EMPTY_CATALOG_REVISION:
        return
    print("Loading the sample museum…", flush=True)
    SampleCatalogLoader(session, media_directory).load_catalog()
    load_sample_faq(session)
    load_sample_visitors(session)
    load_sample_staff(session)
