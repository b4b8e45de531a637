import pytest

from sotto.media.storage import store_file


@pytest.fixture
def audio_url(app, settings):
    return f"/media/{store_file(settings.media_directory, b'0123456789', 'm4a')}"


def test_range_request_gets_partial_content(client, audio_url):
    response = client.get(audio_url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


def test_audio_has_the_type_that_ios_streams(client, audio_url):
    assert client.head(audio_url).headers["Content-Type"] == "audio/mp4"


def test_media_may_be_cached_for_ever(client, audio_url):
    assert "immutable" in client.get(audio_url).headers["Cache-Control"]
