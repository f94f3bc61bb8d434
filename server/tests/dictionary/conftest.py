import pytest

from earword.dictionary.entry_files import StoredEntry
from earword.dictionary.lookup import Dictionary
from earword.dictionary.pronunciation import Pronunciations
from earword.dictionary.settings import DictionarySettings
from earword.dictionary.wordnet import WordNet
from tests.dictionary.entry_factories import build_entry, build_sense

HEADWORDS_BY_PART_OF_SPEECH = {
    "noun": [
        *("cliché", "well-being", "color", "neighbourhood", "center", "licence", "criterion"),
        *("table", "healthcare", "side effect", "the bottom line", "a must", "traveler"),
    ],
    "verb": [
        "absorb",
        "mitigate",
        "meet",
        "build",
        "abandon",
        "prioritize",
        "analyse",
        "fill",
        "vlog",
    ],
    "adjective": ["resilient", "abandoned", "live", "tidy", "new", "fed up"],
    "preposition": ["for"],
    "phrasal verb": ["come across", "work out"],
    "phrase": ["make up your mind", "take for granted", "pull yourself together", "make it"],
}
ENTRIES = [
    *(
        build_entry(headword, part_of_speech)
        for part_of_speech, headwords in HEADWORDS_BY_PART_OF_SPEECH.items()
        for headword in headwords
    ),
    build_entry("give someone a hand", "phrase"),
    build_entry("excel", "verb", collocations=("excel in sport", "truly excel")),
    build_entry("record", "noun", "verb"),
    build_entry("cold feet", collocations=("get cold feet", "sudden cold feet")),
    build_entry("blunt", "adjective", collocations=("give a blunt answer", "to be blunt")),
    StoredEntry(
        headword="pitch",
        senses=[
            build_sense("pitch", definition="a sports field"),
            build_sense(
                "pitch", definition="a sales talk", collocations=("make a pitch", "a sales pitch")
            ),
        ],
    ),
    build_entry(
        "thrive",
        "verb",
        examples=(
            "Small cafes thrive in this part of town.",
            "The orchids are thriving on my kitchen shelf.",
            "She thrived once she had her own team.",
        ),
        usage_note="You thrive on pressure, not with it.",
        dialogue=("How is the new shop doing?", "It is thriving."),
    ),
    build_entry(
        "put off",
        "phrasal verb",
        examples=(
            "Never put off a visit to the dentist.",
            "They are putting the wedding off until spring.",
            "He puts off every hard phone call.",
        ),
    ),
]


@pytest.fixture(scope="session")
def pronunciations():
    return Pronunciations()


@pytest.fixture(scope="session")
def small_dictionary(pronunciations):
    return Dictionary(ENTRIES, WordNet(DictionarySettings().wordnet_directory), pronunciations)
