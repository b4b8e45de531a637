from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from sotto.admin.models import StaffSession
from sotto.admin.staff.service import SESSION_IDLE_TIMEOUT
from sotto.admin.staff.sign_in import EMAIL_AND_ADDRESS_LIMIT
from sotto.orm import get_utc_now
from tests.admin.staff_client import STAFF_EMAIL, STAFF_PASSWORD

pytestmark = pytest.mark.usefixtures("staff_account")

CREDENTIALS = {"email": STAFF_EMAIL, "password": STAFF_PASSWORD}


def test_signing_in_opens_the_dashboard(guest_client):
    response = guest_client.sign_in(email=f" {STAFF_EMAIL.upper()} ")

    assert (response.status_code, response.url.path) == (200, "/admin/")


def test_signing_in_returns_to_the_requested_page(guest_client):
    sign_in_url = guest_client.get("/admin/artworks?q=red&page=2").url

    response = guest_client.submit(sign_in_url, CREDENTIALS)

    assert response.url.raw_path == b"/admin/artworks?q=red&page=2"


def test_signing_in_never_leaves_the_back_office(guest_client):
    response = guest_client.submit(
        "/admin/sign-in?next=//example.com", CREDENTIALS, follow_redirects=False
    )

    assert response.headers["Location"] == "/admin/"


@pytest.mark.parametrize("change", [{"email": "nobody@example.com"}, {"password": "wrong"}])
def test_wrong_email_and_wrong_password_get_the_same_message(guest_client, change):
    response = guest_client.sign_in(**change)

    assert response.status_code == 422
    assert "That email or password is not right." in response.text


def test_repeated_failures_block_even_the_right_password(guest_client):
    for _ in range(EMAIL_AND_ADDRESS_LIMIT.max_attempts):
        guest_client.sign_in(password="wrong")

    response = guest_client.sign_in()

    assert response.status_code == 429
    assert "Too many attempts" in response.text


def test_success_does_not_erase_failed_guesses(guest_client):
    for _ in range(EMAIL_AND_ADDRESS_LIMIT.max_attempts - 1):
        guest_client.sign_in(password="wrong")
    assert guest_client.sign_in().status_code == 200
    guest_client.sign_in(password="wrong")

    assert guest_client.sign_in().status_code == 429


def test_session_cookie_is_secure_and_hidden_from_scripts(guest_client):
    response = guest_client.submit("/admin/sign-in", CREDENTIALS, follow_redirects=False)

    attributes = set(response.headers["Set-Cookie"].split("; "))
    assert {"httponly", "secure", "samesite=lax", "path=/admin"} <= attributes


def test_copied_cookie_stops_working_after_signing_out(staff_client, guest_client):
    guest_client.cookies = dict(staff_client.cookies)
    assert guest_client.get("/admin/").url.path == "/admin/"

    staff_client.submit("/admin/sign-out")

    assert guest_client.get("/admin/").url.path == "/admin/sign-in"


def test_idle_session_expires(staff_client):
    with time_machine.travel(get_utc_now() + SESSION_IDLE_TIMEOUT + timedelta(minutes=1)):
        assert staff_client.get("/admin/").url.path == "/admin/sign-in"


def test_activity_postpones_the_session_timeout(staff_client):
    start_time = get_utc_now()
    with time_machine.travel(start_time + SESSION_IDLE_TIMEOUT * 0.75):
        staff_client.get("/admin/")

    with time_machine.travel(start_time + SESSION_IDLE_TIMEOUT * 1.5):
        assert staff_client.get("/admin/").url.path == "/admin/"


def test_signing_in_deletes_the_expired_sessions(staff_client, guest_client, session):
    with time_machine.travel(get_utc_now() + SESSION_IDLE_TIMEOUT):
        guest_client.sign_in()

    assert len(session.scalars(select(StaffSession)).all()) == 1


def test_form_from_an_earlier_session_saves_with_the_refreshed_token(staff_client, open_form):
    form = open_form("/admin/artworks/new")
    staff_client.sign_in()

    csrf_token = staff_client.get("/admin/session").json()["csrfToken"]

    assert "Saved." in form.submit({"title": "Swell", "csrf_token": csrf_token}).text
