import json
from uuid import uuid4

import pytest

from earword.sync import batch
from tests.factories import build_operation, build_review_event


def build_progress(lesson, position_sec, listened_at):
    return build_operation(
        "updateLessonProgress",
        lessonId=lesson["id"],
        positionSec=position_sec,
        listenedAt=listened_at,
        completedAt=None,
    )


def test_added_word_is_pending(learner):
    word = learner.pull_word(learner.add_word("Candid", source="topic"))

    assert (word["text"], word["source"], word["enrichStatus"]) == ("Candid", "topic", "pending")


def test_same_word_from_two_devices_merges_and_fills_an_empty_note(learner):
    learner.add_word("Candid")
    learner.add_word("candid", note="From a podcast")
    learner.add_word("CANDID", note="From a book")

    (word,) = learner.pull()["words"]
    assert (word["text"], word["note"]) == ("Candid", "From a podcast")


def test_edits_win_per_field(learner):
    word_id = learner.add_word("candid")

    learner.update_word(word_id, editedDefinition="honest", note="first")
    learner.update_word(word_id, note="second")

    word = learner.pull_word(word_id)
    assert (word["editedDefinition"], word["note"]) == ("honest", "second")


def test_null_clears_an_edit(learner):
    word_id = learner.add_word("candid")
    learner.update_word(word_id, editedExamples=["Be candid."])

    learner.update_word(word_id, editedExamples=None)

    assert learner.pull_word(word_id)["editedExamples"] is None


def test_text_round_trips_unchanged(learner):
    word_id = learner.add_word("candid")
    text = "'); DROP TABLE words; -- %s {a,b} \\ \"\n\N{FIRE}"

    learner.update_word(word_id, note=text, editedExamples=[text, "NULL"])

    word = learner.pull_word(word_id)
    assert (word["note"], word["editedExamples"]) == (text, [text, "NULL"])


def test_edit_does_not_revive_a_deleted_word(learner):
    word_id = learner.add_word("candid")
    learner.delete_word(word_id)

    learner.update_word(word_id, note="late edit")

    assert learner.pull_word(word_id)["isDeleted"]


@pytest.mark.parametrize(
    ("operation_type", "expected_definition"), [("restoreWord", "honest"), ("addWord", None)]
)
def test_restore_keeps_edits_and_adding_again_clears_them(
    learner, operation_type, expected_definition
):
    word_id = learner.add_word("candid")
    learner.update_word(word_id, editedDefinition="honest")
    learner.delete_word(word_id)

    learner.push(learner.build_add_word("candid", type=operation_type))

    word = learner.pull_word(word_id)
    assert (word["isDeleted"], word["editedDefinition"]) == (False, expected_definition)


def test_repeated_operation_is_not_applied_again(learner):
    addition = learner.build_add_word("candid")
    learner.push(addition)
    learner.delete_word(addition["wordId"])

    (result,) = learner.push(addition)

    assert result["status"] == "applied"
    assert learner.pull_word(addition["wordId"])["isDeleted"]


def test_repeated_operation_makes_the_next_pull_return_its_row(learner):
    addition = learner.build_add_word("candid")
    learner.push(addition)
    revision = learner.pull()["revision"]

    learner.push(addition)

    assert len(learner.pull(revision)["words"]) == 1


def test_review_event_is_stored_once_and_round_trips(learner):
    event = build_review_event(learner.add_word("candid"))

    learner.push(*(build_operation("addReviewEvent", event=event) for _ in range(2)))
    learner.push(build_operation("addReviewEvent", event=event | {"type": "forgot"}))

    assert learner.pull()["reviewEvents"] == [event]


def test_timestamp_with_an_extreme_offset_is_stored_as_utc(learner):
    event = build_review_event(learner.add_word("candid"), at="2026-03-02T00:00:00.123+23:59")

    learner.push(build_operation("addReviewEvent", event=event))

    assert learner.pull()["reviewEvents"][0]["at"] == "2026-03-01T00:01:00.123Z"


def test_review_event_of_a_deleted_word_is_kept(learner):
    event = build_review_event(learner.add_word("candid"))
    learner.delete_word(event["wordId"])

    learner.push(build_operation("addReviewEvent", event=event))

    assert learner.pull()["reviewEvents"] == [event]


def test_position_follows_the_latest_listening_time(learner, ready_lesson):
    learner.push(build_progress(ready_lesson, 30, "2026-03-02T00:00:00Z"))
    learner.push(build_progress(ready_lesson, 200, "2026-03-01T00:00:00Z"))

    assert learner.get_lesson(ready_lesson["id"])["positionSec"] == 30


def test_delete_lesson_operation_leaves_a_tombstone_and_no_audio(learner, ready_lesson, settings):
    learner.push(build_operation("deleteLesson", lessonId=ready_lesson["id"]))

    assert learner.pull()["lessons"][0]["isDeleted"]
    assert list(settings.audio_directory.iterdir()) == []


def test_settings_merge_per_field(learner):
    learner.push(build_operation("updateSettings", fields={"defaultSpeed": 1.5}))
    learner.push(build_operation("updateSettings", fields={"maxRemindersPerDay": 0}))

    assert learner.pull()["settings"] == {
        "reminderStart": "09:00",
        "reminderEnd": "20:00",
        "maxRemindersPerDay": 0,
        "defaultSpeed": 1.5,
        "autoplayNextLesson": False,
    }


@pytest.mark.parametrize(
    ("fields", "expected_error_code"),
    [
        ({"type": "unknownType"}, "invalid_operation"),
        ({"operationId": "not-a-uuid"}, "invalid_operation"),
        ({"note": "x" * 501}, "invalid_operation"),
        ({"note": "a\x00b"}, "invalid_operation"),
        ({"createdAt": "0001-01-01T00:00:00+14:00"}, "invalid_operation"),
        ({"wordId": str(uuid4())}, "invalid_word_id"),
        ({"type": "deleteWord"}, "not_found"),
    ],
)
def test_invalid_operation_does_not_block_the_next(learner, fields, expected_error_code):
    results = learner.push(
        learner.build_add_word("candid", **fields), learner.build_add_word("thrive")
    )

    assert [result["errorCode"] for result in results] == [expected_error_code, None]
    assert [word["text"] for word in learner.pull()["words"]] == ["thrive"]


def test_lone_surrogate_is_rejected_on_its_own(client, learner):
    body = json.dumps({"operations": [learner.build_add_word("candid", note="\ud83d")]})
    headers = {"Authorization": f"Bearer {learner.token}", "Content-Type": "application/json"}

    response = client.post("/sync/push", content=body, headers=headers)

    assert response.json()["results"][0]["errorCode"] == "invalid_operation"


def test_invalid_word_text_is_rejected(learner):
    assert learner.push(learner.build_add_word("24/7"))[0]["errorCode"] == "invalid_word"


def test_rejection_returns_the_server_row(learner):
    word_id = learner.add_word("candid", note="original")

    result = learner.update_word(word_id, note="x" * 501)

    assert (result["status"], result["word"]["note"]) == ("rejected", "original")


def test_word_limit_counts_live_words(learner, monkeypatch):
    monkeypatch.setattr(batch, "MAX_WORDS_PER_ACCOUNT", 2)
    word_id = learner.add_word("one")

    results = learner.push(
        learner.build_add_word("two"),
        learner.build_add_word("three"),
        build_operation("deleteWord", wordId=word_id),
        learner.build_add_word("four"),
    )

    assert [result["errorCode"] for result in results] == [None, "word_limit_reached", None, None]
