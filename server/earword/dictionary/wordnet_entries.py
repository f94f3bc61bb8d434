"""Builds the fallback entry of a word that only WordNet knows."""

import re
from collections.abc import Iterator, Sequence
from itertools import islice

from earword.dictionary.entry_index import EntryIndex, split_tokens
from earword.dictionary.lemmas import get_inflections
from earword.dictionary.lookup_keys import build_key
from earword.dictionary.schemas import PartOfSpeech, Sense
from earword.dictionary.validation import UNSPEAKABLE_PATTERN
from earword.dictionary.word_forms import find_headword_spans
from earword.dictionary.wordnet import Synset, WordNet, WordNetSense

MAX_SENSE_COUNT = 3
MAX_EXAMPLE_COUNT = 3
SENTENCE_WORD_COUNTS = range(4, 21)

SUBJECT_PATTERN = re.compile(r"(?:i|you|he|she|it|we|they|there|don't|let's|please)\b")
DETERMINER_PATTERN = re.compile(r"(?:the|this|these|those|my|your|his|her|our|their)\b")
FINITE_VERB_PATTERN = re.compile(
    r"(?<!\bto) (?:is|are|was|were|has|have|had|does|did|would|could|should|cannot|\w+n't) "
)
SUBORDINATE_CLAUSE_PATTERN = re.compile(
    r"\b(?:that|who|whom|whose|which|when|where|what|how|why|if|as|than|i|you|he|she|it|we|they)\b"
)


def build_wordnet_senses(
    wordnet_senses: Sequence[WordNetSense], wordnet: WordNet, entry_index: EntryIndex
) -> tuple[str, list[Sense]]:
    """Return the headword and its first senses, in the order of `wordnet_senses`."""
    headword, synsets = _select_synsets(wordnet_senses, wordnet)
    senses = [
        Sense(
            part_of_speech=part_of_speech,
            definition=synset.definition.replace("`", "'"),
            examples=[
                _format_sentence(example)
                for example in synset.examples
                if is_full_sentence(example, part_of_speech)
                and find_headword_spans(headword, example)
            ][:MAX_EXAMPLE_COUNT],
        )
        for part_of_speech, synset in synsets
    ]
    # Sentences of other entries are not tagged by sense, and the first sense is the likeliest.
    borrowed_examples = _find_entry_examples(headword, senses[0].part_of_speech, entry_index)
    senses[0].examples += islice(borrowed_examples, MAX_EXAMPLE_COUNT - len(senses[0].examples))
    return headword, senses


def is_full_sentence(example: str, part_of_speech: PartOfSpeech) -> bool:
    """Tell WordNet's sentences from its fragments, rejecting the doubtful cases."""
    text = example.lower()
    if len(text.split()) not in SENTENCE_WORD_COUNTS or UNSPEAKABLE_PATTERN.search(example):
        return False
    if SUBJECT_PATTERN.match(text):
        return True
    if part_of_speech == "verb" and DETERMINER_PATTERN.match(text):
        return True
    main_clause = SUBORDINATE_CLAUSE_PATTERN.split(text, maxsplit=1)[0]
    return FINITE_VERB_PATTERN.search(main_clause) is not None


def _select_synsets(
    wordnet_senses: Sequence[WordNetSense], wordnet: WordNet
) -> tuple[str, list[tuple[PartOfSpeech, Synset]]]:
    """Select the senses of the common word, or of the proper noun if there is no common word."""
    common_synsets: list[tuple[PartOfSpeech, Synset]] = []
    proper_synsets: list[tuple[PartOfSpeech, Synset]] = []
    for sense in wordnet_senses:
        synset = wordnet.read_synset(sense)
        is_common = synset.headword.islower() or (sense.tag_count > 0 and not common_synsets)
        (common_synsets if is_common else proper_synsets).append((sense.part_of_speech, synset))
        if len(common_synsets) == MAX_SENSE_COUNT:
            break
    synsets = common_synsets or proper_synsets[:MAX_SENSE_COUNT]
    return synsets[0][1].headword, synsets


def _format_sentence(example: str) -> str:
    sentence = example.strip(" ,;:")
    ending = "" if sentence.endswith((".", "?", "!")) else "."
    return sentence[0].upper() + sentence[1:] + ending


def _find_entry_examples(
    headword: str, part_of_speech: PartOfSpeech, entry_index: EntryIndex
) -> Iterator[str]:
    tokens = build_key(headword).split()
    head_index = 0 if part_of_speech == "verb" else len(tokens) - 1
    head_forms = get_inflections(tokens[head_index], part_of_speech)
    for head_form in sorted(head_forms, key=lambda form: (form != tokens[head_index], form)):
        form_tokens = [*tokens[:head_index], head_form, *tokens[head_index + 1 :]]
        examples = min((entry_index.find_examples(token) for token in form_tokens), key=len)
        form = f" {' '.join(form_tokens)} "
        yield from (text for text in examples if form in f" {' '.join(split_tokens(text))} ")
