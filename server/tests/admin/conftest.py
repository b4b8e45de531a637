import pytest

from tests.admin.browser_form import BrowserForm
from tests.admin.staff_client import find_asset_id
from tests.factories import build_floor
from tests.media.source_files import write_image


@pytest.fixture
def open_form(staff_client):
    return lambda url: BrowserForm(staff_client, staff_client.get(url))


@pytest.fixture
def fetch_catalog(client):
    """Return the catalogue as the app receives it."""
    return lambda: client.get("/sync").json()


@pytest.fixture
def floor(save):
    floor = build_floor()
    save(floor)
    return floor


@pytest.fixture
def upload_image(staff_client, tmp_path):
    """Upload a picture, and return the id that a form refers to it by."""

    def upload(upload_kind="image", **image_options):
        path = write_image(tmp_path / "picture.png", **image_options)
        return find_asset_id(staff_client.upload_file(upload_kind, path).text)

    return upload
