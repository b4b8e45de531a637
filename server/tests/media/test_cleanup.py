import os
import time
from datetime import timedelta

import pytest
import time_machine
from typer.testing import CliRunner

from sotto.cli import cli
from sotto.media.cleanup import RETENTION_PERIOD
from sotto.media.service import import_image, import_recording
from sotto.orm import get_utc_now
from tests.admin.browser_form import BrowserForm
from tests.factories import build_artwork, build_stop, build_tour
from tests.media.source_files import write_image, write_video

LARGER_THAN_A_THUMBNAIL = (600, 600)


@pytest.fixture
def run_cleanup(app, settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }

    def run_command(*options, after=timedelta(0)):
        with time_machine.travel(get_utc_now() + after):
            result = CliRunner().invoke(cli, ["delete-unused-media", *options], env=environment)
        assert result.exit_code == 0, result.output
        return result.output

    return run_command


@pytest.fixture
def list_file_names(settings):
    return lambda: {path.name for path in settings.media_directory.iterdir()}


@pytest.fixture
def image_path(tmp_path):
    return write_image(tmp_path / "picture.png", LARGER_THAN_A_THUMBNAIL)


@pytest.fixture
def marked_image(save, settings, image_path, run_cleanup):
    """Return an image that one run has found unused."""
    image = import_image(image_path, settings.media_directory)
    save(image)
    run_cleanup()
    return image


def test_image_and_thumbnail_are_deleted_after_the_retention_period(
    marked_image, run_cleanup, list_file_names
):
    output = run_cleanup(after=RETENTION_PERIOD)

    assert "Deleted: 1 upload," in output
    assert list_file_names() == set()


def test_unused_image_is_kept_during_the_retention_period(
    marked_image, run_cleanup, list_file_names
):
    run_cleanup(after=RETENTION_PERIOD - timedelta(hours=1))

    assert list_file_names() == marked_image.file_names


def test_period_of_an_old_image_starts_after_its_replacement(
    save, settings, image_path, run_cleanup, list_file_names
):
    image = import_image(image_path, settings.media_directory)
    artwork = build_artwork(image=image)
    save(artwork)
    run_cleanup()
    artwork.image = None
    save()

    run_cleanup(after=RETENTION_PERIOD)

    assert list_file_names() == image.file_names


def test_video_and_poster_of_a_draft_are_kept(
    save, settings, tmp_path, run_cleanup, list_file_names
):
    video = import_recording(write_video(tmp_path / "a.mov"), settings.media_directory)
    save(build_tour(stops=[build_stop(media=video, is_published=False)], is_published=False))
    run_cleanup()

    run_cleanup(after=RETENTION_PERIOD)

    assert list_file_names() == video.file_names | video.poster.file_names


def test_second_upload_restarts_the_period(staff_client, image_path, marked_image, run_cleanup):
    staff_client.upload_file("image", image_path)

    assert "Deleted: 0 uploads," in run_cleanup(after=RETENTION_PERIOD)


def test_use_between_two_runs_restarts_the_period(staff_client, marked_image, run_cleanup):
    form = BrowserForm(staff_client, staff_client.get("/admin/artworks/new"))
    form.submit({"title": "Swell", "image": marked_image.id}).submit({"image": ""})

    assert "Deleted: 0 uploads," in run_cleanup(after=RETENTION_PERIOD)


def test_file_that_another_asset_shares_is_kept(
    save, settings, tmp_path, marked_image, run_cleanup, list_file_names
):
    used_image = import_image(write_image(tmp_path / "a.png", (700, 700)), settings.media_directory)
    assert used_image.thumbnail_file_name == marked_image.thumbnail_file_name
    save(build_artwork(image=used_image))

    run_cleanup(after=RETENTION_PERIOD)

    assert list_file_names() == used_image.file_names


def test_file_that_a_running_upload_has_rewritten_is_kept(
    settings, marked_image, run_cleanup, list_file_names
):
    run_timestamp = time.time() + RETENTION_PERIOD.total_seconds()
    os.utime(settings.media_directory / marked_image.id, (run_timestamp, run_timestamp))

    run_cleanup(after=RETENTION_PERIOD)

    assert marked_image.id in list_file_names()


def test_file_that_the_database_does_not_name_is_kept(
    settings, image_path, run_cleanup, list_file_names
):
    image = import_image(image_path, settings.media_directory)
    run_cleanup()

    run_cleanup(after=RETENTION_PERIOD)

    assert list_file_names() == image.file_names


def test_dry_run_deletes_nothing(marked_image, run_cleanup, list_file_names):
    output = run_cleanup("--dry-run", after=RETENTION_PERIOD)

    assert "Would delete: 1 upload," in output
    assert list_file_names() == marked_image.file_names
