"""MySQL keeps its connections open and never answers."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import AsyncExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from sotto.app import create_app
from sotto.assistant.factory import create_knowledge_service
from sotto.catalog.revision import lock_catalog
from sotto.database import MAX_CONCURRENT_TRANSACTIONS, Database
from sotto.warm_up import warm_up_caches
from tests.faults.server_process import wait_until
from tests.visitors import get_error

SHORT_TIMEOUT_SEC = 0.1
# MySQL then ends a wait for a row lock after 1 s, which is its minimum.
TIMEOUT_WITH_LOCK_WAIT_SEC = 2


@pytest.fixture
def create_proxied_app(settings, mailer, database_proxy, proxied_database_url, monkeypatch):
    proxied_settings = settings.model_copy(update={"database_url": proxied_database_url})

    def create(timeout_sec, lifespan=None):
        monkeypatch.setattr("sotto.app.REQUEST_TIMEOUT_SEC", timeout_sec)
        return create_app(proxied_settings, mailer, create_knowledge_service(settings), lifespan)

    yield create
    database_proxy.is_hung = False


def is_healthy(client):
    return client.get("/health").is_success


@pytest.fixture
def proxied_client(create_proxied_app):
    """A client whose server has an open connection in its pool."""
    with TestClient(create_proxied_app(SHORT_TIMEOUT_SEC)) as client:
        wait_until(lambda: is_healthy(client))
        yield client


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health"), ("GET", "/sync"), ("POST", "/assistant")]
)
def test_request_gets_503(proxied_client, database_proxy, method, path):
    database_proxy.is_hung = True

    response = proxied_client.request(method, path, json={"message": "hello"})

    assert get_error(response) == (503, "database_unavailable")


def test_server_recovers_without_a_restart(proxied_client, database_proxy):
    database_proxy.is_hung = True
    assert not is_healthy(proxied_client)

    database_proxy.is_hung = False

    wait_until(lambda: is_healthy(proxied_client))


def test_request_that_finds_no_transaction_slot_gets_503(proxied_client):
    database, slots = proxied_client.app.state.database, AsyncExitStack()
    for _ in range(MAX_CONCURRENT_TRANSACTIONS):
        proxied_client.portal.call(slots.enter_async_context, database.reserve_transaction_slot())

    assert get_error(proxied_client.get("/health")) == (503, "database_unavailable")


def test_worker_starts_although_its_warm_up_fails(create_proxied_app, database_proxy):
    database_proxy.is_hung = True

    with TestClient(create_proxied_app(SHORT_TIMEOUT_SEC, warm_up_caches)) as client:
        assert client.head("/reachability").status_code == 204


def test_writer_waits_for_an_import_beyond_the_row_lock_timeout(database_url, session):
    writer_database, errors = Database(database_url, TIMEOUT_WITH_LOCK_WAIT_SEC), []
    event.listen(writer_database.engine, "handle_error", errors.append)
    lock_catalog(session)

    with writer_database.session_factory() as writer_session, ThreadPoolExecutor() as executor:
        write = executor.submit(lock_catalog, writer_session)
        wait_until(lambda: errors)
        session.commit()

    assert write.exception() is None
