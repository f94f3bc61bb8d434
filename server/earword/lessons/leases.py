"""State changes of a generation job. Each one happens under the user's lock.

A generating lesson always has a lease: a queued one until a worker claims it, a claimed one until
the worker next reports progress. An expired lease means that the message or the worker was lost.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from earword.accounts.models import UserRow
from earword.accounts.users import try_lock_user
from earword.audio_storage.deletions import schedule_audio_deletion
from earword.database import SessionFactory
from earword.lessons.deadline import GENERATION_DEADLINE, fail_overdue_lessons
from earword.lessons.lesson_word import LessonWord
from earword.lessons.models import LessonRow
from earword.lessons.queue import LessonQueue

QUEUED_LEASE_DURATION = timedelta(seconds=20)
CLAIMED_LEASE_DURATION = timedelta(seconds=45)
MAX_ATTEMPT_COUNT = 3
# Longer than any attempt that may still publish.
ABANDONED_FILE_RETENTION = 2 * GENERATION_DEADLINE


@dataclass(frozen=True)
class Attempt:
    id: UUID
    user_id: UUID
    lesson_id: UUID
    words: list[LessonWord]
    target_minutes: int

    @property
    def audio_key(self) -> str:
        return f"{self.id}.m4a"


def mark_lesson_queued(user: UserRow, lesson: LessonRow) -> None:
    lesson.generation_step = "queued"
    lesson.progress_percent = 0
    lesson.attempt_id = None
    lesson.lease_expires_at = datetime.now(UTC) + QUEUED_LEASE_DURATION
    lesson.revision = user.allocate_revision()


def renew_lease(user: UserRow, lesson: LessonRow) -> None:
    lesson.lease_expires_at = datetime.now(UTC) + CLAIMED_LEASE_DURATION
    lesson.revision = user.allocate_revision()


def lock_generating_lesson(
    session: Session, user_id: UUID, lesson_id: UUID
) -> tuple[UserRow, LessonRow] | None:
    """Return None if the lesson has finished, is overdue, or was deleted with its account."""
    user = try_lock_user(session, user_id)
    if user is None:
        return None
    fail_overdue_lessons(session, user_id)
    lesson = session.get(LessonRow, (user_id, lesson_id))
    return (user, lesson) if lesson and lesson.status == "generating" else None


def claim_lesson(session: Session, user_id: UUID, lesson_id: UUID) -> Attempt | None:
    """Return None unless the lesson is queued, which makes a duplicate message harmless."""
    locked_rows = lock_generating_lesson(session, user_id, lesson_id)
    if locked_rows is None:
        return None
    user, lesson = locked_rows
    if lesson.attempt_id:
        return None
    attempt = Attempt(uuid4(), user_id, lesson_id, lesson.word_snapshots, lesson.target_minutes)
    lesson.attempt_id = attempt.id
    lesson.attempt_count += 1
    lesson.generation_step = "script"
    renew_lease(user, lesson)
    # Publishing cancels this. Otherwise it removes the file of a worker killed after its upload.
    schedule_audio_deletion(session, attempt.audio_key, ABANDONED_FILE_RETENTION)
    return attempt


def release_expired_lease(session: Session, user_id: UUID, lesson_id: UUID) -> bool:
    """Return whether the lesson is queued again and needs a new message."""
    locked_rows = lock_generating_lesson(session, user_id, lesson_id)
    if locked_rows is None:
        return False
    user, lesson = locked_rows
    if lesson.lease_expires_at and lesson.lease_expires_at > datetime.now(UTC):
        return False
    if lesson.attempt_count >= MAX_ATTEMPT_COUNT:
        lesson.end_generation("failed", "worker_lost")
        lesson.revision = user.allocate_revision()
        return False
    mark_lesson_queued(user, lesson)
    return True


def requeue_expired_lessons(session_factory: SessionFactory, lesson_queue: LessonQueue) -> None:
    with session_factory.begin() as session:
        expired_keys = session.execute(
            select(LessonRow.user_id, LessonRow.id).where(
                LessonRow.status == "generating", LessonRow.lease_expires_at <= datetime.now(UTC)
            )
        ).all()
    for user_id, lesson_id in expired_keys:
        with session_factory.begin() as session:
            is_queued = release_expired_lease(session, user_id, lesson_id)
        if is_queued:
            lesson_queue.enqueue_lesson(user_id, lesson_id)
