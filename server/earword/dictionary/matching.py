"""Decides which dictionary entry, or which WordNet senses, a lookup key refers to."""

from collections.abc import Iterator
from dataclasses import dataclass

from earword.dictionary.entry_files import StoredEntry
from earword.dictionary.entry_index import EntryIndex
from earword.dictionary.lemmas import find_lemmas
from earword.dictionary.lookup_keys import (
    OBJECT_PLACEHOLDERS,
    OBJECT_PRONOUNS,
    remove_tokens,
    split_prefix,
)
from earword.dictionary.schemas import PartOfSpeech
from earword.dictionary.spelling_variants import propose_spelling_variants
from earword.dictionary.word_forms import find_headword_spans
from earword.dictionary.wordnet import WordNet, WordNetSense

MAX_KEY_LENGTH = 60
# An inflected form that is tagged this often as a word of its own ("meeting") is that word.
MIN_INDEPENDENT_TAG_COUNT = 6
PREPOSITIONS = frozenset({"about", "at", "by", "for", "from", "in", "of", "on", "to", "with"})

PartsOfSpeech = frozenset[PartOfSpeech]


@dataclass(frozen=True)
class Match:
    target: StoredEntry | list[WordNetSense]
    preferred_parts_of_speech: PartsOfSpeech = frozenset()


class Matcher:
    def __init__(self, entry_index: EntryIndex, wordnet: WordNet) -> None:
        self._entry_index = entry_index
        self._wordnet = wordnet

    def find_match(self, key: str) -> Match | None:
        if len(key) > MAX_KEY_LENGTH:
            return None
        for reduced_key, prefix_parts_of_speech in _reduce_key(key):
            if match := self._match_key(reduced_key):
                return Match(
                    match.target, match.preferred_parts_of_speech or prefix_parts_of_speech
                )
        return self._match_without_preposition(key) or self._match_without_light_verb(key)

    def _match_without_preposition(self, key: str) -> Match | None:
        """Match "aware of" to "aware", if that entry shows the word with that preposition."""
        remainder, _, last_token = key.rpartition(" ")
        match = self.find_match(remainder) if remainder and last_token in PREPOSITIONS else None
        if match is None or not isinstance(match.target, StoredEntry):
            return None
        phrase = f"{match.target.headword} {last_token}"
        collocations = [text for sense in match.target.senses for text in sense.collocations]
        return match if any(find_headword_spans(phrase, text) for text in collocations) else None

    def _match_without_light_verb(self, key: str) -> Match | None:
        """Match "got cold feet" to "cold feet", if that entry shows the word with that verb."""
        for reduced_key, _ in _reduce_key(key):
            if " " not in reduced_key:
                continue
            lemma_keys = [lemma.key for lemma in find_lemmas(reduced_key, self._wordnet)]
            for phrase in (reduced_key, *lemma_keys):
                if entry := self._entry_index.find_light_verb_entry(phrase):
                    return Match(entry)
        return None

    def _match_key(self, key: str) -> Match | None:
        if entry := self._find_entry(key):
            return Match(entry)
        own_senses = self._wordnet.find_senses(key)
        if _is_independent_word(key, own_senses):
            return Match(own_senses)
        lemma_match = self._match_lemma(key)
        if lemma_match and not (own_senses and _prefers_own_senses(own_senses, lemma_match)):
            return lemma_match
        if own_senses:
            return Match(own_senses)
        variant_senses = map(self._wordnet.find_senses, propose_spelling_variants(key))
        return next((Match(senses) for senses in variant_senses if senses), None)

    def _match_lemma(self, key: str) -> Match | None:
        entry_matches, wordnet_matches = [], []
        for lemma in find_lemmas(key, self._wordnet):
            senses = self._wordnet.find_senses(lemma.key)
            senses = [sense for sense in senses if sense.part_of_speech in lemma.parts_of_speech]
            if entry := self._find_entry(lemma.key):
                match = Match(entry, lemma.parts_of_speech)
                # An entry for the noun "table" does not explain "tabled"; WordNet's verb does.
                if " " in key or not senses or _has_part_of_speech(entry, lemma.parts_of_speech):
                    entry_matches.append(match)
            if senses:
                wordnet_matches.append((senses[0].tag_count, Match(senses, lemma.parts_of_speech)))
        if entry_matches:
            return entry_matches[0]
        return max(wordnet_matches, key=lambda pair: pair[0])[1] if wordnet_matches else None

    def _find_entry(self, key: str) -> StoredEntry | None:
        """Find the entry of `key` itself, or of another spelling of the same word."""
        if entry := self._entry_index.find_entry(key):
            return entry
        for variant in (key, *propose_spelling_variants(key)):
            for entry_key in (variant, self._entry_index.find_compound_key(variant)):
                entry = self._entry_index.find_entry(entry_key) if entry_key else None
                if entry_key and entry and self._is_same_word(key, entry_key):
                    return entry
        return None

    def _is_same_word(self, key: str, variant_key: str) -> bool:
        """Reject a variant of a word that WordNet defines differently, such as four and for."""
        synsets, variant_synsets = (
            {(sense.part_of_speech, sense.synset_offset) for sense in senses}
            for senses in map(self._wordnet.find_senses, (key, variant_key))
        )
        return not synsets or not synsets.isdisjoint(variant_synsets)


def _reduce_key(key: str) -> Iterator[tuple[str, PartsOfSpeech]]:
    """Yield `key`, then `key` without its prefixes, then the same without its objects."""
    keys = (
        key,
        remove_tokens(key, OBJECT_PLACEHOLDERS),
        remove_tokens(key, OBJECT_PLACEHOLDERS | OBJECT_PRONOUNS),
    )
    for reduced_key in dict.fromkeys(keys):
        yield reduced_key, frozenset() if reduced_key == key else frozenset({"verb"})
        part_of_speech, remainder = split_prefix(reduced_key)
        while part_of_speech:
            yield remainder, frozenset({part_of_speech})
            part_of_speech, remainder = split_prefix(remainder)


def _is_independent_word(key: str, senses: list[WordNetSense]) -> bool:
    """A past participle is never independent: the verb's entry explains "absorbed" well."""
    if sum(sense.tag_count for sense in senses) < MIN_INDEPENDENT_TAG_COUNT:
        return False
    return not (key.endswith("ed") and senses[0].part_of_speech == "adjective")


def _has_part_of_speech(entry: StoredEntry, parts_of_speech: PartsOfSpeech) -> bool:
    return any(sense.part_of_speech in parts_of_speech for sense in entry.senses)


def _prefers_own_senses(own_senses: list[WordNetSense], lemma_match: Match) -> bool:
    """Decide between an infrequent WordNet word and the lemma that has the same form."""
    if lemma_match.preferred_parts_of_speech == {"adjective"}:
        return own_senses[0].part_of_speech in ("noun", "verb")  # "liver" is not "more live".
    if isinstance(lemma_match.target, StoredEntry):
        return not _has_part_of_speech(
            lemma_match.target, lemma_match.preferred_parts_of_speech | {"phrasal verb", "phrase"}
        )
    return own_senses[0].tag_count * 10 >= lemma_match.target[0].tag_count
