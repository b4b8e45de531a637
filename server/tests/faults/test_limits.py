import errno
import json
from tempfile import SpooledTemporaryFile

import pytest

from sotto.accounts.schemas import MAX_BATCH_ITEM_COUNT
from sotto.body_limit import MAX_REQUEST_BODY_BYTES
from tests.media.source_files import write_video
from tests.visitors import get_error

OVERSIZED_TEXT = "x" * MAX_REQUEST_BODY_BYTES
OVERSIZED_JSON = json.dumps({"message": OVERSIZED_TEXT}).encode()


@pytest.mark.parametrize("content", [OVERSIZED_JSON, [OVERSIZED_JSON]], ids=["declared", "chunked"])
def test_oversized_body_gets_413_in_the_common_error_shape(client, content):
    response = client.post("/assistant", content=content)

    assert get_error(response) == (413, "http_413")
    assert str(MAX_REQUEST_BODY_BYTES) in response.json()["message"]


@pytest.mark.parametrize("path", ["/admin/sign-in", "/account/sign-in"])
def test_oversized_form_of_a_guest_gets_an_error_page(guest_client, path):
    response = guest_client.post(path, data={"email": OVERSIZED_TEXT})

    assert response.status_code == 413
    assert "That is too large" in response.text


def test_oversized_staff_upload_is_refused_by_its_declared_length(staff_client):
    response = staff_client.post(
        "/admin/uploads/recording", files={"file": b""}, headers={"Content-Length": str(2 * 10**9)}
    )

    assert response.status_code == 413


def test_oversized_list_is_refused(ana):
    response = ana.send_unlocks(*["CODE"] * (MAX_BATCH_ITEM_COUNT + 1))

    assert get_error(response) == (422, "invalid_request")


def test_oversized_video_frame_is_refused(staff_client, tmp_path, monkeypatch):
    monkeypatch.setattr("sotto.media.video.MAX_SOURCE_SIDE", 319)

    response = staff_client.upload_file("recording", write_video(tmp_path / "wide.mov", (320, 240)))

    assert response.text == "This video is too large. Use one of at most 319 pixels a side."


def test_full_temporary_directory_refuses_an_upload(staff_client, monkeypatch):
    def raise_no_space(file, data):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", raise_no_space)

    response = staff_client.submit("/admin/imports", files={"file": ("works.csv", b"Title")})

    assert response.status_code == 507
    assert "The server has no room for more files" in response.text
