"""Encodes a stream of samples as mono AAC in an .m4a file."""

from collections.abc import Iterable, Iterator
from fractions import Fraction
from pathlib import Path

import av
import av.filter
import numpy as np

from earword.speech.synthesizer import SAMPLE_RATE, Samples

BIT_RATE = 48_000
# The fast coder takes a quarter of the time. Noise substitution replaces speech harmonics with
# noise at this bit rate, which measurably lowers intelligibility. Without the cutoff, the
# bits spent above 8 kHz leave spectral holes in the formant range.
ENCODER_OPTIONS = {"aac_coder": "fast", "aac_pns": "0", "cutoff": "8000"}
# -3 dBFS leaves room for the overshoot of AAC decoding. `latency` keeps the line times exact.
LIMITER_OPTIONS = "limit=0.71:attack=3:release=30:level=false:latency=true"


def create_silence(duration_sec: float) -> Samples:
    return np.zeros(round(duration_sec * SAMPLE_RATE), np.float32)


def encode_m4a(chunks: Iterable[Samples], output_path: Path) -> None:
    with av.open(
        str(output_path), "w", format="ipod", options={"movflags": "+faststart"}
    ) as container:
        stream = container.add_stream(
            "aac", rate=SAMPLE_RATE, layout="mono", options=ENCODER_OPTIONS, bit_rate=BIT_RATE
        )
        for frame in _limit_peaks(chunks):
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def _limit_peaks(chunks: Iterable[Samples]) -> Iterator[av.AudioFrame]:
    graph = av.filter.Graph()
    graph.link_nodes(
        graph.add_abuffer(
            sample_rate=SAMPLE_RATE, format="flt", layout="mono", time_base=Fraction(1, SAMPLE_RATE)
        ),
        graph.add("alimiter", LIMITER_OPTIONS),
        graph.add("abuffersink"),
    ).configure()
    sample_count = 0
    for chunk in filter(len, chunks):
        frame = av.AudioFrame.from_ndarray(chunk[np.newaxis], format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        frame.pts = sample_count
        sample_count += len(chunk)
        graph.push(frame)
        yield from _pull_frames(graph)
    graph.push(None)
    yield from _pull_frames(graph)


def _pull_frames(graph: av.filter.Graph) -> Iterator[av.AudioFrame]:
    while True:
        try:
            frame = graph.pull()
        except (av.BlockingIOError, av.EOFError):
            # FFmpeg signals "needs more input" and "drained" as errors.
            return
        assert isinstance(frame, av.AudioFrame)
        yield frame
