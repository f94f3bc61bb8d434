"""The production SpeechSynthesizer: batches utterances over a pool of engine processes."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from earword.speech.clips import load_clip
from earword.speech.engines import EngineRequest, SpeechEngine, create_engine
from earword.speech.phonemes import build_lexicon
from earword.speech.settings import SpeechSettings
from earword.speech.synthesizer import Samples, Speaker, SpeechSynthesizer, Utterance
from earword.speech.text import sanitize_speech_text

# Large enough to amortise Festival's start-up, small enough to keep every process busy.
MAX_BATCH_SIZE = 8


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
        lexicon = build_lexicon(batch[0].pronunciations)
        with TemporaryDirectory(prefix="earword-speech-") as directory:
            requests = {
                utterance: EngineRequest(
                    sanitized_text=sanitize_speech_text(utterance.text),
                    is_slow=utterance.is_slow,
                    output_path=Path(directory, f"{index}.wav"),
                )
                for index, utterance in enumerate(batch)
            }
            engine.write_clips(list(requests.values()), lexicon)
            return {
                utterance: load_clip(request.output_path, engine.pitch_ratio)
                for utterance, request in requests.items()
            }


def create_speech_synthesizer(settings: SpeechSettings) -> SpeechSynthesizer:
    return EngineSynthesizer(
        engines={
            "narrator": create_engine(settings.narrator_voice),
            "second": create_engine(settings.second_voice),
        },
        process_count=settings.speech_process_count,
    )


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
