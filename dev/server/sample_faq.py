from sqlalchemy.orm import Session

from dev.server.sample_catalog import read_sample_file
from sotto.assistant.models import FaqEntry


def load_sample_faq(session: Session) -> None:
    session.add_all(
        FaqEntry(**fields, is_published=True) for fields in read_sample_file("faq.json")
    )
