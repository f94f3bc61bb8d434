from itertools import pairwise
from random import Random

import pytest

from earword.lessons.script.estimate import estimate_lesson
from earword.lessons.script.gaps import GAP, contains_headword, mask_headword
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.pace import Pace
from earword.lessons.script.questions import build_definition_question
from earword.lessons.script.speaking import split_endings
from earword.lessons.script.title import build_lesson_title
from earword.lessons.script.wording import Wording
from earword.lessons.word_lookup import look_up_lesson_words
from tests.lessons.script.script_factories import (
    FakeTimedSynthesizer,
    build_script_around,
    build_thin_word,
    build_timed_script,
)

HEADWORDS = ["resilient", "candid", "leverage", "thrive", "come across", "abundance"]


@pytest.fixture
def words(dictionary):
    return look_up_lesson_words(dictionary, HEADWORDS)


def test_recall_returns_after_about_25_seconds_then_2_minutes_then_at_the_end(words):
    script = build_timed_script(words, 15)
    chapter_end_sec = next(
        line.start_sec for line in script.get_word_lines(words[1]) if line.line_type == "chapter"
    )
    question_times = [
        line.start_sec - chapter_end_sec
        for previous_line, line in pairwise(script.lines)
        if (line.word_id, line.line_type) == (words[0].word_id, "question")
        and previous_line.line_type != "question"
    ]

    assert question_times[0] == pytest.approx(25, abs=12)
    assert question_times[1] == pytest.approx(120, abs=30)
    assert question_times[-1] + chapter_end_sec > 0.8 * script.duration_sec


def test_a_long_lesson_covers_every_part_of_an_entry(words):
    script = build_timed_script(words[:5], 15)

    for word in words[:5]:
        texts = [*word.examples, *word.collocations, *word.dialogue, word.usage_note or ""]
        assert [text for text in texts if text not in script.text] == []


def test_lapsed_words_get_more_time_than_new_words_and_learned_words_get_less(words):
    words[0].stage = "learned"
    words[1].stage, words[1].lapses = "learning", 3

    script = build_timed_script(words, 15)

    learned_sec, lapsed_sec, new_sec = map(script.measure_word, words[:3])
    assert learned_sec < new_sec < lapsed_sec


def test_the_same_seed_gives_the_same_script(words):
    assert build_timed_script(words, 10, seed=1) == build_timed_script(words, 10, seed=1)


def test_another_seed_gives_other_wording(words):
    assert build_timed_script(words, 10, seed=1).text != build_timed_script(words, 10, seed=2).text


def test_neighbouring_chapters_have_different_headings(words):
    lines = build_timed_script(words, 10).lines

    headings = [line.text for line in lines if line.line_type == "chapter"]

    assert all(heading != next_heading for heading, next_heading in pairwise(headings))


def test_duration_is_fitted_to_a_voice_much_slower_than_the_estimate(words):
    script = build_timed_script(words, 10, synthesizer=FakeTimedSynthesizer(duration_ratio=1.4))

    assert script.duration_sec == pytest.approx(600, rel=0.05)


def test_no_utterance_is_synthesised_twice(words):
    synthesizer = FakeTimedSynthesizer()

    build_timed_script(words, 15, synthesizer=synthesizer)

    assert len(synthesizer.utterances) == len(set(synthesizer.utterances))


@pytest.mark.parametrize(
    ("headword", "phonemes", "expected_text"),
    [
        ("record", "R IH0 K AO1 R D", "second"),
        ("record", "R EH1 K ER0 D", "first"),
        ("give up", "G IH2 V | AH1 P", "\u201cup\u201d"),
    ],
)
def test_the_narrator_names_the_stress(headword, phonemes, expected_text):
    word = build_thin_word(headword, phonemes=phonemes)

    lines = build_script_around(word).get_word_lines(word)

    slow_index = next(index for index, line in enumerate(lines) if line.utterance.is_slow)
    assert expected_text in lines[slow_index + 1].text


def test_a_bare_verb_definition_gains_to():
    word = build_thin_word("haggle", "argue about a price", part_of_speech="verb")

    assert "means “to argue about a price”" in build_script_around(word).text


def test_the_narrator_pauses_before_a_definition():
    lines = build_script_around(build_thin_word("candid", "honest")).lines

    assert "“Candid” means, “honest”." in [line.utterance.text for line in lines]


def test_a_question_about_the_word_mean_has_no_gap_in_place_of_its_verb():
    word = build_thin_word("mean", "unkind")

    questions = build_script_around(word).get_recall_questions(word)

    assert [line.text for line in questions if GAP in line.text] == []


def test_a_spelling_question_says_the_word_without_showing_it():
    lines = build_script_around(build_thin_word("candid")).lines

    answer_index = next(index for index, line in enumerate(lines) if line.text == "C-A-N-D-I-D")

    question_lines = lines[answer_index - 3 : answer_index]
    assert question_lines[-1].utterance.text == "Candid."
    assert not any(contains_headword("candid", line.text) for line in question_lines)


def test_a_question_about_the_meaning_names_the_word():
    word = build_thin_word("candid", "honest")
    builder = LineBuilder(word, Wording(Random(0), ["candid"], is_concise=False), Pace.RELAXED)

    lines = build_definition_question(builder).lines

    (question,) = [line for line in lines if line.line_type == "question"]
    assert "“candid”" in question.text


def test_the_quiz_mixes_meaning_questions_and_gap_sentences(words):
    script = build_timed_script(words, 10)

    final_questions = [script.get_recall_questions(word)[-1] for word in words]

    has_definition = {
        word.definition in line.text for word, line in zip(words, final_questions, strict=True)
    }
    assert has_definition == {True, False}


def test_the_recap_restates_each_meaning_when_time_allows(words):
    lines = build_timed_script(words, 15).lines

    recap_index = max(index for index, line in enumerate(lines) if line.line_type == "chapter")

    recap_text = " ".join(line.text for line in lines[recap_index:])
    assert all(word.definition in recap_text for word in words)


def test_a_definition_of_use_follows_is_rather_than_means():
    text = build_script_around(build_thin_word("moreover", "used to add a fact")).text

    assert "is used to add a fact" in text
    assert "means used" not in text


@pytest.mark.parametrize(
    ("headword", "definition"),
    [
        ("candid", "Candid people are candid."),
        ("candid", "candid"),
        ("candid", "\u043e\u0442\u043a\u0440\u043e\u0432\u0435\u043d\u043d\u044b\u0439"),
        ("candid", "{word} {0} %s"),
        ("candid", "very " * 99),
        ("blank", "a blank space"),
        ("word", "a unit of language"),
        ("mean", "unkind"),
        ("\u4f60\u597d", "hello"),
    ],
)
def test_any_learner_written_word_gets_3_questions_without_the_answer(headword, definition):
    word = build_thin_word(headword, definition)

    script = build_script_around(word)

    questions = script.get_recall_questions(word)
    assert len(script.get_recall_answers(word)) >= 3
    assert not any(contains_headword(headword, line.utterance.text) for line in questions)


def test_a_meaning_in_another_script_is_shown_in_the_transcript():
    definition = "\u6b63\u76f4"

    assert definition in build_script_around(build_thin_word("candid", definition)).text


def test_a_long_example_is_played_but_never_repeated():
    word = build_thin_word("candid", examples=["She was candid" + " and open" * 20])

    lines = build_script_around(word).lines

    pauses = [line.pause_sec for line in lines if line.text == word.examples[0]]
    assert 0 < max(pauses) < 2


def test_an_example_without_the_word_is_spoken_but_never_asked():
    word = build_thin_word("candid", examples=["She told me the truth."])

    lines = build_script_around(word).lines

    assert {line.line_type for line in lines if line.text == word.examples[0]} == {"example"}


@pytest.mark.parametrize(
    ("headword", "sentence", "expected_text"),
    [
        ("thrive", "Some thrive, and she thrived.", "Some ____, and she ____."),
        ("come across", "I came across it.", "I ____ it."),
        ("put off", "We put the meeting off.", "We ____ the meeting ____."),
        ("well-being", "Her well-being matters.", "Her ____ matters."),
    ],
)
def test_a_gap_hides_every_form_of_the_word(headword, sentence, expected_text):
    assert mask_headword(headword, sentence) == expected_text


def test_a_sentence_is_built_backwards_from_phrase_boundaries():
    endings = split_endings("candid", "In a candid interview, the singer spoke about her fears.")

    assert endings == ["about her fears.", "the singer spoke about her fears."]


def test_a_sentence_is_not_split_inside_the_taught_phrase():
    assert split_endings("come across", "Yesterday we came across old photos.") == []


@pytest.mark.parametrize(
    ("headwords", "expected_title"),
    [
        (["candid", "blunt", "thrive"], "Candid, blunt and thrive"),
        (["resilient", "candid", "come across"], "Resilient, candid and 1 more"),
        (HEADWORDS, "Resilient, candid and 4 more"),
        (["a blessing in disguise", *HEADWORDS], "A blessing in disguise and 6 more"),
    ],
)
def test_the_title_names_as_many_words_as_fit(headwords, expected_title):
    assert build_lesson_title(list(map(build_thin_word, headwords))) == expected_title


@pytest.mark.parametrize(
    ("word_count", "target_minutes", "expected_sec", "expected_word_count"),
    [(4, 10, 600, 0), (3, 10, 540, 1), (3, 15, 540, 2), (1, 15, 180, 4)],
)
def test_the_estimate_applies_the_cap_per_word(
    words, word_count, target_minutes, expected_sec, expected_word_count
):
    estimate = estimate_lesson(words[:word_count], target_minutes)

    assert estimate.expected_duration_sec == expected_sec
    assert estimate.additional_word_count == expected_word_count


def test_the_estimate_predicts_the_shorter_lesson_of_thin_words():
    words = [build_thin_word(headword) for headword in HEADWORDS]

    estimate = estimate_lesson(words, 15)

    assert estimate.additional_word_count > 0
    assert estimate.expected_duration_sec == pytest.approx(
        build_timed_script(words, 15).duration_sec, rel=0.05
    )
