"""Builds the lines about one word."""

import re
from dataclasses import replace

from lemminflect import getAllLemmas

from earword.lessons.lesson_word import LessonWord
from earword.lessons.script.gaps import GAP, contains_headword, mask_headword
from earword.lessons.script.inflections import list_pronunciations
from earword.lessons.script.lines import Pause, ScriptLine
from earword.lessons.script.pace import Pace
from earword.lessons.script.wording import Variants, Wording, capitalize_first, quote_text
from earword.lessons.transcript import LineType
from earword.speech.synthesizer import Speaker, Utterance
from earword.speech.text import sanitize_speech_text

INNER_QUOTATION_PATTERN = re.compile("(?<=\\w) \u201c([^\u201d]*)")
QUOTATION_PATTERN = re.compile("(\u201c[^\u201d]*\u201d)")
# A letter or a suffix, which is spoken as part of its sentence; "a" is the article.
WORD_PART_PATTERN = re.compile("\u201c(?:[b-z]|-\\w+)\u201d")
FINAL_ARTICLE_PATTERN = re.compile(r"\b(?:an?|the) $", re.IGNORECASE)
CONNECTORS = frozenset({" or ", " and ", ", or ", ", and ", ", not ", ", never ", ", but "})


class LineBuilder:
    def __init__(self, word: LessonWord, wording: Wording, pace: Pace) -> None:
        self.word = word
        self.pace = pace
        self.think_pause = Pause.THINK_LONGER if pace is Pace.RELAXED else Pause.THINK
        self.closing_pause = Pause.LONG if pace is Pace.RELAXED else Pause.MEDIUM
        self._wording = wording
        self._pronunciations = list_pronunciations(word)
        self._template_values = _build_template_values(word)

    def build_line(
        self,
        line_type: LineType,
        speaker: Speaker,
        text: str,
        pause: Pause,
        entry_text: str | None = None,
        is_slow: bool = False,
    ) -> ScriptLine:
        spoken_text = text
        if line_type == "question":
            text = mask_headword(self.word.headword, text)
            gap_name = "beep" if contains_headword(self.word.headword, "blank") else "blank"
            spoken_text = text.replace(GAP, gap_name)
        if speaker == "narrator" and entry_text:
            spoken_text = INNER_QUOTATION_PATTERN.sub(self._insert_pause, spoken_text)
        # Without the headword the clip needs no lexicon, so every word can share it.
        pronunciations = self._pronunciations if self._needs_lexicon(spoken_text) else ()
        utterance = Utterance(speaker, spoken_text, is_slow, pronunciations)
        return ScriptLine(line_type, text, utterance, pause, self.word.word_id, entry_text)

    def build_narration(
        self,
        variants: Variants,
        line_type: LineType = "narration",
        pause: Pause = Pause.SHORT,
        **values: str,
    ) -> ScriptLine:
        text = self._wording.choose_text(variants, **self._template_values, **values)
        return self.build_line(line_type, "narrator", text, pause)

    def build_prompt(self, variants: Variants, pause: Pause = Pause.SHORT) -> ScriptLine:
        return self.build_narration(variants, "prompt", pause)

    def build_definition_line(
        self, variants: Variants, line_type: LineType, pause: Pause
    ) -> ScriptLine:
        text = self._wording.choose_text(variants, **self._template_values)
        return self.build_line(line_type, "narrator", text, pause, self.word.definition)

    def build_word_line(
        self, pause: Pause, line_type: LineType = "word", is_slow: bool = False
    ) -> ScriptLine:
        text = capitalize_first(self.word.headword)
        utterance = Utterance("second", f"{text}.", is_slow, self._pronunciations)
        return ScriptLine(line_type, text, utterance, pause, self.word.word_id)

    def build_example_line(
        self, text: str, pause: Pause, speaker: Speaker = "second", is_slow: bool = False
    ) -> ScriptLine:
        return self.build_line("example", speaker, text, pause, text, is_slow)

    def build_usage_note_line(self, note: str) -> ScriptLine:
        line = self.build_line("narration", "narrator", note, self.closing_pause, note)
        return replace(line, utterance=replace(line.utterance, text=_insert_mention_pauses(note)))

    def _insert_pause(self, quotation: re.Match[str]) -> str:
        """Quotation marks are silent, so a comma sets a definition apart."""
        is_headword = quotation[1].lower() == self.word.headword.lower()
        return quotation[0] if is_headword else f",{quotation[0]}"

    def _needs_lexicon(self, text: str) -> bool:
        spoken_text = sanitize_speech_text(text).lower()
        return any(
            max(sanitize_speech_text(spelling).lower().split(" "), key=len) in spoken_text
            for spelling, _ in self._pronunciations
        )


def _insert_mention_pauses(note: str) -> str:
    """Put commas around the quotations in `note`, because quotation marks are silent."""
    # Quotations have the odd indexes, and the text around them has the even ones.
    segments = QUOTATION_PATTERN.split(note)
    spoken_segments = segments.copy()
    for index in range(1, len(segments), 2):
        preceding_text, quotation, following_text = segments[index - 1 : index + 2]
        if WORD_PART_PATTERN.fullmatch(quotation) or FINAL_ARTICLE_PATTERN.search(preceding_text):
            continue
        if re.search(r"\w $", preceding_text) and preceding_text not in CONNECTORS:
            spoken_segments[index - 1] = f"{preceding_text.rstrip()}, "
        if re.match(r" (?!means\b)\w", following_text):
            spoken_segments[index] = f"{quotation},"
    return "".join(spoken_segments)


def _build_template_values(word: LessonWord) -> dict[str, str]:
    definition = " ".join(word.definition.split()).rstrip(".!?;:, ")
    # WordNet writes a verb's definition without "to".
    first_token = definition.partition(" ")[0]
    is_bare_infinitive = first_token in getAllLemmas(first_token, "VERB").get("VERB", ())
    if word.part_of_speech in ("verb", "phrasal verb") and is_bare_infinitive:
        definition = f"to {definition}"
    # An adjective's "used for one purpose" is its meaning, not a description of its use.
    describes_use = definition.startswith("used ") and word.part_of_speech != "adjective"
    kind = "phrase" if " " in word.headword else "word"
    part_of_speech = word.part_of_speech or kind
    verb = "is defined as" if contains_headword(word.headword, "means") else "means"
    return {
        "word": quote_text(word.headword),
        "kind": "term" if contains_headword(word.headword, kind) else kind,
        "part_of_speech": part_of_speech,
        "article": "an" if part_of_speech[0] in "aeiou" else "a",
        "meaning": f"is {definition}" if describes_use else f"{verb} {quote_text(definition)}",
        "definition": quote_text(definition),
    }
