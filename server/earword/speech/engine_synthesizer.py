"""The production SpeechSynthesizer: batches utterances over a pool of engine processes."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from earword.speech.clips import normalize_clip
from earword.speech.engine import EngineRequest, SpeechEngine
from earword.speech.festival import FestivalEngine
from earword.speech.flite import FliteEngine
from earword.speech.heteronyms import resolve_heteronyms
from earword.speech.phonemes import build_lexicon
from earword.speech.settings import SpeechSettings, VoiceName
from earword.speech.synthesizer import Samples, Speaker, SpeechSynthesizer, Utterance
from earword.speech.text import sanitize_speech_text

# Large enough to amortise Festival's start-up, small enough to keep every process busy.
MAX_BATCH_SIZE = 8
# Words in the dictionary's sentences that an engine mispronounces.
CORRECTED_PRONUNCIATIONS = (
    ("ached", "EY1 K T"),
    ("email", "IY1 M EY2 L"),
    ("emailed", "IY1 M EY2 L D"),
    ("emails", "IY1 M EY2 L Z"),
    ("reading", "R IY1 D IH0 NG"),
    ("router", "R AW1 T ER0"),
    ("separates", "S EH1 P ER0 EY2 T S"),
    ("skied", "S K IY1 D"),
    ("sow", "S OW1"),
    ("upset", "AH2 P S EH1 T"),
    ("upsets", "AH2 P S EH1 T S"),
)


@dataclass(frozen=True)
class EngineSynthesizer:
    engines: Mapping[Speaker, SpeechEngine]
    process_count: int

    def synthesize(self, utterances: Sequence[Utterance]) -> list[Samples]:
        batches = _group_into_batches(utterances)
        clips: dict[Utterance, Samples] = {}
        with ThreadPoolExecutor(self.process_count) as executor:
            for batch_clips in executor.map(self._synthesize_batch, batches):
                clips |= batch_clips
        return [clips.get(utterance, np.zeros(0, np.float32)) for utterance in utterances]

    def _synthesize_batch(self, batch: list[Utterance]) -> dict[Utterance, Samples]:
        engine = self.engines[batch[0].speaker]
        lexicon = build_lexicon([*CORRECTED_PRONUNCIATIONS, *batch[0].pronunciations])
        batch_lexicon = lexicon.copy()
        requests = []
        for utterance in batch:
            text, line_lexicon = resolve_heteronyms(sanitize_speech_text(utterance.text), lexicon)
            batch_lexicon |= line_lexicon
            requests.append(EngineRequest(text, utterance.is_slow))
        with TemporaryDirectory(prefix="earword-speech-") as directory:
            clips = engine.synthesize(requests, batch_lexicon, Path(directory))
        return dict(zip(batch, map(normalize_clip, clips), strict=True))


def create_speech_synthesizer(settings: SpeechSettings) -> SpeechSynthesizer:
    return EngineSynthesizer(
        engines={
            "narrator": _create_engine(settings.narrator_voice),
            "second": _create_engine(settings.second_voice),
        },
        process_count=settings.speech_process_count,
    )


def _create_engine(voice_name: VoiceName) -> SpeechEngine:
    engine_name, voice = voice_name.split(":")
    return FliteEngine(voice) if engine_name == "flite" else FestivalEngine()


def _group_into_batches(utterances: Sequence[Utterance]) -> list[list[Utterance]]:
    """Group the speakable `utterances` by speaker and lexicon, longest batch first."""
    groups: dict[object, list[Utterance]] = defaultdict(list)
    for utterance in utterances:
        if sanitize_speech_text(utterance.text):
            groups[utterance.speaker, utterance.pronunciations].append(utterance)
    batches = [
        group[offset : offset + MAX_BATCH_SIZE]
        for group in groups.values()
        for offset in range(0, len(group), MAX_BATCH_SIZE)
    ]
    return sorted(batches, key=lambda batch: -sum(len(utterance.text) for utterance in batch))
