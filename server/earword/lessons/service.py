from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, undefer

from earword.accounts.models import UserRow
from earword.audio_storage.deletions import schedule_audio_deletion
from earword.database import is_in_ids
from earword.errors import NotFoundError
from earword.lessons.deadline import fail_overdue_lessons
from earword.lessons.errors import TooFewWordsError
from earword.lessons.leases import mark_lesson_queued
from earword.lessons.lesson_word import MIN_LESSON_WORD_COUNT, LessonWord
from earword.lessons.models import LessonRow
from earword.lessons.quota import check_lesson_limits
from earword.lessons.schemas import CreateLessonRequest, LessonDetail, LessonRecord, WordProgress
from earword.lessons.script.title import build_lesson_title
from earword.lessons.snapshots import load_required_snapshots, load_usable_snapshots
from earword.words.models import WordRow

SELECT_LESSONS = select(LessonRow).where(
    LessonRow.user_id == bindparam("user_id"), is_in_ids(LessonRow.id)
)
SELECT_FULL_LESSON = SELECT_LESSONS.options(undefer(LessonRow.transcript))
SELECT_LIVE_WORD_IDS = select(WordRow.id).where(
    WordRow.user_id == bindparam("user_id"), is_in_ids(WordRow.id), ~WordRow.is_deleted
)


def load_lessons(
    session: Session, user_id: UUID, lesson_ids: Collection[UUID]
) -> dict[UUID, LessonRow]:
    """Return the user's lessons, tombstones included."""
    if not lesson_ids:
        return {}
    lessons = session.scalars(SELECT_LESSONS, {"user_id": user_id, "ids": list(lesson_ids)})
    return {lesson.id: lesson for lesson in lessons}


def find_lesson(session: Session, user_id: UUID, lesson_id: UUID) -> LessonRow | None:
    """Return the lesson or its tombstone, after failing it if it is overdue."""
    lesson = session.scalar(SELECT_FULL_LESSON, {"user_id": user_id, "ids": [lesson_id]})
    if lesson and lesson.status == "generating":
        fail_overdue_lessons(session, user_id)
    return lesson


def load_lesson(
    session: Session, user_id: UUID, lesson_id: UUID, *, include_deleted: bool = False
) -> LessonRow:
    lesson = find_lesson(session, user_id, lesson_id)
    if lesson is None or (lesson.is_deleted and not include_deleted):
        raise NotFoundError(f"Lesson {lesson_id} does not exist.")
    return lesson


def add_lesson(session: Session, user: UserRow, request: CreateLessonRequest) -> LessonRow:
    check_lesson_limits(session, user)
    snapshots = load_required_snapshots(session, user.id, request.word_ids, request.word_progress)
    lesson = LessonRow(
        user_id=user.id,
        id=request.id,
        target_minutes=request.target_minutes,
        transcript=[],
        position_sec=0,
        created_at=datetime.now(UTC),
        is_deleted=False,
    )
    start_generation(user, lesson, snapshots)
    session.add(lesson)
    return lesson


def restart_generation(session: Session, user: UserRow, lesson: LessonRow) -> None:
    """Generate a failed lesson again from its remaining words, with their latest edits."""
    progress = WordProgress.from_rows(lesson.word_snapshots)
    snapshots = load_usable_snapshots(session, user.id, lesson.word_ids, progress)
    if len(snapshots) < MIN_LESSON_WORD_COUNT:
        raise TooFewWordsError(
            f"A lesson needs {MIN_LESSON_WORD_COUNT} words, and {len(snapshots)} remain."
        )
    check_lesson_limits(session, user)
    start_generation(user, lesson, snapshots)


def start_generation(user: UserRow, lesson: LessonRow, snapshots: list[LessonWord]) -> None:
    lesson.title = build_lesson_title(snapshots)
    lesson.word_snapshots = snapshots
    lesson.status = "generating"
    lesson.error_code = None
    lesson.generation_started_at = datetime.now(UTC)
    lesson.attempt_count = 0
    mark_lesson_queued(user, lesson)


def mark_lesson_deleted(session: Session, user: UserRow, lesson: LessonRow) -> None:
    """Reduce the lesson to a tombstone, which still counts against the quota if it was ready."""
    if lesson.status == "generating":
        lesson.end_generation("failed", "cancelled")
    if lesson.audio_key:
        schedule_audio_deletion(session, lesson.audio_key)
    lesson.audio_key = None
    lesson.title = ""
    lesson.word_snapshots = []
    lesson.transcript = []
    lesson.is_deleted = True
    lesson.revision = user.allocate_revision()


def build_lesson_detail(session: Session, lesson: LessonRow, audio_url: str | None) -> LessonDetail:
    parameters = {"user_id": lesson.user_id, "ids": lesson.word_ids}
    live_word_ids = set(session.scalars(SELECT_LIVE_WORD_IDS, parameters))
    record = LessonRecord.from_row(lesson)
    record.word_ids = [word_id for word_id in record.word_ids if word_id in live_word_ids]
    return LessonDetail(**dict(record), transcript=lesson.transcript, audio_url=audio_url)
