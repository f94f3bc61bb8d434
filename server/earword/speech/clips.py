"""Turns an engine's samples into a trimmed clip at the lesson's loudness."""

import numpy as np
from numpy.typing import NDArray

from earword.speech.synthesizer import SAMPLE_RATE, Samples

TARGET_LOUDNESS_LUFS = -16.0
SILENCE_THRESHOLD_RATIO = 0.005
# Keeps weak consonants that are below the threshold, and holds the fades.
EDGE_SAMPLE_COUNT = SAMPLE_RATE * 25 // 1000

# ITU-R BS.1770: K-weighting biquads (specified at 48 kHz) and 400 ms blocks every 100 ms.
K_WEIGHTING_SAMPLE_RATE = 48_000
K_WEIGHTING_BIQUADS = (
    (
        (1.53512485958697, -2.69169618940638, 1.19839281085285),
        (1, -1.69065929318241, 0.73248077421585),
    ),
    ((1, -2, 1), (1, -1.99004745483398, 0.99007225036621)),
)
HOP_SAMPLE_COUNT = SAMPLE_RATE // 10
HOPS_PER_BLOCK = 4
RELATIVE_GATE_RATIO = 0.1
LOUDNESS_OFFSET_DB = -0.691


def normalize_clip(samples: Samples) -> Samples:
    if not samples.any():
        return samples[:0]
    clip = _trim_silence(samples)
    fade = np.linspace(0, 1, min(EDGE_SAMPLE_COUNT // 2, len(clip)), dtype=np.float32)
    clip[: len(fade)] *= fade
    clip[-len(fade) :] *= fade[::-1]
    return clip * np.float32(10 ** ((TARGET_LOUDNESS_LUFS - _measure_loudness(clip)) / 20))


def _trim_silence(samples: Samples) -> Samples:
    magnitudes = np.abs(samples)
    audible_indexes = np.flatnonzero(magnitudes > magnitudes.max() * SILENCE_THRESHOLD_RATIO)
    start_index = max(0, audible_indexes[0] - EDGE_SAMPLE_COUNT)
    return samples[start_index : audible_indexes[-1] + EDGE_SAMPLE_COUNT]


def _compute_k_weights() -> NDArray[np.float64]:
    """Return the factors that turn a hop's power spectrum into its K-weighted mean square."""
    frequencies = np.fft.rfftfreq(HOP_SAMPLE_COUNT, 1 / SAMPLE_RATE)
    z = np.exp(2j * np.pi * frequencies / K_WEIGHTING_SAMPLE_RATE)
    weights = np.full(len(frequencies), 2 / HOP_SAMPLE_COUNT**2)
    for numerator, denominator in K_WEIGHTING_BIQUADS:
        weights *= np.abs(np.polyval(numerator, z) / np.polyval(denominator, z)) ** 2
    return weights


K_WEIGHTS = _compute_k_weights()


def _measure_loudness(clip: Samples) -> float:
    """Return the gated loudness in LUFS of `clip` between two pauses, as a lesson plays it."""
    hops = np.pad(clip, (0, -len(clip) % HOP_SAMPLE_COUNT)).reshape(-1, HOP_SAMPLE_COUNT)
    hop_powers = (np.abs(np.fft.rfft(hops)) ** 2 * K_WEIGHTS).sum(axis=1)
    block_powers = np.convolve(hop_powers, np.full(HOPS_PER_BLOCK, 1 / HOPS_PER_BLOCK))
    gated_powers = block_powers[block_powers > block_powers.mean() * RELATIVE_GATE_RATIO]
    return LOUDNESS_OFFSET_DB + 10 * float(np.log10(gated_powers.mean()))
