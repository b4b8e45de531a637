from sqlalchemy.orm import Session


def load_sample_visitors(session: Session) -> None:
    pass
