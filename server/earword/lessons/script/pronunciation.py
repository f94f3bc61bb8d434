"""Exercises on the sound and spelling of a word."""

from dataclasses import replace

from earword.dictionary.ipa import is_vowel
from earword.lessons.script import templates
from earword.lessons.script.gaps import GAP
from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.lines import Exercise, Pause, ScriptLine, Slot
from earword.lessons.script.wording import quote_text
from earword.speech.phonemes import pair_token_phonemes
from earword.speech.synthesizer import Utterance
from earword.speech.text import sanitize_speech_text

MAX_SPELLED_LETTER_COUNT = 12
# Both engines read a lone "a" as the article.
LETTER_PRONUNCIATIONS = (("a", "EY1"),)


def build_pronunciation(builder: LineBuilder) -> Exercise:
    return Exercise(
        Slot.PRONUNCIATION,
        [
            builder.build_narration(templates.SLOWLY),
            builder.build_word_line(Pause.MEDIUM, is_slow=True),
            *_describe_stress(builder),
            builder.build_prompt(templates.REPEAT_WORD),
            builder.build_word_line(Pause.REPEAT),
        ],
    )


def build_rhythm_drill(builder: LineBuilder) -> Exercise | None:
    """The stress pattern on a neutral syllable ("da-DA-da"), then the word."""
    stress_digits = "".join(digits for _, digits in _get_token_stresses(builder))
    if len(stress_digits) < 2 or stress_digits.count("1") != 1:
        return None
    syllables = ["DA" if digit == "1" else "da" for digit in stress_digits]
    phonemes = " ".join("D AA1" if digit == "1" else "D AH0" for digit in stress_digits)
    pattern_line = replace(
        builder.build_line("example", "second", "-".join(syllables), Pause.REPEAT),
        utterance=Utterance("second", "dada.", is_slow=True, pronunciations=(("dada", phonemes),)),
    )
    lines = [
        builder.build_prompt(templates.RHYTHM),
        pattern_line,
        builder.build_word_line(Pause.REPEAT, is_slow=True),
        builder.build_word_line(Pause.REPEAT),
    ]
    return Exercise(Slot.PRACTICE, lines)


def build_spelling_question(builder: LineBuilder) -> Exercise | None:
    letters = builder.word.headword
    is_plain_token = letters.isalpha() and letters == sanitize_speech_text(letters)
    if not is_plain_token or not 1 < len(letters) <= MAX_SPELLED_LETTER_COUNT:
        return None
    spelling_line = replace(
        builder.build_line("answer", "narrator", "-".join(letters.upper()), Pause.MEDIUM),
        utterance=Utterance(
            "narrator", ", ".join(letters.lower()), pronunciations=LETTER_PRONUNCIATIONS
        ),
    )
    lines = [
        builder.build_narration(templates.SPELLING_INTRODUCTION),
        builder.build_narration(templates.SPELLING_QUESTION, "question"),
        # The word is heard but not shown, because its written form is the answer.
        replace(builder.build_word_line(Pause.THINK_LONGER, "question"), text=GAP),
        spelling_line,
        builder.build_word_line(Pause.LONG),
    ]
    return Exercise(Slot.PRACTICE, lines)


def _get_token_stresses(builder: LineBuilder) -> list[tuple[str, str]]:
    """Return each token with the stress digit of each of its syllables."""
    word = builder.word
    pairs = pair_token_phonemes(word.headword, word.phonemes) if word.phonemes else []
    return [
        (token, "".join(phoneme[-1] for phoneme in phonemes if is_vowel(phoneme)))
        for token, phonemes in pairs
    ]


def _describe_stress(builder: LineBuilder) -> list[ScriptLine]:
    token_stresses = _get_token_stresses(builder)
    stressed_tokens = {token: digits for token, digits in token_stresses if "1" in digits}
    if not stressed_tokens:
        return []
    token, digits = max(stressed_tokens.items(), key=lambda item: len(item[1]))
    is_phrase = len(token_stresses) > 1
    if len(digits) == 1 and is_phrase:
        noun = "the words" if len(stressed_tokens) > 1 else "the word"
        tokens = f"{noun} {' and '.join(map(quote_text, stressed_tokens))}"
        return [builder.build_narration(templates.PHRASE_STRESS, tokens=tokens)]
    if len(digits) == 1:
        return [builder.build_narration(templates.ONE_SYLLABLE)]
    if len(digits) > len(templates.NUMBER_NAMES):
        return []
    line = builder.build_narration(
        templates.TOKEN_STRESS if is_phrase else templates.STRESS,
        token=quote_text(token),
        count=templates.NUMBER_NAMES[len(digits) - 1],
        # Where CMUdict marks two primary stresses ("engineer"), the last is the main one.
        ordinal=templates.ORDINAL_NAMES[digits.rindex("1")],
    )
    return [line]
