import pytest

from earword.lessons.script.mentions import quote_mentions


@pytest.mark.parametrize(
    ("note", "expected_note"),
    [
        ("Say cope with, never cope up with.", "Say “cope with”, never “cope up with”."),
        ("Say a knack for doing something.", "Say “a knack for doing something”."),
        ("Americans say plan or program.", "Americans say “plan” or “program”."),
        ("Do not confuse it with beside.", "Do not confuse it with “beside”."),
        ("It is used in the phrase null and void.", "It is used in the phrase “null and void”."),
        ("The past forms are arose and arisen.", "The past forms are “arose” and “arisen”."),
    ],
)
def test_mentioned_words_are_quoted(note, expected_note):
    assert quote_mentions(note) == expected_note


@pytest.mark.parametrize(
    "note",
    [
        "This word is formal.",
        "Say it as two separate letters.",
        "It is followed by a noun.",
        "Say poet for both women and men.",
        "It is mostly used with children.",
    ],
)
def test_a_description_is_not_quoted(note):
    assert quote_mentions(note) == note
