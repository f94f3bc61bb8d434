"""Converts the dictionary's ARPAbet into the lexicon entries of the engines."""

import re
from collections.abc import Iterable
from itertools import pairwise

from earword.dictionary.ipa import ONSETS, TOKEN_SEPARATOR, is_vowel
from earword.speech.text import sanitize_speech_text

PHONEME_PATTERN = re.compile(
    r"(?:A[AEHOWY]|E[HRY]|I[HY]|O[WY]|U[HW])[012]|[BDFGKLMNPRSTVWYZ]|[CDHJSTZ]H|NG"
)

Lexicon = dict[str, list[str]]


def pair_token_phonemes(spelling: str, phonemes: str) -> list[tuple[str, list[str]]]:
    """Return each lowercase token of `spelling` with its phonemes.

    The list is empty when the two do not align, as for a spelling with digits.
    """
    tokens = re.findall(r"[a-z']+", sanitize_speech_text(spelling).lower())
    phoneme_groups = [group.split() for group in phonemes.split(TOKEN_SEPARATOR)]
    if not all(PHONEME_PATTERN.fullmatch(phoneme) for group in phoneme_groups for phoneme in group):
        raise ValueError(f"phonemes must be ARPAbet with stress digits, got {phonemes!r}")
    if len(tokens) != len(phoneme_groups):
        return []
    return list(zip(tokens, phoneme_groups, strict=True))


def build_lexicon(pronunciations: Iterable[tuple[str, str]]) -> Lexicon:
    return {
        token: token_phonemes
        for spelling, phonemes in pronunciations
        for token, token_phonemes in pair_token_phonemes(spelling, phonemes)
    }


def create_aliases(tokens: Iterable[str]) -> dict[str, str]:
    """Map each token to a pronounceable nonsense spelling.

    An engine rewrites some tokens before it consults the lexicon, but no rule matches an alias.
    """
    return {token: f"tavo{'ba' * index}n" for index, token in enumerate(tokens, start=1)}


def apply_aliases(text: str, aliases: dict[str, str]) -> str:
    return re.sub(r"[A-Za-z']+", lambda match: aliases.get(match[0].lower(), match[0]), text)


def format_flite_phones(phonemes: list[str]) -> str:
    stress_digit = _get_strongest_stress_digit(phonemes)
    return " ".join(
        _get_phone_name(phoneme) + (str(int(phoneme[-1] == stress_digit)) * is_vowel(phoneme))
        for phoneme in phonemes
    )


def format_festival_syllables(phonemes: list[str]) -> str:
    stress_digit = _get_strongest_stress_digit(phonemes)
    return " ".join(
        f"(({' '.join(map(_get_phone_name, syllable))})"
        f" {int(any(phoneme[-1] == stress_digit for phoneme in syllable))})"
        for syllable in _split_syllables(phonemes)
    )


def _get_strongest_stress_digit(phonemes: list[str]) -> str:
    """The engines have one level of stress, which only a token's strongest stress receives."""
    return "1" if any(phoneme.endswith("1") for phoneme in phonemes) else "2"


def _get_phone_name(phoneme: str) -> str:
    return "ax" if phoneme == "AH0" else phoneme.rstrip("012").lower()


def _split_syllables(phonemes: list[str]) -> list[list[str]]:
    """Split `phonemes` by the maximal onset principle."""
    vowel_indexes = [index for index, phoneme in enumerate(phonemes) if is_vowel(phoneme)]
    boundaries = []
    for previous_vowel_index, vowel_index in pairwise(vowel_indexes):
        indexes = range(previous_vowel_index + 1, vowel_index)
        onset_indexes = (i for i in indexes if " ".join(phonemes[i:vowel_index]) in ONSETS)
        boundaries.append(next(onset_indexes, vowel_index))
    return [phonemes[start:end] for start, end in pairwise([0, *boundaries, len(phonemes)])]
