from datetime import timedelta

import pytest

from sotto.accounts.sign_in import PASSWORD_ATTEMPTS_PER_EMAIL
from sotto.passwords import hash_password
from tests.visitors import PASSWORD, Visitor, create_visitor, get_error, sign_in_user

NEW_PASSWORD = "lanterns on the quay"


def sign_in(client, password=PASSWORD, email="cleo@example.com"):
    return client.post("/auth/password", json={"email": email, "password": password})


def set_password(visitor, password=NEW_PASSWORD, current_password=None):
    body = {"password": password, "currentPassword": current_password}
    return visitor.call("PUT", "/me/password", body)


@pytest.fixture
def cleo(client, session):
    return create_visitor(client, session, "Cleo", password_hash=hash_password(PASSWORD))


@pytest.fixture
def cleo_signed_in_by_code(client, mailer, cleo):
    client.post("/auth/code/request", json={"email": cleo.user.email})
    body = {"email": cleo.user.email, "code": mailer.get_latest_code()}
    return Visitor(cleo.user, client, client.post("/auth/code/verify", json=body).json()["token"])


def test_first_password_needs_no_current_password(client, ana):
    set_password(ana)

    assert sign_in(client, NEW_PASSWORD, "Ana@example.com").json()["user"]["id"] == ana.user.id


def test_password_is_stored_as_an_argon2_hash(session, ana):
    set_password(ana)
    session.refresh(ana.user)

    assert ana.user.password_hash.startswith("$argon2id$")


def test_composed_and_decomposed_accents_are_the_same_password(client, ana):
    set_password(ana, "caf\u00e9 on the quay")

    assert sign_in(client, "cafe\u0301 on the quay", ana.user.email).is_success


@pytest.mark.parametrize("email", ["cleo@example.com", "ana@example.com", "nobody@example.com"])
def test_refusal_does_not_reveal_an_account_or_whether_it_has_a_password(client, cleo, ana, email):
    assert get_error(sign_in(client, "wrong", email)) == (400, "invalid_credentials")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("k3#xq9z", "password_length"),
        ("ab" * 64 + "c", "password_length"),
        ("Password123", "password_too_common"),
        ("~" * 20, "password_too_common"),
    ],
)
def test_weak_password_is_refused(ana, password, expected_code):
    assert get_error(set_password(ana, password)) == (422, expected_code)


@pytest.mark.parametrize("password", ["k3#xq9z!", "🎨🖼" * 64])
def test_password_of_8_or_128_characters_is_accepted(ana, password):
    assert set_password(ana, password).is_success


@pytest.mark.parametrize("current_password", [None, "wrong"])
def test_change_needs_the_current_password(cleo, current_password):
    response = set_password(cleo, current_password=current_password)

    assert get_error(response) == (403, "current_password_incorrect")


def test_change_invalidates_the_previous_password(client, cleo):
    set_password(cleo, current_password=PASSWORD)

    assert get_error(sign_in(client)) == (400, "invalid_credentials")


def test_change_revokes_only_the_other_tokens_of_that_user(client, session, cleo, ben):
    other_phone = sign_in_user(client, session, cleo.user)

    set_password(cleo, current_password=PASSWORD)

    statuses = [visitor.call("GET", "/me").status_code for visitor in (cleo, other_phone, ben)]
    assert statuses == [200, 401, 200]


def test_signing_in_by_code_allows_a_reset(client, cleo_signed_in_by_code):
    set_password(cleo_signed_in_by_code)

    assert sign_in(client, NEW_PASSWORD).is_success


def test_reset_is_refused_30_minutes_after_the_code(clock, cleo_signed_in_by_code):
    clock.shift(timedelta(minutes=31))

    assert get_error(set_password(cleo_signed_in_by_code)) == (403, "current_password_incorrect")


def test_wrong_passwords_are_rate_limited(client, cleo):
    for _ in range(PASSWORD_ATTEMPTS_PER_EMAIL.max_attempts):
        sign_in(client, "wrong")

    assert get_error(sign_in(client)) == (429, "rate_limited")


def test_wrong_current_passwords_count_towards_the_same_limit(client, cleo):
    for _ in range(PASSWORD_ATTEMPTS_PER_EMAIL.max_attempts):
        set_password(cleo, current_password="wrong")

    assert get_error(sign_in(client)) == (429, "rate_limited")


def test_successful_sign_ins_are_not_rate_limited(client, cleo):
    for _ in range(PASSWORD_ATTEMPTS_PER_EMAIL.max_attempts):
        sign_in(client)

    assert sign_in(client).is_success
