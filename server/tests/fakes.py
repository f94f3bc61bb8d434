import numpy as np

from earword.lessons.rendering import RenderedLesson
from earword.lessons.transcript import LessonLine
from earword.speech.synthesizer import SAMPLE_RATE

FAKE_AUDIO = b"fake lesson audio" * 200


class FakeMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


class FakeLessonQueue:
    def __init__(self):
        self.messages = []

    def enqueue_lesson(self, user_id, lesson_id):
        self.messages.append((user_id, lesson_id))


class FakeSpeechSynthesizer:
    def __init__(self):
        self.utterances = []
        self.error = None

    def synthesize(self, utterances):
        if self.error:
            raise self.error
        self.utterances += utterances
        return [np.zeros(SAMPLE_RATE // 2, np.float32) for _ in utterances]


class FakeLessonRenderer:
    """Renders one line per word. `interruption` runs once, after the last progress report."""

    def __init__(self):
        self.render_count = 0
        self.words = []
        self.interruption = None

    def __call__(self, words, target_minutes, seed, synthesizer, output_path, report_progress):
        self.render_count += 1
        self.words = words
        report_progress(40)
        interruption, self.interruption = self.interruption, None
        if interruption:
            interruption()
        output_path.write_bytes(FAKE_AUDIO)
        transcript = [
            LessonLine(start_sec=index, text=word.headword, word_id=word.word_id, line_type="word")
            for index, word in enumerate(words)
        ]
        return RenderedLesson(transcript, duration_sec=target_minutes * 60)
