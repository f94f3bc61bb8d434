"""Word normalisation and validation. The app's copy shares test/word-text-vectors.json."""

import unicodedata
from typing import Literal
from uuid import UUID, uuid5

MAX_WORD_LENGTH = 40
MAX_TOKEN_COUNT = 4
PUNCTUATION_FOLDING = str.maketrans(
    dict.fromkeys("\u2018\u2019\u02bc", "'")
    | dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2015\u2212", "-")
)
SEPARATOR_REMOVAL = str.maketrans("", "", " -'")

WordViolation = Literal["empty", "too_long", "too_many_tokens", "invalid_characters"]


def clean_word_text(text: str) -> str:
    """Return text as it is stored and shown: normalised except for letter case."""
    return " ".join(unicodedata.normalize("NFC", text).translate(PUNCTUATION_FOLDING).split())


def normalize_word_text(text: str) -> str:
    return clean_word_text(text).lower()


def find_word_violation(text: str) -> WordViolation | None:
    cleaned_text = clean_word_text(text)
    if not cleaned_text:
        return "empty"
    if not cleaned_text.translate(SEPARATOR_REMOVAL).isalpha():
        return "invalid_characters"
    if len(cleaned_text) > MAX_WORD_LENGTH:
        return "too_long"
    if len(cleaned_text.split()) > MAX_TOKEN_COUNT:
        return "too_many_tokens"
    return None


def derive_word_id(user_id: UUID, text: str) -> UUID:
    """The same word added on two devices gets one id, so the additions merge."""
    return uuid5(user_id, normalize_word_text(text))
