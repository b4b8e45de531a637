"""Configuration, read from environment variables of the same name in upper case."""

from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from typing import Annotated

from pydantic import Field, NameEmail, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_FRAGMENTS = ("changeme", "changethis", "example", "placeholder", "replace", "secret")


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class DatabaseSettings(BaseSettings):
    """What every `sotto` command needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(repr=False)]

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        # The parser's own message may quote the password.
        with suppress(ArgumentError, ValueError):
            url = make_url(database_url)
            if url.drivername == "mysql+pymysql" and url.database:
                return database_url
        raise ValueError("must have the form mysql+pymysql://user:password@host/database")


class Settings(DatabaseSettings):
    media_directory: Path
    secret_key: Annotated[str, Field(repr=False)]
    mail_from: NameEmail
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # Below the app's timeout of 15 s, so that the visitor sees the mail error.
    smtp_timeout_sec: Annotated[float, Field(gt=0)] = 10
    knowledge_service_url: Annotated[str | None, Field(pattern=r"^https?://", repr=False)] = None

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: str) -> str:
        letters = "".join(filter(str.isalnum, secret_key.lower()))
        if (
            len(secret_key) < MIN_SECRET_KEY_LENGTH
            or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(fragment in letters for fragment in PLACEHOLDER_FRAGMENTS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_password(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if (password is None) != (info.data.get("smtp_username") is None):
            raise ValueError("must be set together with SMTP_USERNAME")
        if password is not None and info.data.get("smtp_security") == SmtpSecurity.NONE:
            raise ValueError("would be sent unencrypted, because SMTP_SECURITY is none")
        return password
