from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Connection,
    ScalarSelect,
    bindparam,
    exists,
    func,
    select,
    update,
)
from sqlalchemy.orm import Session

from earword.accounts.models import UserRow
from earword.database import SessionFactory
from earword.errors import AccountDeletedError
from earword.lessons.deadline import IS_OVERDUE, fail_overdue_lessons
from earword.lessons.models import LessonRow
from earword.lessons.schemas import LessonRecord
from earword.sync.models import SyncEpochRow
from earword.sync.record_json import select_record_json
from earword.sync.schemas import PullResponse
from earword.words.models import ReviewEventRow, WordRow
from earword.words.schemas import ReviewEventRecord, WordRecord

WORD_PAGE_SIZE = 2_000
REVIEW_EVENT_PAGE_SIZE = 10_000
LESSON_PAGE_SIZE = 500
MAX_REVISION = 2**63 - 1

SyncedTable = type[WordRow] | type[ReviewEventRow] | type[LessonRow]


def is_changed(table: SyncedTable) -> ColumnElement[bool]:
    is_newer = table.revision > bindparam("since_revision", type_=BigInteger)
    return (table.user_id == bindparam("user_id")) & is_newer


def is_in_page(table: SyncedTable) -> ColumnElement[bool]:
    return is_changed(table) & (table.revision <= bindparam("end_revision", type_=BigInteger))


def select_full_page_end(table: SyncedTable, page_size: int) -> ScalarSelect[int]:
    """Select the revision at which the table fills a page, or NULL if it does not."""
    statement = select(table.revision).where(is_changed(table)).order_by(table.revision)
    return statement.offset(page_size - 1).limit(1).scalar_subquery()


# Most requests are pulls that find nothing and run only this statement.
SELECT_PAGE_HEADER = select(
    select(SyncEpochRow.epoch).scalar_subquery().label("epoch"),
    UserRow.settings,
    UserRow.settings_revision,
    UserRow.revision.label("latest_revision"),
    func.least(
        UserRow.revision,
        select_full_page_end(WordRow, WORD_PAGE_SIZE),
        select_full_page_end(ReviewEventRow, REVIEW_EVENT_PAGE_SIZE),
        select_full_page_end(LessonRow, LESSON_PAGE_SIZE),
    ).label("end_revision"),
    exists().where(is_changed(LessonRow)).label("has_changed_lesson"),
    exists().where(IS_OVERDUE).label("has_overdue_lesson"),
).where(UserRow.id == bindparam("user_id"))
SELECT_WORDS_AND_EVENTS = select(
    select_record_json(WordRecord, WordRow.__table__, is_in_page(WordRow)),
    select_record_json(ReviewEventRecord, ReviewEventRow.__table__, is_in_page(ReviewEventRow)),
)
SELECT_LESSONS = select(LessonRow).where(is_in_page(LessonRow)).order_by(LessonRow.revision)


def load_page_json(
    connection: Connection, session_factory: SessionFactory, user_id: UUID, since_revision: int
) -> str:
    """Return, as PullResponse JSON, the next page of rows written after since_revision.

    It needs no snapshot: a row written meanwhile moves above end_revision, into a later page. The
    last page has no upper bound, so it includes such a row, and the next pull repeats it.
    `session_factory` is used only to fail an overdue lesson, which needs a transaction.
    """
    parameters = {"user_id": user_id, "since_revision": since_revision}
    header = connection.execute(SELECT_PAGE_HEADER, parameters).one_or_none()
    if header and header.has_overdue_lesson:
        with session_factory.begin() as session:
            fail_overdue_lessons(session, user_id)
        header = connection.execute(SELECT_PAGE_HEADER, parameters).one_or_none()
    if header is None:
        raise AccountDeletedError("The account was deleted.")
    page = PullResponse(
        epoch=str(header.epoch),
        words=[],
        review_events=[],
        lessons=[],
        settings=header.settings if header.settings_revision > since_revision else None,
        revision=header.end_revision,
        latest_revision=header.latest_revision,
        has_more=header.end_revision < header.latest_revision,
    )
    if header.end_revision <= since_revision:
        return page.model_dump_json()
    parameters["end_revision"] = header.end_revision if page.has_more else MAX_REVISION
    if header.has_changed_lesson:
        with Session(connection) as session:
            page.lessons = LessonRecord.from_rows(session.scalars(SELECT_LESSONS, parameters))
    words_json, events_json = connection.execute(SELECT_WORDS_AND_EVENTS, parameters).one()
    other_members = page.model_dump_json(exclude={"words", "review_events"})[1:-1]
    return f'{{"words":{words_json},"reviewEvents":{events_json},{other_members}}}'


def rotate_epoch(session: Session) -> UUID:
    epoch = uuid4()
    session.execute(update(SyncEpochRow).values(epoch=epoch))
    return epoch
