"""Spelling suggestions for a word that the lookup did not find."""

from collections import defaultdict

from rapidfuzz import process
from rapidfuzz.distance import OSA

from earword.dictionary.entry_index import EntryIndex
from earword.dictionary.wordnet import WordNet

MAX_SUGGESTION_COUNT = 3
MAX_CANDIDATE_COUNT = 15
MAX_SHORT_WORD_LENGTH = 4


class SpellingSuggester:
    def __init__(self, entry_index: EntryIndex, wordnet: WordNet) -> None:
        self._entries_by_key = entry_index.entries_by_key
        self._wordnet = wordnet
        # Comparing only words with the same first letter is ten times faster. Dictionary words
        # are also indexed by their last letter, which finds them after a mistyped first letter.
        self._words_by_initial_and_length: dict[tuple[str, int], list[str]] = defaultdict(list)
        for word in dict.fromkeys([*self._entries_by_key, *wordnet.list_words()]):
            self._words_by_initial_and_length[word[0], len(word)].append(word)
        self._entry_keys_by_final_and_length: dict[tuple[str, int], list[str]] = defaultdict(list)
        for key in self._entries_by_key:
            self._entry_keys_by_final_and_length[key[-1], len(key)].append(key)

    def suggest_spellings(self, key: str) -> list[str]:
        """Rank by edit distance, then dictionary words before WordNet's, then by frequency.

        Transposed and doubled letters are the commonest mistakes, so they count as half an edit.
        """
        max_distance = 1 if len(key) <= MAX_SHORT_WORD_LENGTH else 2
        words: list[str] = []
        for length in range(len(key) - max_distance, len(key) + max_distance + 1):
            words += self._entry_keys_by_final_and_length.get((key[-1:], length), [])
            words += self._words_by_initial_and_length.get((key[:1], length), [])
        matches = process.extract(
            key, words, scorer=OSA.distance, score_cutoff=max_distance, limit=MAX_CANDIDATE_COUNT
        )
        distances = {
            word: distance / 2 if set(word) == set(key) else distance
            for word, distance, _ in matches
            if word != key
        }
        ranked_words = sorted(
            distances,
            key=lambda word: (
                distances[word],
                word not in self._entries_by_key,
                -self._wordnet.count_tags(word),
            ),
        )
        return [
            self._entries_by_key[word].headword if word in self._entries_by_key else word
            for word in ranked_words[:MAX_SUGGESTION_COUNT]
        ]
