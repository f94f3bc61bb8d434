"""Recall questions. Each asks, leaves time to think, then answers."""

from dataclasses import replace

from earword.lessons.script import templates
from earword.lessons.script.gaps import contains_headword, find_used_form, mask_headword
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.lines import Exercise, Pause, ScriptLine, Slot
from earword.lessons.script.pace import Pace
from earword.lessons.script.wording import quote_text
from earword.speech.text import sanitize_speech_text

# A learner's longer definition is too much to hold in mind as a question.
MAX_CUE_LENGTH = 200


def is_usable_cue(headword: str, text: str) -> bool:
    """Return whether `text` is short and still says something once `headword` is hidden."""
    return len(text) <= MAX_CUE_LENGTH and bool(sanitize_speech_text(mask_headword(headword, text)))


def build_meaning_question(builder: LineBuilder) -> list[ScriptLine]:
    return [
        builder.build_definition_line(templates.MEANING_QUESTION, "question", builder.think_pause),
        _build_answer(builder),
    ]


def build_gap_question(builder: LineBuilder, sentence: str) -> list[ScriptLine]:
    lines = [
        builder.build_narration(templates.GAP_QUESTION, "question"),
        builder.build_line("question", "second", sentence, builder.think_pause, sentence),
        _build_answer(builder),
    ]
    if builder.pace is Pace.RELAXED:
        return [*lines, builder.build_example_line(sentence, Pause.LONG)]
    headword = builder.word.headword
    used_form = find_used_form(headword, sentence)
    if used_form.lower() != find_used_form(headword, headword).lower():
        form = quote_text(used_form.lower())
        lines.append(builder.build_narration(templates.USED_FORM, pause=Pause.MEDIUM, form=form))
    return lines


def build_hint_question(
    builder: LineBuilder, word_index: int, has_unique_initial: bool
) -> list[ScriptLine]:
    """A question for a word whose meaning and examples give no cue."""
    initial = sanitize_speech_text(builder.word.headword)[:1].upper()
    # The engines read a lone "A" as the article.
    if has_unique_initial and initial not in ("", "A", builder.word.headword.upper()):
        question = builder.build_narration(
            templates.INITIAL_QUESTION, "question", builder.think_pause, letter=initial
        )
    else:
        question = builder.build_narration(
            templates.POSITION_QUESTION,
            "question",
            builder.think_pause,
            number=templates.NUMBER_NAMES[word_index],
            ordinal=templates.ORDINAL_NAMES[word_index],
        )
    return [question, _build_answer(builder)]


def build_collocation_question(builder: LineBuilder, taught: Exercise | None) -> Exercise | None:
    word = builder.word
    collocations = [text for text in word.collocations if contains_headword(word.headword, text)]
    if len(collocations) != 2 or not all(is_usable_cue(word.headword, t) for t in collocations):
        return None
    first, second = collocations
    lines = [
        builder.build_narration(templates.COLLOCATION_QUESTION, "question"),
        builder.build_line("question", "second", first, Pause.MEDIUM, first),
        builder.build_line("question", "second", second, builder.think_pause, second),
        _build_answer(builder),
        builder.build_example_line(first, Pause.MEDIUM),
        builder.build_example_line(second, builder.closing_pause),
    ]
    return Exercise(Slot.PRACTICE, lines, prerequisite=taught)


def build_definition_question(builder: LineBuilder) -> Exercise | None:
    """The reverse direction: the learner hears the word and explains it."""
    if not is_usable_cue(builder.word.headword, builder.word.definition):
        return None
    # The word is the cue here, so the question is built as narration, which does not mask it.
    question = builder.build_narration(templates.DEFINITION_QUESTION, pause=Pause.THINK_LONGER)
    lines = [
        builder.build_narration(templates.DEFINITION_INTRODUCTION),
        builder.build_word_line(Pause.SHORT),
        replace(question, line_type="question"),
        builder.build_definition_line(templates.MEANING, "answer", builder.closing_pause),
    ]
    return Exercise(Slot.PRACTICE, lines)


def _build_answer(builder: LineBuilder) -> ScriptLine:
    return builder.build_word_line(builder.closing_pause, "answer")
