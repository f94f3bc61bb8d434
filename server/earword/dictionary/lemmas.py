"""Finds the base forms of an inflected word or phrase.

Suffix rules propose lemmas and lemminflect's inflections confirm them. Its lemma table would do
the same at the cost of another 30 MB per process, and lacks recent words.
"""

from collections.abc import Iterator
from dataclasses import dataclass

from lemminflect import getAllInflections, getAllInflectionsOOV

from earword.dictionary.schemas import PartOfSpeech
from earword.dictionary.word_forms import POSSESSIVES
from earword.dictionary.wordnet import WordNet

MIN_LEMMA_LENGTH = 2
UNIVERSAL_TAGS: dict[PartOfSpeech, str] = {"noun": "NOUN", "verb": "VERB", "adjective": "ADJ"}
PLURAL_RULES = (("s", ""), ("es", ""), ("ies", "y"))
SUFFIX_RULES: dict[PartOfSpeech, tuple[tuple[str, str], ...]] = {
    "noun": (*PLURAL_RULES, ("men", "man"), ("'s", "")),
    "verb": (*PLURAL_RULES, ("ed", "e"), ("ed", ""), ("ied", "y"), ("ing", "e"), ("ing", "")),
    "adjective": (("er", "e"), ("er", ""), ("ier", "y"), ("est", "e"), ("est", ""), ("iest", "y")),
}


@dataclass(frozen=True)
class Lemma:
    key: str
    parts_of_speech: frozenset[PartOfSpeech]
    """The parts of speech in which the lemma has the queried form."""


def find_lemmas(key: str, wordnet: WordNet) -> list[Lemma]:
    """Return the keys that become `key` when one of their tokens is inflected."""
    tokens = key.split()
    parts_of_speech_by_key: dict[str, set[PartOfSpeech]] = {}
    for index, token in enumerate(tokens):
        for lemma, part_of_speech in (*wordnet.get_irregular_lemmas(token), *_strip_suffix(token)):
            if lemma != token:
                lemma_key = " ".join([*tokens[:index], lemma, *tokens[index + 1 :]])
                parts_of_speech_by_key.setdefault(lemma_key, set()).add(part_of_speech)
    return [Lemma(lemma, frozenset(parts)) for lemma, parts in parts_of_speech_by_key.items()]


def get_inflections(token: str, part_of_speech: PartOfSpeech) -> frozenset[str]:
    """Return `token` and its inflected forms in one part of speech."""
    tag = UNIVERSAL_TAGS.get(part_of_speech)
    if tag is None:
        return frozenset({token})
    table = getAllInflections(token, tag) or getAllInflectionsOOV(token, tag)
    return frozenset({token, *(form for forms in table.values() for form in forms)})


def _strip_suffix(token: str) -> Iterator[tuple[str, PartOfSpeech]]:
    if token in POSSESSIVES:  # "his" and "its" are not plurals.
        return
    for part_of_speech, rules in SUFFIX_RULES.items():
        for suffix, ending in rules:
            stem = token.removesuffix(suffix)
            if stem == token or len(stem + ending) < MIN_LEMMA_LENGTH:
                continue
            has_doubled_consonant = not ending and stem[-1] == stem[-2]
            for lemma in (stem, stem[:-1]) if has_doubled_consonant else (stem + ending,):
                # A lemma that lemminflect lacks ("vlog") is assumed to be regular.
                table = getAllInflections(lemma, UNIVERSAL_TAGS[part_of_speech])
                if not table or suffix == "'s" or any(token in forms for forms in table.values()):
                    yield lemma, part_of_speech
