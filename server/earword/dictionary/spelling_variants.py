"""Proposes the British spellings of an American word, and the reverse.

The rules overgenerate ("four" gives "for"), so the caller confirms each proposal. Pairs whose
American spelling is also another word (cheque and check, tyre and tire) are left out on purpose.
"""

import re

# Each row: the preceding context, the British letters, the American letters, the following context.
SPELLING_RULES = (
    (r"\w\w", "our", "or", ""),
    (r"\w\w[iy]", "s", "z", "e|ing|ation|abl"),
    (r"\w[tbg]", "re", "er", r"s?\b|piece"),
    ("cent", "red", "ered", ""),
    ("def|off|lic|pret", "ence", "ense", ""),
    ("log|gog", "ue", "", r"\b"),
    ("gram", "me", "", r"\b"),
    (r"\w\w[eao]l", "l", "", "ed|er|or|ing|ous|en|ist"),
    ("fulfil|enrol|instal|instil|distil|skil|wil|appal|enthral", "", "l", r"\b|ment|ful"),
    (r"\b(?:an|p|h|leuk|medi|encyclop|orthop|gyn|arch|c)?", "ae", "e", r"\w\w"),
    (r"\b(?:f|diarrh|hom)?", "oe", "e", r"\w"),
    ("judg|acknowledg|ag|lik|siz|liv", "e", "", "ment|ing|able"),
    (r"\b(?:sm|m)", "ou", "o", "l[dt]"),
    ("practi", "s", "c", "e|ing"),
    (r"\bs", "c", "k", "eptic"),
    ("sul", "ph", "f", ""),
    ("ward|mid|mong", "s", "", r"\b"),
    ("man", "oeuvre", "euver", ""),
    ("jewel", "lery", "ry", ""),
    ("alumin", "ium", "um", ""),
    ("special", "ity", "ty", ""),
    (r"\b", "aero", "air", "plane"),
    (r"\bgr", "e", "a", "y"),
    (r"\bco", "s", "z", "y|ily|iness"),
    (r"\bpl", "ough", "ow", ""),
    (r"\bp", "y", "a", "jama"),
    (r"\b", "e", "i", "nquir"),
    (r"\bart", "e", "i", "fact"),
    (r"\bm", "ou", "u", "stache"),
)
SUBSTITUTIONS = [
    (re.compile(f"({before}){source}(?={after})"), rf"\g<1>{target}")
    for before, british, american, after in SPELLING_RULES
    for source, target in ((british, american), (american, british))
]


def propose_spelling_variants(key: str) -> list[str]:
    variants: list[str] = []
    for pattern, replacement in SUBSTITUTIONS:
        if pattern.search(key):
            # Earlier variants are rewritten too, since "colourise" differs in two positions.
            variants += [pattern.sub(replacement, spelling) for spelling in (key, *variants)]
    return [variant for variant in dict.fromkeys(variants) if variant != key]
