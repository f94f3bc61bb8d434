import hashlib
from uuid import UUID, uuid4

import pytest

from earword.lessons.models import LessonRow
from tests.factories import build_lesson_request, update_rows
from tests.fakes import FAKE_AUDIO


def test_new_lesson_is_generating_and_enqueued(learner, adapters):
    lesson_id = learner.create_lesson()

    lesson = learner.get_lesson(lesson_id)
    assert (lesson["status"], lesson["generationStep"]) == ("generating", "queued")
    assert adapters.lesson_queue.messages == [(learner.id, lesson_id)]


def test_ready_lesson_describes_its_audio(ready_lesson):
    assert (ready_lesson["status"], ready_lesson["durationSec"]) == ("ready", 300)
    assert ready_lesson["audioSizeBytes"] == len(FAKE_AUDIO)
    assert ready_lesson["audioSha256"] == hashlib.sha256(FAKE_AUDIO).hexdigest()
    assert [line["wordId"] for line in ready_lesson["transcript"]] == ready_lesson["wordIds"]


def test_repeated_request_returns_the_same_lesson_and_charges_once(learner, adapters):
    lesson_id = learner.create_lesson()

    assert learner.create_lesson(id=str(lesson_id)) == lesson_id
    assert learner.get_remaining_lesson_count() == 2
    assert len(adapters.lesson_queue.messages) == 1


def test_request_repeated_after_generation_returns_the_ready_lesson(learner, ready_lesson):
    lesson = learner.request_lesson(id=ready_lesson["id"]).json()

    assert (lesson["status"], lesson["transcript"]) == ("ready", ready_lesson["transcript"])


def test_pending_word_returns_409(learner):
    word_ids = [*learner.add_ready_words(), learner.add_word("mitigate")]

    response = learner.post("/lessons", json=build_lesson_request(word_ids))

    assert (response.status_code, response.json()["code"]) == (409, "words_not_ready")


def test_word_with_only_a_written_meaning_is_usable(learner):
    word_id = learner.add_word("blorf")
    learner.update_word(word_id, editedDefinition="a word that our team made up")

    request = build_lesson_request([*learner.add_ready_words(), word_id])

    assert learner.post("/lessons", json=request).status_code == 201


@pytest.mark.parametrize(
    "word_ids",
    [[str(uuid4())] * 3, [str(uuid4()) for _ in range(2)], [str(uuid4()) for _ in range(11)]],
    ids=["duplicates", "too few", "too many"],
)
def test_invalid_word_list_returns_422(learner, word_ids):
    assert learner.post("/lessons", json=build_lesson_request(word_ids)).status_code == 422


def test_lesson_teaches_edits_and_progress_as_they_were_when_requested(
    learner, generator, renderer
):
    word_id = learner.add_ready_words()[0]
    learner.update_word(word_id, editedDefinition="tough", editedExamples=["I am resilient."])
    progress = {"wordId": word_id, "stage": "learning", "lapses": 2}
    lesson_id = learner.create_lesson(wordProgress=[progress])
    learner.update_word(word_id, editedDefinition="edited too late")

    generator.generate_lesson(learner.id, lesson_id)

    word = renderer.words[0]
    assert (word.definition, word.examples) == ("tough", ["I am resilient."])
    assert (word.stage, word.lapses) == ("learning", 2)


def test_lesson_marks_only_the_examples_that_the_learner_edited(learner, generator, renderer):
    word_id = learner.add_ready_words()[1]
    learner.update_word(word_id, editedExamples=["Be candid."])

    generator.generate_lesson(learner.id, learner.create_lesson())

    assert [str(word.word_id) for word in renderer.words if word.has_edited_examples] == [word_id]


def test_lesson_teaches_the_chosen_sense_of_the_headword(learner, generator, renderer):
    (word,) = learner.enrich(learner.add_word("leveraging", senseIndex=1))
    request = build_lesson_request([word["id"], *learner.add_ready_words(["candid", "thrive"])])
    learner.post("/lessons", json=request)

    generator.generate_lesson(learner.id, UUID(request["id"]))

    assert renderer.words[0].headword == "leverage"
    assert renderer.words[0].definition == word["entry"]["senses"][1]["definition"]


def test_deleted_word_leaves_the_word_list_but_not_the_audio(client, learner, ready_lesson):
    learner.delete_word(ready_lesson["wordIds"][0])

    lesson = learner.get_lesson(ready_lesson["id"])

    assert lesson["wordIds"] == ready_lesson["wordIds"][1:]
    assert client.get(lesson["audioUrl"]).content == FAKE_AUDIO


def test_deleting_a_lesson_keeps_its_words(learner, ready_lesson):
    learner.delete(f"/lessons/{ready_lesson['id']}")

    assert learner.get(f"/lessons/{ready_lesson['id']}").status_code == 404
    assert [word["isDeleted"] for word in learner.pull()["words"]] == [False] * 4


def test_retry_generates_a_failed_lesson_again(learner, session_factory, generator):
    lesson_id = learner.create_lesson()
    update_rows(session_factory, LessonRow, status="failed", error_code="timeout")

    learner.post(f"/lessons/{lesson_id}/retry")
    generator.generate_lesson(learner.id, lesson_id)

    lesson = learner.get_lesson(lesson_id)
    assert (lesson["status"], lesson["errorCode"], len(lesson["wordIds"])) == ("ready", None, 4)


def test_retry_leaves_a_ready_lesson_unchanged(learner, ready_lesson):
    assert learner.post(f"/lessons/{ready_lesson['id']}/retry").json()["status"] == "ready"


def test_retry_with_two_remaining_words_returns_409(learner, session_factory):
    lesson_id = learner.create_lesson()
    update_rows(session_factory, LessonRow, status="failed")
    learner.delete_word(learner.get_word_id("candid"))
    learner.delete_word(learner.get_word_id("thrive"))

    assert learner.post(f"/lessons/{lesson_id}/retry").json()["code"] == "too_few_words"


def test_estimate_says_when_words_cannot_fill_the_target(learner):
    request = {"wordIds": learner.add_ready_words()[:3], "targetMinutes": 15}

    estimate = learner.post("/lessons/estimate", json=request).json()

    assert estimate["expectedDurationSec"] <= 3 * 180
    assert estimate["additionalWordCount"] >= 2


@pytest.fixture
def lesson_with_two_forms(learner):
    word_ids = learner.add_ready_words(["thrive", "candid", "thrives"])
    return learner.post("/lessons", json=build_lesson_request(word_ids)).json()


def test_two_forms_of_a_word_are_listed_as_one_spoken_word(lesson_with_two_forms):
    assert [word["headword"] for word in lesson_with_two_forms["words"]] == ["thrive", "candid"]


def test_two_forms_of_a_word_are_named_once_in_the_title(lesson_with_two_forms):
    assert lesson_with_two_forms["title"] == "Thrive and candid"


def test_two_forms_of_a_word_both_belong_to_the_lesson(learner, lesson_with_two_forms):
    expected_ids = list(map(learner.get_word_id, ["thrive", "candid", "thrives"]))

    assert lesson_with_two_forms["wordIds"] == expected_ids


def test_estimate_counts_two_forms_of_a_word_once(learner):
    word_ids = learner.add_ready_words(["thrive", "candid", "thrives"])

    estimate = learner.post("/lessons/estimate", json={"wordIds": word_ids, "targetMinutes": 15})

    assert estimate.json()["expectedDurationSec"] == 2 * 180
