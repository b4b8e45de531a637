import os
from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest

from sotto.media.storage import STAGING_LIFETIME, STAGING_PREFIX
from sotto.orm import get_utc_now
from tests.faults.server_process import wait_until
from tests.media.source_files import write_image, write_recording

# The conversion must still be running when the worker is killed.
RECORDING_DURATION_SEC = 600


def list_files(directory):
    return {path.relative_to(directory) for path in directory.rglob("*") if path.is_file()}


def test_killed_worker_loses_no_acknowledged_write(server, write_load, ana):
    server.kill_workers()
    server.wait_for_workers()
    write_load.wait_for_acknowledgements()
    write_load.stop()

    assert write_load.error_statuses == []
    assert set(write_load.acknowledged_ids) <= set(ana.list_favourite_ids())


def test_worker_killed_during_an_upload_serves_no_partial_file(
    server, staff_client, staff_headers, tmp_path
):
    path = write_recording(tmp_path / "long.wav", duration_sec=RECORDING_DURATION_SEC, rate=8000)
    earlier_files = list_files(server.media_directory)

    with ThreadPoolExecutor() as executor:
        upload = executor.submit(
            server.client.post,
            "/admin/uploads/recording",
            data={"csrf_token": staff_client.read_csrf_token()},
            files={"file": path.read_bytes()},
            headers=staff_headers,
        )
        wait_until(lambda: list_files(server.media_directory) != earlier_files)
        server.kill_workers()

    partial_files = list_files(server.media_directory) - earlier_files
    assert isinstance(upload.exception(), httpx2.TransportError)
    assert {server.client.get(f"/media/{name}").status_code for name in partial_files} == {404}


@pytest.mark.parametrize(
    ("age", "is_kept"), [(STAGING_LIFETIME / 2, True), (STAGING_LIFETIME * 2, False)]
)
def test_upload_deletes_partial_files_once_they_are_abandoned(
    staff_client, settings, tmp_path, age, is_kept
):
    staging_directory = settings.media_directory / f"{STAGING_PREFIX}killed"
    staging_directory.mkdir()
    (staging_directory / "source").write_bytes(b"partial")
    timestamp = (get_utc_now() - age).timestamp()
    os.utime(staging_directory, (timestamp, timestamp))

    staff_client.upload_file("image", write_image(tmp_path / "picture.png"))

    assert staging_directory.exists() == is_kept
