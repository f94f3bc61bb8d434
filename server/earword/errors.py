"""Typed errors that carry their HTTP status, and their OpenAPI declarations."""

from typing import Any, ClassVar

from fastapi.responses import JSONResponse

from earword.schemas import CamelModel


class ErrorResponse(CamelModel):
    code: str
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    response_model: ClassVar[type[ErrorResponse]] = ErrorResponse

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))

    def build_headers(self) -> dict[str, str]:
        return {}

    def build_response(self) -> JSONResponse:
        body = self.build_body().model_dump(mode="json")
        return JSONResponse(body, self.status_code, self.build_headers())


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def build_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class AccountDeletedError(ApiError):
    status_code = 410
    code = "account_deleted"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_sec: int) -> None:
        super().__init__(message)
        self.retry_after_sec = retry_after_sec

    def build_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_sec)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route or router that raises `error_types`."""
    return {
        error_type.status_code: {
            "model": error_type.response_model,
            "description": ", ".join(
                other.code for other in error_types if other.status_code == error_type.status_code
            ),
        }
        for error_type in error_types
    }
