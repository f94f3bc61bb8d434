from typing import Literal
from uuid import UUID

from earword.schemas import CamelModel

LineType = Literal["chapter", "narration", "word", "example", "prompt", "question", "answer"]


class LessonLine(CamelModel):
    start_sec: float
    text: str
    word_id: UUID | None
    line_type: LineType
