"""Builds words and timed scripts without an engine or an encoder."""

from dataclasses import dataclass
from itertools import accumulate, takewhile
from random import Random
from uuid import NAMESPACE_OID, UUID, uuid5

import numpy as np

from earword.lessons.lesson_word import LessonWord
from earword.lessons.rendering import fit_script
from earword.lessons.script.lesson_plan import build_lesson_plan
from earword.lessons.script.timing import estimate_speech_sec, get_pause_sec, measure_lines
from earword.speech.synthesizer import SAMPLE_RATE, Utterance


class FakeTimedSynthesizer:
    """Returns silence whose duration deviates from the planner's estimate, as real speech does."""

    def __init__(self, duration_ratio=1.0):
        self.duration_ratio = duration_ratio
        self.utterances = []

    def synthesize(self, utterances):
        self.utterances += utterances
        return [self._create_clip(utterance) for utterance in utterances]

    def _create_clip(self, utterance):
        ratio = self.duration_ratio * Random(utterance.text).uniform(0.85, 1.15)
        sample_count = round(estimate_speech_sec(utterance) * ratio * SAMPLE_RATE)
        return np.zeros(sample_count, np.float32)


@dataclass(frozen=True)
class TimedLine:
    line_type: str
    text: str
    word_id: UUID | None
    utterance: Utterance
    start_sec: float
    end_sec: float
    pause_sec: float


@dataclass(frozen=True)
class Script:
    words: list[LessonWord]
    target_minutes: int
    lines: list[TimedLine]

    @property
    def duration_sec(self):
        return self.lines[-1].end_sec

    @property
    def is_full_format(self):
        return self.target_minutes * 60 / len(self.words) >= 75

    @property
    def text(self):
        return "\n".join(line.text for line in self.lines)

    def get_word_lines(self, word):
        return [line for line in self.lines if line.word_id == word.word_id]

    def get_recall_answers(self, word):
        return [
            line
            for line in self.get_word_lines(word)
            if line.line_type == "answer" and line.text.lower() == word.headword.lower()
        ]

    def get_recall_questions(self, word):
        """Return the question lines whose answer is the word, not its meaning or spelling."""
        return [
            line
            for answer in self.get_recall_answers(word)
            for line in takewhile(
                lambda line: line.line_type == "question",
                reversed(self.lines[: self.lines.index(answer)]),
            )
        ]

    def measure_word(self, word):
        return sum(line.end_sec - line.start_sec for line in self.get_word_lines(word))


def build_timed_script(words, target_minutes, seed=0, synthesizer=None):
    plan = build_lesson_plan(words, target_minutes, seed)
    lines, clips = fit_script(plan, synthesizer or FakeTimedSynthesizer(), lambda percent: None)

    def get_speech_sec(utterance):
        return len(clips[utterance]) / SAMPLE_RATE

    times = [0, *accumulate(measure_lines([line], get_speech_sec) for line in lines)]
    timed_lines = [
        TimedLine(
            line.line_type,
            line.text,
            line.word_id,
            line.utterance,
            start_sec=times[index],
            end_sec=times[index + 1],
            pause_sec=get_pause_sec(line, get_speech_sec(line.utterance)),
        )
        for index, line in enumerate(lines)
    ]
    return Script(words, target_minutes, timed_lines)


def build_thin_word(headword, definition="a meaning that the learner wrote", **fields):
    word_id = uuid5(NAMESPACE_OID, headword)
    return LessonWord(word_id=word_id, headword=headword, definition=definition, **fields)


def build_script_around(word, target_minutes=5):
    """Return a script in which `word` comes first, before two other thin words."""
    other_words = [build_thin_word("zebra", "a striped animal"), build_thin_word("yak", "an ox")]
    return build_timed_script([word, *other_words], target_minutes)
