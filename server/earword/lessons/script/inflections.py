"""Derives the phonemes of a word's regular inflections from the dictionary's phonemes."""

import re

from lemminflect import getInflection

from earword.dictionary.ipa import TOKEN_SEPARATOR
from earword.lessons.lesson_word import LessonWord

INFLECTION_TAGS = {"noun": ("NNS",), "verb": ("VBZ", "VBD", "VBG")}
# Regular spellings whose stem sounds different from the headword's.
IRREGULAR_FORMS = frozenset({"says", "does", "houses", "mouths", "paths", "baths", "youths"})
SIBILANTS = frozenset({"S", "Z", "SH", "ZH", "CH", "JH"})
VOICELESS_CONSONANTS = frozenset({"P", "T", "K", "F", "TH", "S", "SH", "CH"})


def list_pronunciations(word: LessonWord) -> tuple[tuple[str, str], ...]:
    """Return (spelling, phonemes) for the headword and, for a single token, its regular forms."""
    if not word.phonemes:
        return ()
    pronunciations = {word.headword: word.phonemes}
    if TOKEN_SEPARATOR not in word.phonemes and word.headword.isalpha():
        last_phoneme = word.phonemes.split()[-1]
        for tag in INFLECTION_TAGS.get(word.part_of_speech or "", ()):
            for form in getInflection(word.headword, tag):
                if suffix := _find_regular_suffix(word.headword, form):
                    suffix_phonemes = _get_suffix_phonemes(suffix, last_phoneme)
                    pronunciations[form] = f"{word.phonemes} {suffix_phonemes}"
    return tuple(pronunciations.items())


def _find_regular_suffix(headword: str, form: str) -> str | None:
    """Allow for a dropped "e", a doubled consonant and "y" turning into "i"."""
    stem, last_letter = headword[:-1], headword[-1]
    endings = {"e": "e?", "y": "[yi]"}.get(last_letter, f"{last_letter}{{1,2}}")
    match = re.fullmatch(f"{stem}{endings}(?:e?(s)|(ed|ing))", form)
    if match is None or form == headword or form in IRREGULAR_FORMS:
        return None
    return match[1] or match[2]


def _get_suffix_phonemes(suffix: str, last_phoneme: str) -> str:
    is_voiceless = last_phoneme in VOICELESS_CONSONANTS
    if suffix == "ing":
        return "IH0 NG"
    if suffix == "ed":
        return "IH0 D" if last_phoneme in ("T", "D") else "T" if is_voiceless else "D"
    return "IH0 Z" if last_phoneme in SIBILANTS else "S" if is_voiceless else "Z"
