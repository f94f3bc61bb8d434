import pytest

from earword.dictionary.word_forms import find_headword_spans


@pytest.mark.parametrize(
    ("headword", "sentence", "expected_tokens"),
    [
        ("thrive", "Thriving towns need schools.", ["Thriving"]),
        ("cliché", "Avoid cliches in your essay.", ["cliches"]),
        ("well-being", "Sleep matters for your well being.", ["well", "being"]),
        ("come across", "I came across an old photo.", ["came", "across"]),
        ("put off", "We put the meeting off again.", ["put", "off"]),
        ("make up your mind", "She made up her mind.", ["made", "up", "her", "mind"]),
    ],
)
def test_spans_cover_the_inflected_headword(headword, sentence, expected_tokens):
    spans = find_headword_spans(headword, sentence)

    assert [sentence[start:end] for start, end in spans] == expected_tokens


def test_contiguous_phrase_wins_over_an_earlier_separated_one():
    assert find_headword_spans("put off", "Put it off or put off lunch.") == [(14, 17), (18, 21)]


@pytest.mark.parametrize(
    ("headword", "sentence"),
    [
        ("candid", "The candidate spoke candidly."),
        ("put off", "He put his coat on and walked off."),
    ],
)
def test_sentence_without_the_headword_has_no_spans(headword, sentence):
    assert find_headword_spans(headword, sentence) == []
