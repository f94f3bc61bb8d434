import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from earword.speech.text import sanitize_speech_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("A clich\u00e9 r\u00e9sum\u00e9.", "A cliche resume."),
        ("She said \u201cit\u2019s fine\u201d, twice!", "She said it's fine, twice!"),
        ("It costs $3.50 (or 10%) & more", "It costs $3.50, or 10 percent, and more"),
        ('") (quit) ("', "quit,"),
        ('<break time="9s"/> go on', "break time 9s go on"),
        ("great \U0001f389 day", "great day"),
        ("\u4f60\u597d \u043c\u0438\u0440", ""),
        ("-o file", "o file"),
        ("?!...", ""),
    ],
)
def test_text_is_reduced_to_plain_words(text, expected_text):
    assert sanitize_speech_text(text) == expected_text


@settings(derandomize=True, database=None)
@given(st.text())
def test_only_allowed_characters_reach_an_engine(text):
    assert re.fullmatch(r"[A-Za-z0-9 $'.,!?;:]*", sanitize_speech_text(text))


@settings(derandomize=True, database=None)
@given(st.text(st.characters(codec="ascii", exclude_characters="&%")))
def test_no_ascii_letter_or_digit_is_lost(text):
    sanitized_text = sanitize_speech_text(text)

    assert list(filter(str.isalnum, sanitized_text)) == list(filter(str.isalnum, text))
