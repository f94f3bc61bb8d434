"""Puts quotation marks around the words that a usage note mentions rather than uses.

The notes have no markup, so only phrasings that reliably introduce a mention are matched.
"""

import re

from earword.lessons.script.wording import quote_text

TOKEN = r"[A-Za-z'-]+"
PHRASE = rf"{TOKEN}(?: {TOKEN}){{0,7}}"
SHORT_PHRASE = rf"{TOKEN}(?: {TOKEN}){{0,2}}"
LAST_WORD = rf"{TOKEN}(?: or {TOKEN})?(?=[.,])"
# These start an instruction rather than a mention: "Say it as two letters".
NO_INSTRUCTION = r"(?!(?:it|this|that|each|both|and|means|something)\b)"

# Each group of a pattern captures one mention.
MENTION_PATTERNS = tuple(
    re.compile(pattern)
    for pattern in (
        rf"\b[Ss]ay ({PHRASE}), (?:but )?(?:not|never) ({PHRASE})\.",
        rf"\bSay {NO_INSTRUCTION}({SHORT_PHRASE}|{PHRASE} (?:something|someone))\.",
        rf"\bsay {NO_INSTRUCTION}({SHORT_PHRASE})(?:\.|, but)",
        rf"\b(?:in the phrase|in the form|as in) ({PHRASE})\.",
        rf"\b(?:confuse it with|rhymes with|followed by|short for) ({LAST_WORD})",
        r"\bused with (of|off|out|on|in|to|for|with|from)(?=[.,])",
        rf"\bsounds (?:exactly |just )?(?:like|the same as) ({LAST_WORD})",
        rf"\b(?:formal|common|stronger|polite) than ({LAST_WORD})",
        rf"\bThe (?:plural|past tense|past form|opposite|\w+ word) is ({LAST_WORD})",
        rf"\bThe past forms are ({TOKEN}) and ({TOKEN})\.",
        rf"\bnot use ({TOKEN}) and ({TOKEN}) (?:in the same|together)",
    )
)
ALTERNATIVE_SEPARATOR_PATTERN = re.compile(r" or (?!something)")


def quote_mentions(note: str) -> str:
    for pattern in MENTION_PATTERNS:
        for match in reversed(list(pattern.finditer(note))):
            for group_index in range(pattern.groups, 0, -1):
                start, end = match.span(group_index)
                alternatives = ALTERNATIVE_SEPARATOR_PATTERN.split(match[group_index])
                note = note[:start] + " or ".join(map(quote_text, alternatives)) + note[end:]
    return note
