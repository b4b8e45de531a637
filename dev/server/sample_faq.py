from sqlalchemy.orm import Session


def load_sample_faq(session: Session) -> None:
    pass
