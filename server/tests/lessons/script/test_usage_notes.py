from random import Random

import pytest

from earword.lessons.script.line_builder import LineBuilder
from earword.lessons.script.pace import Pace
from earword.lessons.script.teaching import build_usage_note
from earword.lessons.script.wording import Wording
from earword.speech.text import sanitize_speech_text
from tests.lessons.script.script_factories import build_thin_word


@pytest.mark.parametrize(
    ("note", "expected_speech"),
    [
        ("This is informal.", "This is informal."),
        ("Use “while” before a clause.", "Use, while, before a clause."),
        ("It is rare. “Word count” is usual.", "It is rare. Word count, is usual."),
        ("Say “cope with”, not “cope up with”.", "Say, cope with, not cope up with."),
        ("It follows “say” or “think”.", "It follows, say, or think."),
        ("“Thus far” means “until now”.", "Thus far means, until now."),
        ("The letter “b” is silent.", "The letter b is silent."),
        ("Use the plain or “-ing” form.", "Use the plain or ing form."),
        ("A “civil servant” is different.", "A civil servant is different."),
    ],
)
def test_a_note_is_shown_as_stored_and_spoken_with_pauses_at_mentions(note, expected_speech):
    word = build_thin_word("while", usage_note=note)
    builder = LineBuilder(word, Wording(Random(0), ["while"], is_concise=False), Pace.RELAXED)

    line = build_usage_note(builder).lines[-1]

    assert line.text == note
    assert sanitize_speech_text(line.utterance.text) == expected_speech
