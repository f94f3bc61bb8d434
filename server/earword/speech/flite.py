"""Speaks with one flite process per request."""

import wave
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np

from earword.dictionary.pronunciation import UNSTRESSED_TOKENS
from earword.speech.engine import SLOW_SPEECH_RATE, EngineRequest, run_program
from earword.speech.phonemes import Lexicon, apply_aliases, create_aliases, format_flite_phones
from earword.speech.synthesizer import SAMPLE_RATE, Samples


@dataclass(frozen=True)
class FliteEngine:
    voice: str

    def synthesize(
        self, requests: Sequence[EngineRequest], lexicon: Lexicon, scratch_directory: Path
    ) -> list[Samples]:
        # flite guesses homographs and spells out unusual words. Function words need no alias,
        # and would lose their weak accent with one.
        aliases = create_aliases(token for token in lexicon if token not in UNSTRESSED_TOKENS)
        # A lexicon file rather than SSML: in SSML mode flite drops a final one-word sentence
        # and the punctuation after a <phoneme> element.
        lexicon_path = scratch_directory / "lexicon.lex"
        lexicon_path.write_text(
            "".join(
                f"{aliases.get(token, token)} : {format_flite_phones(phonemes)}\n"
                for token, phonemes in lexicon.items()
            )
        )
        clips = []
        for index, request in enumerate(requests):
            command = ["flite", "-voice", self.voice, "-add_lex", str(lexicon_path)]
            if request.is_slow:
                command += ["--setf", f"duration_stretch={1 / SLOW_SPEECH_RATE:.2f}"]
            text = apply_aliases(request.sanitized_text, aliases)
            wav_path = scratch_directory / f"{index}.wav"
            run_program([*command, "-t", text, "-o", str(wav_path)])
            clips.append(_read_resampled(wav_path))
        return clips


def _read_resampled(wav_path: Path) -> Samples:
    with wave.open(str(wav_path)) as wav_file:
        pcm = np.frombuffer(wav_file.readframes(wav_file.getnframes()), dtype=np.int16)
        frame = av.AudioFrame.from_ndarray(pcm[np.newaxis], format="s16", layout="mono")
        frame.sample_rate = wav_file.getframerate()
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    frames = [*resampler.resample(frame), *resampler.resample(None)]
    return np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float32)
