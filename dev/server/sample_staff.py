from sqlalchemy.orm import Session

from dev.server.logins import read_test_login
from sotto.admin.staff.service import create_account


def load_sample_staff(session: Session) -> None:
    create_account(session, *read_test_login("staff"))
