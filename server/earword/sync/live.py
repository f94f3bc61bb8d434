"""The WebSocket that tells a device when to pull. It carries no data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from earword.accounts.auth_sessions import verify_auth_session
from earword.accounts.dependencies import Caller, identify_caller
from earword.database import DATABASE_UNAVAILABLE_ERRORS
from earword.dependencies import AppState, State
from earword.errors import AccountDeletedError, ApiError
from earword.sync.schemas import LiveAuthentication

AUTHENTICATION_TIMEOUT_SEC = 10
# An ApiError closes the socket with this offset plus its HTTP status: 4401, 4410 or 4429.
CLOSE_CODE_OFFSET = 4000
PULL_MESSAGE = {"type": "pull"}

router = APIRouter()


@router.websocket("/sync/live")
async def stream_pull_signals(websocket: WebSocket, state: State) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await relay_changes(websocket, await authenticate_socket(websocket, state))
        except AccountDeletedError as error:
            # The pull's HTTP 410 makes the device erase its data.
            await websocket.send_json(PULL_MESSAGE)
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)
        except ApiError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "expected a token message")
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "the database is unavailable")


async def authenticate_socket(websocket: WebSocket, state: AppState) -> Caller:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SEC)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    token = LiveAuthentication.model_validate_json(message.get("text") or "").token
    caller = identify_caller(state, token)
    await run_in_threadpool(caller.authenticate)
    return caller


def verify_session_is_active(caller: Caller) -> None:
    """Unlike caller.authenticate(), this does not count as a request."""
    with caller.state.autocommit_engine.connect() as connection:
        verify_auth_session(connection, caller.claims)


async def relay_changes(websocket: WebSocket, caller: Caller) -> None:
    with caller.state.revision_listener.subscribe(caller.user_id) as change_event:
        # Only receiving reveals a disconnect.
        disconnect_task = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _task: change_event.set())
        try:
            while not disconnect_task.done():
                await websocket.send_json(PULL_MESSAGE)
                await change_event.wait()
                change_event.clear()
                if not disconnect_task.done():
                    await run_in_threadpool(verify_session_is_active, caller)
        finally:
            disconnect_task.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
