from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentUserId
from earword.accounts.users import lock_user
from earword.audio_storage.deletions import delete_due_audio
from earword.dependencies import Adapters, Database
from earword.errors import describe_errors
from earword.sync.pull import load_page_json
from earword.sync.push import process_operations
from earword.sync.schemas import PullResponse, PushRequest, PushResponse

MAX_REVISION = 2**53 - 1

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.post("/push")
def push_operations(
    body: PushRequest,
    user_id: CurrentUserId,
    database: Database,
    adapters: Adapters,
    tasks: BackgroundTasks,
) -> PushResponse:
    """Apply the operations in order. An invalid operation is rejected on its own."""
    with database.begin() as session:
        results = process_operations(session, lock_user(session, user_id), body.operations)
    if any(operation.type == "deleteLesson" for operation in body.operations):
        tasks.add_task(delete_due_audio, database, adapters.audio_storage)
    return PushResponse(results=results)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    since_revision: Annotated[int, Query(alias="sinceRevision", ge=0, le=MAX_REVISION)],
    user_id: CurrentUserId,
    database: Database,
) -> Response:
    """Return the next page of rows written after sinceRevision."""
    with database.begin() as session:
        page_json = load_page_json(session, user_id, since_revision)
    return Response(page_json, media_type="application/json")
