import pytest

from sotto.admin.staff.service import create_account
from tests.admin.staff_client import STAFF_EMAIL, STAFF_PASSWORD, StaffClient


@pytest.fixture
def staff_account(database):
    with database.session_factory.begin() as session:
        return create_account(session, STAFF_EMAIL, STAFF_PASSWORD)


@pytest.fixture
def guest_client(app):
    with StaffClient(app) as client:
        yield client


@pytest.fixture
def staff_client(app, staff_account):
    with StaffClient(app) as client:
        client.sign_in()
        yield client
