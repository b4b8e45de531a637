import socket
from threading import Thread

import pytest
from sqlalchemy import make_url

from dev.server.settings import build_development_settings
from tests.factories import build_artwork
from tests.faults.museum_rows import save_museum_rows
from tests.faults.server_process import HOST, ServerProcess
from tests.faults.tcp_proxy import TcpProxy
from tests.faults.write_load import WriteLoad
from tests.website.browser import Browser

MYSQL_PORT = 3306
LOAD_ARTWORK_COUNT = 1000


@pytest.fixture(scope="session")
def database_proxy(database_url):
    url = make_url(database_url)
    with TcpProxy((url.host, url.port or MYSQL_PORT)) as proxy:
        Thread(target=proxy.serve_forever, daemon=True).start()
        yield proxy
        proxy.shutdown()


@pytest.fixture(scope="session")
def proxied_database_url(database_url, database_proxy):
    url = make_url(database_url).set(host=HOST, port=database_proxy.server_address[1])
    return url.render_as_string(hide_password=False)


@pytest.fixture(scope="session")
def refusing_port():
    """A port that is reserved, and on which nothing listens."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="session")
def server_process(proxied_database_url, refusing_port, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    settings = build_development_settings(proxied_database_url, directory / "media")
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SECRET_KEY": settings.secret_key,
        "MAIL_FROM": "sotto@example.com",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(refusing_port),
    }
    process = ServerProcess(environment, directory / "server.log")
    yield process
    process.stop()


@pytest.fixture
def server(server_process, database_proxy, app):
    """A running server that shares the database and secret key of `app`. Its SMTP is down."""
    server_process.wait_for_workers()
    yield server_process
    database_proxy.is_available = True


@pytest.fixture
def staff_headers(staff_client):
    """The session cookie as a header, because a client sends no Secure cookie over HTTP."""
    return {"Cookie": f"sotto_staff={staff_client.cookies['sotto_staff']}"}


@pytest.fixture
def write_load(server, save, ana):
    artworks = [build_artwork() for _ in range(LOAD_ARTWORK_COUNT)]
    save(*artworks)
    load = WriteLoad(server.client, ana.token, [artwork.id for artwork in artworks])
    load.wait_for_acknowledgements()
    yield load
    load.stop()


@pytest.fixture
def signed_in_client(app, mailer, session, staff_client, ana):
    """A client that is signed in to the API, the back office and the website of a small museum."""
    save_museum_rows(session, ana.user, 1)
    with Browser(app, mailer) as browser:
        browser.sign_in()
        staff_client.cookies.update(browser.cookies)
    staff_client.headers["Authorization"] = f"Bearer {ana.token}"
    return staff_client
