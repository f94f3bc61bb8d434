import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from earword.audio_storage.directory import DirectoryAudioStorage
from earword.audio_storage.storage import AUDIO_MEDIA_TYPE
from earword.dependencies import State
from earword.errors import NotFoundError, describe_errors

router = APIRouter(tags=["audio"], responses=describe_errors(NotFoundError))


@router.head("/audio/{audio_key}", include_in_schema=False)
@router.get(
    "/audio/{audio_key}",
    response_class=FileResponse,
    responses={200: {"content": {AUDIO_MEDIA_TYPE: {}}}},
)
async def get_lesson_audio(audio_key: str, token: str, state: State) -> FileResponse:
    """Serve a lesson's audioUrl, with range requests, when audio is stored in a directory."""
    audio_storage = state.adapters.audio_storage
    if not isinstance(audio_storage, DirectoryAudioStorage):
        raise NotFoundError("This server stores audio in S3.")
    path = audio_storage.resolve_signed_path(audio_key, token)
    try:
        file_status = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        raise NotFoundError("The audio was deleted.") from error
    return FileResponse(
        path,
        media_type=AUDIO_MEDIA_TYPE,
        stat_result=file_status,
        headers={"Cache-Control": "private"},
    )
