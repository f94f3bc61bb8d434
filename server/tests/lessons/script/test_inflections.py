import pytest

from earword.lessons.script.inflections import list_pronunciations
from tests.lessons.script.script_factories import build_script_around, build_thin_word


@pytest.mark.parametrize(
    ("headword", "part_of_speech", "phonemes", "form", "expected_suffix"),
    [
        ("record", "verb", "R IH0 K AO1 R D", "records", "Z"),
        ("record", "verb", "R IH0 K AO1 R D", "recorded", "IH0 D"),
        ("close", "verb", "K L OW1 Z", "closes", "IH0 Z"),
        ("close", "verb", "K L OW1 Z", "closing", "IH0 NG"),
        ("stop", "verb", "S T AA1 P", "stopped", "T"),
        ("deny", "verb", "D IH0 N AY1", "denied", "D"),
        ("object", "noun", "AA1 B JH EH0 K T", "objects", "S"),
    ],
)
def test_a_regular_form_extends_the_dictionary_phonemes(
    headword, part_of_speech, phonemes, form, expected_suffix
):
    word = build_thin_word(headword, part_of_speech=part_of_speech, phonemes=phonemes)

    assert (form, f"{phonemes} {expected_suffix}") in list_pronunciations(word)


@pytest.mark.parametrize(
    ("headword", "part_of_speech", "phonemes", "form"),
    [
        ("say", "verb", "S EY1", "says"),
        ("say", "verb", "S EY1", "said"),
        ("crisis", "noun", "K R AY1 S AH0 S", "crises"),
        ("use", "noun", "Y UW1 S", "used"),
    ],
)
def test_a_form_with_another_stem_is_left_to_the_engine(headword, part_of_speech, phonemes, form):
    word = build_thin_word(headword, part_of_speech=part_of_speech, phonemes=phonemes)

    assert form not in dict(list_pronunciations(word))


def test_an_example_with_an_inflected_form_carries_its_phonemes():
    sentence = "She is closing the shop."
    word = build_thin_word(
        "close", part_of_speech="verb", phonemes="K L OW1 Z", examples=[sentence]
    )

    line = next(line for line in build_script_around(word).lines if line.text == sentence)

    assert "closing" in dict(line.utterance.pronunciations)
