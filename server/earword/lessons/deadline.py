"""The API enforces the deadline whenever it reads lessons, so it holds with no worker alive."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, func, literal_column, select
from sqlalchemy.orm import Session

from earword.accounts.users import lock_user
from earword.lessons.models import LessonRow

GENERATION_DEADLINE = timedelta(minutes=5)

IS_OVERDUE = and_(
    LessonRow.user_id == bindparam("user_id"),
    # Inlined, so that a prepared statement can use the partial index.
    LessonRow.status == literal_column("'generating'"),
    LessonRow.generation_started_at <= func.statement_timestamp() - GENERATION_DEADLINE,
)
SELECT_OVERDUE_LESSONS = select(LessonRow).where(IS_OVERDUE)


def fail_overdue_lessons(session: Session, user_id: UUID) -> None:
    parameters = {"user_id": user_id}
    if session.scalar(SELECT_OVERDUE_LESSONS, parameters) is None:
        return
    user = lock_user(session, user_id)
    for lesson in session.scalars(
        SELECT_OVERDUE_LESSONS, parameters, execution_options={"populate_existing": True}
    ).all():
        lesson.end_generation("failed", "timeout")
        lesson.revision = user.allocate_revision()
    session.flush()
