"""The interface of a speech engine, and the runner of its programs."""

import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from earword.speech.phonemes import Lexicon
from earword.speech.synthesizer import Samples, SpeechError

ENGINE_TIMEOUT_SEC = 60
SLOW_SPEECH_RATE = 0.75


@dataclass(frozen=True)
class EngineRequest:
    sanitized_text: str
    is_slow: bool


class SpeechEngine(Protocol):
    def synthesize(
        self, requests: Sequence[EngineRequest], lexicon: Lexicon, scratch_directory: Path
    ) -> list[Samples]:
        """Return the samples of each request at SAMPLE_RATE, untrimmed and at any loudness."""
        ...


def run_program(command: list[str]) -> str:
    """Return the standard output of `command`."""
    program = command[0]
    try:
        return subprocess.run(
            command,
            stdin=subprocess.DEVNULL,
            capture_output=True,
            text=True,
            errors="replace",
            check=True,
            timeout=ENGINE_TIMEOUT_SEC,
        ).stdout
    except FileNotFoundError as error:
        raise SpeechError(
            f"{program} is not installed; install it, or set EARWORD_NARRATOR_VOICE and "
            "EARWORD_SECOND_VOICE to voices of an installed engine"
        ) from error
    except subprocess.TimeoutExpired as error:
        raise SpeechError(f"{program} timed out after {ENGINE_TIMEOUT_SEC} s") from error
    except subprocess.CalledProcessError as error:
        output = error.stderr.strip()
        raise SpeechError(f"{program} exited with status {error.returncode}: {output}") from error
