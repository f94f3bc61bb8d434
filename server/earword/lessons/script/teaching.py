"""The exercises of a word's own chapter."""

from dataclasses import replace

from earword.lessons.script import templates
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.lines import Exercise, Pause, ScriptLine, Slot
from earword.lessons.script.pace import Pace
from earword.lessons.script.wording import Variants
from earword.speech.text import sanitize_speech_text


def build_introduction(builder: LineBuilder, word_index: int, word_count: int) -> Exercise:
    variants: Variants = templates.HEADING
    if builder.word.is_lapsed:
        variants = templates.LAPSED_HEADING
    elif word_index == 0:
        variants = templates.FIRST_HEADING
    elif word_index == word_count - 1:
        variants = templates.LAST_HEADING
    heading = builder.build_narration(
        variants, "chapter", number=templates.NUMBER_NAMES[word_index]
    )
    return Exercise(Slot.INTRODUCTION, [heading, builder.build_word_line(Pause.MEDIUM)])


def build_known_word_introduction(builder: LineBuilder, question: list[ScriptLine]) -> Exercise:
    confirmation = (
        templates.CONFIRMATION_WITH_PART_OF_SPEECH
        if builder.word.part_of_speech
        else templates.CONFIRMATION
    )
    lines = [
        builder.build_narration(templates.KNOWN_HEADING, "chapter"),
        *question,
        builder.build_narration(confirmation),
    ]
    return Exercise(Slot.INTRODUCTION, lines)


def build_meaning(builder: LineBuilder) -> Exercise:
    word = builder.word
    if not sanitize_speech_text(word.definition):
        line = builder.build_narration(templates.UNSPEAKABLE_MEANING, pause=builder.closing_pause)
        return Exercise(Slot.MEANING, [replace(line, text=f"{line.text} {word.definition}")])
    variants = templates.MEANING_WITH_PART_OF_SPEECH if word.part_of_speech else templates.MEANING
    line = builder.build_definition_line(variants, "narration", builder.closing_pause)
    return Exercise(Slot.MEANING, [line])


def build_example(builder: LineBuilder, sentence: str, previous: Exercise | None) -> Exercise:
    line = builder.build_example_line(sentence, builder.closing_pause)
    if previous is not None:
        lines = [builder.build_narration(templates.NEXT_EXAMPLE), line]
        return Exercise(Slot.MORE_EXAMPLES, lines, prerequisite=previous)
    # The short pace omits the introduction, because the change of voice marks the example.
    if builder.pace is Pace.SHORT:
        return Exercise(Slot.FIRST_EXAMPLE, [line])
    return Exercise(Slot.FIRST_EXAMPLE, [builder.build_narration(templates.FIRST_EXAMPLE), line])


def build_collocations(builder: LineBuilder) -> Exercise | None:
    if not builder.word.collocations:
        return None
    if builder.pace is Pace.RELAXED:
        introduction, pause = builder.build_prompt(templates.COLLOCATIONS), Pause.REPEAT
    else:
        introduction = builder.build_narration(templates.COLLOCATIONS_WITHOUT_REPEAT)
        pause = Pause.MEDIUM
    lines = [builder.build_example_line(text, pause) for text in builder.word.collocations]
    return Exercise(Slot.COLLOCATIONS, [introduction, *lines])


def build_usage_note(builder: LineBuilder) -> Exercise | None:
    note = builder.word.usage_note
    if not note:
        return None
    lines = [builder.build_narration(templates.USAGE_NOTE), builder.build_usage_note_line(note)]
    return Exercise(Slot.USAGE_NOTE, lines)


def build_dialogue(builder: LineBuilder) -> Exercise | None:
    if not builder.word.dialogue:
        return None
    first_turn, second_turn = builder.word.dialogue
    lines = [
        builder.build_narration(templates.DIALOGUE, pause=Pause.MEDIUM),
        builder.build_example_line(first_turn, Pause.SHORT, speaker="narrator"),
        builder.build_example_line(second_turn, builder.closing_pause),
    ]
    return Exercise(Slot.DIALOGUE, lines)


def build_say_aloud(builder: LineBuilder, sentence: str | None) -> Exercise:
    """A sentence to repeat, or the learner's own sentence when the word has no example."""
    if sentence is None:
        return Exercise(
            Slot.SAY_ALOUD, [builder.build_prompt(templates.OWN_SENTENCE, Pause.SPEAK_FREELY)]
        )
    lines = [
        builder.build_prompt(templates.SAY_ALOUD),
        builder.build_example_line(sentence, Pause.REPEAT),
    ]
    return Exercise(Slot.SAY_ALOUD, lines)
