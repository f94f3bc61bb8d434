from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from earword.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentCaller
from earword.accounts.users import lock_user
from earword.audio_storage.storage import AUDIO_MEDIA_TYPE
from earword.dependencies import State, limit_concurrency
from earword.errors import NotFoundError, describe_errors
from earword.responses import build_json_response
from earword.speech import render_pronunciation
from earword.words.models import WordRow
from earword.words.schemas import EnrichRequest, EnrichResponse, SenseIndex, WordRecord
from earword.words.service import enrich_word, load_words

PRONUNCIATIONS_PER_MINUTE = 120
# Each one runs a speech engine process.
MAX_CONCURRENT_PRONUNCIATION_COUNT = 2

router = APIRouter(
    prefix="/words", tags=["words"], responses=describe_errors(*AUTHENTICATION_ERRORS)
)


@router.post("/enrich", response_model=EnrichResponse)
def enrich_words(body: EnrichRequest, caller: CurrentCaller, state: State) -> Response:
    """Look up each word and store its entry. Unknown ids are left out."""
    with caller.begin() as session:
        user = lock_user(session, caller.user_id)
        words = load_words(session, caller.user_id, body.word_ids).values()
        for word in words:
            enrich_word(user, word, state.adapters.dictionary)
    return build_json_response(EnrichResponse(words=WordRecord.from_rows(words)))


@router.get(
    "/{word_id}/pronunciation",
    dependencies=[limit_concurrency(MAX_CONCURRENT_PRONUNCIATION_COUNT)],
    response_class=Response,
    responses={200: {"content": {AUDIO_MEDIA_TYPE: {}}}, **describe_errors(NotFoundError)},
)
def get_pronunciation(
    word_id: UUID,
    caller: CurrentCaller,
    state: State,
    sense_index: Annotated[SenseIndex, Query(alias="senseIndex")] = 0,
) -> Response:
    with caller.begin() as session:
        caller.count_request("pronunciations", PRONUNCIATIONS_PER_MINUTE)
        word = session.get(WordRow, (caller.user_id, word_id))
    if word is None or word.is_deleted:
        raise NotFoundError(f"Word {word_id} does not exist.")
    sense = word.get_sense(sense_index)
    audio = render_pronunciation(
        state.adapters.speech_synthesizer, word.headword, sense.phonemes if sense else None
    )
    return Response(audio, media_type=AUDIO_MEDIA_TYPE)
