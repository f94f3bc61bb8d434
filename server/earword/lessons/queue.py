import logging
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

GENERATE_LESSON_TASK = "generate_lesson"


class LessonQueue(Protocol):
    def enqueue_lesson(self, user_id: UUID, lesson_id: UUID) -> None:
        """Call after the lesson's row has committed. The message may be lost or duplicated."""
        ...


class CeleryLessonQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def enqueue_lesson(self, user_id: UUID, lesson_id: UUID) -> None:
        try:
            self._celery_app.send_task(GENERATE_LESSON_TASK, args=(user_id, lesson_id))
        except OperationalError as error:
            logger.error("Lesson %s will be enqueued when its lease expires: %s", lesson_id, error)
