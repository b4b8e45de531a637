from fastapi.testclient import TestClient

from tests.admin.staff_client import find_input_value

EMAIL = "ana@example.com"


class Browser(TestClient):
    def __init__(self, app, mailer):
        super().__init__(app, base_url="https://testserver/account")
        self._mailer = mailer

    def submit(self, path, **fields):
        csrf_token = find_input_value(self.get("/sign-in").text, "csrf_token")
        return self.post(path, data={"csrf_token": csrf_token, **fields})

    def sign_in(self):
        self.submit("/sign-in", email=EMAIL)
        return self.submit("/code", code=self._mailer.get_latest_code())

    def is_signed_in(self):
        return self.get("/").url.path == "/account/"
