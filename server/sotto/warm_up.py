import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.exc import OperationalError

logger = logging.getLogger(__name__)


@asynccontextmanager
async def warm_up_caches(app: FastAPI) -> AsyncIterator[None]:
    """A lifespan that loads the whole collection before the worker accepts requests.

    That takes seconds of Python, during which every other request of the worker would queue.
    """
    state = app.state
    try:
        await state.sync_body_cache.get_body(await state.revision_reader.read_revision(), None)
        await state.knowledge_service.warm_up(state.database)
    except OperationalError as error:
        # A worker that starts during an outage still serves media. Requests fill the caches later.
        logger.error("The caches were not warmed up: %s", error.orig)
    yield
