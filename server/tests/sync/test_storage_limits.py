import pytest
from sqlalchemy import select

from earword.sync import push, storage_limits
from earword.sync.models import ProcessedOperationRow
from tests.factories import build_operation, build_review_event


@pytest.fixture(autouse=True)
def small_limits(monkeypatch):
    monkeypatch.setattr(storage_limits, "MAX_WORD_ROW_COUNT", 2)
    monkeypatch.setattr(storage_limits, "MAX_REVIEW_EVENT_COUNT", 2)
    monkeypatch.setattr(push, "MAX_PROCESSED_OPERATION_COUNT", 3)


def build_reviews(word_id, event_count):
    return [
        build_operation("addReviewEvent", event=build_review_event(word_id))
        for _ in range(event_count)
    ]


def post_operations(learner, *operations):
    return learner.post("/sync/push", json={"operations": operations})


def load_stored_operation_ids(session_factory, learner):
    with session_factory() as session:
        statement = select(ProcessedOperationRow.id).filter_by(user_id=learner.id)
        return set(map(str, session.scalars(statement)))


def test_review_event_beyond_the_limit_returns_429(learner):
    word_id = learner.add_word("candid")
    learner.push(*build_reviews(word_id, 2))

    response = post_operations(learner, *build_reviews(word_id, 1))

    assert (response.status_code, response.json()["code"]) == (429, "storage_limit_reached")


def test_deleted_words_count_against_the_limit(learner):
    learner.delete_word(learner.add_word("one"))
    learner.delete_word(learner.add_word("two"))

    response = post_operations(learner, learner.build_add_word("three"))

    assert (response.status_code, response.json()["code"]) == (429, "storage_limit_reached")


def test_refused_push_stores_nothing(learner):
    addition = learner.build_add_word("candid")

    post_operations(learner, addition, *build_reviews(addition["wordId"], 3))

    page = learner.pull()
    assert (page["words"], page["reviewEvents"]) == ([], [])


def test_refused_push_applies_after_the_limit_is_raised(learner, monkeypatch):
    addition = learner.build_add_word("candid")
    operations = [addition, *build_reviews(addition["wordId"], 3)]
    post_operations(learner, *operations)
    monkeypatch.setattr(storage_limits, "MAX_REVIEW_EVENT_COUNT", 3)

    learner.push(*operations)

    assert len(learner.pull()["reviewEvents"]) == 3


def test_stored_events_can_be_uploaded_again_at_the_limit(learner):
    reviews = build_reviews(learner.add_word("candid"), 2)
    learner.push(*reviews)

    results = learner.push(
        *(build_operation("addReviewEvent", event=review["event"]) for review in reviews)
    )

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_stored_words_can_be_uploaded_again_at_the_limit(learner):
    learner.add_word("live")
    learner.delete_word(learner.add_word("deleted"))

    results = learner.push(learner.build_add_word("live"), learner.build_add_word("deleted"))

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_only_the_latest_operation_ids_are_stored(learner, session_factory):
    operations = [learner.build_add_word("candid") for _ in range(5)]

    learner.push(*operations[:2])
    learner.push(*operations[2:])

    expected_ids = {operation["operationId"] for operation in operations[2:]}
    assert load_stored_operation_ids(session_factory, learner) == expected_ids


def test_eviction_keeps_the_operation_ids_of_other_accounts(
    learner, other_learner, session_factory
):
    addition = other_learner.build_add_word("candid")
    other_learner.push(addition)

    learner.push(*(learner.build_add_word("candid") for _ in range(5)))

    assert load_stored_operation_ids(session_factory, other_learner) == {addition["operationId"]}


def test_applied_review_events_store_no_operation_id(learner, session_factory):
    addition = learner.build_add_word("candid")

    learner.push(addition, *build_reviews(addition["wordId"], 2))

    assert load_stored_operation_ids(session_factory, learner) == {addition["operationId"]}


def test_repeated_push_stores_its_review_events_once(learner):
    reviews = build_reviews(learner.add_word("candid"), 2)
    learner.push(*reviews)

    learner.push(*reviews)

    assert len(learner.pull()["reviewEvents"]) == 2
