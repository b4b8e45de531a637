import secrets

import pytest
from pydantic import ValidationError

from sotto.settings import Settings, SmtpSecurity


def build_settings(**fields):
    defaults = {
        "database_url": "mysql+pymysql://sotto:database-password@127.0.0.1/sotto",
        "media_directory": "media",
        "secret_key": secrets.token_hex(32),
        "smtp_host": "127.0.0.1",
        "mail_from": "Sotto <sotto@example.com>",
    }
    return Settings(**defaults | fields)


def test_mail_is_encrypted_by_default():
    assert build_settings().smtp_security == SmtpSecurity.STARTTLS


@pytest.mark.parametrize(
    "secret_key", ["5f1c9a7e3b6d48c2", "x" * 64, "CHANGE-ME-to-a-long-random-string-0123456789"]
)
def test_short_or_placeholder_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="openssl rand"):
        build_settings(secret_key=secret_key)


@pytest.mark.parametrize("fields", [{"smtp_username": "sotto"}, {"smtp_password": "password"}])
def test_incomplete_smtp_credentials_are_refused(fields):
    with pytest.raises(ValidationError, match="together"):
        build_settings(**fields)


def test_smtp_credentials_are_refused_without_encryption():
    with pytest.raises(ValidationError, match="unencrypted"):
        build_settings(smtp_username="sotto", smtp_password="password", smtp_security="none")


def test_representation_contains_no_secret():
    settings = build_settings(smtp_username="sotto", smtp_password="mail-password")

    secret_values = [settings.secret_key, "mail-password", "database-password"]
    assert [value for value in secret_values if value in repr(settings)] == []
