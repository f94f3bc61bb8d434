from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request, Response
from sqlalchemy.orm import Session

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentCaller
from earword.accounts.users import lock_user
from earword.audio_storage.deletions import delete_due_audio
from earword.dependencies import AppState, State, limit_concurrency
from earword.errors import NotFoundError, describe_errors
from earword.lessons import service
from earword.lessons.errors import LessonLimitReachedError, TooFewWordsError, WordsNotReadyError
from earword.lessons.models import LessonRow
from earword.lessons.schemas import CreateLessonRequest, LessonDetail, LessonEstimateRequest
from earword.lessons.script import estimate
from earword.lessons.snapshots import load_required_snapshots
from earword.responses import build_json_response

# An estimate uses the CPU time of about 25 other requests, and holds the GIL.
ESTIMATES_PER_MINUTE = 60
MAX_CONCURRENT_ESTIMATE_COUNT = 1
# A lesson that is deleted before it is ready uses no quota, but leaves a tombstone.
LESSONS_PER_MINUTE = 30

router = APIRouter(
    prefix="/lessons", tags=["lessons"], responses=describe_errors(*AUTHENTICATION_ERRORS)
)


def build_signed_detail(
    session: Session, lesson: LessonRow, state: AppState, request: Request
) -> LessonDetail:
    audio_url = None
    if lesson.audio_key:
        audio_url = state.adapters.audio_storage.create_signed_url(
            lesson.audio_key, str(request.base_url)
        )
    return service.build_lesson_detail(session, lesson, audio_url)


@router.post(
    "", status_code=201, responses=describe_errors(LessonLimitReachedError, WordsNotReadyError)
)
def create_lesson(
    body: CreateLessonRequest, request: Request, caller: CurrentCaller, state: State
) -> LessonDetail:
    """Start generating a lesson. Repeating an id returns that lesson and costs nothing."""
    with caller.begin() as session:
        user = lock_user(session, caller.user_id)
        if existing_lesson := service.find_lesson(session, caller.user_id, body.id):
            return build_signed_detail(session, existing_lesson, state, request)
        caller.count_request("lessons", LESSONS_PER_MINUTE)
        lesson = service.add_lesson(session, user, body)
        detail = build_signed_detail(session, lesson, state, request)
    state.adapters.lesson_queue.enqueue_lesson(caller.user_id, lesson.id)
    return detail


@router.post(
    "/estimate",
    dependencies=[limit_concurrency(MAX_CONCURRENT_ESTIMATE_COUNT)],
    responses=describe_errors(WordsNotReadyError),
)
def estimate_lesson(body: LessonEstimateRequest, caller: CurrentCaller) -> estimate.LessonEstimate:
    with caller.begin() as session:
        caller.count_request("estimates", ESTIMATES_PER_MINUTE)
        words = load_required_snapshots(session, caller.user_id, body.word_ids, progress=[])
    return estimate.estimate_lesson(words, body.target_minutes)


@router.get("/{lesson_id}", response_model=LessonDetail, responses=describe_errors(NotFoundError))
def get_lesson(lesson_id: UUID, request: Request, caller: CurrentCaller, state: State) -> Response:
    with caller.begin() as session:
        lesson = service.load_lesson(session, caller.user_id, lesson_id)
        detail = build_signed_detail(session, lesson, state, request)
    return build_json_response(detail)


@router.post(
    "/{lesson_id}/retry",
    responses=describe_errors(NotFoundError, LessonLimitReachedError, TooFewWordsError),
)
def retry_lesson(
    lesson_id: UUID, request: Request, caller: CurrentCaller, state: State
) -> LessonDetail:
    """Generate a failed lesson again. Any other lesson is returned unchanged."""
    with caller.begin() as session:
        user = lock_user(session, caller.user_id)
        lesson = service.load_lesson(session, caller.user_id, lesson_id)
        if lesson.status != "failed":
            return build_signed_detail(session, lesson, state, request)
        service.restart_generation(session, user, lesson)
        detail = build_signed_detail(session, lesson, state, request)
    state.adapters.lesson_queue.enqueue_lesson(caller.user_id, lesson_id)
    return detail


@router.delete("/{lesson_id}", status_code=204, responses=describe_errors(NotFoundError))
def delete_lesson(
    lesson_id: UUID, caller: CurrentCaller, state: State, tasks: BackgroundTasks
) -> None:
    with caller.begin() as session:
        user = lock_user(session, caller.user_id)
        lesson = service.load_lesson(session, caller.user_id, lesson_id, include_deleted=True)
        service.mark_lesson_deleted(session, user, lesson)
    tasks.add_task(delete_due_audio, state.session_factory, state.adapters.audio_storage)
