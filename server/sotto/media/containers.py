"""Opening of audio and video containers, and the FFmpeg filter plumbing that both use."""

from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path
from typing import TypeVar, cast

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph

from sotto.media.errors import InvalidMediaError

MAX_DURATION_MIN = 60

FrameT = TypeVar("FrameT", av.AudioFrame, av.VideoFrame)
FilterChain = Sequence[tuple[str, str]]


def open_source(source_path: Path) -> InputContainer:
    # Without the allowlist, an uploaded playlist could make FFmpeg read other files or URLs.
    container = av.open(
        str(source_path),
        options={"format_whitelist": "wav,mp3,mov,flac,aiff", "protocol_whitelist": "file"},
        metadata_errors="ignore",
    )
    if (container.duration or 0) > MAX_DURATION_MIN * 60 * av.time_base:
        container.close()
        raise InvalidMediaError(
            f"This recording is too long. Use one of at most {MAX_DURATION_MIN} minutes."
        )
    return container


def open_output(output_path: Path) -> OutputContainer:
    # faststart puts the index first, so that playback starts before the file is fully loaded.
    return av.open(str(output_path), "w", format="mp4", options={"movflags": "+faststart"})


def read_duration_sec(path: Path) -> int:
    with av.open(str(path)) as container:
        return max(1, round((container.duration or 0) / av.time_base))


def filter_frames(frames: Iterable[FrameT], filter_chain: FilterChain) -> Iterator[FrameT]:
    """Pass `frames` through `filter_chain`, a sequence of FFmpeg filter names and arguments."""
    graph: Graph | None = None
    for frame in frames:
        graph = graph or _build_graph(frame, filter_chain)
        graph.push(frame)
        yield from cast(Iterator[FrameT], _pull_frames(graph))
    if graph:
        graph.push(None)
        yield from cast(Iterator[FrameT], _pull_frames(graph))


def _build_graph(first_frame: av.AudioFrame | av.VideoFrame, filter_chain: FilterChain) -> Graph:
    graph = Graph()
    if isinstance(first_frame, av.AudioFrame):
        source = graph.add_abuffer(
            sample_rate=first_frame.sample_rate,
            format=first_frame.format,
            layout=first_frame.layout,
            time_base=first_frame.time_base,
        )
        sink = graph.add("abuffersink")
    else:
        source = graph.add_buffer(
            width=first_frame.width,
            height=first_frame.height,
            format=first_frame.format,
            time_base=first_frame.time_base,
        )
        sink = graph.add("buffersink")
    filters = [graph.add(name, arguments) for name, arguments in filter_chain]
    graph.link_nodes(source, *filters, sink).configure()
    return graph


def _pull_frames(graph: Graph) -> Iterator[av.AudioFrame | av.VideoFrame]:
    while True:
        try:
            yield graph.pull()
        except (av.BlockingIOError, av.EOFError):
            return
