from earword.dictionary.entry_files import StoredEntry, StoredSense


def build_sense(headword, part_of_speech="noun", **fields):
    defaults = {
        "definition": "a meaning written for a test",
        "examples": (
            f"We talked about {headword} all day.",
            f"Nobody here had heard of {headword} before.",
            f"Could you explain {headword} to me again?",
        ),
        "collocations": (f"real {headword}", f"{headword} again"),
    }
    return StoredSense(part_of_speech=part_of_speech, **(defaults | fields))


def build_entry(headword, *parts_of_speech, **fields):
    senses = [build_sense(headword, part, **fields) for part in parts_of_speech or ["noun"]]
    return StoredEntry(headword=headword, senses=senses)
