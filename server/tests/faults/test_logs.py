from sotto.passwords import hash_password
from tests.faults.server_process import wait_until
from tests.visitors import PASSWORD, create_visitor


def test_log_holds_no_password_code_or_token(server, client, session):
    email = create_visitor(client, session, password_hash=hash_password(PASSWORD)).user.email
    code = "wrong-code"

    sign_in = server.client.post("/auth/password", json={"email": email, "password": PASSWORD})
    token = sign_in.json()["token"]
    server.client.post("/auth/code/verify", json={"email": email, "code": code})
    server.client.get("/blocks", headers={"Authorization": f"Bearer {token}"})
    wait_until(lambda: "GET /blocks" in server.read_log())

    assert [secret for secret in (PASSWORD, code, token) if secret in server.read_log()] == []
