"""The quota is derived from the lesson rows, so a lesson can never be charged twice."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from earword.accounts.models import UserRow
from earword.lessons.deadline import fail_overdue_lessons
from earword.lessons.errors import LessonLimitReachedError, TooManyActiveLessonsError
from earword.lessons.models import LessonRow
from earword.lessons.schemas import LessonQuota

FREE_LESSONS_PER_WEEK = 3
QUOTA_WINDOW = timedelta(days=7)
# Bounds one account's share of the queue.
MAX_ACTIVE_LESSON_COUNT = 3
ACTIVE_LESSON_RETRY_AFTER_SEC = 15


def get_lesson_quota(session: Session, user: UserRow) -> LessonQuota:
    fail_overdue_lessons(session, user.id)
    if user.entitlement == "premium":
        return LessonQuota(weekly_limit=None, remaining_count=None, next_available_at=None)
    charge_times = session.scalars(
        select(LessonRow.generation_started_at)
        .where(
            LessonRow.user_id == user.id,
            LessonRow.status != "failed",
            LessonRow.generation_started_at > datetime.now(UTC) - QUOTA_WINDOW,
        )
        .order_by(LessonRow.generation_started_at.desc())
        .limit(FREE_LESSONS_PER_WEEK)
    ).all()
    remaining_count = FREE_LESSONS_PER_WEEK - len(charge_times)
    return LessonQuota(
        weekly_limit=FREE_LESSONS_PER_WEEK,
        remaining_count=remaining_count,
        next_available_at=None if remaining_count else charge_times[-1] + QUOTA_WINDOW,
    )


def check_lesson_limits(session: Session, user: UserRow) -> None:
    """Raise unless the locked user may start generating a lesson."""
    quota = get_lesson_quota(session, user)
    if quota.next_available_at:
        raise LessonLimitReachedError(
            f"A free account can generate {FREE_LESSONS_PER_WEEK} lessons per week.",
            quota.next_available_at,
        )
    active_count = session.execute(
        select(func.count()).where(LessonRow.user_id == user.id, LessonRow.status == "generating")
    ).scalar_one()
    if active_count >= MAX_ACTIVE_LESSON_COUNT:
        raise TooManyActiveLessonsError(
            f"An account can generate {MAX_ACTIVE_LESSON_COUNT} lessons at a time.",
            ACTIVE_LESSON_RETRY_AFTER_SEC,
        )
