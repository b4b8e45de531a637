import errno
import os
from dataclasses import replace

import pytest

from sotto.admin.uploads import UPLOAD_RULES, UploadKind
from tests.admin.staff_client import find_asset_id
from tests.media.source_files import write_image, write_recording, write_video


@pytest.fixture
def fill_disk(monkeypatch):
    def raise_no_space(file_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    return lambda: monkeypatch.setattr(os, "fsync", raise_no_space)


@pytest.mark.parametrize(
    ("upload_kind", "file_name", "write_file", "expected_tag"),
    [
        ("image", "scan.tiff", write_image, "<img"),
        ("floor", "plan.png", write_image, "<img"),
        ("recording", "narration.wav", write_recording, "<audio"),
        ("recording", "interview.mov", write_video, "<video"),
    ],
)
def test_upload_answers_with_a_preview(
    staff_client, tmp_path, upload_kind, file_name, write_file, expected_tag
):
    response = staff_client.upload_file(upload_kind, write_file(tmp_path / file_name))

    assert expected_tag in response.text
    assert staff_client.get(f"/media/{find_asset_id(response.text)}").status_code == 200


def test_same_file_can_be_uploaded_twice(upload_image):
    assert upload_image() == upload_image()


def test_wrong_file_gets_a_message_that_names_the_formats(staff_client, tmp_path):
    response = staff_client.upload_file("image", write_recording(tmp_path / "narration.wav"))

    assert response.status_code == 422
    assert "Use a JPEG, PNG, TIFF or WebP file." in response.text


def test_oversized_file_gets_a_message_that_names_the_limit(staff_client, tmp_path, monkeypatch):
    rule = replace(UPLOAD_RULES[UploadKind.IMAGE], max_megabytes=1)
    monkeypatch.setitem(UPLOAD_RULES, UploadKind.IMAGE, rule)

    response = staff_client.upload_file("image", write_image(tmp_path / "scan.tiff", (800, 800)))

    assert response.text == "This file is too large. Use one of at most 1 MB."


def test_upload_survives_a_validation_error(open_form, upload_image):
    asset_id = upload_image()

    page = open_form("/admin/artworks/new").submit({"title": "", "image": asset_id})

    assert (page.status_code, page["image"]) == (422, asset_id)


def test_full_disk_refuses_an_upload_and_leaves_no_file(
    staff_client, settings, tmp_path, fill_disk
):
    fill_disk()

    response = staff_client.upload_file("recording", write_recording(tmp_path / "narration.wav"))

    assert response.status_code == 507
    assert response.text.startswith("The server has no room for more files.")
    assert list(settings.media_directory.iterdir()) == []


def test_full_disk_keeps_the_form_of_a_work_that_needs_a_silhouette(
    open_form, upload_image, fill_disk
):
    fields = {"title": "The Night Watchman", "exclusive": "y", "image": upload_image()}
    fill_disk()

    page = open_form("/admin/artworks/new").submit(fields)

    assert "The server has no room for more files." in page.text
    assert {name: page[name] for name in fields} == fields
