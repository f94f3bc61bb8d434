import numpy as np

from earword.lessons.script.timing import CHIME_SEC
from earword.speech.encoding import create_silence
from earword.speech.synthesizer import SAMPLE_RATE, Samples

# (onset in seconds, frequency in Hz): a rising fourth, E5 to A5.
NOTES = ((0.0, 659.25), (0.14, 880.0))
# Below the relative gate of BS.1770, so the chime leaves the lesson's loudness unchanged.
AMPLITUDE = 0.07
ATTACK_SEC = 0.012
DECAY_SEC = 0.13


def create_chime() -> Samples:
    chime = create_silence(CHIME_SEC)
    times = np.arange(len(chime)) / SAMPLE_RATE
    for onset_sec, frequency in NOTES:
        note_times = np.maximum(times - onset_sec, 0)
        envelope = np.minimum(note_times / ATTACK_SEC, 1) * np.exp(-note_times / DECAY_SEC)
        chime += AMPLITUDE * envelope * np.sin(2 * np.pi * frequency * note_times)
    return chime * np.linspace(1, 0, len(chime), dtype=np.float32)
