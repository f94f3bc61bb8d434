from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentCaller
from earword.accounts.users import lock_user
from earword.audio_storage.deletions import delete_due_audio
from earword.dependencies import State
from earword.errors import RateLimitedError, describe_errors
from earword.responses import build_json_response
from earword.sync.pull import load_page_json
from earword.sync.push import process_operations
from earword.sync.schemas import PullResponse, PushRequest, PushResponse
from earword.sync.storage_limits import StorageLimitReachedError

MAX_REVISION = 2**53 - 1

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.post(
    "/push",
    response_model=PushResponse,
    responses=describe_errors(RateLimitedError, StorageLimitReachedError),
)
def push_operations(
    body: PushRequest, caller: CurrentCaller, state: State, tasks: BackgroundTasks
) -> Response:
    """Apply the operations in order. An invalid operation is rejected on its own."""
    with caller.begin() as session:
        results = process_operations(session, lock_user(session, caller.user_id), body.operations)
    if any(operation.type == "deleteLesson" for operation in body.operations):
        tasks.add_task(delete_due_audio, state.session_factory, state.adapters.audio_storage)
    return build_json_response(PushResponse(results=results))


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    since_revision: Annotated[int, Query(alias="sinceRevision", ge=0, le=MAX_REVISION)],
    caller: CurrentCaller,
) -> Response:
    """Return the next page of rows written after sinceRevision."""
    with caller.connect() as connection:
        page_json = load_page_json(
            connection, caller.state.session_factory, caller.user_id, since_revision
        )
    return Response(page_json, media_type="application/json")
