"""Selects the ARPAbet phonemes of a headword's sense, from the overrides and then CMUdict."""

import re
from pathlib import Path

from earword.dictionary.ipa import TOKEN_SEPARATOR, is_vowel
from earword.dictionary.lookup_keys import build_key
from earword.dictionary.schemas import PartOfSpeech
from earword.dictionary.sorted_lines import SortedLines

PRONUNCIATION_DIRECTORY = Path(__file__).parent / "pronunciations"
CMUDICT_FILE_NAME = "cmudict.tsv"
OVERRIDE_FILE_NAME = "overrides.tsv"

WEAK_FORMS = {
    "a": "AH0", "an": "AH0 N", "and": "AH0 N D", "as": "AH0 Z", "at": "AH0 T", "for": "F ER0",
    "from": "F R AH0 M", "of": "AH0 V", "or": "ER0", "than": "DH AH0 N", "the": "DH AH0",
    "to": "T AH0", "your": "Y ER0",
}  # fmt: skip
PREVOCALIC_FORMS = {"the": "DH IY0", "to": "T UW0"}
UNSTRESSED_TOKENS = frozenset(
    {"be", "into", "is", "it", "me", "my", "one's", "someone", "someone's", "something", "upon"}
    | {"with", "you", "by", "in", "on", *WEAK_FORMS}
)
# These are stressed as adverbs ("give in") and unstressed as prepositions ("believe in").
AMBIGUOUS_PARTICLES = frozenset({"by", "in", "on"})


class Pronunciations:
    def __init__(self, directory: Path = PRONUNCIATION_DIRECTORY) -> None:
        self._cmudict = SortedLines(directory / CMUDICT_FILE_NAME)
        self._overrides = SortedLines(directory / OVERRIDE_FILE_NAME)

    def find_phonemes(
        self, headword: str, part_of_speech: PartOfSpeech, definition: str
    ) -> str | None:
        """Return the phonemes of every token of `headword`, or None if one token has none."""
        key = build_key(headword)
        if phonemes := self._find_key_phonemes(key, part_of_speech, definition):
            return phonemes
        tokens = key.split()
        token_phonemes = []
        for index, token in enumerate(tokens):
            token_part_of_speech = _infer_token_part_of_speech(part_of_speech, index)
            phonemes = self._find_key_phonemes(token, token_part_of_speech, definition)
            if phonemes is None:
                return None
            token_phonemes.append(phonemes)
        return TOKEN_SEPARATOR.join(_apply_phrase_stress(tokens, token_phonemes, part_of_speech))

    def _find_key_phonemes(self, key: str, part_of_speech: str, definition: str) -> str | None:
        rows = (line.split("\t") for line in self._overrides.find_by_prefix(f"{key}\t"))
        phonemes_by_selector = {selector: phonemes for _, selector, phonemes in rows}
        for selector, phonemes in phonemes_by_selector.items():
            if selector.startswith("/") and re.search(selector.strip("/"), definition):
                return phonemes
        for selector in (part_of_speech, "*"):
            if selector in phonemes_by_selector:
                return phonemes_by_selector[selector]
        lines = self._cmudict.find_by_prefix(f"{key}\t")
        return lines[0].split("\t")[1] if lines else None


def _infer_token_part_of_speech(part_of_speech: PartOfSpeech, token_index: int) -> PartOfSpeech:
    if part_of_speech in ("verb", "phrasal verb", "phrase"):
        return "verb" if token_index == 0 else "noun"
    return "noun"


def _apply_phrase_stress(
    tokens: list[str], token_phonemes: list[str], part_of_speech: PartOfSpeech
) -> list[str]:
    """Unstress function words, and move a phrasal verb's primary stress to its particle."""
    result = []
    is_phrasal_verb = part_of_speech in ("verb", "phrasal verb")
    for index, (token, phonemes) in enumerate(zip(tokens, token_phonemes, strict=True)):
        is_last = index == len(tokens) - 1
        is_adverb = token in AMBIGUOUS_PARTICLES and (index == 1 if is_phrasal_verb else is_last)
        if is_adverb or token not in UNSTRESSED_TOKENS:
            result.append(phonemes if "1" in phonemes else phonemes.replace("0", "1", 1))
        elif is_last:
            # A final function word keeps its full vowel: "long for" does not end in "fer".
            result.append(phonemes.replace("1", "2"))
        elif token in PREVOCALIC_FORMS and is_vowel(token_phonemes[index + 1].split()[0]):
            result.append(PREVOCALIC_FORMS[token])
        else:
            result.append(WEAK_FORMS.get(token, phonemes.replace("1", "2")))
    if is_phrasal_verb and any("1" in phonemes for phonemes in result[1:]):
        result[0] = result[0].replace("1", "2")
    return result
