"""Runs the API and a Celery worker process together, with real speech."""

import hashlib
import io
import os
import subprocess
import sys
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import av
import pytest
from sqlalchemy import func, select, text

from earword.audio_storage.deletions import schedule_audio_deletion
from earword.audio_storage.models import AudioDeletionRow
from earword.broker import create_celery_app
from earword.lessons.models import LessonRow
from earword.lessons.queue import CeleryLessonQueue
from earword.sync.models import ProcessedOperationRow
from earword.worker import create_worker_adapters, create_worker_app
from tests.factories import LESSON_WORD_TEXTS, update_rows
from tests.outages import interrupt_database
from tests.polling import wait_until


@pytest.fixture
def celery_app(settings):
    with create_celery_app(settings) as celery_app:
        yield celery_app


@pytest.fixture
def adapters(adapters, celery_app):
    return replace(adapters, lesson_queue=CeleryLessonQueue(celery_app))


@pytest.fixture
def start_worker(settings, tmp_path):
    processes = []
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "EARWORD_AUDIO_DIRECTORY": str(settings.audio_directory),
        "EARWORD_REDIS_URL": "",
        "EARWORD_S3_BUCKET": "",
        # Several times faster than the default voice, and the job is the same.
        "EARWORD_SECOND_VOICE": "flite:slt",
        "TMPDIR": str(tmp_path),
    }

    def start():
        command = [sys.executable, "-m", "celery", "--quiet", "-A", "dev.worker", "worker"]
        processes.append(subprocess.Popen(command, cwd=Path(__file__).parents[1], env=environment))
        return processes[-1]

    yield start
    for process in processes:
        process.kill()
        process.wait()


def test_lesson_plays_after_its_first_worker_is_killed(
    client, learner, start_worker, session_factory, celery_app, settings
):
    lesson_id = learner.create_lesson()
    first_worker = start_worker()
    wait_until(lambda: learner.get_lesson(lesson_id)["generationStep"] != "queued")

    first_worker.kill()
    first_worker.wait()
    update_rows(session_factory, LessonRow, lease_expires_at=datetime.now(UTC))
    start_worker()
    celery_app.send_task("recover_lessons")
    wait_until(lambda: learner.get_lesson(lesson_id)["status"] != "generating", timeout_sec=180)

    lesson = learner.get_lesson(lesson_id)
    audio = client.get(lesson["audioUrl"]).content
    assert hashlib.sha256(audio).hexdigest() == lesson["audioSha256"]
    with av.open(io.BytesIO(audio)) as container:
        assert container.duration / av.time_base == pytest.approx(lesson["durationSec"], abs=0.2)
    assert len(list(settings.audio_directory.iterdir())) == 1
    assert learner.get_remaining_lesson_count() == 2


def test_recovery_task_runs_after_a_backlog_of_three_minutes(
    learner, start_worker, session_factory, celery_app, settings
):
    lesson_id = learner.create_lesson()
    update_rows(session_factory, LessonRow, attempt_id=uuid4(), lease_expires_at=datetime.now(UTC))
    worker_app = create_worker_app(settings, create_worker_adapters(settings, store_clients={}))
    expiry_sec = worker_app.conf.beat_schedule["recover_lessons()"]["options"]["expires"]
    sent_at = datetime.now(UTC) - timedelta(minutes=3)

    celery_app.send_task("recover_lessons", expires=sent_at + timedelta(seconds=expiry_sec))
    start_worker()

    wait_until(lambda: learner.get_lesson(lesson_id)["generationStep"] != "queued")


def test_worker_and_publisher_resume_after_a_database_outage(
    start_worker, session_factory, celery_app, adapters, settings
):
    def run_recovery_task():
        audio_path = settings.audio_directory / "unreferenced.m4a"
        adapters.audio_storage.save_file(audio_path.name, Path(__file__))
        with session_factory.begin() as session:
            schedule_audio_deletion(session, audio_path.name)
        celery_app.send_task("recover_lessons")
        wait_until(lambda: not audio_path.exists())
        with session_factory() as session:
            wait_until(lambda: not session.scalar(select(AudioDeletionRow.audio_key)))

    worker = start_worker()
    run_recovery_task()

    with interrupt_database(settings.database_url):
        # The queue logs the failure; the request that enqueues a lesson must still succeed.
        adapters.lesson_queue.enqueue_lesson(uuid4(), uuid4())
    run_recovery_task()

    assert worker.poll() is None


def test_pruning_deletes_delivered_messages_and_old_operations(learner, session_factory, settings):
    learner.create_lesson()
    update_rows(
        session_factory, ProcessedOperationRow, processed_at=datetime(2000, 1, 1, tzinfo=UTC)
    )
    with session_factory.begin() as session:
        session.execute(text("UPDATE kombu_message SET visible = false"))
    learner.create_lesson()

    worker_app = create_worker_app(settings, create_worker_adapters(settings, store_clients={}))
    worker_app.tasks["prune_expired_data"]()

    with session_factory() as session:
        assert session.scalars(text("SELECT visible FROM kombu_message")).all() == [True]
        assert session.scalar(select(func.count(ProcessedOperationRow.id))) == len(
            LESSON_WORD_TEXTS
        )
