"""Conversion of narration to loudness-normalised mono AAC."""

from __future__ import annotations  # av.Packet is generic only in its type stubs.

from collections.abc import Iterator
from pathlib import Path

import av
from av.container import OutputContainer

from sotto.media.containers import filter_frames, open_output, open_source
from sotto.media.errors import InvalidMediaError

TARGET_LOUDNESS_LUFS = -16.0
LOUDNESS_TOLERANCE_LU = 1.0
# EBU R 128 ignores everything below this level, and reports it for silence.
SILENCE_LOUDNESS_LUFS = -70.0
MAX_BIT_RATE = 48_000
# The encoder's average may exceed its setting, so this leaves a margin below MAX_BIT_RATE.
ENCODER_BIT_RATE = 40_000
SAMPLE_RATE = 32_000
MONO_FILTER = ("aformat", "channel_layouts=mono")


def measure_loudness(source_path: Path) -> float:
    """Return the integrated loudness in LUFS of the first audio stream, mixed to mono."""
    loudness = SILENCE_LOUDNESS_LUFS
    with open_source(source_path) as source:
        filter_chain = [MONO_FILTER, ("ebur128", "metadata=1")]
        for frame in filter_frames(source.decode(audio=0), filter_chain):
            loudness = float(frame.metadata.get("lavfi.r128.I", loudness))
    return loudness


def add_audio_stream(output: OutputContainer) -> av.AudioStream:
    return output.add_stream("aac", rate=SAMPLE_RATE, layout="mono", bit_rate=ENCODER_BIT_RATE)


def encode_audio_packets(
    source_path: Path, stream: av.AudioStream, loudness: float
) -> Iterator[av.Packet[av.AudioStream]]:
    gain_db = TARGET_LOUDNESS_LUFS - loudness if loudness > SILENCE_LOUDNESS_LUFS else 0
    filter_chain = [
        MONO_FILTER,
        ("volume", f"{gain_db}dB"),
        ("alimiter", "limit=0.89:level=disabled"),
        ("aresample", str(SAMPLE_RATE)),
    ]
    with open_source(source_path) as source:
        for frame in filter_frames(source.decode(audio=0), filter_chain):
            yield from stream.encode(frame)
    yield from stream.encode(None)


def convert_audio(source_path: Path, output_path: Path) -> None:
    with open_source(source_path) as source, open_output(output_path) as output:
        if not source.streams.audio:
            raise InvalidMediaError("This file has no sound.")
        loudness = measure_loudness(source_path)
        if loudness <= SILENCE_LOUDNESS_LUFS:
            raise InvalidMediaError("This recording is silent, or too short to play.")
        source_stream = source.streams.audio[0]
        if _meets_output_format(source_stream, loudness):
            # Copying the packets avoids a second lossy encoding.
            output_stream = output.add_stream_from_template(source_stream)
            for packet in source.demux(source_stream):
                if packet.size > 0:
                    packet.stream = output_stream
                    output.mux(packet)
        else:
            for packet in encode_audio_packets(source_path, add_audio_stream(output), loudness):
                output.mux(packet)


def _meets_output_format(stream: av.AudioStream, loudness: float) -> bool:
    return (
        stream.codec_context.name == "aac"
        and stream.channels == 1
        and 0 < (stream.bit_rate or 0) <= MAX_BIT_RATE
        and abs(loudness - TARGET_LOUDNESS_LUFS) <= LOUDNESS_TOLERANCE_LU
    )
