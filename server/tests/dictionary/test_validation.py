import shutil

import pytest

from earword.dictionary.entry_files import write_entry_file
from earword.dictionary.file_validation import find_dictionary_violations
from earword.dictionary.pronunciation import (
    CMUDICT_FILE_NAME,
    OVERRIDE_FILE_NAME,
    PRONUNCIATION_DIRECTORY,
)
from earword.dictionary.validation import (
    find_duplicate_headwords,
    find_entry_violations,
    find_repeated_frames,
)
from tests.dictionary.entry_factories import build_entry, build_sense


def replace_first_example(example):
    return {"examples": (example, *build_sense("budget").examples[1:])}


def test_valid_entry_has_no_violations():
    assert find_entry_violations(build_entry("budget")) == []


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"definition": "a plan " * 12}, "definition has more than"),
        ({"definition": "what budgets are"}, "definition contains the headword"),
        (replace_first_example("Check the budget."), "6 to 16 words"),
        (replace_first_example("We have no money left this month."), "lacks the headword"),
        (replace_first_example("our budget is very small this month"), "capital letter"),
        (replace_first_example("Our budget is 500 dollars a month."), "digit, abbreviation"),
        (replace_first_example('"Check the budget first," he said to me.'), "straight quotation"),
        ({"collocations": ("a tight budget", "save money")}, "lacks the headword"),
        ({"dialogue": ("Can we afford it?", "I doubt it.")}, "dialogue lacks the headword"),
    ],
)
def test_broken_rule_is_reported(fields, expected_message):
    [violation] = find_entry_violations(build_entry("budget", **fields))

    assert expected_message in violation


def test_usage_note_with_balanced_quotation_marks_has_no_violations():
    entry = build_entry("budget", usage_note="“Plan” is wider. Say “on a budget”, not “in budget”.")

    assert find_entry_violations(entry) == []


@pytest.mark.parametrize(
    "usage_note",
    [
        "Say “on a budget.",
        "Say on a budget”.",
        "Say ”on a budget“.",
        "Say “on a “budget””.",
        "Say “on a budget, not “in budget”.",
        "Say “”.",
        'Say "on a budget".',
    ],
)
def test_unbalanced_or_straight_quotation_mark_in_a_usage_note_is_reported(usage_note):
    [violation] = find_entry_violations(build_entry("budget", usage_note=usage_note))

    assert "unbalanced or straight quotation mark" in violation


def test_headwords_that_differ_in_hyphens_are_duplicates():
    entries = [build_entry("follow-up"), build_entry("follow up")]

    assert find_duplicate_headwords(entries) == ["follow up: headword has 2 entries"]


@pytest.mark.parametrize(("entry_count", "expected_frame_count"), [(2, 0), (3, 3)])
def test_frame_is_reported_from_its_third_use(entry_count, expected_frame_count):
    entries = [build_entry(headword) for headword in ("budget", "profit", "tax")[:entry_count]]

    assert len(find_repeated_frames(entries)) == expected_frame_count


def test_schema_violation_names_the_file_and_line(tmp_path):
    (tmp_path / "b.jsonl").write_text('{"headword": "budget"}\n')

    assert find_dictionary_violations(tmp_path) == ["b.jsonl:1: senses: Field required"]


def test_unsorted_file_is_reported(tmp_path):
    lines = [build_entry(headword).model_dump_json() for headword in ("budget", "bonus")]
    (tmp_path / "b.jsonl").write_text("\n".join(lines))

    assert find_dictionary_violations(tmp_path) == ["b.jsonl: 'bonus' must precede 'budget'"]


def test_headword_without_a_pronunciation_is_reported(tmp_path):
    write_entry_file(tmp_path / "q.jsonl", [build_entry("qzxv")])

    [violation] = find_dictionary_violations(tmp_path)

    assert violation.startswith("qzxv: no pronunciation")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ("bee B IY1", "expected a key, a selector and phonemes"),
        ("bee\t*\tB IY", "unknown phonemes ['IY']"),
        ("sea\t*\tS IY1\nbee\t*\tB IY1", "out of order"),
        ("sea bee\t*\tS IY1 B IY1", "one group of phonemes per token"),
    ],
)
def test_malformed_override_is_reported(tmp_path, overrides, expected_message):
    shutil.copy(PRONUNCIATION_DIRECTORY / CMUDICT_FILE_NAME, tmp_path)
    (tmp_path / OVERRIDE_FILE_NAME).write_text(overrides)

    [violation] = find_dictionary_violations(tmp_path, tmp_path)

    assert expected_message in violation
