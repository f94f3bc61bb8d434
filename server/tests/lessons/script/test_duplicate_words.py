import re
from uuid import uuid4

import pytest

from earword.lessons.script.title import build_lesson_title
from earword.lessons.word_lookup import look_up_lesson_words
from tests.lessons.script.script_factories import build_thin_word, build_timed_script

SEVERAL_WORDS_PATTERN = re.compile(
    r"\b(them|each one, then|one of these|one of today's|first one|first up|came first"
    r"|start with this|number one|last questions)\b",
    re.IGNORECASE,
)
SEEDS = range(12)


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


def test_the_edited_examples_of_a_later_form_replace_the_dictionary_examples(word):
    edited_word = copy_word(word, examples=["My cactus thrives."], has_edited_examples=True)

    script = build_timed_script([word, edited_word], target_minutes=5)

    examples = [*word.examples, *edited_word.examples]
    assert [text for text in examples if text in script.text] == edited_word.examples


def test_the_edited_examples_of_every_form_are_spoken(word):
    examples = ["My cactus thrives.", "Our team thrived."]
    words = [copy_word(word, examples=[text], has_edited_examples=True) for text in examples]

    script = build_timed_script(words, target_minutes=5)

    assert [text for text in examples if text in script.text] == examples


def test_the_welcome_of_a_single_word_is_singular(word):
    script = build_timed_script([word, copy_word(word)], target_minutes=5)

    assert "words" not in script.lines[0].text


def list_narrator_texts(words, target_minutes):
    return {
        line.text
        for seed in SEEDS
        for line in build_timed_script(words, target_minutes, seed).lines
        if line.utterance.speaker == "narrator"
    }


@pytest.mark.parametrize("target_minutes", [5, 10, 15])
@pytest.mark.parametrize("definition", ["to grow well", "\u4f60\u597d"])
def test_a_single_word_lesson_implies_no_other_word(word, definition, target_minutes):
    # "Try them" is correct before collocations, so the word has none.
    single_word = copy_word(word, definition=definition, collocations=[])

    texts = list_narrator_texts([single_word, copy_word(single_word)], target_minutes)

    assert list(filter(SEVERAL_WORDS_PATTERN.search, texts)) == []


def test_a_single_word_without_examples_is_recalled_once():
    thin_word = build_thin_word("blorp")

    script = build_timed_script([thin_word, copy_word(thin_word)], target_minutes=5)

    assert len(script.get_recall_answers(thin_word)) == 1


def test_a_two_word_lesson_does_not_call_them_all(dictionary):
    texts = list_narrator_texts(look_up_lesson_words(dictionary, ["thrive", "candid"]), 10)

    assert [text for text in texts if "them all" in text] == []


def test_the_title_of_a_single_word_is_that_word(word):
    assert build_lesson_title([word, copy_word(word)]) == "Thrive"
