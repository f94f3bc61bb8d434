"""Chooses among the narrator's variants."""

import re
from collections.abc import Sequence
from random import Random

from earword.lessons.script.gaps import contains_headword
from earword.lessons.script.templates import SINGLE_WORD_VARIANTS

Variants = tuple[str, ...]

MIN_CONCISE_VARIANT_COUNT = 3
PLACEHOLDER_PATTERN = re.compile(r"\{\w+\}")
SENTENCE_START_PATTERN = re.compile(r"(^|[.?!] )(\u201c?[a-z])")


class Wording:
    """Rotates through each set of variants in a seeded order, so that none repeats early."""

    def __init__(self, random: Random, headwords: Sequence[str], is_concise: bool) -> None:
        self._random = random
        self._headwords = headwords
        self._is_concise = is_concise
        self._rotations: dict[Variants, list[str]] = {}

    def choose_text(self, variants: Variants, **values: str) -> str:
        if len(self._headwords) == 1:
            variants = SINGLE_WORD_VARIANTS.get(variants, variants)
        if variants not in self._rotations:
            self._rotations[variants] = self._create_rotation(variants)
        rotation = self._rotations[variants]
        rotation.append(rotation.pop(0))
        return SENTENCE_START_PATTERN.sub(
            lambda match: match[1] + match[2].upper(), rotation[-1].format(**values)
        )

    def _create_rotation(self, variants: Variants) -> list[str]:
        # A variant that happens to use a headword would reveal an answer.
        candidates = [text for text in variants if not self._uses_headword(text)] or list(variants)
        if self._is_concise:
            variant_count = max(MIN_CONCISE_VARIANT_COUNT, len(candidates) // 2)
            candidates = sorted(candidates, key=len)[:variant_count]
        self._random.shuffle(candidates)
        return candidates

    def _uses_headword(self, template: str) -> bool:
        literal_text = PLACEHOLDER_PATTERN.sub("", template)
        return any(contains_headword(headword, literal_text) for headword in self._headwords)


def quote_text(text: str) -> str:
    return f"\u201c{text}\u201d"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
