import pytest

from earword.speech.phonemes import build_lexicon, format_festival_syllables, format_flite_phones


def test_each_token_of_a_phrase_gets_its_own_phonemes():
    lexicon = build_lexicon([("Well-off", "W EH2 L | AO1 F")])

    assert lexicon == {"well": ["W", "EH2", "L"], "off": ["AO1", "F"]}


def test_phonemes_that_are_not_arpabet_are_rejected():
    with pytest.raises(ValueError, match="phonemes must be ARPAbet"):
        build_lexicon([("word", "W ER1 D)")])


def test_festival_syllables_take_the_longest_onset():
    syllables = format_festival_syllables(["M", "IH0", "S", "T", "EY1", "K"])

    assert syllables == "((m ih) 0) ((s t ey k) 1)"


def test_flite_stresses_only_the_primary_stress():
    phones = format_flite_phones(["M", "IH1", "T", "AH0", "G", "EY2", "T"])

    assert phones == "m ih1 t ax0 g ey0 t"
