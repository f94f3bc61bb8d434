from sqlalchemy import select
from sqlalchemy.orm import Session

from earword.accounts.models import DeletedUserRow, UserRow
from earword.accounts.schemas import Account, User
from earword.audio_storage.deletions import schedule_audio_deletion
from earword.lessons.models import LessonRow
from earword.lessons.quota import get_lesson_quota


def build_account(session: Session, user: UserRow) -> Account:
    return Account(user=User.from_row(user), lesson_quota=get_lesson_quota(session, user))


def delete_user(session: Session, user: UserRow) -> None:
    """Delete the locked user; foreign keys cascade to all of the user's rows."""
    for audio_key in session.scalars(select(LessonRow.audio_key).filter_by(user_id=user.id)).all():
        if audio_key:
            schedule_audio_deletion(session, audio_key)
    session.delete(user)
    session.add(DeletedUserRow(id=user.id))
