"""Validates the entry and pronunciation files as a whole."""

import re
from collections.abc import Iterator, Sequence
from itertools import pairwise
from pathlib import Path
from typing import get_args

from pydantic import ValidationError

from earword.dictionary.entry_files import StoredEntry, get_sort_key
from earword.dictionary.ipa import CONSONANTS, TOKEN_SEPARATOR, VOWELS
from earword.dictionary.pronunciation import (
    OVERRIDE_FILE_NAME,
    PRONUNCIATION_DIRECTORY,
    Pronunciations,
)
from earword.dictionary.schemas import PartOfSpeech
from earword.dictionary.validation import (
    find_duplicate_headwords,
    find_entry_violations,
    find_repeated_frames,
)

PHONEMES = {*CONSONANTS, *(f"{vowel}{stress}" for vowel in VOWELS for stress in "012")}
OVERRIDE_PATTERN = re.compile(rf"([a-z' ]+)\t(\*|/.+/|{'|'.join(get_args(PartOfSpeech))})\t(.+)")


def find_dictionary_violations(
    entry_directory: Path, pronunciation_directory: Path = PRONUNCIATION_DIRECTORY
) -> list[str]:
    entries: list[StoredEntry] = []
    violations: list[str] = []
    for path in sorted(entry_directory.glob("*.jsonl")):
        file_entries, file_violations = _parse_entry_file(path)
        entries += file_entries
        violations += file_violations
    violations += [violation for entry in entries for violation in find_entry_violations(entry)]
    violations += find_duplicate_headwords(entries) + find_repeated_frames(entries)
    override_violations = list(
        _find_override_violations(pronunciation_directory / OVERRIDE_FILE_NAME)
    )
    # Pronunciations cannot be selected from a malformed override file.
    return violations + (
        override_violations
        or _find_missing_pronunciations(entries, Pronunciations(pronunciation_directory))
    )


def _parse_entry_file(path: Path) -> tuple[list[StoredEntry], list[str]]:
    entries, violations = [], []
    for line_number, line in enumerate(path.read_text(encoding="utf-8").splitlines(), start=1):
        try:
            entries.append(StoredEntry.model_validate_json(line))
        except ValidationError as error:
            violations += [
                f"{path.name}:{line_number}: {'.'.join(map(str, detail['loc']))}: {detail['msg']}"
                for detail in error.errors()
            ]
    violations += [
        f"{path.name}: {entry.headword!r} must precede {previous_entry.headword!r}"
        for previous_entry, entry in pairwise(entries)
        if get_sort_key(entry) < get_sort_key(previous_entry)
    ]
    return entries, violations


def _find_override_violations(path: Path) -> Iterator[str]:
    previous_row = ("", "")
    for line_number, line in enumerate(path.read_text(encoding="utf-8").splitlines(), start=1):
        location = f"{path.name}:{line_number}"
        match = OVERRIDE_PATTERN.fullmatch(line)
        if match is None:
            yield f"{location}: expected a key, a selector and phonemes, got {line!r}"
            continue
        key, selector, phonemes = match.groups()
        if (key, selector) <= previous_row:
            yield f"{location}: {key!r} is out of order or repeats the selector {selector!r}"
        previous_row = (key, selector)
        if unknown_phonemes := set(phonemes.replace(TOKEN_SEPARATOR, " ").split()) - PHONEMES:
            yield f"{location}: unknown phonemes {sorted(unknown_phonemes)}"
        if len(phonemes.split(TOKEN_SEPARATOR)) != len(key.split()):
            yield f"{location}: {phonemes!r} needs one group of phonemes per token of {key!r}"


def _find_missing_pronunciations(
    entries: Sequence[StoredEntry], pronunciations: Pronunciations
) -> list[str]:
    return [
        f"{entry.headword}: no pronunciation; add it to {OVERRIDE_FILE_NAME}"
        for entry in entries
        if not all(
            pronunciations.find_phonemes(entry.headword, sense.part_of_speech, sense.definition)
            for sense in entry.senses
        )
    ]
