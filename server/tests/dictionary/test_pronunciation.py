# ruff: noqa: RUF001 (IPA symbols resemble ASCII letters)

import pytest

from earword.dictionary.ipa import convert_to_ipa


def get_ipa(pronunciations, headword, part_of_speech, definition=""):
    return convert_to_ipa(pronunciations.find_phonemes(headword, part_of_speech, definition))


@pytest.mark.parametrize(
    ("phonemes", "expected_ipa"),
    [
        ("R IH0 Z IH1 L Y AH0 N T", "rɪˈzɪljənt"),
        ("K AE1 N D IH0 D", "ˈkændɪd"),
        ("IH0 K S P L EY1 N", "ɪkˈspleɪn"),
        ("ER0 AY1 V", "əˈraɪv"),
        ("AH2 N D ER0 S T AE1 N D", "ˌʌndərˈstænd"),
        ("M IH1 T AH0 G EY2 T", "ˈmɪtəɡeɪt"),
        ("IH2 M P R EH1 S", "ɪmˈpres"),
        ("AW2 T W EY1", "ˌaʊtˈweɪ"),
        ("AH2 N IY1 Z IY0", "ˌʌnˈiːzi"),
        ("B ER1 D", "bɜːrd"),
    ],
)
def test_stress_mark_precedes_the_onset_of_its_syllable(phonemes, expected_ipa):
    assert convert_to_ipa(phonemes) == expected_ipa


@pytest.mark.parametrize(
    ("headword", "part_of_speech", "expected_ipa"),
    [
        ("record", "noun", "ˈrekərd"),
        ("record", "verb", "rɪˈkɔːrd"),
        ("deliberate", "adjective", "dɪˈlɪbərət"),
        ("deliberate", "verb", "dɪˈlɪbəreɪt"),
        ("résumé", "noun", "ˈrezəmeɪ"),
    ],
)
def test_part_of_speech_selects_a_heteronym(pronunciations, headword, part_of_speech, expected_ipa):
    assert get_ipa(pronunciations, headword, part_of_speech) == expected_ipa


@pytest.mark.parametrize(
    ("definition", "expected_ipa"),
    [("a drop of water from your eye", "tɪr"), ("a hole in cloth or paper", "ter")],
)
def test_definition_selects_a_heteronym(pronunciations, definition, expected_ipa):
    assert get_ipa(pronunciations, "tear", "noun", definition) == expected_ipa


def test_override_supplies_a_word_that_cmudict_lacks(pronunciations):
    assert get_ipa(pronunciations, "liaise", "verb") == "liˈeɪz"


@pytest.mark.parametrize(
    ("headword", "part_of_speech", "expected_ipa"),
    [
        ("wind down", "phrasal verb", "ˌwaɪnd ˈdaʊn"),
        ("give in", "phrasal verb", "ˌɡɪv ˈɪn"),
        ("deal with", "phrasal verb", "ˈdiːl ˌwɪð"),
        ("rely on", "phrasal verb", "rɪˈlaɪ ˌɑːn"),
        ("break the ice", "phrase", "ˈbreɪk ði ˈaɪs"),
        ("piece of cake", "phrase", "ˈpiːs əv ˈkeɪk"),
    ],
)
def test_phrase_stresses_content_words(pronunciations, headword, part_of_speech, expected_ipa):
    assert get_ipa(pronunciations, headword, part_of_speech) == expected_ipa


def test_phrase_with_an_unknown_token_has_no_phonemes(pronunciations):
    assert pronunciations.find_phonemes("green qzxv", "noun", "") is None
