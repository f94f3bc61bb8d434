"""No failure may leave a stuck lesson, a double charge or an orphaned file."""

import os
import shutil
import tempfile
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from earword.audio_storage.deletions import delete_due_audio
from earword.audio_storage.directory import DirectoryAudioStorage
from earword.audio_storage.models import AudioDeletionRow
from earword.lessons.deadline import GENERATION_DEADLINE
from earword.lessons.generation import delete_abandoned_scratch_directories
from earword.lessons.leases import MAX_ATTEMPT_COUNT, requeue_expired_lessons
from earword.lessons.models import LessonRow
from earword.speech import SpeechError
from tests.factories import update_rows


class WorkerKilled(BaseException):
    """Not an Exception, so that none of the job's error handling runs."""


class StorageKilledAfterUpload(DirectoryAudioStorage):
    def save_file(self, audio_key, source_path):
        super().save_file(audio_key, source_path)
        raise WorkerKilled


@pytest.fixture
def lesson_id(learner, adapters):
    lesson_id = learner.create_lesson()
    adapters.lesson_queue.messages.clear()
    return lesson_id


@pytest.fixture
def run_job(generator, learner, lesson_id):
    return lambda: generator.generate_lesson(learner.id, lesson_id)


@pytest.fixture
def run_killed_job(generator, learner, lesson_id, settings):
    storage = StorageKilledAfterUpload(settings.audio_directory, settings.secret_key)

    def run():
        with pytest.raises(WorkerKilled):
            replace(generator, audio_storage=storage).generate_lesson(learner.id, lesson_id)

    return run


@pytest.fixture
def expire_leases(session_factory, adapters):
    def expire():
        update_rows(session_factory, LessonRow, lease_expires_at=datetime.now(UTC))
        requeue_expired_lessons(session_factory, adapters.lesson_queue)

    return expire


@pytest.fixture
def count_remaining_files(session_factory, adapters, settings):
    """Counts the audio files that remain once every scheduled deletion has run."""

    def count():
        update_rows(session_factory, AudioDeletionRow, due_at=datetime.now(UTC))
        delete_due_audio(session_factory, adapters.audio_storage)
        return len(list(settings.audio_directory.glob("*")))

    return count


def pass_deadline(session_factory):
    started_at = datetime.now(UTC) - GENERATION_DEADLINE
    update_rows(session_factory, LessonRow, generation_started_at=started_at)


def test_lost_message_is_sent_again(learner, lesson_id, expire_leases, adapters):
    expire_leases()

    assert adapters.lesson_queue.messages == [(learner.id, lesson_id)]


def test_unexpired_lease_is_left_alone(lesson_id, session_factory, adapters):
    requeue_expired_lessons(session_factory, adapters.lesson_queue)

    assert adapters.lesson_queue.messages == []


def test_duplicate_messages_generate_once(learner, run_job, renderer, count_remaining_files):
    renderer.interruption = run_job

    run_job()
    run_job()

    assert (renderer.render_count, count_remaining_files()) == (1, 1)
    assert learner.get_remaining_lesson_count() == 2


def test_killed_worker_is_replaced_without_a_second_charge_or_file(
    learner, lesson_id, run_killed_job, expire_leases, run_job, count_remaining_files
):
    run_killed_job()

    expire_leases()
    run_job()

    assert learner.get_lesson(lesson_id)["status"] == "ready"
    assert (learner.get_remaining_lesson_count(), count_remaining_files()) == (2, 1)


def test_lesson_that_kills_every_worker_fails(
    learner, lesson_id, run_killed_job, expire_leases, count_remaining_files
):
    for _ in range(MAX_ATTEMPT_COUNT):
        run_killed_job()
        expire_leases()

    assert learner.get_lesson(lesson_id)["errorCode"] == "worker_lost"
    assert (learner.get_remaining_lesson_count(), count_remaining_files()) == (3, 0)


def test_stalled_attempt_cannot_publish_over_its_successor(
    client, learner, lesson_id, run_job, renderer, expire_leases, count_remaining_files
):
    successor_urls = []

    def run_successor():
        expire_leases()
        run_job()
        successor_urls.append(learner.get_lesson(lesson_id)["audioUrl"])

    renderer.interruption = run_successor

    run_job()

    assert count_remaining_files() == 1
    assert client.get(successor_urls[0]).status_code == 200


def test_attempt_whose_lease_expired_cannot_publish(
    learner, lesson_id, run_job, renderer, expire_leases, count_remaining_files
):
    renderer.interruption = expire_leases

    run_job()

    lesson = learner.get_lesson(lesson_id)
    assert (lesson["generationStep"], count_remaining_files()) == ("queued", 0)


def test_deleting_the_lesson_mid_generation_leaves_no_file_or_charge(
    learner, lesson_id, run_job, renderer, settings
):
    renderer.interruption = lambda: learner.delete(f"/lessons/{lesson_id}")

    run_job()

    assert learner.pull()["lessons"][0]["isDeleted"]
    assert learner.get_remaining_lesson_count() == 3
    assert list(settings.audio_directory.iterdir()) == []


def test_deleting_the_account_mid_generation_leaves_no_file(learner, run_job, renderer, settings):
    renderer.interruption = lambda: learner.delete("/account")

    run_job()

    assert list(settings.audio_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("error", "expected_error_code"),
    [(SpeechError("flite crashed"), "speech_failed"), (OSError("disk full"), "generation_failed")],
)
def test_error_fails_the_lesson_and_costs_nothing(
    learner, lesson_id, run_job, renderer, error, expected_error_code
):
    def raise_error():
        raise error

    renderer.interruption = raise_error

    run_job()

    lesson = learner.get_lesson(lesson_id)
    assert (lesson["status"], lesson["errorCode"]) == ("failed", expected_error_code)
    assert learner.get_remaining_lesson_count() == 3


def test_exhausted_connection_pool_leaves_the_lesson_to_another_attempt(
    learner, lesson_id, run_job, renderer
):
    def raise_error():
        raise PoolTimeoutError

    renderer.interruption = raise_error

    with pytest.raises(PoolTimeoutError):
        run_job()

    assert learner.get_lesson(lesson_id)["status"] == "generating"


def test_deadline_holds_for_a_repeated_request_with_no_worker(learner, lesson_id, session_factory):
    pass_deadline(session_factory)

    assert learner.request_lesson(id=str(lesson_id)).json()["errorCode"] == "timeout"


def test_overdue_lesson_can_be_retried_with_no_worker(
    learner, lesson_id, session_factory, adapters
):
    pass_deadline(session_factory)

    learner.post(f"/lessons/{lesson_id}/retry")

    assert adapters.lesson_queue.messages == [(learner.id, lesson_id)]


def test_deadline_holds_for_polling_with_no_worker(learner, lesson_id, session_factory):
    pass_deadline(session_factory)

    assert learner.get_lesson(lesson_id)["errorCode"] == "timeout"


def test_deadline_holds_for_sync_with_no_worker(learner, lesson_id, session_factory):
    revision = learner.pull()["revision"]
    pass_deadline(session_factory)

    assert learner.pull(revision)["lessons"][0]["errorCode"] == "timeout"


def test_overdue_lesson_is_refunded_with_no_worker(learner, lesson_id, session_factory):
    pass_deadline(session_factory)

    assert learner.get_remaining_lesson_count() == 3


def test_attempt_that_finishes_after_the_deadline_cannot_publish(
    learner, lesson_id, run_job, renderer, session_factory, count_remaining_files
):
    renderer.interruption = lambda: pass_deadline(session_factory)

    run_job()

    assert (learner.get_lesson(lesson_id)["errorCode"], count_remaining_files()) == ("timeout", 0)


def test_only_old_scratch_directories_are_deleted(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    for name in ("earword-lesson-old", "earword-lesson-new", "unrelated-old"):
        (tmp_path / name).mkdir()
    for directory in tmp_path.glob("*-old"):
        os.utime(directory, (0, 0))

    delete_abandoned_scratch_directories()

    assert {path.name for path in tmp_path.iterdir()} == {"earword-lesson-new", "unrelated-old"}


def test_scratch_directory_of_another_user_is_skipped(tmp_path, monkeypatch):
    def deny_removal(directory):
        raise PermissionError(directory)

    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    monkeypatch.setattr(shutil, "rmtree", deny_removal)
    directory = tmp_path / "earword-speech-old"
    directory.mkdir()
    os.utime(directory, (0, 0))

    delete_abandoned_scratch_directories()

    assert directory.exists()
