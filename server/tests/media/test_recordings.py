import av
import pytest
from PIL import Image

from sotto.media.audio import measure_loudness
from sotto.media.errors import InvalidMediaError
from sotto.media.service import import_recording
from tests.media.source_files import write_image, write_recording, write_video


@pytest.mark.parametrize(
    ("file_name", "codec"), [("a.wav", "pcm_s16le"), ("a.mp3", "mp3"), ("a.m4a", "aac")]
)
def test_audio_becomes_mono_aac_of_at_most_48_kbit(tmp_path, file_name, codec):
    asset = import_recording(write_recording(tmp_path / file_name, codec), tmp_path)

    with av.open(str(tmp_path / asset.id)) as container:
        stream = container.streams.audio[0]
        assert (stream.codec_context.name, stream.channels) == ("aac", 1)
        assert stream.bit_rate <= 48_000


@pytest.mark.parametrize("amplitude", [0.01, 0.9])
def test_loudness_is_normalised(tmp_path, amplitude):
    asset = import_recording(write_recording(tmp_path / "a.wav", amplitude=amplitude), tmp_path)

    assert measure_loudness(tmp_path / asset.id) == pytest.approx(-16, abs=1)


def test_duration_and_size_are_read_from_the_file(tmp_path):
    asset = import_recording(write_recording(tmp_path / "a.wav", duration_sec=3), tmp_path)

    assert (asset.duration_sec, asset.byte_count) == (3, (tmp_path / asset.id).stat().st_size)


def test_conforming_audio_is_not_encoded_again(tmp_path):
    def read_packets(asset):
        with av.open(str(tmp_path / asset.id)) as container:
            return [bytes(packet) for packet in container.demux()]

    first_asset = import_recording(write_recording(tmp_path / "a.wav"), tmp_path)

    second_asset = import_recording(tmp_path / first_asset.id, tmp_path)

    assert read_packets(second_asset) == read_packets(first_asset)


@pytest.mark.parametrize(
    ("file_name", "write_source"), [("a.wav", write_recording), ("a.mov", write_video)]
)
def test_index_precedes_the_data(tmp_path, file_name, write_source):
    asset = import_recording(write_source(tmp_path / file_name), tmp_path)

    content = (tmp_path / asset.id).read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_video_becomes_h264_of_at_most_720p(tmp_path):
    asset = import_recording(write_video(tmp_path / "a.mov", size=(1920, 1080)), tmp_path)

    with av.open(str(tmp_path / asset.id)) as container:
        stream = container.streams.video[0]
        assert (stream.codec_context.name, stream.width, stream.height) == ("h264", 1280, 720)


def test_video_filmed_upright_is_stored_upright(tmp_path):
    asset = import_recording(write_video(tmp_path / "a.mov", rotation=-90), tmp_path)

    poster = Image.open(tmp_path / asset.poster.id)
    assert poster.size == (240, 320)
    assert poster.getpixel((120, 20)) == pytest.approx((255, 0, 0), abs=10)


def test_video_without_sound_is_accepted(tmp_path):
    asset = import_recording(write_video(tmp_path / "a.mp4", has_audio=False), tmp_path)

    assert asset.kind == "video"


def test_silent_recording_is_refused(tmp_path):
    with pytest.raises(InvalidMediaError, match="silent"):
        import_recording(write_recording(tmp_path / "a.wav", amplitude=0), tmp_path)


def test_image_is_refused_as_a_recording(tmp_path):
    with pytest.raises(InvalidMediaError, match="not a recording"):
        import_recording(write_image(tmp_path / "a.png"), tmp_path)


def test_playlist_that_names_another_file_is_refused(tmp_path):
    write_recording(tmp_path / "other.wav")
    playlist_path = tmp_path / "upload"
    playlist_path.write_text("ffconcat version 1.0\nfile other.wav\n")

    with pytest.raises(InvalidMediaError, match="not a recording"):
        import_recording(playlist_path, tmp_path)
