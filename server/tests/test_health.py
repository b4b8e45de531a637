from fastapi.testclient import TestClient

from sotto.app import create_app


def test_health_is_204_with_a_database(client):
    assert client.get("/health").status_code == 204


def test_health_is_503_without_a_database(settings, tmp_path):
    url = f"mysql+pymysql://root@localhost/sotto?unix_socket={tmp_path}/absent.sock"
    client = TestClient(create_app(settings.model_copy(update={"database_url": url})))

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_reachability_probe_is_204(client):
    assert client.head("/reachability").status_code == 204


def test_unknown_route_has_the_common_error_shape(client):
    assert client.get("/absent").json() == {"code": "http_404", "message": "Not Found"}
