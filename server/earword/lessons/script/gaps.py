"""Hides a headword in a text, so that a question never contains its answer."""

import re

from earword.dictionary.word_forms import find_headword_spans

GAP = "____"
ADJACENT_GAPS_PATTERN = re.compile(rf"{GAP}(?:[\s-]+{GAP})+")


def contains_headword(headword: str, text: str) -> bool:
    return bool(find_headword_spans(headword, text))


def mask_headword(headword: str, text: str) -> str:
    """Replace every form of `headword` in `text`; a separated phrase leaves two gaps."""
    while spans := find_headword_spans(headword, text):
        for start, end in reversed(spans):
            text = text[:start] + GAP + text[end:]
    return ADJACENT_GAPS_PATTERN.sub(GAP, text)


def find_used_form(headword: str, sentence: str) -> str:
    """Return the tokens that `headword` has in `sentence`, such as "came across"."""
    return " ".join(sentence[start:end] for start, end in find_headword_spans(headword, sentence))
