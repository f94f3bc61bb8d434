from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request
from sqlalchemy.orm import Session

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentUserId
from earword.accounts.users import lock_user
from earword.adapters import ApiAdapters
from earword.audio_storage.deletions import delete_due_audio
from earword.dependencies import Adapters, Database
from earword.errors import NotFoundError, describe_errors
from earword.lessons import service
from earword.lessons.deadline import fail_overdue_lessons
from earword.lessons.errors import LessonLimitReachedError, TooFewWordsError, WordsNotReadyError
from earword.lessons.models import LessonRow
from earword.lessons.schemas import CreateLessonRequest, LessonDetail, LessonEstimateRequest
from earword.lessons.script import estimate
from earword.lessons.snapshots import load_required_snapshots

router = APIRouter(
    prefix="/lessons", tags=["lessons"], responses=describe_errors(*AUTHENTICATION_ERRORS)
)


def build_signed_detail(
    session: Session, lesson: LessonRow, adapters: ApiAdapters, request: Request
) -> LessonDetail:
    audio_url = None
    if lesson.audio_key:
        audio_url = adapters.audio_storage.create_signed_url(
            lesson.audio_key, str(request.base_url)
        )
    return service.build_lesson_detail(session, lesson, audio_url)


@router.post(
    "", status_code=201, responses=describe_errors(LessonLimitReachedError, WordsNotReadyError)
)
def create_lesson(
    body: CreateLessonRequest,
    request: Request,
    user_id: CurrentUserId,
    database: Database,
    adapters: Adapters,
) -> LessonDetail:
    """Start generating a lesson. Repeating an id returns that lesson and costs nothing."""
    with database.begin() as session:
        user = lock_user(session, user_id)
        if existing_lesson := session.get(LessonRow, (user_id, body.id)):
            return build_signed_detail(session, existing_lesson, adapters, request)
        lesson = service.add_lesson(session, user, body)
        detail = build_signed_detail(session, lesson, adapters, request)
    adapters.lesson_queue.enqueue_lesson(user_id, lesson.id)
    return detail


@router.post("/estimate", responses=describe_errors(WordsNotReadyError))
def estimate_lesson(
    body: LessonEstimateRequest, user_id: CurrentUserId, database: Database
) -> estimate.LessonEstimate:
    with database.begin() as session:
        words = load_required_snapshots(session, user_id, body.word_ids, progress=[])
    return estimate.estimate_lesson(words, body.target_minutes)


@router.get("/{lesson_id}", responses=describe_errors(NotFoundError))
def get_lesson(
    lesson_id: UUID,
    request: Request,
    user_id: CurrentUserId,
    database: Database,
    adapters: Adapters,
) -> LessonDetail:
    with database.begin() as session:
        fail_overdue_lessons(session, user_id)
        lesson = service.load_lesson(session, user_id, lesson_id)
        return build_signed_detail(session, lesson, adapters, request)


@router.post(
    "/{lesson_id}/retry",
    responses=describe_errors(NotFoundError, LessonLimitReachedError, TooFewWordsError),
)
def retry_lesson(
    lesson_id: UUID,
    request: Request,
    user_id: CurrentUserId,
    database: Database,
    adapters: Adapters,
) -> LessonDetail:
    """Generate a failed lesson again. Any other lesson is returned unchanged."""
    with database.begin() as session:
        user = lock_user(session, user_id)
        fail_overdue_lessons(session, user_id)
        lesson = service.load_lesson(session, user_id, lesson_id)
        if lesson.status != "failed":
            return build_signed_detail(session, lesson, adapters, request)
        service.restart_generation(session, user, lesson)
        detail = build_signed_detail(session, lesson, adapters, request)
    adapters.lesson_queue.enqueue_lesson(user_id, lesson_id)
    return detail


@router.delete("/{lesson_id}", status_code=204, responses=describe_errors(NotFoundError))
def delete_lesson(
    lesson_id: UUID,
    user_id: CurrentUserId,
    database: Database,
    adapters: Adapters,
    tasks: BackgroundTasks,
) -> None:
    with database.begin() as session:
        user = lock_user(session, user_id)
        lesson = service.load_lesson(session, user_id, lesson_id, include_deleted=True)
        service.mark_lesson_deleted(session, user, lesson)
    tasks.add_task(delete_due_audio, database, adapters.audio_storage)
