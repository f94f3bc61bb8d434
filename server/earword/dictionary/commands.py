"""Console commands for people who edit dictionary entries. None needs a database.

Each command imports its implementation when it runs, so that `earword --help` starts quickly.
"""

import json
from pathlib import Path
from typing import Annotated

import typer

from earword.dictionary.entry_files import ENTRY_DIRECTORY, format_entry_files

EntryDirectoryOption = Annotated[
    Path, typer.Option(exists=True, file_okay=False, help="Directory of the entry files.")
]


def lookup_words(words: Annotated[list[str], typer.Argument(metavar="WORD...")]) -> None:
    """Print the first sense of each word, as one JSON object per line."""
    from earword.dictionary.lookup import load_dictionary
    from earword.dictionary.settings import DictionarySettings

    try:
        dictionary = load_dictionary(DictionarySettings().wordnet_directory)
    except FileNotFoundError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    for word in words:
        entry = dictionary.look_up(word)
        sense = entry.senses[0] if entry else None
        result = {
            "query": word,
            "headword": entry.headword if entry else None,
            "source": entry.source if entry else None,
            "partOfSpeech": sense.part_of_speech if sense else None,
            "definition": sense.definition if sense else None,
            "examples": sense.examples if sense else [],
            "ipa": sense.ipa if sense else None,
            "spellingSuggestions": [] if entry else dictionary.suggest_spellings(word),
        }
        typer.echo(json.dumps(result, ensure_ascii=False))


def validate_dictionary(entry_directory: EntryDirectoryOption = ENTRY_DIRECTORY) -> None:
    """Check the entry and pronunciation files, and exit with status 1 on any violation."""
    from earword.dictionary.file_validation import find_dictionary_violations

    violations = find_dictionary_violations(entry_directory)
    for violation in violations:
        typer.echo(violation, err=True)
    if violations:
        raise typer.Exit(1)
    typer.echo("The dictionary is valid.")


def format_dictionary(entry_directory: EntryDirectoryOption = ENTRY_DIRECTORY) -> None:
    """Regroup all entries into one sorted file per initial letter."""
    entry_count = format_entry_files(entry_directory)
    typer.echo(f"Formatted {entry_count} entries.")
