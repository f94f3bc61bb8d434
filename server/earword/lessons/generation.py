"""The worker's job: claim a lesson, render it, store its audio and publish the result."""

import hashlib
import logging
import shutil
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory, gettempdir
from uuid import UUID

from sqlalchemy.orm import Session

from earword.audio_storage.deletions import cancel_audio_deletion
from earword.audio_storage.storage import AudioStorage
from earword.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory
from earword.lessons.leases import (
    ABANDONED_FILE_RETENTION,
    Attempt,
    claim_lesson,
    lock_generating_lesson,
    renew_lease,
)
from earword.lessons.lesson_word import LessonWord
from earword.lessons.models import LessonRow
from earword.lessons.rendering import RenderedLesson, ReportProgress
from earword.speech import SpeechError, SpeechSynthesizer

logger = logging.getLogger(__name__)

SCRATCH_DIRECTORY_PATTERNS = ("earword-lesson-*", "earword-speech-*")

LessonRenderer = Callable[
    [Sequence[LessonWord], int, int, SpeechSynthesizer, Path, ReportProgress], RenderedLesson
]


class AttemptSupersededError(Exception):
    """The lesson was deleted, became overdue, or passed to another attempt."""


@dataclass(frozen=True)
class LessonGenerator:
    session_factory: SessionFactory
    audio_storage: AudioStorage
    synthesizer: SpeechSynthesizer
    render_lesson: LessonRenderer

    def generate_lesson(self, user_id: UUID, lesson_id: UUID) -> None:
        with self.session_factory.begin() as session:
            attempt = claim_lesson(session, user_id, lesson_id)
        if attempt is None:
            return
        try:
            self._run_attempt(attempt)
        except AttemptSupersededError:
            logger.info("Attempt %s of lesson %s was superseded", attempt.id, lesson_id)
            self.audio_storage.delete_file(attempt.audio_key)
        except DATABASE_UNAVAILABLE_ERRORS:
            # The lease expires, and the lesson is requeued once the database is back.
            raise
        except Exception as error:
            logger.exception("Lesson %s failed", lesson_id)
            error_code = "speech_failed" if isinstance(error, SpeechError) else "generation_failed"
            with suppress(AttemptSupersededError), self._update_lesson(attempt) as (_, lesson):
                lesson.end_generation("failed", error_code)

    def _run_attempt(self, attempt: Attempt) -> None:
        with TemporaryDirectory(prefix="earword-lesson-") as scratch_directory:
            audio_path = Path(scratch_directory, "lesson.m4a")
            rendered_lesson = self.render_lesson(
                attempt.words,
                attempt.target_minutes,
                attempt.lesson_id.int,
                self.synthesizer,
                audio_path,
                partial(self._report_progress, attempt),
            )
            audio = audio_path.read_bytes()
            self.audio_storage.save_file(attempt.audio_key, audio_path)
        with self._update_lesson(attempt) as (session, lesson):
            lesson.end_generation("ready")
            lesson.transcript = rendered_lesson.transcript
            lesson.duration_sec = rendered_lesson.duration_sec
            lesson.audio_key = attempt.audio_key
            lesson.audio_size_bytes = len(audio)
            lesson.audio_sha256 = hashlib.sha256(audio).hexdigest()
            cancel_audio_deletion(session, attempt.audio_key)

    def _report_progress(self, attempt: Attempt, progress_percent: int) -> None:
        with self._update_lesson(attempt) as (_, lesson):
            lesson.generation_step = "audio"
            lesson.progress_percent = progress_percent

    @contextmanager
    def _update_lesson(self, attempt: Attempt) -> Iterator[tuple[Session, LessonRow]]:
        """Renew the lease and yield the lesson, provided that the attempt is still current."""
        with self.session_factory.begin() as session:
            locked_rows = lock_generating_lesson(session, attempt.user_id, attempt.lesson_id)
            if locked_rows is None or locked_rows[1].attempt_id != attempt.id:
                raise AttemptSupersededError
            user, lesson = locked_rows
            renew_lease(user, lesson)
            yield session, lesson


def delete_abandoned_scratch_directories() -> None:
    """Remove the temporary files that killed workers left on this machine."""
    cutoff = time.time() - ABANDONED_FILE_RETENTION.total_seconds()
    for pattern in SCRATCH_DIRECTORY_PATTERNS:
        for directory in Path(gettempdir()).glob(pattern):
            # A running job can remove its directory at any moment, and another user can own one.
            with suppress(FileNotFoundError, PermissionError):
                if directory.stat().st_mtime < cutoff:
                    shutil.rmtree(directory)
