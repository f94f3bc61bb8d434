"""Every stored file is named by a lesson or by a scheduled deletion, so no crash can orphan it."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from earword.audio_storage.models import AudioDeletionRow
from earword.audio_storage.storage import AudioStorage
from earword.database import SessionFactory

DELETION_BATCH_SIZE = 100


def schedule_audio_deletion(
    session: Session, audio_key: str, delay: timedelta = timedelta(0)
) -> None:
    session.add(AudioDeletionRow(audio_key=audio_key, due_at=datetime.now(UTC) + delay))


def cancel_audio_deletion(session: Session, audio_key: str) -> None:
    session.execute(delete(AudioDeletionRow).filter_by(audio_key=audio_key))


def delete_due_audio(session_factory: SessionFactory, audio_storage: AudioStorage) -> None:
    while True:
        with session_factory.begin() as session:
            deletions = session.scalars(
                select(AudioDeletionRow)
                .where(AudioDeletionRow.due_at <= datetime.now(UTC))
                .limit(DELETION_BATCH_SIZE)
                .with_for_update(skip_locked=True)
            ).all()
            for deletion in deletions:
                audio_storage.delete_file(deletion.audio_key)
                session.delete(deletion)
                # A batch of slow deletions would otherwise exceed the idle transaction timeout.
                session.flush()
        if len(deletions) < DELETION_BATCH_SIZE:
            return
