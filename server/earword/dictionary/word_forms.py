"""Locates a headword in a sentence, in any inflected or separated form."""

import re
from functools import lru_cache

from anyascii import anyascii
from lemminflect import getAllInflections, getAllInflectionsOOV

MAX_INSERTED_TOKEN_COUNT = 3
TOKEN_PATTERN = re.compile(r"[^\W\d_]+(?:['\u2019][^\W\d_]+)*")

POSSESSIVES = frozenset({"my", "your", "his", "her", "its", "our", "their", "someone's"})
REFLEXIVES = frozenset(
    {"myself", "yourself", "himself", "herself", "itself", "ourselves", "yourselves", "themselves"}
)
ARTICLES = frozenset({"a", "an"})


def fold_token(token: str) -> str:
    return anyascii(token).lower()


@lru_cache(maxsize=20_000)
def get_token_forms(token: str) -> frozenset[str]:
    """Return every form that the folded `token` of a headword can take in a sentence."""
    for interchangeable_tokens in (POSSESSIVES, REFLEXIVES, ARTICLES):
        if token in interchangeable_tokens:
            return interchangeable_tokens
    inflection_tables = [getAllInflections(token)]
    if len(token) > 2:
        inflection_tables += [getAllInflectionsOOV(token, upos) for upos in ("NOUN", "VERB")]
    forms = {form for table in inflection_tables for group in table.values() for form in group}
    return frozenset({token, f"{token}'s", *forms})


def find_headword_spans(headword: str, sentence: str) -> list[tuple[int, int]]:
    """Return the character span of each token of `headword`'s first occurrence in `sentence`.

    A phrase may be separated ("put the meeting off"). The list is empty without an occurrence.
    """
    token_forms = [get_token_forms(fold_token(token)) for token in TOKEN_PATTERN.findall(headword)]
    matches = list(TOKEN_PATTERN.finditer(sentence))
    tokens = [fold_token(match.group()) for match in matches]
    for inserted_token_limit in (0, MAX_INSERTED_TOKEN_COUNT):
        for start_index in range(len(tokens)):
            indexes = _match_tokens(token_forms, tokens, start_index, inserted_token_limit)
            if indexes:
                return [matches[index].span() for index in indexes]
    return []


def _match_tokens(
    token_forms: list[frozenset[str]],
    tokens: list[str],
    start_index: int,
    inserted_token_limit: int,
) -> list[int]:
    if not token_forms or tokens[start_index] not in token_forms[0]:
        return []
    indexes = [start_index]
    end_index = min(len(tokens), start_index + len(token_forms) + inserted_token_limit)
    for index in range(start_index + 1, end_index):
        if len(indexes) < len(token_forms) and tokens[index] in token_forms[len(indexes)]:
            indexes.append(index)
    return indexes if len(indexes) == len(token_forms) else []
