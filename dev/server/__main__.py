"""Development server: creates, migrates and seeds the database, then serves the API."""

import os
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.server.databases import create_database, drop_database, get_database_url
from dev.server.mailer import create_development_mailer
from dev.server.seed import seed_empty_database
from dev.server.settings import build_development_settings
from sotto.app import create_app
from sotto.assistant.factory import create_knowledge_service
from sotto.database import Database, migrate_database

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[1] / ".data" / "media"
# The preview runs on another port. Phones send no Origin, so production needs no CORS.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def serve_sample_museum(
    database_name: Annotated[
        str | None, typer.Option(help="Use this database on the server of DATABASE_URL.")
    ] = None,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    # A phone on the local network must be able to connect.
    host: Annotated[str, typer.Option(envvar="HOST")] = "0.0.0.0",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
) -> None:
    settings = build_development_settings(
        database_url=get_database_url(database_name),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY", DEFAULT_MEDIA_DIRECTORY)),
    )
    if reset:
        drop_database(settings.database_url)
    create_database(settings.database_url)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    database = Database(settings.database_url)
    migrate_database(database.engine)
    with database.session_factory.begin() as session:
        seed_empty_database(session, settings.media_directory)
    database.engine.dispose()

    app = create_app(
        settings, create_development_mailer(settings), create_knowledge_service(settings)
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    print(f"API: http://localhost:{port}", flush=True)
    uvicorn.run(app, host=host, port=port, log_level="warning")


typer.run(serve_sample_museum)
