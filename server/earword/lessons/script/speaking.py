"""Speaking exercises of the mixed practice section."""

from earword.dictionary.word_forms import find_headword_spans
from earword.lessons.script import templates
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.lines import Exercise, Pause, Slot

MIN_PART_TOKEN_COUNT = 2
MIN_BUILD_UP_TOKEN_COUNT = 6
MAX_BUILD_UP_TOKEN_COUNT = 18
MAX_PARTIAL_STEP_COUNT = 2
# Linking words and exclamations do not fit into a question.
QUESTION_PARTS_OF_SPEECH = ("noun", "verb", "adjective", "phrasal verb")
# A part that starts with one of these sounds like a phrase.
CLAUSE_OPENERS = frozenset(
    {"and", "but", "so", "because", "when", "if", "while", "although", "until", "unless", "or"}
    | {"before", "after", "since", "who", "which", "where", "how", "what", "why"}
)
PREPOSITIONS = frozenset(
    {"in", "on", "at", "to", "for", "with", "from", "by", "about", "into", "during", "without"}
    | {"between", "through", "under", "against", "across", "as", "than"}
)
PREDICATE_OR_OBJECT_OPENERS = frozenset(
    {"a", "an", "the", "my", "your", "his", "our", "their", "is", "are", "was", "were", "has"}
    | {"have", "had", "will", "can", "could", "should", "would", "must"}
)


def build_sentence_build_up(builder: LineBuilder, sentence: str) -> Exercise | None:
    """Back-chaining: the learner repeats ever longer endings, which keeps the intonation."""
    endings = split_endings(builder.word.headword, sentence)
    if not endings:
        return None
    lines = [
        builder.build_prompt(templates.BUILD_UP),
        *(
            builder.build_line("example", "second", f"\u2026{text}", Pause.REPEAT)
            for text in endings
        ),
        builder.build_example_line(sentence, Pause.REPEAT),
    ]
    return Exercise(Slot.PRACTICE, lines)


def split_endings(headword: str, sentence: str) -> list[str]:
    """Return endings of `sentence` that start at a phrase boundary, shortest first."""
    tokens = sentence.split()
    if not MIN_BUILD_UP_TOKEN_COUNT <= len(tokens) <= MAX_BUILD_UP_TOKEN_COUNT:
        return []
    indexes = range(MIN_PART_TOKEN_COUNT, len(tokens) - MIN_PART_TOKEN_COUNT + 1)
    strengths = {index: _get_boundary_strength(headword, tokens, index) for index in indexes}
    boundaries: list[int] = []
    for index in sorted(indexes, key=lambda index: (-strengths[index], -index)):
        if strengths[index] and all(
            abs(index - other) > MIN_PART_TOKEN_COUNT for other in boundaries
        ):
            boundaries.append(index)
    selected_boundaries = sorted(boundaries[:MAX_PARTIAL_STEP_COUNT], reverse=True)
    return [" ".join(tokens[index:]) for index in selected_boundaries]


def _get_boundary_strength(headword: str, tokens: list[str], index: int) -> int:
    spans = find_headword_spans(headword, " ".join(tokens))
    offset = len(" ".join(tokens[:index]))
    if spans and spans[0][0] < offset < spans[-1][1]:
        return 0
    previous_token, token = tokens[index - 1].lower(), tokens[index].lower()
    if previous_token[-1] in ",.;:?!":
        return 3
    if previous_token in CLAUSE_OPENERS | PREPOSITIONS | PREDICATE_OR_OBJECT_OPENERS | {"of"}:
        return 0
    if token in CLAUSE_OPENERS:
        return 3
    return 2 if token in PREPOSITIONS else int(token in PREDICATE_OR_OBJECT_OPENERS)


def build_slow_repeat(builder: LineBuilder, sentence: str) -> Exercise:
    lines = [
        builder.build_prompt(templates.SLOW_REPEAT),
        builder.build_example_line(sentence, Pause.REPEAT, is_slow=True),
        builder.build_prompt(templates.NATURAL_SPEED),
        builder.build_example_line(sentence, Pause.REPEAT),
    ]
    return Exercise(Slot.PRACTICE, lines)


def build_role_play(builder: LineBuilder, dialogue: Exercise | None) -> Exercise | None:
    if dialogue is None:
        return None
    first_turn, second_turn = builder.word.dialogue
    lines = [
        builder.build_prompt(templates.ROLE_PLAY),
        builder.build_example_line(second_turn, Pause.REPEAT),
        builder.build_prompt(templates.ROLE_PLAY_CUE, Pause.MEDIUM),
        builder.build_example_line(first_turn, Pause.SPEAK_FREELY, speaker="narrator"),
        builder.build_narration(templates.ROLE_PLAY_MODEL),
        builder.build_example_line(second_turn, Pause.LONG),
    ]
    return Exercise(Slot.PRACTICE, lines, prerequisite=dialogue)


def build_own_sentence(builder: LineBuilder, model_sentence: str) -> Exercise:
    lines = [
        builder.build_prompt(templates.OWN_SENTENCE, Pause.SPEAK_FREELY),
        builder.build_narration(templates.OWN_SENTENCE_MODEL),
        builder.build_example_line(model_sentence, Pause.LONG),
    ]
    return Exercise(Slot.PRACTICE, lines)


def build_collocation_sentence(builder: LineBuilder, collocation: str) -> Exercise:
    lines = [
        builder.build_prompt(templates.OWN_COLLOCATION_SENTENCE),
        builder.build_example_line(collocation, Pause.SPEAK_FREELY),
    ]
    return Exercise(Slot.PRACTICE, lines)


def build_own_question(builder: LineBuilder) -> Exercise | None:
    if builder.word.part_of_speech not in QUESTION_PARTS_OF_SPEECH:
        return None
    return Exercise(
        Slot.PRACTICE, [builder.build_prompt(templates.OWN_QUESTION, Pause.SPEAK_FREELY)]
    )
