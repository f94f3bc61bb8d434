"""The interface between lesson scripts and speech engines."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 24_000

Samples = NDArray[np.float32]
Speaker = Literal["narrator", "second"]


class SpeechError(RuntimeError):
    """A speech engine is missing, failed or timed out."""


@dataclass(frozen=True)
class Utterance:
    speaker: Speaker
    text: str
    is_slow: bool = False
    # (spelling, phonemes) pairs in the dictionary's format; they apply to that exact form only.
    pronunciations: tuple[tuple[str, str], ...] = ()


class SpeechSynthesizer(Protocol):
    def synthesize(self, utterances: Sequence[Utterance]) -> list[Samples]:
        """Return one mono clip at SAMPLE_RATE per utterance, empty if nothing is speakable."""
        ...
