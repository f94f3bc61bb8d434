from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from earword.errors import BodyTooLargeError

MAX_BODY_SIZE_BYTES = 8 * 1024 * 1024


def check_body_size(size_bytes: int) -> None:
    # FastAPI turns any other exception raised while it reads the body into HTTP 400.
    if size_bytes > MAX_BODY_SIZE_BYTES:
        raise HTTPException(
            BodyTooLargeError.status_code,
            f"The request body must be at most {MAX_BODY_SIZE_BYTES} bytes.",
        )


class BodySizeLimitMiddleware:
    """Like Starlette's RequestBodyLimitMiddleware, but answers through the JSON error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
