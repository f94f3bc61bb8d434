"""Converts ARPAbet to the General American IPA of learner's dictionaries."""

# ruff: noqa: RUF001, RUF003 (IPA symbols resemble ASCII letters)

TOKEN_SEPARATOR = " | "

VOWELS = {
    "AA": "ɑː", "AE": "æ", "AH": "ʌ", "AO": "ɔː", "AW": "aʊ", "AY": "aɪ", "EH": "e", "ER": "ɜː",
    "EY": "eɪ", "IH": "ɪ", "IY": "iː", "OW": "oʊ", "OY": "ɔɪ", "UH": "ʊ", "UW": "uː",
}  # fmt: skip
UNSTRESSED_VOWELS = {"AH0": "ə", "ER0": "ə", "IY0": "i", "UW0": "u"}
CONSONANTS = {
    "B": "b", "CH": "tʃ", "D": "d", "DH": "ð", "F": "f", "G": "ɡ", "HH": "h", "JH": "dʒ",
    "K": "k", "L": "l", "M": "m", "N": "n", "NG": "ŋ", "P": "p", "R": "r", "S": "s",
    "SH": "ʃ", "T": "t", "TH": "θ", "V": "v", "W": "w", "Y": "j", "Z": "z", "ZH": "ʒ",
}  # fmt: skip
ONSET_CLUSTERS = {
    "B L", "B R", "B Y", "D R", "F L", "F R", "F Y", "G L", "G R", "G W", "G Y", "HH W",
    "HH Y", "K L", "K R", "K W", "K Y", "M Y", "P L", "P R", "P Y", "S K", "S K L", "S K R",
    "S K W", "S K Y", "S L", "S M", "S N", "S P", "S P L", "S P R", "S P Y", "S T", "S T R", "S W",
    "SH R", "T R", "T W", "TH R", "V Y",
}  # fmt: skip
ONSETS = ONSET_CLUSTERS | CONSONANTS.keys() - {"NG"}
# The prefixes out, un and up keep their consonant: ˌaʊtˈweɪ.
CLOSED_PREFIXES = {"AW0 T", "AW2 T", "AH2 N", "AH2 P"}
STRESS_MARKS = {"1": "ˈ", "2": "ˌ"}


def convert_to_ipa(phonemes: str) -> str:
    tokens = [token.split() for token in phonemes.split(TOKEN_SEPARATOR)]
    vowel_count = sum(is_vowel(phoneme) for token in tokens for phoneme in token)
    return " ".join(_convert_token(token, has_stress_marks=vowel_count > 1) for token in tokens)


def is_vowel(phoneme: str) -> bool:
    return phoneme[-1].isdigit()


def _convert_token(token: list[str], has_stress_marks: bool) -> str:
    # The r of ER is a separate consonant, because it can start the next syllable: əˈraɪv.
    phonemes = [
        part for phoneme in token for part in ([phoneme, "R"] if "ER" in phoneme else [phoneme])
    ]
    symbols = [_get_symbol(phoneme) for phoneme in phonemes]
    consonant_start_index = 0
    for index, phoneme in enumerate(phonemes):
        if not is_vowel(phoneme):
            continue
        if has_stress_marks and _is_stress_marked(phonemes, index):
            onset_index = _find_onset_index(phonemes, consonant_start_index, index)
            symbols[onset_index] = STRESS_MARKS[phoneme[-1]] + symbols[onset_index]
            # A secondary stress after the primary stress is predictable, so it is not marked.
            has_stress_marks = phoneme[-1] != "1"
        consonant_start_index = index + 1
    return "".join(symbols).replace("rˈr", "ˈr").replace("rr", "r")


def _is_stress_marked(phonemes: list[str], vowel_index: int) -> bool:
    """CMUdict stresses the first syllables of "impress" and "acceleration"; dictionaries do not."""
    next_vowel = next(filter(is_vowel, phonemes[vowel_index + 1 :]), "")
    vowel = phonemes[vowel_index]
    is_weak = (vowel == "IH2" and next_vowel.endswith("1")) or vowel[-1] == next_vowel[-1:] == "2"
    return vowel[-1] in STRESS_MARKS and not is_weak


def _find_onset_index(phonemes: list[str], consonant_start_index: int, vowel_index: int) -> int:
    """Return the start of the longest consonant cluster that can begin the vowel's syllable."""
    if consonant_start_index == 0:
        return 0
    if consonant_start_index == 1 and " ".join(phonemes[:2]) in CLOSED_PREFIXES:
        consonant_start_index = 2
    indexes = range(consonant_start_index, vowel_index)
    onset_indexes = (index for index in indexes if " ".join(phonemes[index:vowel_index]) in ONSETS)
    return next(onset_indexes, vowel_index)


def _get_symbol(phoneme: str) -> str:
    if is_vowel(phoneme):
        return UNSTRESSED_VOWELS.get(phoneme) or VOWELS[phoneme[:-1]]
    return CONSONANTS[phoneme]
