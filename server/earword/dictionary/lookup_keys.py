"""Reduces headwords and queries to comparable keys."""

import re
import unicodedata

from earword.dictionary.schemas import PartOfSpeech
from earword.dictionary.word_forms import POSSESSIVES, REFLEXIVES

POSSESSIVE_PLACEHOLDERS = POSSESSIVES | {"one's", "ones", "sb's", "somebody's", "sth's"}
REFLEXIVE_PLACEHOLDERS = REFLEXIVES | {"oneself"}
OBJECT_PLACEHOLDERS = frozenset({"sb", "smb", "somebody", "someone", "sth", "smth", "something"})
OBJECT_PRONOUNS = frozenset({"me", "you", "him", "her", "it", "us", "them"})
PART_OF_SPEECH_BY_PREFIX: dict[str, PartOfSpeech] = {
    "to": "verb",
    "a": "noun",
    "an": "noun",
    "the": "noun",
    "be": "adjective",
}

SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015\u2212]+")
APOSTROPHE_PATTERN = re.compile(r"[\u2018\u2019\u02bc]")
COMBINING_MARK_PATTERN = re.compile(r"[\u0300-\u036f]")


def build_key(text: str) -> str:
    """Fold case, accents and apostrophes, and separate the tokens by single spaces."""
    unaccented_text = COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text.lower()))
    return SEPARATOR_PATTERN.sub(" ", APOSTROPHE_PATTERN.sub("'", unaccented_text)).strip()


def generalize_pronouns(key: str) -> str:
    """Write the variable pronouns of a phrase as WordNet does: "make up one's mind"."""
    tokens = key.split()
    return " ".join(map(_generalize_pronoun, tokens)) if len(tokens) > 1 else key


def remove_tokens(key: str, removed_tokens: frozenset[str]) -> str:
    first_token, *other_tokens = key.split(" ")
    return " ".join(
        [first_token, *(token for token in other_tokens if token not in removed_tokens)]
    )


def split_prefix(key: str) -> tuple[PartOfSpeech | None, str]:
    """Split off a leading "to", "be" or article, and return the part of speech it indicates."""
    prefix, _, remainder = key.partition(" ")
    if remainder and prefix in PART_OF_SPEECH_BY_PREFIX:
        return PART_OF_SPEECH_BY_PREFIX[prefix], remainder
    return None, key


def _generalize_pronoun(token: str) -> str:
    if token in POSSESSIVE_PLACEHOLDERS:
        return "one's"
    return "oneself" if token in REFLEXIVE_PLACEHOLDERS else token
