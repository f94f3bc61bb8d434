"""Properties of scripts for random dictionary words, stages, targets and speech rates."""

from itertools import pairwise
from random import Random

import pytest

from earword.dictionary.entry_files import read_entries
from earword.lessons.script.gaps import contains_headword, mask_headword
from earword.lessons.word_lookup import look_up_lesson_words
from tests.lessons.script.script_factories import FakeTimedSynthesizer, build_timed_script

LESSON_SHAPES = [(word_count, minutes) for word_count in range(3, 11) for minutes in (5, 10, 15)]
PROGRESS_CHOICES = [("new", 0), ("new", 0), ("learning", 0), ("learning", 2), ("learned", 1)]


@pytest.fixture(scope="module")
def headwords():
    return sorted(entry.headword for entry in read_entries())


@pytest.fixture(scope="module", params=LESSON_SHAPES, ids="{0[0]}-words-{0[1]}-minutes".format)
def script(request, dictionary, headwords):
    word_count, target_minutes = request.param
    random = Random(str(request.param))
    words = look_up_lesson_words(dictionary, random.sample(headwords, word_count))
    for word in words:
        word.stage, word.lapses = random.choice(PROGRESS_CHOICES)
    synthesizer = FakeTimedSynthesizer(duration_ratio=random.uniform(0.92, 1.08))
    return build_timed_script(words, target_minutes, random.randrange(1000), synthesizer)


def test_duration_is_within_5_percent_of_the_capped_target(script):
    expected_sec = min(script.target_minutes * 60, 180 * len(script.words))

    assert script.duration_sec == pytest.approx(expected_sec, rel=0.05)


def test_no_word_takes_much_over_3_minutes(script):
    assert max(map(script.measure_word, script.words)) < 183


def test_no_pause_is_stretched(script):
    assert max(line.pause_sec for line in script.lines) <= 5.5


def test_sections_are_opening_then_word_chapters_then_mixed_recall_and_recap(script):
    chapter_ids = [line.word_id for line in script.lines if line.line_type == "chapter"]
    word_ids = [word.word_id for word in script.words]

    assert chapter_ids in ([None, *word_ids, None, None], [None, *word_ids, None, None, None])


def test_no_section_is_empty(script):
    line_types = [line.line_type for line in script.lines[1:]]

    assert ("chapter", "chapter") not in pairwise(line_types)


def test_every_question_leaves_3_to_5_seconds_and_is_answered(script):
    for line, next_line in pairwise(script.lines):
        if line.line_type == "question" and next_line.line_type != "question":
            assert (next_line.line_type, next_line.word_id) == ("answer", line.word_id)
            assert 3 <= line.pause_sec <= 5


def test_no_heading_contains_its_word(script):
    for word in script.words:
        for line in script.get_word_lines(word):
            if line.line_type == "chapter":
                assert not contains_headword(word.headword, line.utterance.text)


def test_no_recall_question_contains_its_word(script):
    for word in script.words:
        for line in script.get_recall_questions(word):
            assert not contains_headword(word.headword, line.utterance.text)


def test_each_word_is_heard_often_enough(script):
    for word in script.words:
        texts = [line.utterance.text for line in script.get_word_lines(word)]
        heard_count = sum(contains_headword(word.headword, text) for text in texts)
        assert heard_count >= (8 if script.is_full_format else 4)


def test_each_word_is_recalled_often_enough(script):
    for word in script.words:
        assert len(script.get_recall_answers(word)) >= (3 if script.is_full_format else 1)


def test_each_word_has_its_meaning_and_an_example(script):
    for word in script.words:
        assert word.definition in script.text
        assert any(example in script.text for example in word.examples)


def test_the_full_format_has_slow_speech_and_a_sentence_to_repeat(script):
    for word in script.words if script.is_full_format else []:
        lines = script.get_word_lines(word)
        assert any(line.utterance.is_slow for line in lines)
        assert any(
            prompt.line_type == "prompt" and line.text in word.examples and line.pause_sec > 2
            for prompt, line in pairwise(lines)
        )


def test_no_sentence_of_an_entry_is_spoken_more_than_4_times(script):
    for word in script.words:
        texts = [line.text for line in script.get_word_lines(word)]
        for sentence in [*word.examples, *word.dialogue]:
            variants = (sentence, mask_headword(word.headword, sentence))
            assert sum(text in variants for text in texts) <= 4
        assert sum(word.definition in text for text in texts) <= 4


def test_only_known_words_open_with_a_question(script):
    for word in script.words:
        opening_line = script.get_word_lines(word)[1]
        assert (opening_line.line_type == "question") == word.is_known


def test_the_second_voice_says_the_word_with_the_dictionary_phonemes(script):
    for word in script.words:
        for line in script.get_word_lines(word):
            if line.line_type == "word" or line.text in word.examples:
                assert line.utterance.speaker == "second"
            if word.phonemes and word.headword.lower() in line.text.lower():
                assert (word.headword, word.phonemes) in line.utterance.pronunciations
