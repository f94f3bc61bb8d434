import pytest
from hypothesis import given, settings
from hypothesis import strategies as st


def get_match(dictionary, query):
    entry = dictionary.look_up(query)
    return entry.source, entry.headword


def test_entry_has_the_stored_sense_and_its_pronunciation(small_dictionary):
    sense = small_dictionary.look_up("thrive").senses[0]

    assert sense.model_dump(by_alias=False, exclude={"definition", "examples"}) == {
        "part_of_speech": "verb",
        "collocations": ["real thrive", "thrive again"],
        "usage_note": "You thrive on pressure, not with it.",
        "dialogue": ["How is the new shop doing?", "It is thriving."],
        "phonemes": "TH R AY1 V",
        "ipa": "θraɪv",  # noqa: RUF001
    }


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [
        ("  RESILIENT ", "resilient"),
        ("cliche", "cliché"),
        ("cliche\u0301", "cliché"),
        ("well being", "well-being"),
        ("wellbeing", "well-being"),
        ("side\u2011effect", "side effect"),
        ("health care", "healthcare"),
    ],
)
def test_case_accents_and_separators_are_ignored(small_dictionary, query, expected_headword):
    assert get_match(small_dictionary, query) == ("dictionary", expected_headword)


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [
        ("colour", "color"),
        ("centre", "center"),
        ("prioritise", "prioritize"),
        ("traveller", "traveler"),
        ("neighborhood", "neighbourhood"),
        ("analyze", "analyse"),
        ("license", "licence"),
        ("prioritising", "prioritize"),
    ],
)
def test_british_and_american_spellings_reach_one_entry(small_dictionary, query, expected_headword):
    assert get_match(small_dictionary, query) == ("dictionary", expected_headword)


@pytest.mark.parametrize(
    ("query", "expected_headword"), [("four", "four"), ("workout", "workout"), ("files", "file")]
)
def test_different_word_is_not_a_spelling_variant(small_dictionary, query, expected_headword):
    assert get_match(small_dictionary, query) == ("wordnet", expected_headword)


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [
        ("to mitigate", "mitigate"),
        ("a cliché", "cliché"),
        ("the side effects", "side effect"),
        ("to be fed up", "fed up"),
        ("bottom line", "the bottom line"),
    ],
)
def test_leading_to_be_and_articles_are_optional(small_dictionary, query, expected_headword):
    assert get_match(small_dictionary, query) == ("dictionary", expected_headword)


def test_single_word_does_not_match_a_phrase_with_an_article(small_dictionary):
    assert get_match(small_dictionary, "must") == ("wordnet", "must")


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [
        ("thrives", "thrive"),
        ("thriving", "thrive"),
        ("mitigated", "mitigate"),
        ("absorbed", "absorb"),
        ("met", "meet"),
        ("criteria", "criterion"),
        ("tidier", "tidy"),
        ("vlogging", "vlog"),
        ("came across", "come across"),
        ("putting off", "put off"),
        ("side effects", "side effect"),
        ("made it", "make it"),
    ],
)
def test_inflection_reaches_its_headword(small_dictionary, query, expected_headword):
    assert get_match(small_dictionary, query) == ("dictionary", expected_headword)


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [
        ("make up my mind", "make up your mind"),
        ("made up her mind", "make up your mind"),
        ("make up one\u2019s mind", "make up your mind"),
        ("pulled himself together", "pull yourself together"),
        ("take sth for granted", "take for granted"),
        ("took it for granted", "take for granted"),
        ("put something off", "put off"),
        ("to put sb off", "put off"),
        ("give sb a hand", "give someone a hand"),
        ("gave me a hand", "give someone a hand"),
        ("mitigate something", "mitigate"),
    ],
)
def test_pronouns_and_placeholders_vary(small_dictionary, query, expected_headword):
    assert get_match(small_dictionary, query) == ("dictionary", expected_headword)


def test_final_preposition_of_a_collocation_is_optional(small_dictionary):
    assert small_dictionary.look_up("excelled in").headword == "excel"


def test_other_final_preposition_has_no_entry(small_dictionary):
    assert small_dictionary.look_up("excel about") is None


@pytest.mark.parametrize("query", ["get cold feet", "got cold feet", "to get cold feet"])
def test_light_verb_of_a_collocation_is_optional(small_dictionary, query):
    assert get_match(small_dictionary, query) == ("dictionary", "cold feet")


def test_sense_with_the_light_verb_collocation_comes_first(small_dictionary):
    senses = small_dictionary.look_up("make a pitch").senses

    assert [sense.definition for sense in senses] == ["a sales talk", "a sports field"]


def test_other_light_verb_has_no_entry(small_dictionary):
    assert small_dictionary.look_up("make cold feet") is None


@pytest.mark.parametrize("query", ["sudden cold feet", "give a blunt answer"])
def test_collocation_with_another_content_word_has_no_entry(small_dictionary, query):
    assert small_dictionary.look_up(query) is None


def test_exact_headword_wins_over_a_lemma(small_dictionary):
    assert get_match(small_dictionary, "abandoned") == ("dictionary", "abandoned")


@pytest.mark.parametrize("query", ["meeting", "building", "news", "liver"])
def test_independent_wordnet_word_wins_over_a_lemma(small_dictionary, query):
    assert get_match(small_dictionary, query) == ("wordnet", query)


def test_verb_form_skips_an_entry_without_a_verb_sense(small_dictionary):
    entry = small_dictionary.look_up("tabled")

    assert (entry.source, entry.senses[0].part_of_speech) == ("wordnet", "verb")


@pytest.mark.parametrize(
    ("query", "expected_order"),
    [("record", ["noun", "verb"]), ("to record", ["verb", "noun"]), ("records", ["noun", "verb"])],
)
def test_senses_that_fit_the_query_come_first(small_dictionary, query, expected_order):
    senses = small_dictionary.look_up(query).senses

    assert [sense.part_of_speech for sense in senses] == expected_order


def test_forms_are_those_of_the_examples(small_dictionary):
    assert small_dictionary.look_up("thrive").forms == ["thrive", "thriving", "thrived"]


def test_forms_list_the_parts_of_a_separated_phrase(small_dictionary):
    assert small_dictionary.look_up("put off").forms == ["put off", "putting", "off", "puts off"]


@pytest.mark.parametrize("query", ["resiliant", "", "-", "'", "дом", "his", "to", "our " * 5000])
def test_unknown_text_has_no_entry(small_dictionary, query):
    assert small_dictionary.look_up(query) is None


@pytest.mark.parametrize(
    ("query", "expected_suggestion"),
    [
        ("resiliant", "resilient"),
        ("recieve", "receive"),
        ("hapy", "happy"),
        ("nitigate", "mitigate"),
        ("come accross", "come across"),
        ("clishe", "cliché"),
    ],
)
def test_nearest_spelling_is_suggested_first(small_dictionary, query, expected_suggestion):
    assert small_dictionary.suggest_spellings(query)[0] == expected_suggestion


def test_dictionary_word_is_suggested_before_a_more_frequent_wordnet_word(small_dictionary):
    assert small_dictionary.suggest_spellings("tivy")[0] == "tidy"


def test_at_most_three_spellings_are_suggested(small_dictionary):
    assert len(small_dictionary.suggest_spellings("bnd")) == 3


def test_nothing_is_suggested_for_text_far_from_any_word(small_dictionary):
    assert small_dictionary.suggest_spellings("qzxvkjwq") == []


@settings(derandomize=True, deadline=None, max_examples=200)
@given(query=st.text(max_size=12) | st.text("aeiorstdng '-", max_size=8))
def test_any_text_has_an_entry_or_suggestions_that_resolve(small_dictionary, query):
    if small_dictionary.look_up(query) is None:
        assert all(map(small_dictionary.look_up, small_dictionary.suggest_spellings(query)))
