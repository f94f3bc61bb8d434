"""The result of a lookup, as stored on a word and returned by the API."""

from typing import Literal

from pydantic import Field

from earword.schemas import CamelModel

PartOfSpeech = Literal[
    "noun",
    "verb",
    "adjective",
    "adverb",
    "preposition",
    "conjunction",
    "pronoun",
    "determiner",
    "exclamation",
    "phrasal verb",
    "phrase",
]


class Sense(CamelModel):
    part_of_speech: PartOfSpeech
    definition: str
    examples: list[str]
    collocations: list[str] = Field(default=[])
    usage_note: str | None = None
    dialogue: list[str] = Field(default=[], description="Two turns, or empty.")
    phonemes: str | None = Field(
        default=None, description="ARPAbet with stress digits; ' | ' separates tokens."
    )
    ipa: str | None = Field(default=None, description="IPA without the enclosing slashes.")


class Entry(CamelModel):
    headword: str
    source: Literal["dictionary", "wordnet"]
    senses: list[Sense] = Field(min_length=1)
    forms: list[str] = Field(description="Lowercase forms of the headword in the examples.")
