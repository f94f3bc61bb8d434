"""Binary search in a sorted text file, which loads much faster than a dict of its lines."""

from bisect import bisect_left
from pathlib import Path


class SortedLines:
    def __init__(self, path: Path) -> None:
        self.lines = path.read_text(encoding="utf-8").splitlines()

    def find_by_prefix(self, prefix: str) -> list[str]:
        start_index = end_index = bisect_left(self.lines, prefix)
        while end_index < len(self.lines) and self.lines[end_index].startswith(prefix):
            end_index += 1
        return self.lines[start_index:end_index]
