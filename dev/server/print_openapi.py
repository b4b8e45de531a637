"""Prints the OpenAPI document. Building the app opens no connection."""

import json
from pathlib import Path
from tempfile import gettempdir

from dev.server.databases import DEFAULT_DATABASE_URL
from sotto.app import create_app
from sotto.settings import Settings

settings = Settings(database_url=DEFAULT_DATABASE_URL, media_directory=Path(gettempdir()))
print(json.dumps(create_app(settings).openapi(), indent=2))
