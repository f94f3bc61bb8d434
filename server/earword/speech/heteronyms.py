"""Chooses the reading of common heteronyms, which both engines often guess wrongly.

A context is a regular expression over the lowercase line, with "@" in place of the heteronym.
"""

import re
from typing import NamedTuple

from earword.speech.phonemes import Lexicon

SUBJECT_PRONOUNS = "i|you|we|they|who"
AUXILIARIES = (
    "to|can|could|will|would|should|must|may|might|please|let's|cannot|do not"
    "|don't|doesn't|didn't|can't|couldn't|won't|wouldn't|shouldn't"
)
POSSESSIVES = "my|your|his|its|our|their"

BEFORE_OBJECT = rf"@ (a|an|the|{POSSESSIVES}|her|this|these|it|them|me|us|him|someone|something)\b"
BEFORE_PARTICLE = r"@ (up|down|around|apart|open)\b"
VERB = rf"\b({SUBJECT_PRONOUNS}|{AUXILIARIES}) @|'(ll|d) @|{BEFORE_OBJECT}"
THIRD_PERSON_VERB = rf"\b(he|she|it|who|that|which) @|{BEFORE_OBJECT}"
NOUN = rf"\b(a|the|no|of|in|{POSSESSIVES}) @|@ (of|is|are|was|were)\b"

HABITUAL_USED = (
    rf"\b({SUBJECT_PRONOUNS}|he|she|it|that|there|gets?|got|getting|i'm( not)?) @ to\b"
    r"|@ to (be|the|it|\w+ing)\b"
    # "Farmers used to", but not "Sulfur is used to" or the definition "a chemical used to".
    r"|^(?!an? )((?!(is|are|was|were|be) )\w+ ){1,3}@ to\b"
)
PAST_READ = (
    r"\b(who|has|have|had|hasn't|haven't|hadn't|is|are|was|were|be|been|(?<!as )well) @|'(s|ve) @"
    r"|\b(have|has|had) (?!to )\w+ @|(^|[.,;] |\b(and|as|but|so|that|when) )(i|he|she) @"
    rf"|^(the|{POSSESSIVES}) \w+ @"
)
# Not "Were you present?".
PRESENT_VERB = rf"^(?!.*\b(are|were) you @).*({VERB})"
BROADCAST_LIVE = (
    r"\b(a|the|on|(broadcast|perform|play|sing|stream|watch)(s|ed|ing)?) @"
    r"|@ (broadcast|concert|coverage|jazz|music|performance|show|television|tv)s?\b"
)


class Heteronym(NamedTuple):
    default_phonemes: str
    alternative_phonemes: str
    alternative_context: str


HETERONYMS = {
    "close": Heteronym("K L OW1 S", "K L OW1 Z", VERB),
    "excuse": Heteronym("IH0 K S K Y UW1 S", "IH0 K S K Y UW1 Z", VERB),
    "increase": Heteronym("IH1 N K R IY2 S", "IH0 N K R IY1 S", rf"{VERB}|^@ |@ \w+ly\b"),
    "increases": Heteronym("IH0 N K R IY1 S IH0 Z", "IH1 N K R IY2 S IH0 Z", NOUN),
    "lead": Heteronym("L IY1 D", "L EH1 D", r"\b(of|with) @|@ (paint|pipes?|poisoning)\b"),
    "live": Heteronym("L IH1 V", "L AY1 V", BROADCAST_LIVE),
    "lives": Heteronym(
        "L IH1 V Z", "L AY1 V Z", rf"{NOUN}|'s @|\b(many|private|sav(e|es|ed|ing)) @"
    ),
    "object": Heteronym("AA1 B JH EH0 K T", "AH0 B JH EH1 K T", VERB),
    "present": Heteronym("P R EH1 Z AH0 N T", "P R IH0 Z EH1 N T", PRESENT_VERB),
    "presents": Heteronym("P R EH1 Z AH0 N T S", "P R IH0 Z EH1 N T S", THIRD_PERSON_VERB),
    "progress": Heteronym("P R AA1 G R EH2 S", "P R AH0 G R EH1 S", VERB),
    "read": Heteronym("R IY1 D", "R EH1 D", PAST_READ),
    "record": Heteronym("R EH1 K ER0 D", "R IH0 K AO1 R D", VERB),
    "refund": Heteronym("R IY1 F AH2 N D", "R IH0 F AH1 N D", VERB),
    "refuse": Heteronym("R IH0 F Y UW1 Z", "R EH1 F Y UW2 S", NOUN),
    "resume": Heteronym("R IH0 Z UW1 M", "R EH1 Z AH0 M EY2", rf"{NOUN}|\bher @"),
    "separate": Heteronym("S EH1 P ER0 AH0 T", "S EH1 P ER0 EY2 T", VERB),
    "suspect": Heteronym("S AH1 S P EH2 K T", "S AH0 S P EH1 K T", VERB),
    "tear": Heteronym("T EH1 R", "T IH1 R", r"\b(shed a|single) @|@ gas\b"),
    "tears": Heteronym("T IH1 R Z", "T EH1 R Z", f"{THIRD_PERSON_VERB}|{BEFORE_PARTICLE}"),
    "update": Heteronym("AH1 P D EY2 T", "AH2 P D EY1 T", VERB),
    "use": Heteronym(
        "Y UW1 Z", "Y UW1 S", rf"{NOUN}|\b(this|for( \w+)?|own|single|\w+(al|ful|ive)) @"
    ),
    "used": Heteronym("Y UW1 Z D", "Y UW1 S T", HABITUAL_USED),
    "uses": Heteronym("Y UW1 Z IH0 Z", "Y UW1 S IH0 Z", rf"{NOUN}|\b(many|other|several) @"),
    "wind": Heteronym("W IH1 N D", "W AY1 N D", f"{VERB}|{BEFORE_PARTICLE}"),
    "winds": Heteronym("W IH1 N D Z", "W AY1 N D Z", f"{THIRD_PERSON_VERB}|{BEFORE_PARTICLE}"),
    "wound": Heteronym(
        "W UW1 N D", "W AW1 N D", rf"\b({SUBJECT_PRONOUNS}|he|she|it) @|{BEFORE_PARTICLE}"
    ),
}


def resolve_heteronyms(sanitized_text: str, lexicon: Lexicon) -> tuple[str, Lexicon]:
    """Return the text to speak, and the phonemes of its heteronyms that are not in `lexicon`.

    An alternative reading gets an alias, so that one lexicon can hold both. The default reading
    keeps its spelling, from which Festival predicts pauses.
    """
    heteronym_lexicon: Lexicon = {}

    def replace_token(match: re.Match[str]) -> str:
        token = match[0].lower()
        heteronym = HETERONYMS.get(token)
        if heteronym is None or token in lexicon:
            return match[0]
        context = f"{sanitized_text[: match.start()]}@{sanitized_text[match.end() :]}".lower()
        if re.search(heteronym.alternative_context, context):
            alias = f"alternative{token}"
            heteronym_lexicon[alias] = heteronym.alternative_phonemes.split()
            return alias
        heteronym_lexicon[token] = heteronym.default_phonemes.split()
        return match[0]

    return re.sub(r"[A-Za-z']+", replace_token, sanitized_text), heteronym_lexicon
