from typing import Literal

from pydantic import PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict

# A closed list, because flite silently replaces an unknown voice name with an 8 kHz voice.
VoiceName = Literal["flite:rms", "flite:slt", "flite:awb", "festival:cmu_us_slt_arctic_hts"]


class SpeechSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="EARWORD_")

    narrator_voice: VoiceName = "flite:rms"
    second_voice: VoiceName = "festival:cmu_us_slt_arctic_hts"
    speech_process_count: PositiveInt = 2
