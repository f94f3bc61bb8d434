import json
from pathlib import Path

import pytest

from earword.dictionary.lookup import load_dictionary
from earword.dictionary.settings import DictionarySettings

TOPICS_PATH = Path(__file__).parents[3] / "src" / "data" / "topics.json"
TOPICS = json.loads(TOPICS_PATH.read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def shipped_dictionary():
    return load_dictionary(DictionarySettings().wordnet_directory)


def has_dialogue_sense(dictionary, topic_word):
    entry = dictionary.look_up(topic_word["text"])
    if entry is None or entry.headword.lower() != topic_word["text"].lower():
        return False
    return any(
        sense.dialogue
        for index, sense in enumerate(entry.senses)
        if index == topic_word["senseIndex"]
    )


@pytest.mark.parametrize("topic", TOPICS, ids=lambda topic: topic["id"])
def test_each_topic_word_selects_an_entry_sense_with_a_dialogue(shipped_dictionary, topic):
    unmatched_words = [
        word for word in topic["words"] if not has_dialogue_sense(shipped_dictionary, word)
    ]

    assert unmatched_words == []
