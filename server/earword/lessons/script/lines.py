"""The units of a script: lines, and the exercises that group them."""

from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from earword.lessons.transcript import LineType
from earword.speech.synthesizer import Utterance


class Pause(Enum):
    """The silence after a line; timing.py holds the durations."""

    SHORT = auto()
    MEDIUM = auto()
    LONG = auto()
    THINK = auto()
    THINK_LONGER = auto()
    REPEAT = auto()
    SPEAK_FREELY = auto()


@dataclass(frozen=True, eq=False)
class ScriptLine:
    line_type: LineType
    text: str
    utterance: Utterance
    pause: Pause
    word_id: UUID | None = None
    # The entry's text that this line speaks in full or with a gap, for the repetition limit.
    entry_text: str | None = None


class Slot(Enum):
    """Where an exercise plays. The chapter slots are declared in playing order."""

    INTRODUCTION = auto()
    PRONUNCIATION = auto()
    MEANING = auto()
    FIRST_EXAMPLE = auto()
    MORE_EXAMPLES = auto()
    COLLOCATIONS = auto()
    USAGE_NOTE = auto()
    DIALOGUE = auto()
    SAY_ALOUD = auto()

    FIRST_RECALL = auto()
    SECOND_RECALL = auto()
    PRACTICE = auto()
    FINAL_RECALL = auto()
    RECAP = auto()


@dataclass(frozen=True, eq=False)
class Exercise:
    """Lines that are included together or not at all."""

    slot: Slot
    lines: list[ScriptLine]
    prerequisite: "Exercise | None" = None
