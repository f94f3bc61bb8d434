import json
from pathlib import Path

import pytest

from earword.words.word_text import find_word_violation, normalize_word_text

VECTOR_PATH = Path(__file__).parents[3] / "test" / "word-text-vectors.json"


@pytest.mark.parametrize("vector", json.loads(VECTOR_PATH.read_text(encoding="utf-8")))
def test_word_text_matches_the_vectors_shared_with_the_app(vector):
    assert normalize_word_text(vector["input"]) == vector["normalized"]
    assert find_word_violation(vector["input"]) == vector["violation"]
