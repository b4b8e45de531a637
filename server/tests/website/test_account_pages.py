from datetime import date

import pytest
from sqlalchemy import select

from sotto.accounts.models import User
from sotto.accounts.sign_in import CODE_REQUESTS_PER_EMAIL
from sotto.website.browser_session import SESSION_LIFETIME
from tests.admin.staff_client import find_input_value
from tests.visitors import PASSWORD, build_membership, get_comment_bodies
from tests.website.browser import EMAIL, Browser


@pytest.fixture
def browser(app, mailer):
    with Browser(app, mailer) as browser:
        yield browser


def test_account_created_on_the_website_signs_in_to_the_api(browser, client, mailer):
    browser.submit("/create", email="Ana@Example.com")
    browser.submit("/code", code=mailer.get_latest_code())
    browser.submit("/welcome", display_name="Ana Lima")
    browser.submit("/password", password=PASSWORD)

    response = client.post("/auth/password", json={"email": EMAIL, "password": PASSWORD})

    assert response.json()["user"]["displayName"] == "Ana Lima"


def test_new_account_is_asked_for_a_name(browser):
    assert browser.sign_in().url.path == "/account/welcome"


def test_address_without_a_slash_keeps_the_scheme_of_the_proxy(client):
    assert client.get("/account", follow_redirects=False).headers["Location"] == "/account/"


def test_password_set_in_the_app_signs_in_to_the_website(browser, ana):
    ana.call("PUT", "/me/password", {"password": PASSWORD})

    browser.submit("/sign-in/password", email=EMAIL, password=PASSWORD)

    assert browser.is_signed_in()


def test_wrong_password_keeps_the_email_but_not_the_password(browser):
    html = browser.submit("/sign-in/password", email=EMAIL, password=PASSWORD).text

    assert "don’t match" in html
    assert (EMAIL in html, PASSWORD in html) == (True, False)


def test_wrong_code_does_not_sign_in(browser):
    browser.submit("/sign-in", email=EMAIL)

    assert "That code is wrong" in browser.submit("/code", code="0").text
    assert not browser.is_signed_in()


def test_resent_code_signs_in(browser, mailer, ana):
    browser.submit("/sign-in", email=EMAIL)
    browser.submit("/code/resend")
    browser.submit("/code", code=mailer.get_latest_code())

    assert (len(mailer.sent_mails), browser.is_signed_in()) == (2, True)


def test_mail_failure_is_explained_and_keeps_the_email(browser, mailer):
    mailer.is_available = False

    html = browser.submit("/create", email=EMAIL).text

    assert "We couldn’t send the email." in html
    assert find_input_value(html, "email") == EMAIL


def test_website_shares_the_rate_limit_of_the_api(browser, client, clock):
    for _ in range(CODE_REQUESTS_PER_EMAIL.max_attempts):
        client.post("/auth/code/request", json={"email": EMAIL})

    response = browser.submit("/sign-in", email=EMAIL)

    assert response.status_code == 429
    assert "Try again in 15 minutes." in response.text


def test_cookie_is_secure(browser):
    attributes = browser.get("/sign-in").headers["Set-Cookie"].lower().split("; ")

    assert {"secure", "httponly", "samesite=lax", "path=/account"} <= set(attributes)


@pytest.mark.parametrize(
    "path", ["/create", "/code", "/sign-in/password", "/name", "/password", "/sign-out", "/delete"]
)
def test_form_without_the_csrf_token_is_refused(browser, path):
    browser.sign_in()

    assert browser.post(path, data={"is_confirmed": "y"}).status_code == 403


@pytest.mark.parametrize("path", ["/", "/code", "/welcome", "/name", "/password"])
def test_guest_page_request_leads_to_sign_in(browser, path):
    assert browser.get(path).url.path == "/account/sign-in"


@pytest.mark.parametrize(
    "path", ["/code", "/code/resend", "/welcome", "/name", "/password", "/sign-out", "/delete"]
)
def test_guest_submission_leads_to_sign_in(browser, path):
    assert browser.submit(path, is_confirmed="y").url.path == "/account/sign-in"


def test_sign_out_revokes_a_copy_of_the_cookie(browser):
    browser.sign_in()
    cookie = browser.cookies["sotto_account"]

    browser.submit("/sign-out")

    response = browser.get("/", headers={"Cookie": f"sotto_account={cookie}"})
    assert response.history[0].headers["Location"] == "/account/sign-in"


def test_password_change_in_the_app_signs_the_browser_out(browser, ana):
    browser.sign_in()

    ana.call("PUT", "/me/password", {"password": PASSWORD})

    assert not browser.is_signed_in()


def test_session_expires(browser, clock):
    browser.sign_in()
    clock.shift(SESSION_LIFETIME)

    assert not browser.is_signed_in()


def test_common_password_is_refused_beside_its_field(browser):
    browser.sign_in()

    html = browser.submit("/password", password="password123").text

    assert 'id="password-messages"><p class="field-error">That password is too easy' in html


def test_markup_in_a_name_stays_text(browser):
    browser.sign_in()

    assert "&lt;b&gt;Ana" in browser.submit("/name", display_name="<b>Ana").text


def test_overview_shows_an_expired_membership(browser, save, ana):
    save(build_membership(expires_on=date(2020, 5, 31)))

    html = browser.sign_in().text

    assert all(text in html for text in ["Patron", "P-1", "Expired", "31 May 2020"])


def test_deletion_page_is_public(browser):
    assert "Sign in to continue" in browser.get("/delete").text


def test_sign_in_from_the_deletion_page_returns_to_it(browser, ana):
    browser.get("/delete/sign-in")

    assert browser.sign_in().url.path == "/account/delete"


def test_deletion_needs_confirmation(browser, session):
    browser.sign_in()

    assert browser.submit("/delete").status_code == 422
    assert session.scalar(select(User.email)) == EMAIL


def test_deletion_signs_the_app_out(browser, ana):
    browser.sign_in()

    assert "Your account has been deleted." in browser.submit("/delete", is_confirmed="y").text
    assert ana.call("GET", "/me").status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_bodies"), [({}, ["Lovely."]), ({"should_delete_comments": "y"}, [])]
)
def test_deletion_includes_comments_only_if_asked(
    browser, client, ana, artwork, fields, expected_bodies
):
    ana.post_comment(artwork, "Lovely.")
    browser.sign_in()

    browser.submit("/delete", is_confirmed="y", **fields)

    assert get_comment_bodies(client.get(f"/artworks/{artwork.id}/comments")) == expected_bodies
