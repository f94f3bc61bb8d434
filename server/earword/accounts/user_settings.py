from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic.json_schema import SkipJsonSchema

from earword.schemas import CamelModel

PLAYBACK_SPEEDS = (0.75, 1, 1.25, 1.5, 2)


def validate_playback_speed(speed: float) -> float:
    if speed not in PLAYBACK_SPEEDS:
        raise ValueError(f"speed must be one of {PLAYBACK_SPEEDS}, got {speed}")
    return speed


TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
ReminderCount = Annotated[int, Field(ge=0, le=10)]
PlaybackSpeed = Annotated[float, AfterValidator(validate_playback_speed)]


class SettingsRecord(CamelModel):
    reminder_start: TimeOfDay = "09:00"
    reminder_end: TimeOfDay = "20:00"
    max_reminders_per_day: ReminderCount = 3
    default_speed: PlaybackSpeed = 1
    autoplay_next_lesson: bool = False


class SettingsFields(CamelModel):
    """An absent field is unchanged."""

    reminder_start: TimeOfDay | SkipJsonSchema[None] = None
    reminder_end: TimeOfDay | SkipJsonSchema[None] = None
    max_reminders_per_day: ReminderCount | SkipJsonSchema[None] = None
    default_speed: PlaybackSpeed | SkipJsonSchema[None] = None
    autoplay_next_lesson: bool | SkipJsonSchema[None] = None
