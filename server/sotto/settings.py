"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    media_directory: Path
    secret_key: str
    smtp_host: str
    mail_from: str
    knowledge_service_url: str | None = None
