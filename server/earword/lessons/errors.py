from datetime import datetime

from earword.errors import ApiError, RateLimitedError
from earword.lessons.schemas import QuotaErrorResponse


class LessonLimitReachedError(ApiError):
    status_code = 402
    code = "lesson_limit_reached"
    response_model = QuotaErrorResponse

    def __init__(self, message: str, next_available_at: datetime) -> None:
        super().__init__(message)
        self.next_available_at = next_available_at

    def build_body(self) -> QuotaErrorResponse:
        return QuotaErrorResponse(
            code=self.code, message=str(self), next_available_at=self.next_available_at
        )


class WordsNotReadyError(ApiError):
    status_code = 409
    code = "words_not_ready"


class TooFewWordsError(ApiError):
    status_code = 409
    code = "too_few_words"


class TooManyActiveLessonsError(RateLimitedError):
    code = "too_many_active_lessons"
