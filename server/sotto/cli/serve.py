from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from sotto.app import create_app
from sotto.assistant.factory import create_knowledge_service
from sotto.cli.startup import check_media_directory, connect_migrated_database, load_settings
from sotto.mail.smtp_mailer import SmtpMailer
from sotto.warm_up import warm_up_caches

# With uvicorn's 5 s, a busy host kills each worker before it has imported the app.
WORKER_HEALTH_CHECK_TIMEOUT_SEC = 60


def create_production_app() -> FastAPI:
    settings = load_settings()
    return create_app(
        settings, SmtpMailer(settings), create_knowledge_service(settings), warm_up_caches
    )


def serve(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: Annotated[int, typer.Option(envvar="WORKERS", min=1)] = 2,
) -> None:
    """Serve the API, the back office and the account pages."""
    check_media_directory(load_settings().media_directory)
    connect_migrated_database().engine.dispose()
    uvicorn.run(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SEC,
    )
