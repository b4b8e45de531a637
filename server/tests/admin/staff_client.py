import re

from fastapi.testclient import TestClient

STAFF_EMAIL = "editor@example.com"
STAFF_PASSWORD = "seven lanterns on the quay"


class StaffClient(TestClient):
    """A browser on the back office. It follows redirects, so a response shows the flash message."""

    def __init__(self, app, **options):
        super().__init__(app, base_url="https://testserver", **options)

    def read_csrf_token(self):
        return find_input_value(self.get("/admin/sign-in").text, "csrf_token")

    def submit(self, url, fields=None, **options):
        """Post `fields` with the CSRF token. `options` go to `post`, such as `files`."""
        data = {"csrf_token": self.read_csrf_token(), **(fields or {})}
        return self.post(url, data=data, **options)

    def upload_file(self, upload_kind, path):
        files = {"file": (path.name, path.read_bytes())}
        return self.submit(f"/admin/uploads/{upload_kind}", files=files)

    def delete_record(self, record_url):
        """Open the record's confirmation page, and confirm."""
        version = find_input_value(self.get(record_url).text, "version")
        return self.submit(f"{record_url}/delete", {"version": version})

    def sign_in(self, email=STAFF_EMAIL, password=STAFF_PASSWORD):
        return self.submit("/admin/sign-in", {"email": email, "password": password})


def find_input_value(html, name):
    return re.search(rf'name="{name}"[^>]* value="([^"]*)"', html).group(1)


def find_asset_id(html):
    return re.search(r'data-asset-id="([^"]*)"', html).group(1)
