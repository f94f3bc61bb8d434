"""Everything that a lesson could say, worded once from the seed."""

from collections.abc import Sequence
from dataclasses import dataclass
from random import Random

from earword.lessons.lesson_word import LessonWord, merge_duplicate_words
from earword.lessons.script import templates
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.lines import Pause, ScriptLine
from earword.lessons.script.pace import Pace, choose_pace, get_target_sec
from earword.lessons.script.word_plan import WordPlan, WordPlanner
from earword.lessons.script.wording import Variants, Wording
from earword.lessons.transcript import LineType
from earword.speech.synthesizer import Utterance

# The most recent words are asked last in the quiz, to give them the longest interval.
UNSHUFFLED_QUIZ_WORD_COUNT = 2


@dataclass(frozen=True)
class LessonPlan:
    target_sec: int
    pace: Pace
    word_plans: list[WordPlan]
    quiz_order: list[WordPlan]
    opening_lines: list[ScriptLine]
    interruption_lines: list[ScriptLine]
    practice_heading: ScriptLine
    quiz_heading: ScriptLine
    recap_heading: ScriptLine
    farewell_line: ScriptLine


def build_lesson_plan(words: Sequence[LessonWord], target_minutes: int, seed: int) -> LessonPlan:
    words = merge_duplicate_words(words)
    random = Random(seed)
    pace = choose_pace(len(words), target_minutes)
    wording = Wording(random, [word.headword for word in words], is_concise=pace < Pace.RELAXED)
    builders = [LineBuilder(word, wording, pace) for word in words]
    first_variation = random.randrange(100)
    word_plans = [
        WordPlanner(builder, words, index, first_variation + index).build_plan()
        for index, builder in enumerate(builders)
    ]
    earlier_plans = word_plans[:-UNSHUFFLED_QUIZ_WORD_COUNT]
    random.shuffle(earlier_plans)

    def build_line(
        variants: Variants, line_type: LineType = "narration", pause: Pause = Pause.MEDIUM
    ) -> ScriptLine:
        text = wording.choose_text(variants, count=templates.NUMBER_NAMES[len(words) - 1])
        return ScriptLine(line_type, text, Utterance("narrator", text), pause)

    opening_lines = [build_line(templates.WELCOME, "chapter")]
    # Naming a known word here would answer the question that opens its chapter.
    if pace is Pace.RELAXED and len(words) > 1 and not any(word.is_known for word in words):
        opening_lines.append(build_line(templates.PREVIEW))
        opening_lines += [builder.build_word_line(Pause.MEDIUM) for builder in builders]
    if pace is not Pace.SHORT:
        opening_lines.append(build_line(templates.METHOD))

    return LessonPlan(
        target_sec=get_target_sec(len(words), target_minutes),
        pace=pace,
        word_plans=word_plans,
        quiz_order=earlier_plans + word_plans[-UNSHUFFLED_QUIZ_WORD_COUNT:],
        opening_lines=opening_lines,
        interruption_lines=[
            build_line(templates.INTERRUPTION, pause=Pause.SHORT) for _ in templates.INTERRUPTION
        ],
        practice_heading=build_line(templates.PRACTICE_HEADING, "chapter"),
        quiz_heading=build_line(templates.QUIZ_HEADING, "chapter"),
        recap_heading=build_line(templates.RECAP_HEADING, "chapter"),
        farewell_line=build_line(templates.FAREWELL, pause=Pause.LONG),
    )
