"""Lists every exercise that a word can have, in order of priority."""

from collections import deque
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, repeat, zip_longest

from earword.lessons.lesson_word import LessonWord
from earword.lessons.script import pronunciation, questions, speaking, teaching, templates
from earword.lessons.script.gaps import contains_headword
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.lines import Exercise, Pause, ScriptLine, Slot
from earword.lessons.script.pace import Pace
from earword.speech.text import sanitize_speech_text

# A learner's longer example is played, but is too long to repeat in one pause.
MAX_REPEATABLE_LENGTH = 130
# Ten words with longer definitions would overrun five minutes if each were asked by its meaning.
MAX_SHORT_PACE_CUE_LENGTH = 75


@dataclass(frozen=True, eq=False)
class WordPlan:
    word: LessonWord
    required_exercises: list[Exercise]
    # The rest of the full format. Every word gets these before any word gets practice.
    coverage_exercises: list[Exercise]
    practice_exercises: list[Exercise]
    # Played when a recall question has interrupted the word's chapter.
    resumption_line: ScriptLine

    @property
    def exercises(self) -> list[Exercise]:
        return self.required_exercises + self.coverage_exercises + self.practice_exercises


class WordPlanner:
    def __init__(
        self, builder: LineBuilder, words: Sequence[LessonWord], word_index: int, variation: int
    ) -> None:
        """`variation` rotates the order of question types and practice exercises."""
        self._builder = builder
        self._word = builder.word
        self._words = words
        self._word_index = word_index
        self._variation = variation
        speakable_examples = filter(sanitize_speech_text, dict.fromkeys(self._word.examples))
        self._sentences = sorted(speakable_examples, key=len)
        self._repeatable_sentences = [
            sentence for sentence in self._sentences if len(sentence) <= MAX_REPEATABLE_LENGTH
        ]
        headword = self._word.headword
        self._gap_sentences = [
            sentence
            for sentence in self._sentences
            if contains_headword(headword, sentence) and questions.is_usable_cue(headword, sentence)
        ]
        self._has_meaning_cue = questions.is_usable_cue(headword, self._word.definition)

    def build_plan(self) -> WordPlan:
        builder = self._builder
        opening = self._build_chapter_opening()
        pronunciation_drill = pronunciation.build_pronunciation(builder)
        collocations = teaching.build_collocations(builder)
        dialogue = teaching.build_dialogue(builder)
        usage_note = teaching.build_usage_note(builder)
        first_recall, second_recall, final_recall = self._build_recalls()
        recap = Exercise(Slot.RECAP, [builder.build_word_line(Pause.MEDIUM)])
        recap_meaning = self._build_recap_meaning()
        # A known word's opening question counts as a recall. The last word's first recall is
        # required regardless, because it may be the quiz's only question.
        is_last_word = self._word_index == len(self._words) - 1
        is_first_recall_required = is_last_word or not (self._word.is_known and self._gap_sentences)

        # The short format plays the shortest sentence as its one example, and repeats the next.
        spoken_index = 1 if builder.pace is Pace.SHORT else 0
        spoken_sentence = next(iter(self._repeatable_sentences[spoken_index:]), None)
        say_aloud = teaching.build_say_aloud(builder, spoken_sentence)
        examples = self._build_examples([s for s in self._sentences if s != spoken_sentence])

        required: list[Exercise | None]
        if builder.pace is Pace.SHORT:
            required = [*opening, *examples[:1], recap]
            coverage = [
                pronunciation_drill,
                final_recall,
                collocations,
                usage_note,
                say_aloud,
                second_recall,
            ]
            coverage += [dialogue, *examples[1:], recap_meaning]
        else:
            required = [
                *opening,
                pronunciation_drill,
                say_aloud,
                second_recall,
                final_recall,
                recap,
            ]
            coverage = [*examples[:1], collocations, usage_note, dialogue, recap_meaning]
            coverage += examples[1:]
        if is_first_recall_required:
            required.append(first_recall)
        else:
            coverage.insert(1, first_recall)

        return WordPlan(
            word=self._word,
            required_exercises=_filter_exercises(required),
            coverage_exercises=_filter_exercises(coverage),
            practice_exercises=self._build_practice(collocations, dialogue),
            resumption_line=builder.build_narration(templates.RESUMPTION),
        )

    def _build_chapter_opening(self) -> list[Exercise]:
        builder = self._builder
        if self._word.is_known and self._has_meaning_cue:
            question = questions.build_meaning_question(builder)
            return [teaching.build_known_word_introduction(builder, question)]
        if self._word.is_known and self._gap_sentences:
            question = questions.build_gap_question(builder, self._gap_sentences[-1])
            introduction = teaching.build_known_word_introduction(builder, question)
        else:
            introduction = teaching.build_introduction(builder, self._word_index, len(self._words))
        return [introduction, teaching.build_meaning(builder)]

    def _build_examples(self, sentences: list[str]) -> list[Exercise]:
        examples: list[Exercise] = []
        for sentence in sentences:
            previous_example = examples[-1] if examples else None
            examples.append(teaching.build_example(self._builder, sentence, previous_example))
        return examples

    def _build_recalls(self) -> list[Exercise | None]:
        if len(self._words) == 1 and not self._gap_sentences:
            # With one cue and no other word, the three recalls would be consecutive and identical.
            cue = next(self._order_cues())
            return [None, None, Exercise(Slot.FINAL_RECALL, self._build_question(cue))]
        slots = (Slot.FIRST_RECALL, Slot.SECOND_RECALL, Slot.FINAL_RECALL)
        return [
            Exercise(slot, self._build_question(cue))
            for slot, cue in zip(slots, self._order_cues(), strict=False)
        ]

    def _order_cues(self) -> Iterator[str | None]:
        """Yield the cue of each recall: the definition, a gap sentence, or None for a hint."""
        definition, gaps = self._word.definition, self._gap_sentences
        if not self._has_meaning_cue:
            # A known word's chapter has already opened with the last gap sentence.
            return chain(gaps[:-1] if self._word.is_known else gaps, repeat(None))
        if not gaps:
            return repeat(definition, 3)
        is_definition_too_long = (
            self._builder.pace is Pace.SHORT and len(definition) > MAX_SHORT_PACE_CUE_LENGTH
        )
        is_gap_first = self._word.is_known or is_definition_too_long or self._variation % 2 == 1
        if is_gap_first:
            return iter([gaps[0], definition, gaps[1] if len(gaps) > 1 else definition])
        return iter([definition, gaps[0], definition])

    def _build_question(self, cue: str | None) -> list[ScriptLine]:
        if cue is None:
            initials = [word.headword[0].lower() for word in self._words]
            has_unique_initial = initials.count(initials[self._word_index]) == 1
            return questions.build_hint_question(
                self._builder, self._word_index, has_unique_initial
            )
        if cue == self._word.definition:
            return questions.build_meaning_question(self._builder)
        return questions.build_gap_question(self._builder, cue)

    def _build_recap_meaning(self) -> Exercise | None:
        if not self._has_meaning_cue:
            return None
        line = self._builder.build_definition_line(templates.RECAP_MEANING, "narration", Pause.LONG)
        return Exercise(Slot.RECAP, [line])

    def _build_practice(
        self, collocations: Exercise | None, dialogue: Exercise | None
    ) -> list[Exercise]:
        builder, sentences = self._builder, self._repeatable_sentences
        collocation_sentences = [
            speaking.build_collocation_sentence(builder, text) for text in self._word.collocations
        ]
        long_exercises = [
            speaking.build_role_play(builder, dialogue),
            *(speaking.build_sentence_build_up(builder, text) for text in sentences[-1:]),
            questions.build_collocation_question(builder, collocations),
        ]
        short_exercises = [
            questions.build_definition_question(builder),
            *(speaking.build_own_sentence(builder, text) for text in sentences[:1]),
            pronunciation.build_spelling_question(builder),
            pronunciation.build_rhythm_drill(builder),
        ]
        reserve_exercises = [
            *(speaking.build_slow_repeat(builder, text) for text in sentences[-1:]),
            *collocation_sentences[:1],
            *(speaking.build_sentence_build_up(builder, text) for text in sentences[1:-1][:1]),
            speaking.build_own_question(builder),
            *collocation_sentences[1:],
        ]
        alternating_exercises = chain.from_iterable(
            zip_longest(
                self._rotate_exercises(long_exercises), self._rotate_exercises(short_exercises)
            )
        )
        return _filter_exercises(
            [*alternating_exercises, *self._rotate_exercises(reserve_exercises)]
        )

    def _rotate_exercises(self, candidates: list[Exercise | None]) -> list[Exercise]:
        """Start each word's list at a different exercise, so that neighbours differ."""
        exercises = deque(_filter_exercises(candidates))
        exercises.rotate(-self._variation)
        return list(exercises)


def _filter_exercises(exercises: Iterable[Exercise | None]) -> list[Exercise]:
    return [exercise for exercise in exercises if exercise is not None]
