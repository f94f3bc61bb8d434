"""In-memory indexes of the learner dictionary's entries."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import cached_property

from earword.dictionary.entry_files import StoredEntry
from earword.dictionary.lookup_keys import (
    OBJECT_PLACEHOLDERS,
    build_key,
    generalize_pronouns,
    remove_tokens,
    split_prefix,
)

PUNCTUATION_TO_SPACE = str.maketrans(dict.fromkeys(",.?!:;\u201c\u201d-", " "))
LIGHT_VERBS = frozenset({"do", "get", "give", "have", "make", "take"})


class EntryIndex:
    def __init__(self, entries: Sequence[StoredEntry]) -> None:
        self.entries_by_key = {build_key(entry.headword): entry for entry in entries}
        self._keys_by_joined_key = {key.replace(" ", ""): key for key in self.entries_by_key}
        self._entries_by_phrase_key = {
            phrase_key: entry
            for key, entry in self.entries_by_key.items()
            for phrase_key in _build_phrase_keys(key)
        }

    @cached_property
    def _examples_by_token(self) -> dict[str, list[str]]:
        """Built on first use: it is a third of the load time, and only WordNet words need it."""
        examples_by_token = defaultdict(list)
        for entry in self.entries_by_key.values():
            for sense in entry.senses:
                for example in sense.examples:
                    for token in set(split_tokens(example)):
                        examples_by_token[token].append(example)
        return examples_by_token

    @cached_property
    def _entries_by_light_verb_phrase(self) -> dict[str, StoredEntry]:
        """Built on first use: only a phrase that matches nothing else needs it."""
        entries: dict[str, StoredEntry] = {}
        for key, entry in self.entries_by_key.items():
            for sense in entry.senses:
                for phrase in map(build_key, sense.collocations):
                    verb, _, remainder = phrase.partition(" ")
                    is_headword = remainder == key or split_prefix(remainder) == ("noun", key)
                    if verb in LIGHT_VERBS and is_headword:
                        senses = [sense, *(other for other in entry.senses if other is not sense)]
                        entries.setdefault(phrase, entry.model_copy(update={"senses": senses}))
        return entries

    def find_entry(self, key: str) -> StoredEntry | None:
        return self.entries_by_key.get(key) or self._entries_by_phrase_key.get(
            generalize_pronouns(key)
        )

    def find_light_verb_entry(self, key: str) -> StoredEntry | None:
        """Return "cold feet" for its collocation "get cold feet", with that sense first."""
        return self._entries_by_light_verb_phrase.get(key)

    def find_compound_key(self, key: str) -> str | None:
        """Return the key that differs from `key` only in spaces: "well being" for "wellbeing"."""
        return self._keys_by_joined_key.get(key.replace(" ", ""))

    def find_examples(self, token: str) -> list[str]:
        """Return the example sentences that contain the lowercase `token`."""
        return self._examples_by_token.get(token, [])


def split_tokens(sentence: str) -> list[str]:
    return sentence.lower().translate(PUNCTUATION_TO_SPACE).split()


def _build_phrase_keys(key: str) -> Iterator[str]:
    """Yield the keys of a phrase with generalized pronouns, and without its optional tokens."""
    if " " not in key:
        return
    for phrase in (key, split_prefix(key)[1]):
        for variant in (phrase, remove_tokens(phrase, OBJECT_PLACEHOLDERS)):
            if " " in variant:  # "must" alone is not the phrase "a must".
                yield generalize_pronouns(variant)
