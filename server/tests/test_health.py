from sotto.database import Database


def test_health_is_204_with_a_database(client):
    assert client.get("/health").status_code == 204


def test_health_is_503_without_a_database(app, client, tmp_path, monkeypatch):
    url = f"mysql+pymysql://root@localhost/sotto?unix_socket={tmp_path}/absent.sock"
    monkeypatch.setattr(app.state.database, "session_factory", Database(url).session_factory)

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_reachability_probe_is_204(client):
    assert client.head("/reachability").status_code == 204


def test_unknown_route_has_the_common_error_shape(client):
    assert client.get("/absent").json() == {"code": "http_404", "message": "Not Found"}
