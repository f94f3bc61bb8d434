from uuid import uuid4

import pytest

from earword.lessons.script.title import build_lesson_title
from earword.lessons.word_lookup import look_up_lesson_words
from tests.lessons.script.script_factories import build_timed_script


@pytest.fixture
def word(dictionary):
    return look_up_lesson_words(dictionary, ["thrive"])[0]


def copy_word(word, **fields):
    return word.model_copy(update={"word_id": uuid4(), **fields})


def get_chapter_word_ids(script):
    return [line.word_id for line in script.lines if line.line_type == "chapter" and line.word_id]


def test_words_with_the_same_headword_and_meaning_share_one_chapter(word):
    script = build_timed_script([word, copy_word(word), copy_word(word)], target_minutes=5)

    assert get_chapter_word_ids(script) == [word.word_id]


def test_each_meaning_of_a_headword_has_its_own_chapter(word):
    other_word = copy_word(word, definition="to become rich")

    script = build_timed_script([word, other_word], target_minutes=5)

    assert get_chapter_word_ids(script) == [word.word_id, other_word.word_id]


def test_the_welcome_of_a_single_word_is_singular(word):
    script = build_timed_script([word, copy_word(word)], target_minutes=5)

    assert "words" not in script.lines[0].text


def test_the_title_of_a_single_word_is_that_word(word):
    assert build_lesson_title([word, copy_word(word)]) == "Thrive"
