import pytest

from earword.speech.engine import EngineRequest
from earword.speech.festival import LABEL_TICKS_PER_SEC, retime_labels

SENTENCE_REQUEST = EngineRequest("Please record the meeting for me.", is_slow=False)


def measure_retimed_phone(phone, duration_sec, request=SENTENCE_REQUEST):
    label = f"0 {round(duration_sec * LABEL_TICKS_PER_SEC)} x^x-{phone}+x=x"
    _, end_tick, _ = retime_labels(label, request).split()
    return int(end_tick) / LABEL_TICKS_PER_SEC


def test_a_short_phone_is_lengthened():
    assert measure_retimed_phone("dh", 0.03) > 0.05


def test_a_long_phone_stays_longer_than_a_short_one():
    assert measure_retimed_phone("ay", 0.2) > 2 * measure_retimed_phone("dh", 0.03)


def test_a_word_on_its_own_keeps_its_long_vowel():
    request = EngineRequest("Owe.", is_slow=False)

    assert measure_retimed_phone("ow", 0.25, request) == pytest.approx(0.25)


def test_a_four_token_phrase_keeps_its_long_vowel():
    request = EngineRequest("A blessing in disguise.", is_slow=False)

    assert measure_retimed_phone("ay", 0.25, request) == pytest.approx(0.25)


def test_a_five_token_sentence_shortens_its_long_vowel():
    request = EngineRequest("I owe you ten dollars.", is_slow=False)

    assert measure_retimed_phone("ow", 0.25, request) < 0.2


def test_a_pause_keeps_its_duration():
    assert measure_retimed_phone("pau", 0.2) == pytest.approx(0.2)


def test_each_label_starts_where_the_previous_one_ends():
    labels = "0 300000 x^x-dh+ax=x\n300000 700000 x^dh-ax+x=x\n"

    first_label, second_label = map(str.split, retime_labels(labels, SENTENCE_REQUEST).splitlines())

    assert second_label[0] == first_label[1]
