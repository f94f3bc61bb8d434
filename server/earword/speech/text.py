"""Reduces arbitrary text to the ASCII subset that both engines read as plain words."""

import re
import unicodedata

from anyascii import anyascii

MAX_TOKEN_LENGTH = 24

SYMBOL_REPLACEMENTS = str.maketrans(
    {"&": " and ", "%": " percent ", "\u2019": "'", "\u2018": "'", "\u02bc": "'", "\u2026": ". "}
    | dict.fromkeys("()[]\u2013\u2014", ", ")
)
# A word or number with its inner punctuation, then the punctuation that sets the intonation.
TOKEN_PATTERN = re.compile(
    r"(?P<token>(?:\$(?=\d))?[A-Za-z0-9]+(?:(?:'|(?<=\d)[.,:](?=\d))[A-Za-z0-9]+)*)"
    r"(?:[^A-Za-z0-9.,!?;:$]*(?P<punctuation>[.,!?;:]))?"
)


def sanitize_speech_text(text: str) -> str:
    """Return `text` without markup characters, emoji or non-Latin scripts; empty if none is left.

    The result has no double quote, backslash or bracket, so it is safe in a Scheme string.
    """
    normalized_text = unicodedata.normalize("NFC", text).translate(SYMBOL_REPLACEMENTS)
    ascii_text = "".join(_fold_character(character) for character in normalized_text)
    return " ".join(
        _split_long_token(match["token"]) + (match["punctuation"] or "")
        for match in TOKEN_PATTERN.finditer(ascii_text)
    )


def _fold_character(character: str) -> str:
    if character.isascii():
        return character
    return anyascii(character) if unicodedata.name(character, "").startswith("LATIN") else " "


def _split_long_token(token: str) -> str:
    offsets = range(0, len(token), MAX_TOKEN_LENGTH)
    return " ".join(token[offset : offset + MAX_TOKEN_LENGTH] for offset in offsets)
