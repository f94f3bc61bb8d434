"""Gives every error the ErrorResponse body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from earword.database import DATABASE_UNAVAILABLE_ERRORS
from earword.errors import (
    ApiError,
    BodyTooLargeError,
    ErrorResponse,
    InvalidRequestError,
    ServiceUnavailableError,
)
from earword.speech import SpeechError

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"]))
        return InvalidRequestError(f"{location}: {first_error['msg']}").build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return InvalidRequestError(error.detail).build_response()
        if error.status_code == BodyTooLargeError.status_code:
            return BodyTooLargeError(error.detail).build_response()
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(SpeechError)
    async def handle_speech_error(_request: Request, error: SpeechError) -> Response:
        logger.error("Speech synthesis failed: %s", error)
        return ServiceUnavailableError("Speech synthesis is unavailable.").build_response()

    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.error("The database is unavailable: %s", error)
        return ServiceUnavailableError("The database is unavailable.").build_response()

    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
