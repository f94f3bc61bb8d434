import numpy as np
import pytest

from earword.speech.synthesizer import SAMPLE_RATE
from earword.speech.vocoder import (
    COEFFICIENT_COUNT,
    FRAMES_PER_SEC,
    FREQUENCY_RATIO,
    generate_samples,
)


def generate_one_second_of_samples(pitch_hz, coefficients=()):
    mel_cepstra = np.zeros((FRAMES_PER_SEC, COEFFICIENT_COUNT), np.float32)
    mel_cepstra[:, : len(coefficients)] = coefficients
    samples = generate_samples(mel_cepstra, np.full(FRAMES_PER_SEC, pitch_hz, np.float32))
    return samples[:SAMPLE_RATE]


def get_magnitudes_by_hz(samples):
    return np.abs(np.fft.rfft(samples))


def test_voiced_frames_have_the_lowered_pitch():
    magnitudes = get_magnitudes_by_hz(generate_one_second_of_samples(pitch_hz=200))

    assert 100 + np.argmax(magnitudes[100:300]) == round(200 * FREQUENCY_RATIO)


@pytest.mark.parametrize("pitch_hz", [0, 120, 300])
def test_the_first_coefficient_is_the_log_of_the_amplitude_at_any_pitch(pitch_hz):
    samples = generate_one_second_of_samples(pitch_hz, coefficients=[np.log(5)])

    assert np.sqrt(np.mean(samples**2)) == pytest.approx(5, rel=0.05)


def test_a_positive_second_coefficient_favours_low_frequencies():
    magnitudes = get_magnitudes_by_hz(
        generate_one_second_of_samples(pitch_hz=0, coefficients=[0, 1])
    )

    assert magnitudes[:500].mean() > 5 * magnitudes[-500:].mean()
