from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from sotto.accounts.models import AccessToken, SignInCode, User
from sotto.accounts.sign_in import CODE_ATTEMPTS_PER_EMAIL, CODE_REQUESTS_PER_EMAIL
from tests.visitors import get_error

EMAIL = "ana@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code/request", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def verify_wrong_codes(client, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, "0")


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.get_latest_code()


def test_verified_code_creates_an_account_with_a_working_token(client, code):
    result = verify_code(client, code).json()

    response = client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert result["isNewAccount"]
    assert response.json() == result["user"]


def test_display_name_does_not_default_to_the_email(client, code):
    assert verify_code(client, code).json()["user"]["displayName"] == "Visitor"


def test_requesting_a_code_creates_no_account(session, code):
    assert session.scalar(select(User)) is None


def test_email_in_another_letter_case_is_the_same_account(client, ana, code):
    result = verify_code(client, code, " ANA@Example.COM ").json()

    assert (result["user"]["id"], result["isNewAccount"]) == (ana.user.id, False)


def test_email_with_an_accent_is_another_account(client, mailer, ana):
    request_code(client, "aná@example.com")

    assert verify_code(client, mailer.get_latest_code(), "aná@example.com").json()["isNewAccount"]


def test_reply_does_not_reveal_whether_the_email_has_an_account(client, ana):
    assert request_code(client).content == request_code(client, "nobody@example.com").content


def test_pasted_code_may_contain_spaces(client, code):
    assert verify_code(client, f" {code[:3]} {code[3:]}\n").is_success


def test_code_and_token_are_stored_hashed(client, session, mailer, code):
    token = verify_code(client, code).json()["token"]
    request_code(client)

    assert session.scalar(select(SignInCode.code_hash)) != mailer.get_latest_code()
    assert token not in session.scalar(select(AccessToken.token_hash))


def test_code_is_single_use_under_concurrent_requests(client, code):
    with ThreadPoolExecutor(6) as executor:
        statuses = executor.map(lambda _: verify_code(client, code).status_code, range(6))

    assert sorted(statuses) == [200, 400, 400, 400, 400, 400]


def test_code_is_refused_for_another_email(client, code):
    request_code(client, "ben@example.com")

    assert get_error(verify_code(client, code, "ben@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(client, clock, code, age_sec, expected_status):
    clock.shift(age_sec)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_is_invalid_after_five_wrong_tries(client, code, attempt_count, expected_status):
    verify_wrong_codes(client, attempt_count)

    assert verify_code(client, code).status_code == expected_status


def test_resending_replaces_the_previous_code(client, code):
    request_code(client)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_resending_does_not_reset_the_failure_limit(client, mailer, clock, code):
    verify_wrong_codes(client, CODE_ATTEMPTS_PER_EMAIL.max_attempts)
    request_code(client)

    response = verify_code(client, mailer.get_latest_code())

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSec"] == 3600


def test_request_limit_applies_to_one_email_and_not_to_its_address(client):
    for _ in range(CODE_REQUESTS_PER_EMAIL.max_attempts):
        request_code(client)

    assert get_error(request_code(client, EMAIL.upper())) == (429, "rate_limited")
    assert request_code(client, "ben@example.com").is_success


def test_mail_failure_is_reported(client, mailer):
    mailer.is_available = False

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_mail_failure_keeps_the_previous_code(client, mailer, code):
    mailer.is_available = False
    request_code(client)

    assert verify_code(client, code).is_success


def test_mail_failures_do_not_count_towards_the_request_limit(client, mailer):
    mailer.is_available = False
    for _ in range(CODE_REQUESTS_PER_EMAIL.max_attempts):
        request_code(client)
    mailer.is_available = True

    assert request_code(client).is_success


@pytest.mark.parametrize(
    "email", ["", "ana", "ana@example.com\r\nBcc: ben@example.com", "a" * 250 + "@example.com"]
)
def test_invalid_email_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_email")


def test_expired_codes_are_deleted_when_another_is_sent(client, session, clock, code):
    clock.shift(timedelta(minutes=10))
    request_code(client, "ben@example.com")

    assert session.scalars(select(SignInCode.email)).all() == ["ben@example.com"]
