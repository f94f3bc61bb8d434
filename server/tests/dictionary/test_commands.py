import json

from typer.testing import CliRunner

from earword.cli import app
from earword.dictionary.entry_files import read_entry_file, write_entry_file
from tests.dictionary.entry_factories import build_entry


def run_command(*arguments, env=None):
    return CliRunner().invoke(app, [str(argument) for argument in arguments], env=env)


def test_lookup_words_prints_one_object_per_word():
    result = run_command("lookup-words", "Aardvarks", "qzxvkjwq")

    rows = [json.loads(line) for line in result.stdout.splitlines()]
    assert [(row["query"], row["headword"], row["source"]) for row in rows] == [
        ("Aardvarks", "aardvark", "wordnet"),
        ("qzxvkjwq", None, None),
    ]


def test_lookup_words_without_wordnet_names_the_fix(tmp_path):
    result = run_command("lookup-words", "thrive", env={"WORDNET_DIRECTORY": str(tmp_path)})

    assert result.exit_code == 1
    assert "install wordnet-base" in result.stderr


def test_validate_dictionary_accepts_valid_entries(tmp_path):
    write_entry_file(tmp_path / "b.jsonl", [build_entry("budget")])

    assert run_command("validate-dictionary", "--entry-directory", tmp_path).exit_code == 0


def test_validate_dictionary_fails_with_each_violation(tmp_path):
    write_entry_file(tmp_path / "b.jsonl", [build_entry("budget"), build_entry("budget")])

    result = run_command("validate-dictionary", "--entry-directory", tmp_path)

    assert (result.exit_code, result.stderr) == (1, "budget: headword has 2 entries\n")


def test_format_dictionary_writes_one_sorted_file_per_initial(tmp_path):
    write_entry_file(tmp_path / "new.jsonl", [build_entry("bonus"), build_entry("élite")])
    write_entry_file(tmp_path / "b.jsonl", [build_entry("budget")])

    run_command("format-dictionary", "--entry-directory", tmp_path)

    headwords_by_file_name = {
        path.name: [entry.headword for entry in read_entry_file(path)]
        for path in tmp_path.iterdir()
    }
    assert headwords_by_file_name == {"b.jsonl": ["bonus", "budget"], "e.jsonl": ["élite"]}
