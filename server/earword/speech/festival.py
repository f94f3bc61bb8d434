"""Speaks with Festival's slt HTS voice, at the clear pace that a learner needs.

Festival turns text into labels, one per phone. hts_engine turns the labels into frames, and the
vocoder turns those into samples. Festival's built-in synthesis cannot take a duration per phone.
"""

from collections.abc import Sequence
from pathlib import Path

import numpy as np

from earword.speech.engine import SLOW_SPEECH_RATE, EngineRequest, run_program
from earword.speech.phonemes import (
    Lexicon,
    apply_aliases,
    create_aliases,
    format_festival_syllables,
)
from earword.speech.synthesizer import Samples
from earword.speech.vocoder import COEFFICIENT_COUNT, FRAMES_PER_SEC, generate_samples

# Lisp cells. The default heap of ten million cells costs 327 MB per process.
HEAP_SIZE = 1_000_000
# Festival guesses these from their context, whatever the lexicon says.
HOMOGRAPHS = frozenset({"read", "reading", "lead"})

LABEL_TICKS_PER_SEC = 10_000_000
# Each phone moves this far towards the typical duration, so that none is too short to hear.
DURATION_SMOOTHING_RATIO = 0.4
TYPICAL_PHONE_SEC = 0.085
# A line of at most this many tokens is a word or a phrase, not a sentence.
MAX_SHORT_LINE_TOKEN_COUNT = 4


class FestivalEngine:
    def synthesize(
        self, requests: Sequence[EngineRequest], lexicon: Lexicon, scratch_directory: Path
    ) -> list[Samples]:
        label_paths = [scratch_directory / f"{index}.lab" for index in range(len(requests))]
        texts = [request.sanitized_text for request in requests]
        voice_path = _write_labels(texts, lexicon, label_paths)
        for request, label_path in zip(requests, label_paths, strict=True):
            label_path.write_text(retime_labels(label_path.read_text(), request))
        return [_synthesize_labels(label_path, voice_path) for label_path in label_paths]


def retime_labels(labels: str, request: EngineRequest) -> str:
    """Smooth the phone durations in `labels`, whose lines are "start end context"."""
    rate = SLOW_SPEECH_RATE if request.is_slow else 1
    # A learner repeats these lines, so their long vowels stay long.
    is_emphasized = (
        request.is_slow or len(request.sanitized_text.split()) <= MAX_SHORT_LINE_TOKEN_COUNT
    )
    lines = []
    start_tick = 0
    for old_start_tick, old_end_tick, context in map(str.split, labels.splitlines()):
        duration_sec = (int(old_end_tick) - int(old_start_tick)) / LABEL_TICKS_PER_SEC
        is_pause = "-pau+" in context
        if not is_pause and (duration_sec < TYPICAL_PHONE_SEC or not is_emphasized):
            duration_sec += (TYPICAL_PHONE_SEC - duration_sec) * DURATION_SMOOTHING_RATIO
        end_tick = start_tick + round(duration_sec / rate * LABEL_TICKS_PER_SEC)
        lines.append(f"{start_tick} {end_tick} {context}\n")
        start_tick = end_tick
    return "".join(lines)


def _write_labels(texts: Sequence[str], lexicon: Lexicon, label_paths: Sequence[Path]) -> str:
    """Write the labels of each text. Return the path of the voice's .htsvoice file."""
    aliases = create_aliases(token for token in lexicon if token in HOMOGRAPHS)
    statements = [
        "(voice_cmu_us_slt_arctic_hts)",
        '(format t "%s" (cadr (assoc_string "-m" hts_engine_params)))',
        "(defSynthType LabelsOnly utt)",
        "(Parameter.set 'Synth_Method 'LabelsOnly)",
    ]
    for token, phonemes in lexicon.items():
        # Festival's own entry for "to" carries a tag, and outranks an untagged entry.
        tag = "to" if token == "to" else "nil"
        syllables = format_festival_syllables(phonemes)
        statements.append(f'(lex.add.entry \'("{aliases.get(token, token)}" {tag} ({syllables})))')
    for text, label_path in zip(texts, label_paths, strict=True):
        utterance = f'(SynthText "{apply_aliases(text, aliases)}")'
        statements.append(f'(hts_dump_feats {utterance} hts_feats_list "{label_path}")')
    script_path = label_paths[0].with_suffix(".scm")
    script_path.write_text("\n".join(statements))
    return run_program(["festival", "--heap", str(HEAP_SIZE), "--batch", str(script_path)])


def _synthesize_labels(label_path: Path, voice_path: str) -> Samples:
    cepstra_path, pitches_path = label_path.with_suffix(".mgc"), label_path.with_suffix(".lf0")
    # -vp keeps the labels' times. One sample per frame makes the unused waveform cost nothing.
    options = ["-m", voice_path, "-vp", "-s", str(FRAMES_PER_SEC), "-p", "1"]
    outputs = ["-om", str(cepstra_path), "-of", str(pitches_path)]
    run_program(["hts_engine", *options, *outputs, str(label_path)])
    return generate_samples(
        mel_cepstra=np.fromfile(cepstra_path, np.float32).reshape(-1, COEFFICIENT_COUNT),
        # The file holds logarithms, with -1e10 for an unvoiced frame.
        pitches_hz=np.exp(np.fromfile(pitches_path, np.float32)),
    )
