import random
from concurrent.futures import ThreadPoolExecutor
from itertools import islice, product
from string import ascii_lowercase

import pytest
from sqlalchemy import Engine
from sqlalchemy.event import listen, remove

from earword.sync.pull import SELECT_PAGE_HEADER, WORD_PAGE_SIZE
from tests.factories import build_operation, build_review_event

WORD_TEXTS = ["".join(letters) for letters in islice(product(ascii_lowercase, repeat=3), 3000)]


def test_new_account_has_nothing_to_pull(learner):
    page = learner.pull()

    assert (page["words"], page["lessons"], page["settings"]) == ([], [], None)
    assert (page["revision"], page["hasMore"]) == (0, False)


def test_pull_leaves_out_another_learners_rows(learner, ready_lesson, other_learner):
    texts = ["one", "two", "three"]
    other_learner.add_ready_words(texts)

    page = other_learner.pull()

    assert [word["text"] for word in page["words"]] == texts


def test_pull_returns_only_rows_after_the_cursor(learner):
    learner.add_word("candid")
    learner.push(build_operation("updateSettings", fields={"defaultSpeed": 2}))
    revision = learner.pull()["revision"]
    learner.add_word("thrive")

    page = learner.pull(revision)

    assert ([word["text"] for word in page["words"]], page["settings"]) == (["thrive"], None)


def test_pages_cover_every_row_once(learner):
    texts = WORD_TEXTS[: WORD_PAGE_SIZE + 250]
    for offset in range(0, len(texts), 250):
        additions = [learner.build_add_word(text) for text in texts[offset : offset + 250]]
        event = build_review_event(additions[0]["wordId"])
        learner.push(*additions, build_operation("addReviewEvent", event=event))

    first_page = learner.pull()
    last_page = learner.pull(first_page["revision"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert [word["text"] for word in first_page["words"] + last_page["words"]] == texts
    assert len(first_page["reviewEvents"] + last_page["reviewEvents"]) == len(texts) // 250


def test_incremental_pulls_miss_nothing_during_concurrent_pushes(learner):
    texts = WORD_TEXTS[:80]
    pulled_texts, revision = set(), 0

    with ThreadPoolExecutor(8) as executor:
        pushes = [executor.submit(learner.add_word, text) for text in texts]
        is_finished = False
        while not is_finished:
            is_finished = all(push.done() for push in pushes)
            page = learner.pull(revision)
            pulled_texts |= {word["text"] for word in page["words"]}
            revision = page["revision"]

    assert pulled_texts == set(texts)


@pytest.fixture
def write_during_next_pull():
    """Runs a write after a pull has read its header and before it reads its rows."""
    pending_writes = []

    def run_pending_write(_connection, statement, *_arguments):
        if statement is SELECT_PAGE_HEADER and pending_writes:
            pending_writes.pop()()

    listen(Engine, "after_execute", run_pending_write)
    yield pending_writes.append
    remove(Engine, "after_execute", run_pending_write)


def test_last_page_has_a_word_that_changes_during_the_pull(learner, write_during_next_pull):
    word_id = learner.add_word("candid")
    write_during_next_pull(lambda: learner.update_word(word_id, note="from a podcast"))

    assert [word["note"] for word in learner.pull()["words"]] == ["from a podcast"]


def test_last_page_has_a_lesson_that_finishes_during_the_pull(
    learner, generator, write_during_next_pull
):
    lesson_id = learner.create_lesson()
    write_during_next_pull(lambda: generator.generate_lesson(learner.id, lesson_id))

    assert [lesson["status"] for lesson in learner.pull()["lessons"]] == ["ready"]


def test_batching_and_repeats_do_not_change_the_result(learner, other_learner):
    def build_operations(owner):
        generator = random.Random(7)
        for index in range(60):
            yield owner.build_add_word(
                generator.choice(WORD_TEXTS[:4]),
                type=generator.choice(["addWord", "updateWord", "deleteWord", "restoreWord"]),
                fields={generator.choice(["note", "editedDefinition"]): f"edit {index}"},
            )

    def summarize_words(owner):
        keys = ("text", "note", "editedDefinition", "isDeleted")
        return {tuple(word[key] for key in keys) for word in owner.pull()["words"]}

    learner.push(*build_operations(learner))
    operations = list(build_operations(other_learner))
    for end in range(3, len(operations) + 1, 3):
        other_learner.push(*operations[max(0, end - 8) : end])

    assert summarize_words(learner) == summarize_words(other_learner)


def test_large_pull_is_compressed(learner):
    learner.add_ready_words()

    assert learner.get("/sync/pull?sinceRevision=0").headers["content-encoding"] == "gzip"
