"""Conversion of video to upright H.264 MP4 of at most 720p."""

from __future__ import annotations  # av.Packet is generic only in its type stubs.

import heapq
from collections.abc import Iterator
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from PIL import Image

from sotto.media.audio import add_audio_stream, encode_audio_packets, measure_loudness
from sotto.media.containers import FilterChain, filter_frames, open_output, open_source
from sotto.media.errors import InvalidMediaError

MAX_SOURCE_SIDE = 8192
MAX_LONG_SIDE = 1280
MAX_SHORT_SIDE = 720
MAX_FRAME_RATE = 30
# Keyed by the display matrix's counter-clockwise angle.
ROTATION_FILTERS: dict[int, FilterChain] = {
    90: [("transpose", "cclock")],
    180: [("hflip", ""), ("vflip", "")],
    270: [("transpose", "clock")],
}


def has_video_stream(source_path: Path) -> bool:
    """Tell a video from an audio file, whose cover picture FFmpeg also lists as a video stream."""
    with open_source(source_path) as source:
        return any(
            av.stream.Disposition.attached_pic not in stream.disposition
            for stream in source.streams.video
        )


def convert_video(source_path: Path, output_path: Path) -> None:
    with open_source(source_path) as source:
        source_stream = source.streams.video[0]
        if max(source_stream.width, source_stream.height) > MAX_SOURCE_SIDE:
            raise InvalidMediaError(
                f"This video is too large. Use one of at most {MAX_SOURCE_SIDE:,} pixels a side."
            )
        first_frame = next(source.decode(video=0), None)
        source_rate = source_stream.average_rate or Fraction(MAX_FRAME_RATE)
        has_audio = bool(source.streams.audio)
    if first_frame is None:
        raise InvalidMediaError("This video has no picture.")

    rotation = first_frame.rotation % 360
    width, height = _fit_output_size(first_frame, rotation)
    frame_rate = min(max(1, round(source_rate)), MAX_FRAME_RATE)
    filter_chain = [
        ("fps", str(frame_rate)),
        *ROTATION_FILTERS.get(rotation, []),
        ("scale", f"{width}:{height}"),
        ("format", "yuv420p"),
    ]
    with open_output(output_path) as output:
        video_stream = output.add_stream(
            "h264", rate=frame_rate, options={"crf": "25", "preset": "veryfast"}
        )
        video_stream.width, video_stream.height = width, height
        packet_streams: list[Iterator[av.Packet[Any]]] = [
            _encode_video_packets(source_path, video_stream, filter_chain)
        ]
        if has_audio:
            loudness = measure_loudness(source_path)
            packet_streams.append(
                encode_audio_packets(source_path, add_audio_stream(output), loudness)
            )
        # Sound and picture are interleaved by time, so that a partial download can play.
        for packet in heapq.merge(*packet_streams, key=_get_decode_time):
            output.mux(packet)


def extract_poster(video_path: Path) -> Image.Image:
    """Return a key frame from the middle, because many videos open on black."""
    with av.open(str(video_path)) as video:
        video.seek((video.duration or 0) // 2)
        poster: Image.Image = next(video.decode(video=0)).to_image()  # type: ignore[no-untyped-call]
        return poster


def _fit_output_size(frame: av.VideoFrame, rotation: int) -> tuple[int, int]:
    is_sideways = rotation in (90, 270)
    width, height = (frame.height, frame.width) if is_sideways else (frame.width, frame.height)
    scale = min(1, MAX_LONG_SIDE / max(width, height), MAX_SHORT_SIDE / min(width, height))
    # yuv420p needs even dimensions.
    return max(2, round(width * scale) // 2 * 2), max(2, round(height * scale) // 2 * 2)


def _encode_video_packets(
    source_path: Path, stream: av.VideoStream, filter_chain: FilterChain
) -> Iterator[av.Packet[av.VideoStream]]:
    with open_source(source_path) as source:
        for frame in filter_frames(source.decode(video=0), filter_chain):
            # The encoder would otherwise copy the source's key frame decisions.
            frame.pict_type = av.video.frame.PictureType.NONE
            yield from stream.encode(frame)
    yield from stream.encode(None)


def _get_decode_time(packet: av.Packet[Any]) -> Fraction:
    return (packet.dts or 0) * (packet.time_base or Fraction(0))
