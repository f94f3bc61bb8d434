"""Editorial rules for dictionary entries. Each function returns one message per violation."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence

from anyascii import anyascii

from earword.dictionary.entry_files import StoredEntry, StoredSense
from earword.dictionary.word_forms import TOKEN_PATTERN, find_headword_spans

MAX_HEADWORD_TOKEN_COUNT = 4
MAX_DEFINITION_WORD_COUNT = 22
EXAMPLE_WORD_COUNTS = range(6, 17)
MAX_FRAME_USE_COUNT = 2

UNSPEAKABLE_PATTERN = re.compile(r"[^A-Za-z ,.?!':;\"-]|\b(?:etc|Mr|Mrs|Ms|Dr|sb|sth|vs)\b|\w\.\w")
SENTENCE_PATTERN = re.compile(r"\"?[A-Z].*[.?!]\"?")
BALANCED_QUOTATION_PATTERN = re.compile(r"\u201c(?! )[^\u201c\u201d]+(?<! )\u201d")
QUOTATION_MARK_PATTERN = re.compile(r"[\u201c\u201d\"]")


def find_entry_violations(entry: StoredEntry) -> list[str]:
    violations = [
        violation
        for sense in entry.senses
        for violation in _find_sense_violations(entry.headword, sense)
    ]
    if len(entry.headword.split()) > MAX_HEADWORD_TOKEN_COUNT:
        violations.append(f"headword has more than {MAX_HEADWORD_TOKEN_COUNT} tokens")
    return [f"{entry.headword}: {violation}" for violation in violations]


def find_duplicate_headwords(entries: Sequence[StoredEntry]) -> list[str]:
    counts = Counter(anyascii(entry.headword).lower().replace("-", " ") for entry in entries)
    return [f"{key}: headword has {count} entries" for key, count in counts.items() if count > 1]


def find_repeated_frames(entries: Sequence[StoredEntry]) -> list[str]:
    """Report examples that are identical once the headword is removed."""
    headwords_by_frame: dict[str, list[str]] = defaultdict(list)
    for entry in entries:
        for sense in entry.senses:
            for example in sense.examples:
                headwords_by_frame[_build_frame(entry.headword, example)].append(entry.headword)
    return [
        f"{', '.join(headwords)}: examples share the frame {frame!r}"
        for frame, headwords in headwords_by_frame.items()
        if len(headwords) > MAX_FRAME_USE_COUNT
    ]


def _build_frame(headword: str, example: str) -> str:
    spans = find_headword_spans(headword, example)
    remainder = example[: spans[0][0]] + " X " + example[spans[-1][1] :] if spans else example
    return " ".join(TOKEN_PATTERN.findall(remainder))


def _find_sense_violations(headword: str, sense: StoredSense) -> Iterator[str]:
    if len(sense.definition.split()) > MAX_DEFINITION_WORD_COUNT:
        yield f"definition has more than {MAX_DEFINITION_WORD_COUNT} words: {sense.definition!r}"
    if find_headword_spans(headword, sense.definition):
        yield f"definition contains the headword: {sense.definition!r}"
    for example in sense.examples:
        if len(example.split()) not in EXAMPLE_WORD_COUNTS:
            yield f"example must have 6 to 16 words: {example!r}"
    for text in (*sense.examples, *sense.collocations):
        if not find_headword_spans(headword, text):
            yield f"text lacks the headword: {text!r}"
    if sense.dialogue and not any(find_headword_spans(headword, turn) for turn in sense.dialogue):
        yield f"dialogue lacks the headword: {sense.dialogue!r}"

    sentences = [*sense.examples, *(sense.dialogue or ())]
    if sense.usage_note:
        sentences.append(sense.usage_note)
    for sentence in sentences:
        if QUOTATION_MARK_PATTERN.search(BALANCED_QUOTATION_PATTERN.sub("", sentence)):
            yield f"sentence has an unbalanced or straight quotation mark: {sentence!r}"
        if not SENTENCE_PATTERN.fullmatch(anyascii(sentence)):
            yield f"sentence needs a capital letter and final punctuation: {sentence!r}"
    for text in (sense.definition, *sense.collocations, *sentences):
        if UNSPEAKABLE_PATTERN.search(anyascii(text)):
            yield f"text contains a digit, abbreviation or symbol: {text!r}"
