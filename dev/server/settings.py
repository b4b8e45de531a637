import os
from pathlib import Path

from sotto.settings import Settings


def build_development_settings(database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key="development-only-5f1c9a7e3b6d48c2a0e4",
        smtp_host=os.environ.get("SMTP_HOST") or "127.0.0.1",
        mail_from=os.environ.get("MAIL_FROM") or "Sotto <sotto@example.com>",
    )
