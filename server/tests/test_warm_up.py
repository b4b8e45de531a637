import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from sotto.app import create_app
from sotto.assistant.factory import create_knowledge_service
from sotto.warm_up import warm_up_caches


@pytest.mark.parametrize(("method", "path"), [("GET", "/sync"), ("POST", "/assistant")])
def test_first_request_after_a_warm_up_loads_no_artworks(database, settings, mailer, method, path):
    app = create_app(settings, mailer, create_knowledge_service(settings), warm_up_caches)
    statements = []

    @event.listens_for(app.state.database.engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    with TestClient(app) as client:
        statements.clear()
        client.request(method, path, json={"message": "hello"}).raise_for_status()

    assert [statement for statement in statements if "FROM artworks" in statement] == []
