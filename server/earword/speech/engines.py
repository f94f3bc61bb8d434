"""Runs flite and Festival. Each engine writes one WAV file per request."""

import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from earword.dictionary.pronunciation import UNSTRESSED_TOKENS
from earword.speech.phonemes import (
    Lexicon,
    apply_aliases,
    create_aliases,
    format_festival_syllables,
    format_flite_phones,
)
from earword.speech.settings import VoiceName
from earword.speech.synthesizer import SpeechError

ENGINE_TIMEOUT_SEC = 60
SLOW_SPEECH_RATE = 0.75
# Lisp cells. The default heap of ten million cells costs 327 MB per process.
FESTIVAL_HEAP_SIZE = 1_000_000
# Lowering slt's pitch and formants by two semitones removes about a third of the benchmark's
# recognition errors. The engine speaks faster by the same ratio, so the tempo is unchanged.
FESTIVAL_PITCH_RATIO = 0.88
# Festival guesses these from their context, whatever the lexicon says.
FESTIVAL_HOMOGRAPHS = frozenset({"read", "lead"})


@dataclass(frozen=True)
class EngineRequest:
    sanitized_text: str
    is_slow: bool
    output_path: Path


class SpeechEngine(Protocol):
    @property
    def pitch_ratio(self) -> float:
        """The factor to apply to the sample rate of the engine's WAV files."""
        ...

    def write_clips(self, requests: Sequence[EngineRequest], lexicon: Lexicon) -> None: ...


@dataclass(frozen=True)
class FliteEngine:
    voice: str
    pitch_ratio: float = 1.0

    def write_clips(self, requests: Sequence[EngineRequest], lexicon: Lexicon) -> None:
        # flite guesses homographs and spells out unusual words. Function words need no alias,
        # and would lose their weak accent with one.
        aliases = create_aliases(token for token in lexicon if token not in UNSTRESSED_TOKENS)
        # A lexicon file rather than SSML: in SSML mode flite drops a final one-word sentence
        # and the punctuation after a <phoneme> element.
        lexicon_path = requests[0].output_path.with_suffix(".lex")
        lexicon_path.write_text(
            "".join(
                f"{aliases.get(token, token)} : {format_flite_phones(phonemes)}\n"
                for token, phonemes in lexicon.items()
            )
        )
        for request in requests:
            command = ["flite", "-voice", self.voice, "-add_lex", str(lexicon_path)]
            if request.is_slow:
                command += ["--setf", f"duration_stretch={1 / SLOW_SPEECH_RATE:.2f}"]
            text = apply_aliases(request.sanitized_text, aliases)
            _run_engine([*command, "-t", text, "-o", str(request.output_path)])


@dataclass(frozen=True)
class FestivalEngine:
    voice: str
    pitch_ratio: float = FESTIVAL_PITCH_RATIO

    def write_clips(self, requests: Sequence[EngineRequest], lexicon: Lexicon) -> None:
        aliases = create_aliases(token for token in lexicon if token in FESTIVAL_HOMOGRAPHS)
        statements = [f"(voice_{self.voice})", "(set! base_params hts_engine_params)"]
        for token, phonemes in lexicon.items():
            # Festival's own entry for "to" carries a tag, and outranks an untagged entry.
            tag = "to" if token == "to" else "nil"
            syllables = format_festival_syllables(phonemes)
            statements.append(
                f'(lex.add.entry \'("{aliases.get(token, token)}" {tag} ({syllables})))'
            )
        for request in requests:
            rate = (SLOW_SPEECH_RATE if request.is_slow else 1.0) / self.pitch_ratio
            text = apply_aliases(request.sanitized_text, aliases)
            statements += [
                f'(set! hts_engine_params (cons \'("-r" {rate:.3f}) base_params))',
                f'(utt.save.wave (SynthText "{text}") "{request.output_path}" \'riff)',
            ]
        script_path = requests[0].output_path.with_suffix(".scm")
        script_path.write_text("\n".join(statements))
        _run_engine(["festival", "--heap", str(FESTIVAL_HEAP_SIZE), "--batch", str(script_path)])


def create_engine(voice_name: VoiceName) -> SpeechEngine:
    engine_name, voice = voice_name.split(":")
    return FliteEngine(voice) if engine_name == "flite" else FestivalEngine(voice)


def _run_engine(command: list[str]) -> None:
    program = command[0]
    try:
        subprocess.run(
            command,
            stdin=subprocess.DEVNULL,
            capture_output=True,
            check=True,
            timeout=ENGINE_TIMEOUT_SEC,
        )
    except FileNotFoundError as error:
        raise SpeechError(
            f"{program} is not installed; install it, or set EARWORD_NARRATOR_VOICE and "
            "EARWORD_SECOND_VOICE to voices of an installed engine"
        ) from error
    except subprocess.TimeoutExpired as error:
        raise SpeechError(f"{program} timed out after {ENGINE_TIMEOUT_SEC} s") from error
    except subprocess.CalledProcessError as error:
        output = error.stderr.decode(errors="replace").strip()
        raise SpeechError(f"{program} exited with status {error.returncode}: {output}") from error
