"""Durations of speech and pauses, shared by the planner and the audio renderer."""

import re
from collections.abc import Callable, Sequence
from functools import lru_cache

from earword.lessons.script.lines import Pause, ScriptLine
from earword.speech.engine import SLOW_SPEECH_RATE
from earword.speech.synthesizer import Speaker, Utterance
from earword.speech.text import sanitize_speech_text

GetSpeechSec = Callable[[Utterance], float]
GetLineSec = Callable[[ScriptLine], float]

CHIME_SEC = 0.8
FIXED_PAUSE_SEC = {
    Pause.SHORT: 0.4,
    Pause.MEDIUM: 0.7,
    Pause.LONG: 1.1,
    Pause.THINK: 3.2,
    Pause.THINK_LONGER: 4.2,
    Pause.SPEAK_FREELY: 5.5,
}
REPEAT_REACTION_SEC = 1.0
MAX_PAUSE_SEC = 5.5

# Least-squares fits to the default voices: (constant, per letter, per inner punctuation mark).
SPEECH_SEC_COEFFICIENTS: dict[Speaker, tuple[float, float, float]] = {
    "narrator": (0.28, 0.068, 0.32),
    "second": (0.28, 0.07, 0.12),
}
LETTERS_PER_DIGIT = 6


@lru_cache(maxsize=4096)
def estimate_speech_sec(utterance: Utterance) -> float:
    text = sanitize_speech_text(utterance.text)
    if not text:
        return 0
    letter_count = sum(map(str.isalpha, text)) + LETTERS_PER_DIGIT * sum(map(str.isdigit, text))
    punctuation_count = len(re.findall(r"[.,!?;:] ", text))
    constant_sec, letter_sec, punctuation_sec = SPEECH_SEC_COEFFICIENTS[utterance.speaker]
    speech_sec = constant_sec + letter_sec * letter_count + punctuation_sec * punctuation_count
    return speech_sec / SLOW_SPEECH_RATE if utterance.is_slow else speech_sec


def get_pause_sec(line: ScriptLine, speech_sec: float) -> float:
    if line.pause is Pause.REPEAT:
        return min(MAX_PAUSE_SEC, speech_sec + REPEAT_REACTION_SEC)
    return FIXED_PAUSE_SEC[line.pause]


def measure_line(line: ScriptLine, get_speech_sec: GetSpeechSec) -> float:
    """Return the playing time of `line`, with its pause and its chime."""
    speech_sec = get_speech_sec(line.utterance)
    chime_sec = CHIME_SEC if line.line_type == "chapter" else 0
    return speech_sec + get_pause_sec(line, speech_sec) + chime_sec


def measure_lines(lines: Sequence[ScriptLine], get_speech_sec: GetSpeechSec) -> float:
    return sum(measure_line(line, get_speech_sec) for line in lines)
