import pytest

from earword.speech.heteronyms import HETERONYMS, resolve_heteronyms
from earword.speech.phonemes import PHONEME_PATTERN


def list_readings(text):
    resolved_text, lexicon = resolve_heteronyms(text, {})
    tokens = (token.strip(".,?").lower() for token in resolved_text.split())
    return [" ".join(lexicon[token]) for token in tokens if token in lexicon]


@pytest.mark.parametrize(
    ("text", "expected_phonemes"),
    [
        ("The nurse cleaned the wound.", "W UW1 N D"),
        ("As summer wound down, we left.", "W AW1 N D"),
        ("Close the window.", "K L OW1 Z"),
        ("They were once close friends.", "K L OW1 S"),
        ("Bakers use yeast.", "Y UW1 Z"),
        ("This use is informal.", "Y UW1 S"),
        ("Farmers used to churn cream.", "Y UW1 S T"),
        ("Sulfur is used to make matches.", "Y UW1 Z D"),
        ("a chemical used to kill insects", "Y UW1 Z D"),
        ("Avoid single use plastic.", "Y UW1 S"),
        ("Were you present at the time?", "P R EH1 Z AH0 N T"),
        ("Can you present the results?", "P R IH0 Z EH1 N T"),
        ("He is a well read man.", "R EH1 D"),
        ("You might as well read it.", "R IY1 D"),
        ("Have you read that book?", "R EH1 D"),
        ("You don't have to read it.", "R IY1 D"),
        ("Can I read it?", "R IY1 D"),
        ("Penguins don't live here.", "L IH1 V"),
        ("We love live music.", "L AY1 V"),
        ("It moved us to tears.", "T IH1 R Z"),
        ("It takes an object.", "AA1 B JH EH0 K T"),
    ],
)
def test_the_context_selects_the_reading(text, expected_phonemes):
    assert list_readings(text) == [expected_phonemes]


def test_one_line_can_contain_both_readings():
    assert list_readings("We live for live music.") == ["L IH1 V", "L AY1 V"]


def test_the_taught_word_keeps_its_phonemes():
    text = "She wound it up."

    assert resolve_heteronyms(text, {"wound": ["W", "UW1", "N", "D"]}) == (text, {})


def test_a_longer_token_is_not_a_heteronym():
    text = "The user delivers a recorder."

    assert resolve_heteronyms(text, {}) == (text, {})


def test_every_reading_is_arpabet():
    phonemes = {
        phoneme
        for heteronym in HETERONYMS.values()
        for phoneme in f"{heteronym.default_phonemes} {heteronym.alternative_phonemes}".split()
    }

    assert [phoneme for phoneme in phonemes if not PHONEME_PATTERN.fullmatch(phoneme)] == []
