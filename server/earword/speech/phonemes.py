"""Converts the dictionary's ARPAbet into the lexicon entries of the engines."""

import re
from collections.abc import Iterable
from itertools import pairwise

from earword.speech.text import sanitize_speech_text

TOKEN_SEPARATOR = " | "
PHONEME_PATTERN = re.compile(
    r"(?:A[AEHOWY]|E[HRY]|I[HY]|O[WY]|U[HW])[012]|[BDFGKLMNPRSTVWYZ]|[CDHJSTZ]H|NG"
)
ONSET_CLUSTERS = frozenset(
    {f"{consonant} R" for consonant in ("P", "B", "T", "D", "K", "G", "F", "TH", "SH")}
    | {f"{consonant} L" for consonant in ("P", "B", "K", "G", "F", "S")}
    | {f"{consonant} W" for consonant in ("T", "D", "K", "G", "S")}
    | {f"{consonant} Y" for consonant in ("P", "B", "K", "G", "F", "V", "M", "HH")}
    | {f"S {rest}" for rest in ("P", "T", "K", "M", "N", "P R", "T R", "K R", "P L", "K W", "K Y")}
)


def pair_token_phonemes(spelling: str, phonemes: str) -> list[tuple[str, list[str]]]:
    """Return each lowercase token of `spelling`, hyphenated or not, with its phonemes."""
    tokens = re.findall(r"[a-z'-]+", sanitize_speech_text(spelling).lower())
    phoneme_groups = [group.split() for group in phonemes.split(TOKEN_SEPARATOR)]
    if not all(PHONEME_PATTERN.fullmatch(phoneme) for group in phoneme_groups for phoneme in group):
        raise ValueError(f"phonemes must be ARPAbet with stress digits, got {phonemes!r}")
    if len(tokens) != len(phoneme_groups):
        tokens = [part for token in tokens for part in token.split("-")]
    return list(zip(tokens, phoneme_groups, strict=True))


def build_lexicon(pronunciations: Iterable[tuple[str, str]]) -> dict[str, list[str]]:
    return {
        token: token_phonemes
        for spelling, phonemes in pronunciations
        for token, token_phonemes in pair_token_phonemes(spelling, phonemes)
    }


def is_vowel(phoneme: str) -> bool:
    return phoneme[-1].isdigit()


def split_syllables(phonemes: list[str]) -> list[list[str]]:
    """Split `phonemes` by the maximal onset principle."""
    vowel_indexes = [index for index, phoneme in enumerate(phonemes) if is_vowel(phoneme)]
    boundaries = [
        next(
            index
            for index in range(previous_vowel_index + 1, vowel_index + 1)
            if _is_onset(phonemes[index:vowel_index])
        )
        for previous_vowel_index, vowel_index in pairwise(vowel_indexes)
    ]
    return [phonemes[start:end] for start, end in pairwise([0, *boundaries, len(phonemes)])]


def get_phone_name(phoneme: str) -> str:
    """Return the engines' name for `phoneme`, without stress; they name the schwa "ax"."""
    return "ax" if phoneme == "AH0" else phoneme.rstrip("012").lower()


def get_stress_level(phonemes: list[str]) -> int:
    """Return 1 if `phonemes` has the primary stress.

    The engines have two levels. Secondary stress maps to 0, or it would compete with the stress
    that the lesson teaches.
    """
    return int(any(phoneme.endswith("1") for phoneme in phonemes))


def _is_onset(consonants: list[str]) -> bool:
    if len(consonants) <= 1:
        return consonants != ["NG"]
    return " ".join(consonants) in ONSET_CLUSTERS
