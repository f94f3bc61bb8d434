"""Turns an HTS voice's mel-cepstra and pitch into samples.

This is the source-filter model of hts_engine's own vocoder. Filtering by FFT rather than sample
by sample is what keeps a lesson's generation time within its target.
"""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from earword.speech.synthesizer import SAMPLE_RATE, Samples

# The analysis settings in the header of cmu_us_slt_arctic_hts.htsvoice.
VOICE_SAMPLE_RATE = 32_000
FRAMES_PER_SEC = 200
COEFFICIENT_COUNT = 45
WARPING_ALPHA = 0.45

# Two semitones down, for the formants and the pitch, removes a third of the recognition errors.
FREQUENCY_RATIO = 0.88

HOP_SAMPLE_COUNT = SAMPLE_RATE // FRAMES_PER_SEC
# Two hops of excitation, and 30 ms for the filter's response to decay.
HOPS_PER_FFT = 8
FFT_SIZE = HOPS_PER_FFT * HOP_SAMPLE_COUNT
# Bounds the memory of a long line.
FRAMES_PER_BLOCK = 100
WINDOW = np.hanning(2 * HOP_SAMPLE_COUNT + 1)[:-1].astype(np.float32)


def _compute_warped_basis() -> NDArray[np.complex64]:
    """Return the matrix that maps a mel-cepstrum to the log of its minimum-phase spectrum."""
    frequencies = np.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE) / FREQUENCY_RATIO
    delay = np.exp(-2j * np.pi * frequencies / VOICE_SAMPLE_RATE)
    warped_delay = (delay - WARPING_ALPHA) / (1 - WARPING_ALPHA * delay)
    return np.vander(warped_delay, COEFFICIENT_COUNT, increasing=True).T.astype(np.complex64)


WARPED_BASIS = _compute_warped_basis()
LOG_GAIN_BASIS, PHASE_BASIS = WARPED_BASIS.real.copy(order="C"), WARPED_BASIS.imag.copy(order="C")


def generate_samples(mel_cepstra: NDArray[np.float32], pitches_hz: NDArray[np.float32]) -> Samples:
    """Return the samples of one row per frame. A pitch of 0 marks an unvoiced frame."""
    excitation = np.pad(_generate_excitation(pitches_hz * FREQUENCY_RATIO), HOP_SAMPLE_COUNT // 2)
    segments = sliding_window_view(excitation, len(WINDOW))[::HOP_SAMPLE_COUNT]
    hops = np.zeros((len(segments) + HOPS_PER_FFT, HOP_SAMPLE_COUNT), np.float32)
    for start_index in range(0, len(segments), FRAMES_PER_BLOCK):
        block = slice(start_index, start_index + FRAMES_PER_BLOCK)
        spectra = np.fft.rfft(segments[block] * WINDOW, FFT_SIZE)
        responses = np.fft.irfft(spectra * _compute_filters(mel_cepstra[block]))
        for hop_index, response_hops in enumerate(np.hsplit(responses, HOPS_PER_FFT), start_index):
            hops[hop_index : hop_index + len(responses)] += response_hops
    return hops.ravel()


def _compute_filters(mel_cepstra: NDArray[np.float32]) -> NDArray[np.complex64]:
    # `@` would keep BLAS threads spinning on the engines' cores, and a complex exp is not SIMD.
    gains = np.exp(np.einsum("fc,cb->fb", mel_cepstra, LOG_GAIN_BASIS))
    phases = np.einsum("fc,cb->fb", mel_cepstra, PHASE_BASIS)
    return np.asarray(gains * (np.cos(phases) + 1j * np.sin(phases)), np.complex64)


def _generate_excitation(pitches_hz: NDArray[np.float32]) -> Samples:
    """Return pulses where a frame is voiced and white noise elsewhere, both of unit power."""
    is_voiced = np.repeat(pitches_hz > 0, HOP_SAMPLE_COUNT)
    noise = np.random.default_rng(0).standard_normal(len(is_voiced), np.float32)
    voiced_frame_indexes = np.flatnonzero(pitches_hz)
    if len(voiced_frame_indexes) == 0:
        return noise
    frame_positions = np.arange(len(is_voiced)) / HOP_SAMPLE_COUNT - 0.5
    sample_pitches_hz = np.interp(
        frame_positions, voiced_frame_indexes, pitches_hz[voiced_frame_indexes]
    )
    periods = SAMPLE_RATE / sample_pitches_hz
    # The distance from the nearest pulse. A sinc puts a pulse between samples, without jitter.
    offsets = ((np.cumsum(1 / periods) + 0.5) % 1 - 0.5) * periods
    pulses = np.sinc(offsets) * np.sqrt(periods)
    return np.where(is_voiced, pulses, noise).astype(np.float32)
