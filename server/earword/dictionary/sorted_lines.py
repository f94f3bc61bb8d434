"""Binary search in a sorted text file, which costs a fraction of a dict's time and memory."""

from bisect import bisect_left
from pathlib import Path


class SortedLines:
    def __init__(self, path: Path) -> None:
        self.text = path.read_text(encoding="utf-8").removesuffix("\n") + "\n"

    def find_by_prefix(self, prefix: str) -> list[str]:
        def get_line_prefix(offset: int) -> str:
            line_offset = self.text.rfind("\n", 0, offset) + 1
            return self.text[line_offset : line_offset + len(prefix)]

        offset = bisect_left(range(len(self.text)), prefix, key=get_line_prefix)
        lines = []
        while self.text.startswith(prefix, offset):
            end_offset = self.text.index("\n", offset)
            lines.append(self.text[offset:end_offset])
            offset = end_offset + 1
        return lines
