"""Schema and storage of the dictionary's JSON Lines files."""

from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path

from anyascii import anyascii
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


def get_sort_key(entry: StoredEntry) -> str:
    return entry.headword.lower()


def write_entry_file(path: Path, entries: Iterable[StoredEntry]) -> None:
    sorted_entries = sorted(entries, key=get_sort_key)
    lines = [entry.model_dump_json(exclude_none=True) + "\n" for entry in sorted_entries]
    path.write_text("".join(lines), encoding="utf-8")


def format_entry_files(entry_directory: Path) -> int:
    """Regroup the entries into one sorted file per initial letter, and return their number."""
    entries = read_entries(entry_directory)
    entries_by_path: dict[Path, list[StoredEntry]] = defaultdict(list)
    for entry in entries:
        initial = next(filter(str.isalpha, anyascii(entry.headword))).lower()
        entries_by_path[entry_directory / f"{initial}.jsonl"].append(entry)
    for path, file_entries in entries_by_path.items():
        write_entry_file(path, file_entries)
    for path in set(entry_directory.glob("*.jsonl")) - entries_by_path.keys():
        path.unlink()
    return len(entries)
