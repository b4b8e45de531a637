from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from sotto.accounts.router import router as accounts_router
from sotto.admin.app import mount_admin
from sotto.assistant.knowledge_service import KnowledgeService
from sotto.assistant.router import router as assistant_router
from sotto.body_limit import BodyLimitMiddleware
from sotto.catalog.revision_reader import RevisionReader
from sotto.comments.router import router as comments_router
from sotto.database import REQUEST_TIMEOUT_SEC, Database
from sotto.errors import ErrorResponse, register_error_handlers
from sotto.health.router import router as health_router
from sotto.mail.mailer import Mailer
from sotto.media.models import MEDIA_URL_PREFIX
from sotto.media.static_files import ImmutableStaticFiles
from sotto.settings import Settings
from sotto.sync.router import router as sync_router
from sotto.sync.service import SyncBodyCache
from sotto.website.app import mount_website

API_ROUTERS = [health_router, sync_router, accounts_router, comments_router, assistant_router]


def create_app(
    settings: Settings,
    mailer: Mailer,
    knowledge_service: KnowledgeService,
    lifespan: Lifespan[FastAPI] | None = None,
) -> FastAPI:
    app = FastAPI(
        title="Sotto",
        version=version("sotto"),
        lifespan=lifespan,
        # The interactive documentation loads scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.knowledge_service = knowledge_service
    app.state.database = Database(settings.database_url, REQUEST_TIMEOUT_SEC)
    app.state.revision_reader = RevisionReader(app.state.database)
    app.state.sync_body_cache = SyncBodyCache(app.state.database)

    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in API_ROUTERS:
        app.include_router(router)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    app.mount(MEDIA_URL_PREFIX, ImmutableStaticFiles(directory=settings.media_directory))
    mount_admin(app)
    mount_website(app)
    return app
