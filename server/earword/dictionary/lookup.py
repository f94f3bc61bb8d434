"""Word lookup: the learner dictionary first, then WordNet."""

import gc
from collections.abc import Sequence
from functools import cached_property
from pathlib import Path
from typing import Literal, TypeVar

from earword.dictionary.entry_files import ENTRY_DIRECTORY, StoredEntry, StoredSense, read_entries
from earword.dictionary.entry_index import EntryIndex
from earword.dictionary.ipa import convert_to_ipa
from earword.dictionary.lookup_keys import build_key
from earword.dictionary.matching import Matcher, PartsOfSpeech
from earword.dictionary.pronunciation import Pronunciations
from earword.dictionary.schemas import Entry, Sense
from earword.dictionary.suggestions import SpellingSuggester
from earword.dictionary.word_forms import find_headword_spans, get_token_forms
from earword.dictionary.wordnet import WordNet, WordNetSense
from earword.dictionary.wordnet_entries import build_wordnet_senses

SenseT = TypeVar("SenseT", StoredSense, WordNetSense)


class Dictionary:
    def __init__(
        self, entries: Sequence[StoredEntry], wordnet: WordNet, pronunciations: Pronunciations
    ) -> None:
        self._entry_index = EntryIndex(entries)
        self._wordnet = wordnet
        self._pronunciations = pronunciations
        self._matcher = Matcher(self._entry_index, wordnet)

    @cached_property
    def _suggester(self) -> SpellingSuggester:
        return SpellingSuggester(self._entry_index, self._wordnet)

    def look_up(self, text: str) -> Entry | None:
        match = self._matcher.find_match(build_key(text))
        if match is None:
            return None
        # The final accent is all that tells the nouns "résumé" and "exposé" from the verbs.
        preferred: PartsOfSpeech = (
            frozenset({"noun"}) if text.lower().endswith("é") else match.preferred_parts_of_speech
        )
        if isinstance(match.target, StoredEntry):
            stored_senses = _sort_senses(match.target.senses, preferred)
            senses = [Sense(**sense.model_dump(exclude_none=True)) for sense in stored_senses]
            return self._build_entry(match.target.headword, "dictionary", senses)
        wordnet_senses = _sort_senses(match.target, preferred)
        headword, senses = build_wordnet_senses(wordnet_senses, self._wordnet, self._entry_index)
        return self._build_entry(headword, "wordnet", senses)

    def suggest_spellings(self, text: str) -> list[str]:
        return self._suggester.suggest_spellings(build_key(text))

    def _build_entry(
        self, headword: str, source: Literal["dictionary", "wordnet"], senses: list[Sense]
    ) -> Entry:
        forms = [headword.lower()]
        for sense in senses:
            sense.phonemes = self._pronunciations.find_phonemes(
                headword, sense.part_of_speech, sense.definition
            )
            sense.ipa = convert_to_ipa(sense.phonemes) if sense.phonemes else None
            forms += [form for text in sense.examples for form in _find_forms(headword, text)]
        return Entry(
            headword=headword, source=source, senses=senses, forms=list(dict.fromkeys(forms))
        )


def load_dictionary(wordnet_directory: Path, entry_directory: Path = ENTRY_DIRECTORY) -> Dictionary:
    # The dictionary lives as long as the process. Garbage collections that traverse it would slow
    # the load and, later, pause all requests.
    gc.disable()
    try:
        get_token_forms("load")  # lemminflect reads its data on first use.
        entries = read_entries(entry_directory)
        return Dictionary(entries, WordNet(wordnet_directory), Pronunciations())
    finally:
        gc.freeze()
        gc.enable()


def _sort_senses(senses: list[SenseT], preferred_parts_of_speech: PartsOfSpeech) -> list[SenseT]:
    """Move the senses that fit the query to the front: "booked" and "to book" are verbs."""
    return sorted(senses, key=lambda sense: sense.part_of_speech not in preferred_parts_of_speech)


def _find_forms(headword: str, sentence: str) -> list[str]:
    """Return the form of `headword` in `sentence`, or each part of a separated phrase."""
    runs: list[tuple[int, int]] = []
    for start, end in find_headword_spans(headword, sentence):
        is_adjacent = bool(runs) and start - runs[-1][1] == 1
        runs.append((runs.pop()[0] if is_adjacent else start, end))
    return [sentence[start:end].lower() for start, end in runs]
