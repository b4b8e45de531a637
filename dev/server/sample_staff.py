from sqlalchemy.orm import Session


def load_sample_staff(session: Session) -> None:
    pass
