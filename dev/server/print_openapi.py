"""Prints the OpenAPI document. Building the app opens no connection."""

import json
from pathlib import Path
from tempfile import gettempdir

from dev.server.databases import DEFAULT_DATABASE_URL
from dev.server.mailer import create_development_mailer
from dev.server.settings import build_development_settings
from sotto.app import create_app
from sotto.assistant.factory import create_knowledge_service

settings = build_development_settings(
    database_url=DEFAULT_DATABASE_URL, media_directory=Path(gettempdir())
)
print(
    json.dumps(
        create_app(
            settings, create_development_mailer(settings), create_knowledge_service(settings)
        ).openapi(),
        indent=2,
    )
)
