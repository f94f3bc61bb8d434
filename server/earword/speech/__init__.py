from earword.speech.engine_synthesizer import create_speech_synthesizer
from earword.speech.pronunciation import render_pronunciation
from earword.speech.settings import SpeechSettings
from earword.speech.synthesizer import SpeechError, SpeechSynthesizer

__all__ = [
    "SpeechError",
    "SpeechSettings",
    "SpeechSynthesizer",
    "create_speech_synthesizer",
    "render_pronunciation",
]
