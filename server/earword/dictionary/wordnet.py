"""Reader of the WordNet database files, whose format the wndb(5) manual page describes."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

from earword.dictionary.lookup_keys import generalize_pronouns
from earword.dictionary.schemas import PartOfSpeech
from earword.dictionary.sorted_lines import SortedLines

FILE_SUFFIXES: dict[PartOfSpeech, str] = {
    "noun": "noun",
    "verb": "verb",
    "adjective": "adj",
    "adverb": "adv",
}
PART_OF_SPEECH_BY_SYNSET_TYPE = {
    "1": "noun",
    "2": "verb",
    "3": "adjective",
    "4": "adverb",
    "5": "adjective",
}
SINGLE_WORD_PATTERN = re.compile(r"\n([a-z]+) ")
ADJECTIVE_MARKER_PATTERN = re.compile(r"\(\w+\)$")
EXAMPLE_START_PATTERN = re.compile(r'[;:,]\s*(?:e\.g\.,? )?"')
EXAMPLE_PATTERN = re.compile(r'"([^"]+)"')


@dataclass(frozen=True)
class WordNetSense:
    lemma: str
    part_of_speech: PartOfSpeech
    sense_number: int
    synset_offset: int
    tag_count: int
    """Occurrences of this sense in WordNet's tagged corpus."""


@dataclass(frozen=True)
class Synset:
    headword: str
    definition: str
    examples: list[str]


class WordNet:
    def __init__(self, directory: Path) -> None:
        if not (directory / "index.noun").is_file():
            raise FileNotFoundError(
                f"WordNet is not in {directory}: install wordnet-base (Debian) or wordnet "
                "(Homebrew), or set WORDNET_DIRECTORY."
            )
        self._directory = directory
        self._tag_counts = SortedLines(directory / "cntlist.rev")
        self._indexes: dict[PartOfSpeech, SortedLines] = {}
        self._irregular_lemmas: dict[str, list[tuple[str, PartOfSpeech]]] = defaultdict(list)
        for part_of_speech, suffix in FILE_SUFFIXES.items():
            self._indexes[part_of_speech] = SortedLines(directory / f"index.{suffix}")
            for line in (directory / f"{suffix}.exc").read_text(encoding="utf-8").splitlines():
                form, *lemmas = line.split()
                self._irregular_lemmas[form] += [(lemma, part_of_speech) for lemma in lemmas]

    def find_senses(self, key: str) -> list[WordNetSense]:
        """Return the senses of a lookup key, the most frequent first."""
        spellings = (key, generalize_pronouns(key))
        lemmas = dict.fromkeys(
            spelling.replace(" ", separator) for spelling in spellings for separator in "_-"
        )
        senses = [sense for lemma in lemmas for sense in self._find_lemma_senses(lemma)]
        return sorted(senses, key=lambda sense: (-sense.tag_count, sense.sense_number))

    def count_tags(self, word: str) -> int:
        """Return the number of occurrences of `word` in WordNet's tagged corpus."""
        return sum(int(line.split()[2]) for line in self._tag_counts.find_by_prefix(f"{word}%"))

    def get_irregular_lemmas(self, token: str) -> list[tuple[str, PartOfSpeech]]:
        return self._irregular_lemmas.get(token, [])

    def list_words(self) -> list[str]:
        """Return every lemma that consists of letters only."""
        word_lists = (SINGLE_WORD_PATTERN.findall(index.text) for index in self._indexes.values())
        return list(dict.fromkeys(chain.from_iterable(word_lists)))

    def read_synset(self, sense: WordNetSense) -> Synset:
        with (self._directory / f"data.{FILE_SUFFIXES[sense.part_of_speech]}").open("rb") as file:
            file.seek(sense.synset_offset)
            header, _, gloss = file.readline().decode().partition(" | ")
        fields = header.split()
        word_fields = fields[4 : 4 + 2 * int(fields[3], 16) : 2]
        words = [ADJECTIVE_MARKER_PATTERN.sub("", field) for field in word_fields]
        headword = max(word for word in words if word.lower() == sense.lemma)
        definition = EXAMPLE_START_PATTERN.split(gloss, maxsplit=1)[0]
        return Synset(
            headword=headword.replace("_", " "),
            definition=definition.strip("; \n"),
            examples=EXAMPLE_PATTERN.findall(gloss, len(definition)),
        )

    def _find_lemma_senses(self, lemma: str) -> Iterator[WordNetSense]:
        if not lemma:  # The licence header's lines start with a space.
            return
        tag_counts = {}
        for line in self._tag_counts.find_by_prefix(f"{lemma}%"):
            sense_key, number, tag_count = line.split()
            synset_type = sense_key[len(lemma) + 1]
            tag_counts[PART_OF_SPEECH_BY_SYNSET_TYPE[synset_type], int(number)] = int(tag_count)
        for part_of_speech, index in self._indexes.items():
            for line in index.find_by_prefix(f"{lemma} "):
                fields = line.split()
                for sense_number, offset in enumerate(fields[-int(fields[2]) :], start=1):
                    count = tag_counts.get((part_of_speech, sense_number), 0)
                    yield WordNetSense(lemma, part_of_speech, sense_number, int(offset), count)
