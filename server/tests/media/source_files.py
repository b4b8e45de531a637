"""Writers of small source files, as staff would upload them."""

import av
import numpy as np
from PIL import Image


def write_image(path, size=(64, 48), mode="RGB", color="red", **save_options):
    Image.new(mode, size, color).save(path, **save_options)
    return path


def write_recording(path, codec="pcm_s16le", duration_sec=2, amplitude=0.05, rate=44100):
    with av.open(str(path), "w") as container:
        stream = container.add_stream(codec, rate=rate, layout="stereo")
        _mux_tone(container, stream, duration_sec, amplitude)
    return path


def write_video(path, size=(320, 240), rotation=0, has_audio=True):
    """Write one second of video whose left half is red and whose right half is blue."""
    picture = Image.new("RGB", size, "blue")
    picture.paste("red", (0, 0, size[0] // 2, size[1]))
    with av.open(str(path), "w") as container:
        video_stream = container.add_stream("mpeg4", rate=10)
        video_stream.width, video_stream.height = size
        video_stream.set_display_rotation(rotation)
        audio_stream = container.add_stream("aac", rate=44100) if has_audio else None
        for _ in range(10):
            container.mux(video_stream.encode(av.VideoFrame.from_image(picture)))
        container.mux(video_stream.encode(None))
        if audio_stream:
            _mux_tone(container, audio_stream, duration_sec=1, amplitude=0.05)
    return path


def _mux_tone(container, stream, duration_sec, amplitude):
    times = np.arange(duration_sec * stream.rate) / stream.rate
    tone = (amplitude * np.sin(2 * np.pi * 440 * times)).astype(np.float32)
    frame = av.AudioFrame.from_ndarray(np.stack([tone, tone]), format="fltp", layout="stereo")
    frame.sample_rate, frame.pts = stream.rate, 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode(None))
