"""Schema and storage of the dictionary's JSON Lines files."""

from collections.abc import Iterable
from pathlib import Path

from pydantic import ConfigDict, Field

from earword.dictionary.schemas import PartOfSpeech
from earword.schemas import CamelModel

ENTRY_DIRECTORY = Path(__file__).parent / "entries"


class StoredSense(CamelModel):
    model_config = ConfigDict(extra="forbid")

    part_of_speech: PartOfSpeech
    definition: str
    examples: tuple[str, str, str]
    collocations: tuple[str, str]
    usage_note: str | None = None
    dialogue: tuple[str, str] | None = None


class StoredEntry(CamelModel):
    model_config = ConfigDict(extra="forbid")

    headword: str
    senses: list[StoredSense] = Field(min_length=1, max_length=3)


def read_entry_file(path: Path) -> list[StoredEntry]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [StoredEntry.model_validate_json(line) for line in lines]


def read_entries(entry_directory: Path = ENTRY_DIRECTORY) -> list[StoredEntry]:
    paths = sorted(entry_directory.glob("*.jsonl"))
    return [entry for path in paths for entry in read_entry_file(path)]


def write_entry_file(path: Path, entries: Iterable[StoredEntry]) -> None:
    sorted_entries = sorted(entries, key=lambda entry: entry.headword.lower())
    lines = [entry.model_dump_json(exclude_none=True) + "\n" for entry in sorted_entries]
    path.write_text("".join(lines), encoding="utf-8")
