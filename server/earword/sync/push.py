"""Processes a push with a fixed number of statements, whatever its size."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from earword.accounts.models import UserRow
from earword.accounts.user_settings import SettingsRecord
from earword.database import insert_missing_rows, is_in_ids
from earword.lessons.schemas import LessonRecord
from earword.lessons.service import load_lessons
from earword.sync.batch import OperationBatch, OperationRejectedError
from earword.sync.models import ProcessedOperationRow
from earword.sync.operations import (
    AddReviewEventOperation,
    LessonOperation,
    MalformedOperation,
    Operation,
    UpdateSettingsOperation,
    WordOperation,
)
from earword.sync.schemas import OperationResult
from earword.sync.storage_limits import check_storage_limits
from earword.words.models import ReviewEventRow
from earword.words.schemas import ReviewEventRecord, WordRecord
from earword.words.service import load_words, mark_word_changed

PROCESSED_OPERATION_RETENTION = timedelta(days=180)
MAX_PROCESSED_OPERATION_COUNT = 500_000

SELECT_OUTCOMES = select(ProcessedOperationRow.id, ProcessedOperationRow.error_code).where(
    ProcessedOperationRow.user_id == bindparam("user_id"), is_in_ids(ProcessedOperationRow.id)
)
DELETE_OUTCOMES = delete(ProcessedOperationRow).where(
    ProcessedOperationRow.user_id == bindparam("user_id"),
    ProcessedOperationRow.sequence_number <= bindparam("excess_count"),
)

ReceivedOperation = Operation | MalformedOperation


def process_operations(
    session: Session, user: UserRow, operations: Sequence[ReceivedOperation]
) -> list[OperationResult]:
    """Apply the operations in order for the locked user; return one result for each."""
    word_ids = set(filter(None, map(get_word_id, operations)))
    lesson_ids = set(filter(None, map(get_lesson_id, operations)))
    batch = OperationBatch(
        session,
        user,
        words=load_words(session, user.id, word_ids, defer_entry=True),
        lessons=load_lessons(session, user.id, lesson_ids),
    )
    error_codes = load_error_codes(session, user.id, operations)
    new_error_codes: dict[UUID, str | None] = {}
    with session.no_autoflush:
        for operation in operations:
            if isinstance(operation, MalformedOperation):
                continue
            if operation.operation_id not in error_codes:
                error_code = try_apply_operation(batch, operation)
                error_codes[operation.operation_id] = error_code
                # A stored review event needs no outcome: its own id makes a repeat harmless.
                if error_code or not isinstance(operation, AddReviewEventOperation):
                    new_error_codes[operation.operation_id] = error_code
            if error_codes[operation.operation_id] is None:
                advance_row_revision(batch, operation)
    insert_review_events(session, user, batch.review_events)
    check_storage_limits(user)
    save_error_codes(session, user, new_error_codes)
    return [build_result(batch, operation, error_codes) for operation in operations]


def get_word_id(operation: ReceivedOperation) -> UUID | None:
    if isinstance(operation, AddReviewEventOperation):
        return operation.event.word_id
    return operation.word_id if isinstance(operation, WordOperation | MalformedOperation) else None


def get_lesson_id(operation: ReceivedOperation) -> UUID | None:
    if isinstance(operation, LessonOperation | MalformedOperation):
        return operation.lesson_id
    return None


def load_error_codes(
    session: Session, user_id: UUID, operations: Sequence[ReceivedOperation]
) -> dict[UUID, str | None]:
    """Map the id of each operation processed earlier to its error code, or None if applied."""
    parameters = {"user_id": user_id, "ids": [operation.operation_id for operation in operations]}
    rows = session.connection().execute(SELECT_OUTCOMES, parameters)
    return {row.id: row.error_code for row in rows}


def save_error_codes(session: Session, user: UserRow, error_codes: dict[UUID, str | None]) -> None:
    """Store the outcomes, and delete the user's oldest beyond MAX_PROCESSED_OPERATION_COUNT."""
    if not error_codes:
        return
    now = datetime.now(UTC)
    rows = []
    for operation_id, error_code in error_codes.items():
        user.processed_operation_count += 1
        rows.append(
            {
                "user_id": user.id,
                "id": operation_id,
                "sequence_number": user.processed_operation_count,
                "error_code": error_code,
                "processed_at": now,
            }
        )
    insert_missing_rows(session, ProcessedOperationRow, rows)
    excess_count = user.processed_operation_count - MAX_PROCESSED_OPERATION_COUNT
    if excess_count > 0:
        parameters = {"user_id": user.id, "excess_count": excess_count}
        session.connection().execute(DELETE_OUTCOMES, parameters)


def try_apply_operation(batch: OperationBatch, operation: Operation) -> str | None:
    try:
        batch.apply_operation(operation)
    except OperationRejectedError as rejection:
        return rejection.error_code
    return None


def advance_row_revision(batch: OperationBatch, operation: Operation) -> None:
    """Make the next pull return the operation's row, even after a no-op or a repeat.

    The app skips a pulled row while it has pending operations for it, and would otherwise miss
    what other devices changed meanwhile.
    """
    if isinstance(operation, WordOperation) and operation.word_id in batch.words:
        mark_word_changed(batch.user, batch.words[operation.word_id])
    elif isinstance(operation, LessonOperation) and operation.lesson_id in batch.lessons:
        batch.lessons[operation.lesson_id].revision = batch.user.allocate_revision()
    elif isinstance(operation, UpdateSettingsOperation):
        batch.user.settings_revision = batch.user.allocate_revision()


def insert_review_events(session: Session, user: UserRow, events: list[ReviewEventRecord]) -> None:
    rows = [
        {**vars(event), "user_id": user.id, "revision": user.allocate_revision()}
        for event in events
    ]
    user.review_event_count += insert_missing_rows(session, ReviewEventRow, rows)


def build_result(
    batch: OperationBatch, operation: ReceivedOperation, error_codes: dict[UUID, str | None]
) -> OperationResult:
    is_malformed = isinstance(operation, MalformedOperation)
    error_code = "invalid_operation" if is_malformed else error_codes[operation.operation_id]
    if error_code is None:
        return OperationResult(operation_id=operation.operation_id, status="applied")
    result = OperationResult(
        operation_id=operation.operation_id, status="rejected", error_code=error_code
    )
    if (word_id := get_word_id(operation)) in batch.words:
        result.word = WordRecord.from_row(batch.words[word_id])
    if (lesson_id := get_lesson_id(operation)) in batch.lessons:
        result.lesson = LessonRecord.from_row(batch.lessons[lesson_id])
    if operation.type == "updateSettings":
        result.settings = batch.user.settings or SettingsRecord()
    return result


def delete_old_processed_operations(session: Session) -> None:
    cutoff = datetime.now(UTC) - PROCESSED_OPERATION_RETENTION
    session.execute(
        delete(ProcessedOperationRow).where(ProcessedOperationRow.processed_at < cutoff)
    )
